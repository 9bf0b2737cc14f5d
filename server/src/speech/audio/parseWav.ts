import { ServiceError } from '../../ServiceError';
import { isSampleEncoding, type SampleEncoding } from './sampleReaders';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MIN_FORMAT_CHUNK_BYTES = 16;
/** Real files have a handful; the limit bounds the time spent on a header. */
const MAX_CHUNK_COUNT = 100;
const MAX_CHANNEL_COUNT = 8;
const MIN_SAMPLE_RATE = 8_000;
const MAX_SAMPLE_RATE = 192_000;

/** WAVE_FORMAT_EXTENSIBLE: the real tag starts the chunk's sub-format GUID. */
const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const SUB_FORMAT_OFFSET = 24;
const SAMPLE_TYPE_BY_FORMAT_TAG: Record<number, string> = {
  1: 'int',
  3: 'float',
};

interface WavFormat {
  encoding: SampleEncoding;
  bytesPerSample: number;
  channelCount: number;
  sampleRate: number;
}

export interface WavAudio extends WavFormat {
  /** The number of samples in each channel. */
  frameCount: number;
  /** Exactly `frameCount` frames of interleaved little-endian samples. */
  data: Uint8Array;
}

function createWavError(reason: string): ServiceError {
  return new ServiceError('unreadable_file', `unreadable WAV: ${reason}`);
}

function parseFormatChunk(chunk: Buffer): WavFormat {
  if (chunk.length < MIN_FORMAT_CHUNK_BYTES) {
    throw createWavError(`fmt chunk has only ${chunk.length} bytes`);
  }
  const isExtensible =
    chunk.readUInt16LE(0) === EXTENSIBLE_FORMAT_TAG &&
    chunk.length >= SUB_FORMAT_OFFSET + 2;
  const formatTag = chunk.readUInt16LE(isExtensible ? SUB_FORMAT_OFFSET : 0);
  const channelCount = chunk.readUInt16LE(2);
  const sampleRate = chunk.readUInt32LE(4);
  const bitDepth = chunk.readUInt16LE(14);

  const encoding = `${SAMPLE_TYPE_BY_FORMAT_TAG[formatTag]}${bitDepth}`;
  if (!isSampleEncoding(encoding)) {
    throw createWavError(
      `format tag ${formatTag} at ${bitDepth} bits is not integer or float PCM`,
    );
  }
  if (channelCount < 1 || channelCount > MAX_CHANNEL_COUNT) {
    throw createWavError(
      `channel count ${channelCount} is outside 1 to ${MAX_CHANNEL_COUNT}`,
    );
  }
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw createWavError(
      `sample rate ${sampleRate} is outside ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}`,
    );
  }
  return { encoding, bytesPerSample: bitDepth / 8, channelCount, sampleRate };
}

function findChunk(wav: Buffer, chunkId: string): Buffer {
  let offset = RIFF_HEADER_BYTES;
  for (let chunkIndex = 0; chunkIndex < MAX_CHUNK_COUNT; chunkIndex++) {
    const start = offset + CHUNK_HEADER_BYTES;
    if (start > wav.length) break;
    const size = wav.readUInt32LE(offset + 4);
    if (wav.toString('latin1', offset, offset + 4) === chunkId) {
      // A streaming writer leaves the size of its last chunk at 0 or too large.
      return wav.subarray(start, size === 0 ? undefined : start + size);
    }
    // Chunks are padded to an even length.
    offset = start + size + (size % 2);
  }
  throw createWavError(`no "${chunkId}" chunk`);
}

/** Reads the header without touching the samples. Throws `unreadable_file`. */
export function parseWav(wav: Buffer): WavAudio {
  if (!/^RIFF.{4}WAVE/s.test(wav.toString('latin1', 0, RIFF_HEADER_BYTES))) {
    throw createWavError('no RIFF WAVE signature');
  }
  const format = parseFormatChunk(findChunk(wav, 'fmt '));
  const data = findChunk(wav, 'data');
  const frameBytes = format.bytesPerSample * format.channelCount;
  const frameCount = Math.floor(data.length / frameBytes);
  return {
    ...format,
    frameCount,
    data: data.subarray(0, frameCount * frameBytes),
  };
}
