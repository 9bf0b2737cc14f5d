import { ServiceError } from '../ServiceError';
import { PaddleOcr } from './recognition/PaddleOcr';
import { recognizeImage } from './recognizeImage';
import type { OcrJob, OcrJobResult } from './workerProtocol';

const paddleOcrPromise = PaddleOcr.load();

async function runJob(job: OcrJob): Promise<OcrJobResult> {
  try {
    return {
      response: await recognizeImage(job, await paddleOcrPromise),
    };
  } catch (error) {
    if (error instanceof ServiceError) {
      return { error: { code: error.code, message: error.message } };
    }
    // The message of a foreign error could quote the recognised text.
    const message = `OCR failed with ${(error as Error).name}`;
    return { error: { code: 'engine_failed', message } };
  }
}

process.on('message', async (job: OcrJob) => {
  process.send?.(await runJob(job));
});

// The server has died: end this process group, which includes Tesseract.
process.on('disconnect', () => process.kill(-process.pid, 'SIGKILL'));
