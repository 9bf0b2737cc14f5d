/** Reads the little-endian sample at `offset`, with full scale at ±1. */
type SampleReader = (view: DataView, offset: number) => number;

export const SAMPLE_READERS = {
  // WAV stores 8-bit samples unsigned and all wider ones signed.
  int8: (view, offset) => (view.getUint8(offset) - 2 ** 7) / 2 ** 7,
  int16: (view, offset) => view.getInt16(offset, true) / 2 ** 15,
  int24: (view, offset) =>
    (view.getInt16(offset + 1, true) * 2 ** 8 + view.getUint8(offset)) /
    2 ** 23,
  int32: (view, offset) => view.getInt32(offset, true) / 2 ** 31,
  float32: (view, offset) => view.getFloat32(offset, true),
  float64: (view, offset) => view.getFloat64(offset, true),
} satisfies Record<string, SampleReader>;

export type SampleEncoding = keyof typeof SAMPLE_READERS;

export function isSampleEncoding(name: string): name is SampleEncoding {
  return Object.hasOwn(SAMPLE_READERS, name);
}
