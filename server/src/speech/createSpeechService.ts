import type { ServerConfig } from '../config';
import { ServiceError } from '../ServiceError';
import type { SpeechService } from '../services';

export async function createSpeechService(
  _config: ServerConfig,
): Promise<SpeechService> {
  const rejectRequest = async (): Promise<never> => {
    throw new ServiceError(
      'engine_unavailable',
      'no speech engine is installed',
    );
  };
  return {
    engineStatuses: [],
    supportsLanguage: () => false,
    transcribe: rejectRequest,
    close: async () => {},
  };
}
