import { ENGINE_SAMPLE_RATE } from '../SpeechEngine';

/** Wraps engine-format audio in the WAV header that every server reads. */
export function createWavBlob(samples: Int16Array): Blob {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the fmt chunk.
  header.writeUInt16LE(1, 20); // Integer PCM.
  header.writeUInt16LE(1, 22); // Channels.
  header.writeUInt32LE(ENGINE_SAMPLE_RATE, 24);
  header.writeUInt32LE(ENGINE_SAMPLE_RATE * samples.BYTES_PER_ELEMENT, 28);
  header.writeUInt16LE(samples.BYTES_PER_ELEMENT, 32);
  header.writeUInt16LE(samples.BYTES_PER_ELEMENT * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return new Blob([header, samples], { type: 'audio/wav' });
}
