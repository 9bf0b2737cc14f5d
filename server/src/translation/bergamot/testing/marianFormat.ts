// Marian's binary model format, as its common/binary.cpp reads it.

const FORMAT_VERSION = 1;
const DATA_ALIGNMENT_BYTES = 256;

export interface Tensor {
  name: string;
  type: number;
  shape: number[];
  data: Buffer;
}

export function encodeUint64s(...values: (number | bigint)[]): Buffer {
  return Buffer.from(BigUint64Array.from(values, BigInt).buffer);
}

function getPadding(byteCount: number): Buffer {
  return Buffer.alloc(-byteCount & (DATA_ALIGNMENT_BYTES - 1));
}

export function parseTensors(file: Buffer): Tensor[] {
  let offset = 0;
  const readBytes = (byteCount: number) => {
    offset += byteCount;
    return file.subarray(offset - byteCount, offset);
  };
  const readUint64 = () => Number(readBytes(8).readBigUInt64LE());
  const readInt32 = () => readBytes(4).readInt32LE();

  readUint64(); // FORMAT_VERSION
  // The file holds all headers, then all names, all shapes and all data.
  const headers = Array.from({ length: readUint64() }, () => ({
    nameLength: readUint64(),
    type: readUint64(),
    rank: readUint64(),
    dataLength: readUint64(),
  }))
    .map(header => ({
      ...header,
      name: readBytes(header.nameLength).toString().slice(0, -1),
    }))
    .map(header => ({
      ...header,
      shape: Array.from({ length: header.rank }, readInt32),
    }));
  readBytes(readUint64()); // Padding
  return headers.map(({ name, type, shape, dataLength }) => ({
    name,
    type,
    shape,
    data: readBytes(dataLength),
  }));
}

export function serializeTensors(tensors: Tensor[]): Buffer {
  const padData = ({ data }: Tensor) =>
    Buffer.concat([data, getPadding(data.length)]);
  const head = Buffer.concat([
    encodeUint64s(FORMAT_VERSION, tensors.length),
    ...tensors.map(tensor =>
      encodeUint64s(
        tensor.name.length + 1,
        tensor.type,
        tensor.shape.length,
        padData(tensor).length,
      ),
    ),
    ...tensors.map(({ name }) => Buffer.from(`${name}\0`)),
    ...tensors.map(({ shape }) => Buffer.from(Int32Array.from(shape).buffer)),
  ]);
  const padding = getPadding(head.length + 8);
  return Buffer.concat([
    head,
    encodeUint64s(padding.length),
    padding,
    ...tensors.map(padData),
  ]);
}
