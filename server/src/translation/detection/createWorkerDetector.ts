import { Piscina } from 'piscina';
import { resolveWorkerPath } from '../../paths';
import { ServiceError } from '../../ServiceError';
import type { DetectionRequest, LanguageDetector } from './LanguageDetector';

/**
 * Detects in a worker thread, where loading the models delays neither start-up
 * nor other requests. Piscina replaces the thread if it dies.
 */
export function createWorkerDetector(
  workerPath = resolveWorkerPath('detector'),
): LanguageDetector {
  const workers = new Piscina<DetectionRequest, string | undefined>({
    filename: workerPath,
    minThreads: 1,
    maxThreads: 1,
  });
  // Piscina has already removed an idle worker whose error it emits.
  workers.on('error', () => {});

  return {
    detectLanguage: request =>
      workers.run(request).catch(() => {
        // The worker's error could quote user text.
        throw new ServiceError('engine_failed', 'language detector failed');
      }),
    close: () => workers.destroy(),
  };
}
