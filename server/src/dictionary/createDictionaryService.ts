import { BoundedQueue } from '../runtime/BoundedQueue';
import { isProgramInstalled } from '../runtime/programs';
import { ServiceError } from '../ServiceError';
import type { DictionaryService } from '../services';
import { type Entry, findEntry } from './findEntry';
import { Lexicon } from './Lexicon';
import { SYNTHESIZER_PROGRAM, synthesizeSpeech } from './synthesizeSpeech';

export async function createDictionaryService(): Promise<DictionaryService> {
  const lexicon = await Lexicon.load();
  const canSynthesizeSpeech = isProgramInstalled(SYNTHESIZER_PROGRAM);
  const synthesisQueue = new BoundedQueue({
    name: 'speech synthesis',
    concurrency: 2,
    maxWaitingCount: 32,
  });

  async function lookUpWord(word: string): Promise<Entry> {
    const entry = findEntry(lexicon, word);
    if (!entry) {
      throw new ServiceError('word_not_found', 'word is not in the dictionary');
    }
    return entry;
  }

  async function synthesizeWord(
    word: string,
    signal: AbortSignal,
  ): Promise<Buffer> {
    if (!canSynthesizeSpeech) {
      const message = `${SYNTHESIZER_PROGRAM} is not installed`;
      throw new ServiceError('engine_unavailable', message);
    }
    // Only headwords are spoken: this is no general text-to-speech service.
    const entry = await lookUpWord(word);
    return synthesisQueue.run(
      () => synthesizeSpeech(entry.word, signal),
      signal,
    );
  }

  return {
    engineStatuses: [
      { name: 'wordnet', isAvailable: true, detail: 'English dictionary' },
      {
        name: SYNTHESIZER_PROGRAM,
        isAvailable: canSynthesizeSpeech,
        detail: canSynthesizeSpeech
          ? 'dictionary audio'
          : 'install espeak-ng for dictionary audio',
      },
    ],
    canSynthesizeSpeech,
    lookUpWord,
    synthesizeWord,
    close: async () => {},
  };
}
