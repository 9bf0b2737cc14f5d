import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { runInNewContext } from 'node:vm';

/** A C++ object in the WASM heap, which no garbage collector frees. */
export interface NativeObject {
  delete(): void;
}

export interface NativeVector<Item> extends NativeObject {
  get(index: number): Item;
  push_back(item: Item): void;
}

export interface AlignedMemory extends NativeObject {
  getByteArrayView(): Int8Array;
}

interface ResponseOptions {
  alignment: boolean;
  html: boolean;
  qualityScores: boolean;
}

export interface BlockingService {
  translate(
    model: NativeObject,
    texts: NativeVector<string>,
    options: NativeVector<ResponseOptions>,
  ): NativeVector<NativeObject & { getTranslatedText(): string }>;
}

/** The bindings that Tolka uses. The package has no type declarations. */
export interface BergamotModule {
  AlignedMemory: new (byteLength: number, alignment: number) => AlignedMemory;
  AlignedMemoryList: new () => NativeVector<AlignedMemory>;
  BlockingService: new (config: { cacheSize: number }) => BlockingService;
  TranslationModel: new (
    yamlConfig: string,
    model: AlignedMemory,
    shortlist: AlignedMemory,
    vocabularies: NativeVector<AlignedMemory>,
    qualityModel: null,
  ) => NativeObject;
  VectorResponseOptions: new () => NativeVector<ResponseOptions>;
  VectorString: new () => NativeVector<string>;
}

type WasmFunction = (...parameters: number[]) => number;
type WasmImports = Record<string, object>;
interface WasmInstance {
  exports: Record<string, WasmFunction>;
}

// TypeScript declares WebAssembly only in its browser libraries.
declare const WebAssembly: {
  instantiate(
    binary: Uint8Array,
    imports: WasmImports,
  ): Promise<{ instance: WasmInstance }>;
};

/**
 * The binary imports matrix routines that only Firefox provides, and exports a
 * portable version of each.
 */
const GEMM_EXPORT_BY_IMPORT = {
  int8_multiply_and_add_bias: 'int8MultiplyAndAddBiasFallback',
  int8_prepare_a: 'int8PrepareAFallback',
  int8_prepare_b: 'int8PrepareBFallback',
  int8_prepare_b_from_quantized_transposed:
    'int8PrepareBFromQuantizedTransposedFallback',
  int8_prepare_b_from_transposed: 'int8PrepareBFromTransposedFallback',
  int8_prepare_bias: 'int8PrepareBiasFallback',
  int8_select_columns_of_b: 'int8SelectColumnsOfBFallback',
};

function readBuildFile(extension: 'js' | 'wasm'): Promise<Buffer> {
  const specifier = `@browsermt/bergamot-translator/worker/bergamot-translator-worker.${extension}`;
  return readFile(createRequire(import.meta.url).resolve(specifier));
}

async function instantiateBinary(imports: WasmImports): Promise<WasmInstance> {
  const gemmImports = Object.fromEntries(
    Object.entries(GEMM_EXPORT_BY_IMPORT).map(([importName, exportName]) => [
      importName,
      (...parameters: number[]) =>
        instance.exports[exportName]?.(...parameters),
    ]),
  );
  const { instance }: { instance: WasmInstance } =
    await WebAssembly.instantiate(await readBuildFile('wasm'), {
      ...imports,
      wasm_gemm: gemmImports,
    });
  return instance;
}

/**
 * Runs the package's Emscripten build through Emscripten's `Module` hooks. The
 * package's own worker calls `require` in an ES module and crashes on Node 20.
 */
export async function loadBergamotModule(): Promise<BergamotModule> {
  const script = (await readBuildFile('js')).toString();
  return new Promise((resolve, reject) => {
    const hooks = {
      // Marian's diagnostics can quote the text that it translates.
      print: () => {},
      printErr: () => {},
      instantiateWasm(
        imports: WasmImports,
        receiveInstance: (instance: WasmInstance) => void,
      ) {
        instantiateBinary(imports).then(receiveInstance).catch(reject);
        return {};
      },
      // The script has added the bindings to the object that holds its hooks.
      onRuntimeInitialized(this: BergamotModule) {
        resolve(this);
      },
    };
    // The script keeps its state in globals, so each instance needs a context.
    runInNewContext(script, {
      Module: hooks,
      crypto,
      performance,
      TextDecoder,
    });
  });
}
