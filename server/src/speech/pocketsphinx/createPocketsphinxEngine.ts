import { MAX_AUDIO_SECONDS } from '@tolka/contract';
import { BoundedQueue } from '../../runtime/BoundedQueue';
import { splitAtQuietPoints } from '../audio/levels';
import { ENGINE_SAMPLE_RATE, type SpeechEngine } from '../SpeechEngine';
import { formatSentence } from './formatSentence';
import { isPocketsphinxInstalled, runPocketsphinx } from './runPocketsphinx';

const PROCESS_COUNT = 3;

/** On a busy server, decoding needs the rest of the request's time. */
const MAX_WAIT_MS = 3_000;

/** One process would miss the deadline on the longest upload: all share it. */
const PART_LENGTH = (MAX_AUDIO_SECONDS / PROCESS_COUNT) * ENGINE_SAMPLE_RATE;

export function createPocketsphinxEngine(): SpeechEngine {
  const isAvailable = isPocketsphinxInstalled();
  const queue = new BoundedQueue({
    name: 'pocketsphinx',
    concurrency: PROCESS_COUNT,
    maxWaitingCount: PROCESS_COUNT,
    maxWaitMs: MAX_WAIT_MS,
  });

  return {
    status: {
      name: 'pocketsphinx',
      isAvailable,
      detail: isAvailable
        ? 'English only; set STT_URL for other languages'
        : 'install pocketsphinx and pocketsphinx-en-us, or set STT_URL',
    },
    supportsLanguage: language => language === 'en',

    async transcribe(samples, _language, signal) {
      const partCount = Math.ceil(samples.length / PART_LENGTH);
      const texts = await Promise.all(
        splitAtQuietPoints(samples, partCount).map(part =>
          queue.run(() => runPocketsphinx(part, signal), signal),
        ),
      );
      return formatSentence(texts.filter(text => text !== '').join(' '));
    },
  };
}
