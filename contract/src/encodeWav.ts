const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;

interface MonoAudio {
  samples: Int16Array;
  sampleRate: number;
}

/** Encodes a 16-bit mono WAV file. */
export function encodeWav({
  samples,
  sampleRate,
}: MonoAudio): Uint8Array<ArrayBuffer> {
  const wav = new Uint8Array(HEADER_BYTES + samples.byteLength);
  const header = new DataView(wav.buffer);
  const writeAscii = (offset: number, text: string): void =>
    wav.set(
      Array.from(text, character => character.charCodeAt(0)),
      offset,
    );

  writeAscii(0, 'RIFF');
  header.setUint32(4, wav.length - 8, true);
  writeAscii(8, 'WAVEfmt ');
  header.setUint32(16, FORMAT_CHUNK_BYTES, true);
  header.setUint16(20, PCM_FORMAT, true);
  header.setUint16(22, CHANNEL_COUNT, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeAscii(36, 'data');
  header.setUint32(40, samples.byteLength, true);
  // Every platform of the app and the server is little-endian, as WAV is.
  new Int16Array(wav.buffer, HEADER_BYTES).set(samples);
  return wav;
}
