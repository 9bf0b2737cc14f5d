import { ApiError } from '@/services/ApiError';
import type { TranslationApi } from '@/services/TranslationApi';
import {
  AUTO_DETECT,
  type DictionaryEntry,
  LANGUAGES,
  type OcrResponse,
} from '@tolka/contract';

export const FAKE_TRANSCRIPT = 'Is this the train to Lyon?';
const FAKE_PHOTO_LINES = ['Onion soup 8.50', 'Apple tart 7.00'];
const FAKE_DOCUMENT_TEXT = 'Rental agreement\nThe rent is due monthly.';

const DICTIONARY: DictionaryEntry[] = [
  {
    word: 'serendipity',
    phonetic: '/ˌsɛɹənˈdɪpɪti/',
    audioUrl: null,
    meanings: [
      {
        partOfSpeech: 'noun',
        definitions: [
          {
            definition: 'Finding something good without looking for it.',
            example: 'We met by pure serendipity.',
          },
        ],
        synonyms: ['luck'],
      },
    ],
  },
  {
    word: 'luck',
    phonetic: '/lʌk/',
    audioUrl: null,
    meanings: [
      {
        partOfSpeech: 'noun',
        definitions: [{ definition: 'What chance brings.', example: null }],
        synonyms: [],
      },
    ],
  },
];

const RECOGNITION: OcrResponse = {
  text: FAKE_PHOTO_LINES.join('\n'),
  width: 400,
  height: 300,
  blocks: FAKE_PHOTO_LINES.map((text, index) => {
    const top = 80 + index * 60;
    const bottom = top + 36;
    // prettier-ignore
    return { text, polygon: [[40, top], [360, top], [360, bottom], [40, bottom]] };
  }),
};

export interface FakeModes {
  delayMs: number;
  /** Every call answers 429. */
  isRateLimited: boolean;
  /** Every dictionary lookup answers 404. */
  isDictionaryEmpty: boolean;
}

export interface FakeTranslationApi extends TranslationApi {
  /** Can be changed while the app runs. */
  modes: FakeModes;
}

/** Translates each line to `[target] line`, and detects every text as English. */
export function createFakeTranslationApi(
  initialModes: Partial<FakeModes> = {},
): FakeTranslationApi {
  const modes = {
    delayMs: 0,
    isRateLimited: false,
    isDictionaryEmpty: false,
    ...initialModes,
  };

  async function respond<Result>(result: Result): Promise<Result> {
    if (modes.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, modes.delayMs));
    }
    if (modes.isRateLimited) {
      throw new ApiError({ type: 'refused', code: 'rate_limited' });
    }
    return result;
  }

  return {
    modes,
    checkHealth: async () => {},
    transcribe: () => respond(FAKE_TRANSCRIPT),
    recognizeText: () => respond(RECOGNITION),
    extractText: () => respond(FAKE_DOCUMENT_TEXT),

    listLanguages: () =>
      respond(
        LANGUAGES.map(({ code, name, nativeName }) => ({
          code,
          name,
          nativeName,
          ttsAvailable: true,
          sttAvailable: true,
          phrasebookOnly: false,
        })),
      ),

    translate({ text, source, target }) {
      const detectedLang = source === AUTO_DETECT ? 'en' : null;
      if (detectedLang === target) {
        return respond({ result: text, detectedLang, engine: null });
      }
      const result = text.replace(/^.*\S.*$/gm, line => `[${target}] ${line}`);
      return respond({ result, detectedLang, engine: 'bergamot' });
    },

    async lookUpWord(word) {
      const entry = await respond(
        DICTIONARY.find(candidate => candidate.word === word.toLowerCase()),
      );
      if (entry && !modes.isDictionaryEmpty) return entry;
      throw new ApiError({ type: 'refused', code: 'word_not_found' });
    },
  };
}
