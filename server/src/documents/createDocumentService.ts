import { fileTypeFromBuffer } from 'file-type';
import { isProgramInstalled } from '../runtime/programs';
import { ServiceError } from '../ServiceError';
import type { DocumentService, OcrService } from '../services';
import { formatParagraphs } from './formatParagraphs';
import { POPPLER_PROGRAMS } from './pdf/poppler';
import { readPdf } from './pdf/readPdf';
import { ParserRunner } from './processes/ParserRunner';
import { runReaderWorker } from './readers/readerProtocol';

/** file-type inflates ZIP entries on the event loop, so it gets only a sample. */
const TYPE_SAMPLE_BYTES = 4_100;

export async function createDocumentService(
  ocr: OcrService,
): Promise<DocumentService> {
  const runner = new ParserRunner();
  const isPopplerInstalled = POPPLER_PROGRAMS.every(isProgramInstalled);

  async function readParagraphs(
    file: Buffer,
    signal: AbortSignal,
  ): Promise<string[]> {
    const runParser = runner.bindFile(file, signal);
    const type = await fileTypeFromBuffer(file.subarray(0, TYPE_SAMPLE_BYTES));
    switch (type?.ext) {
      case 'pdf':
        if (!isPopplerInstalled) {
          const message = 'poppler-utils is not installed';
          throw new ServiceError('engine_unavailable', message);
        }
        return readPdf(file, { runParser, ocr, signal });
      // A DOCX counts as a plain ZIP if its content types lie past the sample.
      case 'docx':
      case 'zip':
        return runReaderWorker('docx', runParser);
      case 'cfb':
        return runReaderWorker('doc', runParser);
      // Short signatures also match prose ("GIFT" is a GIF to file-type), so
      // the text reader decides whether any other content is binary.
      default:
        return runReaderWorker('txt', runParser);
    }
  }

  return {
    engineStatuses: [
      {
        name: 'poppler',
        isAvailable: isPopplerInstalled,
        detail: isPopplerInstalled
          ? 'PDF documents'
          : 'install poppler-utils and poppler-data to read PDF documents',
      },
    ],
    extractText: async (file, signal) =>
      formatParagraphs(await readParagraphs(file, signal)).join('\n'),
    close: async () => runner.close(),
  };
}
