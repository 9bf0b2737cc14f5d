import { ServiceError } from '../ServiceError';
import type { OcrService } from '../services';

export async function createOcrService(): Promise<OcrService> {
  const rejectRequest = async (): Promise<never> => {
    throw new ServiceError('engine_unavailable', 'no ocr engine is installed');
  };
  return {
    engineStatuses: [],
    recognizeText: rejectRequest,
    close: async () => {},
  };
}
