import type {
  DictionaryEntry,
  OcrResponse,
  ServedLanguage,
  TranslateRequest,
  TranslateResponse,
} from '@tolka/contract';

export type Bytes = Uint8Array<ArrayBuffer>;

/** The backend. Every method rejects with `ApiError`. */
export interface TranslationApi {
  checkHealth(signal: AbortSignal): Promise<void>;
  listLanguages(signal: AbortSignal): Promise<ServedLanguage[]>;
  translate(
    request: TranslateRequest,
    signal: AbortSignal,
  ): Promise<TranslateResponse>;
  transcribe(
    wav: Bytes,
    language: string,
    signal: AbortSignal,
  ): Promise<string>;
  recognizeText(
    image: Bytes,
    language: string,
    signal: AbortSignal,
  ): Promise<OcrResponse>;
  extractText(file: Bytes, signal: AbortSignal): Promise<string>;
  /** The entry's `audioUrl` is absolute. */
  lookUpWord(word: string, signal: AbortSignal): Promise<DictionaryEntry>;
}
