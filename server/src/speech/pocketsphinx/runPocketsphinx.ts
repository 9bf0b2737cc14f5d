import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isProgramInstalled, runProgram } from '../../runtime/programs';
import { ServiceError } from '../../ServiceError';
import { withUnlinkedFile } from './withUnlinkedFile';

// pocketsphinx_continuous can read a pipe, but it cannot normalize over the
// whole utterance and makes about twice the errors.
const PROGRAM = 'pocketsphinx_batch';
const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';

const DECODER_OPTIONS = {
  '-hmm': path.join(MODEL_DIRECTORY, 'en-us'),
  '-lm': path.join(MODEL_DIRECTORY, 'en-us.lm.bin'),
  '-dict': path.join(MODEL_DIRECTORY, 'cmudict-en-us.dict'),
  '-adcin': 'yes',
  // A narrower search without the second pass bounds the time on noisy audio.
  '-maxhmmpf': '3000',
  '-fwdflat': 'no',
};

/** Matches "ten of clubs (NAME -6722)": words, utterance name and score. */
const HYPOTHESIS_PATTERN = /^(.*)\(\S+ -?\d+\)$/m;

export function isPocketsphinxInstalled(): boolean {
  return isProgramInstalled(PROGRAM) && existsSync(MODEL_DIRECTORY);
}

async function decodeFiles(
  paths: { audio: string; control: string; output: string },
  signal: AbortSignal,
): Promise<string> {
  const options = Object.entries({
    ...DECODER_OPTIONS,
    '-cepdir': path.dirname(paths.audio),
    '-cepext': '',
    '-ctl': paths.control,
    '-hyp': paths.output,
  });
  const { exitCode } = await runProgram(PROGRAM, options.flat(), {
    signal,
    isDetached: true,
  });
  // The exit code is 0 even if the audio could not be read.
  const output = await readFile(paths.output, 'utf8');
  const words = HYPOTHESIS_PATTERN.exec(output)?.[1];
  if (words === undefined) {
    const message = `${PROGRAM} wrote no hypothesis (exit code ${exitCode})`;
    throw new ServiceError('engine_failed', message);
  }
  return words.trim();
}

/** Decodes one utterance into lower-case words without punctuation. */
export function runPocketsphinx(
  samples: Int16Array,
  signal: AbortSignal,
): Promise<string> {
  // The program needs seekable audio, and opens all of its files by path.
  return withUnlinkedFile(samples, audio =>
    withUnlinkedFile(`${path.basename(audio)}\n`, control =>
      withUnlinkedFile('', output =>
        decodeFiles({ audio, control, output }, signal),
      ),
    ),
  );
}
