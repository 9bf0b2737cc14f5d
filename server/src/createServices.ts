import type { ServerConfig } from './config';
import { createDictionaryService } from './dictionary/createDictionaryService';
import { createDocumentService } from './documents/createDocumentService';
import { createOcrService } from './ocr/createOcrService';
import type { Services } from './services';
import { createSpeechService } from './speech/createSpeechService';
import { createTranslationService } from './translation/createTranslationService';

export async function createServices(config: ServerConfig): Promise<Services> {
  const [translation, speech, ocr, dictionary] = await Promise.all([
    createTranslationService(config),
    createSpeechService(config),
    createOcrService(),
    createDictionaryService(),
  ]);
  const documents = await createDocumentService(ocr);
  return { translation, speech, ocr, documents, dictionary };
}
