import type { ServerConfig } from '../config';
import { ServiceError } from '../ServiceError';
import type { TranslationService } from '../services';

export async function createTranslationService(
  _config: ServerConfig,
): Promise<TranslationService> {
  const rejectRequest = async (): Promise<never> => {
    throw new ServiceError(
      'engine_unavailable',
      'no translation engine is installed',
    );
  };
  return {
    engineStatuses: [],
    languages: [],
    translate: rejectRequest,
    close: async () => {},
  };
}
