import { runProgram } from '../runtime/programs';
import { ServiceError } from '../ServiceError';

export const SYNTHESIZER_PROGRAM = 'espeak-ng';

/** The default of 175 is too fast for a learner. */
const WORDS_PER_MINUTE = 140;

const WAV_HEADER_BYTES = 44;
const RIFF_SIZE_OFFSET = 4;
const DATA_SIZE_OFFSET = 40;

/** Returns `text` spoken in American English, as a WAV file. */
export async function synthesizeSpeech(
  text: string,
  signal: AbortSignal,
): Promise<Buffer> {
  const { exitCode, stdout: wav } = await runProgram(
    SYNTHESIZER_PROGRAM,
    ['-v', 'en-us', '-s', `${WORDS_PER_MINUTE}`, '--stdin', '--stdout'],
    { input: `${text}\n`, signal },
  );
  if (exitCode !== 0 || wav.length <= WAV_HEADER_BYTES) {
    const message = `${SYNTHESIZER_PROGRAM} wrote no audio (exit code ${exitCode})`;
    throw new ServiceError('engine_failed', message);
  }
  // espeak-ng cannot seek in a pipe, so it leaves placeholders for both sizes.
  wav.writeUInt32LE(wav.length - 8, RIFF_SIZE_OFFSET);
  wav.writeUInt32LE(wav.length - WAV_HEADER_BYTES, DATA_SIZE_OFFSET);
  return wav;
}
