import { ServiceError } from '../ServiceError';
import type { DictionaryService } from '../services';

export async function createDictionaryService(): Promise<DictionaryService> {
  const rejectRequest = async (): Promise<never> => {
    throw new ServiceError(
      'engine_unavailable',
      'no dictionary engine is installed',
    );
  };
  return {
    engineStatuses: [],
    canSynthesizeSpeech: false,
    lookUpWord: rejectRequest,
    synthesizeWord: rejectRequest,
    close: async () => {},
  };
}
