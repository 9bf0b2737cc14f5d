import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseWav } from '../audio/parseWav';
import { ENGINE_SAMPLE_RATE } from '../SpeechEngine';

/** Installed by Debian's pocketsphinx-testdata. */
const DATA_DIRECTORY = '/usr/share/pocketsphinx/test/data';
const TRANSCRIPTION_PATHS = [
  'cards/cards.transcription',
  'librivox/transcription',
];

/** Real English speech as 16-bit mono at 16 kHz. */
export interface Recording {
  name: string;
  filePath: string;
  wav: Buffer;
  samples: Int16Array;
  referenceText: string;
}

export function readRecordings(): Recording[] {
  return TRANSCRIPTION_PATHS.flatMap(relativePath => {
    const transcriptionPath = path.join(DATA_DIRECTORY, relativePath);
    const lines = readFileSync(transcriptionPath, 'utf8').matchAll(
      /^<s> (.+?) +<\/s> \((.+)\)$/gm,
    );
    return Array.from(lines, ([, referenceText = '', name = '']) => {
      const filePath = path.join(transcriptionPath, '..', `${name}.wav`);
      const wav = readFileSync(filePath);
      const samples = new Int16Array(new Uint8Array(parseWav(wav).data).buffer);
      return { name, filePath, wav, samples, referenceText };
    });
  });
}

export function readRecording(referenceText: string): Recording {
  const recording = readRecordings().find(
    candidate => candidate.referenceText === referenceText,
  );
  if (!recording) throw new Error(`no recording of "${referenceText}"`);
  return recording;
}

/** Cuts a clip from the recordings played in a loop. */
export function createClip(
  recordings: Recording[],
  startSeconds: number,
  durationSeconds: number,
): Int16Array {
  const loop = recordings.flatMap(({ samples }) => Array.from(samples));
  return new Int16Array(durationSeconds * ENGINE_SAMPLE_RATE).map(
    (_, index) =>
      loop[(startSeconds * ENGINE_SAMPLE_RATE + index) % loop.length] ?? 0,
  );
}
