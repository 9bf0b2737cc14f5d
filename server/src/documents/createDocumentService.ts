import { ServiceError } from '../ServiceError';
import type { OcrService, DocumentService } from '../services';

export async function createDocumentService(
  _ocr: OcrService,
): Promise<DocumentService> {
  const rejectRequest = async (): Promise<never> => {
    throw new ServiceError(
      'engine_unavailable',
      'no documents engine is installed',
    );
  };
  return {
    engineStatuses: [],
    extractText: rejectRequest,
    close: async () => {},
  };
}
