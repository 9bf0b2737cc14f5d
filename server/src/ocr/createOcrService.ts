import { AUTO_DETECT } from '@tolka/contract';
import { BoundedQueue } from '../runtime/BoundedQueue';
import { ServiceError } from '../ServiceError';
import type { EngineStatus, OcrService } from '../services';
import { OcrWorker } from './OcrWorker';
import { listInstalledModels } from './recognition/tesseract';
import {
  listMissingPackages,
  selectModels,
} from './recognition/tesseractModels';

const MAX_WAITING_COUNT = 6;

function describeEngine(installedNames: readonly string[]): EngineStatus {
  const models = selectModels(AUTO_DETECT, installedNames);
  const scripts = [...new Set(models.map(model => model.script))];
  const packages = listMissingPackages(installedNames).join(' ');
  if (scripts.length === 0) {
    return {
      name: 'tesseract',
      isAvailable: false,
      detail: `install tesseract-ocr ${packages}`,
    };
  }
  const advice = packages ? `; for full coverage install ${packages}` : '';
  return {
    name: 'tesseract',
    isAvailable: true,
    detail: `scripts ${scripts.join(' ')}${advice}`,
  };
}

export async function createOcrService(): Promise<OcrService> {
  const installedNames = await listInstalledModels();
  const status = describeEngine(installedNames);
  // One job already uses several cores, and a second worker would double the memory.
  const queue = new BoundedQueue({
    name: 'OCR',
    concurrency: 1,
    maxWaitingCount: MAX_WAITING_COUNT,
  });
  let worker: OcrWorker | undefined;
  let isClosed = false;

  function getWorker(): OcrWorker {
    if (isClosed)
      throw new ServiceError('engine_unavailable', 'OCR service is closed');
    if (!worker || worker.isStopped) worker = new OcrWorker();
    return worker;
  }

  return {
    engineStatuses: [status],
    async recognizeText(file, language, signal) {
      if (!status.isAvailable) {
        throw new ServiceError(
          'engine_unavailable',
          `OCR is not available: ${status.detail}`,
        );
      }
      const models = selectModels(language, installedNames);
      if (models.length === 0) {
        const message = `no Tesseract model is installed for ${language} or its script`;
        throw new ServiceError('unsupported_language', message, language);
      }
      const job = { file, language, models };
      return queue.run(() => getWorker().runJob(job, signal), signal);
    },
    async close() {
      isClosed = true;
      await worker?.stop();
    },
  };
}
