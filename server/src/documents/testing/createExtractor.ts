import { afterAll, beforeEach } from 'vitest';
import type { OcrService } from '../../services';
import { createDocumentService } from '../createDocumentService';

interface OcrRequest {
  image: Buffer;
  language: string;
}

/** The real document service, with an OCR engine that records one test's requests. */
export async function createExtractor(recognizedText = 'Scanned text') {
  const ocrRequests: OcrRequest[] = [];
  const ocr: OcrService = {
    engineStatuses: [],
    async recognizeText(image, language) {
      ocrRequests.push({ image, language });
      return { text: recognizedText, blocks: [], width: 1, height: 1 };
    },
    close: async () => {},
  };
  const service = await createDocumentService(ocr);
  beforeEach(() => {
    ocrRequests.length = 0;
  });
  afterAll(service.close);
  const extractText = (file: Buffer | string): Promise<string> =>
    service.extractText(Buffer.from(file), new AbortController().signal);
  return { extractText, ocrRequests };
}
