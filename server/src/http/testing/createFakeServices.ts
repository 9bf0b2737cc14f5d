import type { DictionaryEntry } from '@tolka/contract';
import { vi } from 'vitest';
import type {
  DictionaryService,
  DocumentService,
  OcrService,
  Service,
  SpeechService,
  TranslationService,
} from '../../services';

export const FAKE_ENTRY: Omit<DictionaryEntry, 'audioUrl'> = {
  word: 'ice cream',
  phonetic: null,
  meanings: [],
};

const service: Service = { engineStatuses: [], close: async () => {} };

/** Services whose results show the arguments that they received. */
export function createFakeServices() {
  return {
    translation: {
      ...service,
      languages: [
        { code: 'en', phrasebookOnly: false },
        { code: 'eo', phrasebookOnly: true },
      ],
      translate: vi.fn<TranslationService['translate']>(
        async ({ text, source, target }) => ({
          result: `[${source}>${target}] ${text}`,
          detectedLang: null,
          engine: 'apertium',
        }),
      ),
    },
    speech: {
      ...service,
      supportsLanguage: (language: string) => language === 'en',
      transcribe: vi.fn<SpeechService['transcribe']>(
        async (wav, language) => `[${language}] ${wav}`,
      ),
    },
    ocr: {
      ...service,
      recognizeText: vi.fn<OcrService['recognizeText']>(
        async (image, language) => ({
          text: `[${language}] ${image}`,
          blocks: [],
          width: 1,
          height: 1,
        }),
      ),
    },
    documents: {
      ...service,
      extractText: vi.fn<DocumentService['extractText']>(
        async file => `${file.length} bytes`,
      ),
    },
    dictionary: {
      ...service,
      canSynthesizeSpeech: true,
      lookUpWord: vi.fn<DictionaryService['lookUpWord']>(
        async () => FAKE_ENTRY,
      ),
      synthesizeWord: vi.fn<DictionaryService['synthesizeWord']>(async word =>
        Buffer.from(`RIFF ${word}`),
      ),
    },
  };
}
