import {
  encodeUint64s,
  parseTensors,
  serializeTensors,
  type Tensor,
} from './marianFormat';

const FLOAT32_TYPE = 0x404;
const INTGEMM8_TYPE = 0x4101;
const INT8_MAX = 127;
const SHORTLIST_MAGIC = 0xf11a48d5013417f5n;

/** Layer normalization keeps the test model's activations below this. */
const MAX_ACTIVATION = 8;

function encodeFloat32(value: number): Buffer {
  return Buffer.from(Float32Array.of(value).buffer);
}

/** Stores the matrix transposed, as int8, followed by its multiplier. */
function quantizeMatrix(matrix: Tensor): Tensor {
  const [rowCount = 0, columnCount = 0] = matrix.shape;
  const values = Array.from({ length: rowCount * columnCount }, (_, index) => {
    const row = index % rowCount;
    const column = Math.floor(index / rowCount);
    return matrix.data.readFloatLE(4 * (row * columnCount + column));
  });
  const maxMagnitude = values.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    1,
  );
  const multiplier = INT8_MAX / maxMagnitude;
  const integers = Int8Array.from(values, value =>
    Math.round(value * multiplier),
  );
  const data = Buffer.concat([
    Buffer.from(integers.buffer),
    encodeFloat32(multiplier),
  ]);
  return { ...matrix, type: INTGEMM8_TYPE, data };
}

/** An "alpha": the precomputed multiplier for the input of a matrix. */
function createAlpha(matrixName: string): Tensor {
  return {
    name: `${matrixName}_QuantMultA`,
    type: FLOAT32_TYPE,
    shape: [1, 1],
    data: encodeFloat32(INT8_MAX / MAX_ACTIVATION),
  };
}

/** Converts a float32 model to Mozilla's `*.intgemm.alphas.bin` format. */
export function quantizeModel(modelBytes: Buffer): Buffer {
  return serializeTensors(
    parseTensors(modelBytes).flatMap(tensor =>
      /_W.?$/.test(tensor.name)
        ? [quantizeMatrix(tensor), createAlpha(tensor.name)]
        : tensor,
    ),
  );
}

/** Builds a `lex.*.s2t.bin` that allows the whole vocabulary for any source. */
export function createShortlist(vocabularySize: number): Buffer {
  const offsets: number[] = Array(vocabularySize + 1).fill(0);
  const header = {
    magic: SHORTLIST_MAGIC,
    checksum: 0,
    frequentWordCount: vocabularySize,
    maxCandidateCount: 0,
    offsetCount: offsets.length,
    candidateCount: 0,
  };
  return encodeUint64s(...Object.values(header), ...offsets);
}
