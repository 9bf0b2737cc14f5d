import type { SampleEncoding } from '../audio/sampleReaders';

export interface WavOptions {
  encoding?: SampleEncoding;
  channelCount?: number;
  sampleRate?: number;
  isExtensible?: boolean;
  /** The content of a LIST chunk before the samples. */
  metadata?: Uint8Array;
}

function createChunk(chunkId: string, content: Uint8Array): Buffer {
  const header = Buffer.alloc(8);
  header.write(chunkId);
  header.writeUInt32LE(content.length, 4);
  return Buffer.concat([header, content, Buffer.alloc(content.length % 2)]);
}

function getBitDepth(encoding: SampleEncoding): number {
  return Number(encoding.replace(/\D+/, ''));
}

function encodeSamples(
  samples: Int16Array,
  encoding: SampleEncoding,
  channelCount: number,
): Buffer {
  const size = getBitDepth(encoding) / 8;
  const data = Buffer.alloc(samples.length * channelCount * size);
  for (let offset = 0; offset < data.length; offset += size) {
    const value = samples[Math.floor(offset / size / channelCount)]! / 2 ** 15;
    if (encoding === 'float32') data.writeFloatLE(value, offset);
    else if (encoding === 'float64') data.writeDoubleLE(value, offset);
    else if (encoding === 'int8') data[offset] = value * 128 + 128;
    else data.writeIntLE(value * 2 ** (size * 8 - 1), offset, size);
  }
  return data;
}

/** Writes `samples` to every channel of a WAV file in any supported format. */
export function createWav(samples: Int16Array, options: WavOptions = {}) {
  const { encoding = 'int16', channelCount = 1, sampleRate = 16_000 } = options;
  const formatTag = encoding.startsWith('float') ? 3 : 1;
  const frameBytes = (channelCount * getBitDepth(encoding)) / 8;

  const format = Buffer.alloc(options.isExtensible ? 40 : 16);
  format.writeUInt16LE(options.isExtensible ? 0xfffe : formatTag, 0);
  format.writeUInt16LE(channelCount, 2);
  format.writeUInt32LE(sampleRate, 4);
  format.writeUInt32LE(sampleRate * frameBytes, 8);
  format.writeUInt16LE(frameBytes, 12);
  format.writeUInt16LE(getBitDepth(encoding), 14);
  if (options.isExtensible) format.writeUInt16LE(formatTag, 24);

  return createChunk(
    'RIFF',
    Buffer.concat([
      Buffer.from('WAVE'),
      createChunk('fmt ', format),
      ...(options.metadata ? [createChunk('LIST', options.metadata)] : []),
      createChunk('data', encodeSamples(samples, encoding, channelCount)),
    ]),
  );
}

export function createSine(
  hertz: number,
  { seconds = 1, sampleRate = 16_000, amplitude = 10_000 } = {},
): Int16Array {
  return new Int16Array(seconds * sampleRate).map(
    (_, index) =>
      amplitude * Math.sin((2 * Math.PI * hertz * index) / sampleRate),
  );
}
