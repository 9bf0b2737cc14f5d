import { ApiError } from './ApiError';

/**
 * Runs `task` with a signal that follows `signal` and also aborts after
 * `timeoutMs`. Rejects as `cancelled` or `timeout` then, whatever the task does.
 */
export function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Result> {
  if (signal?.aborted) {
    return Promise.reject(new ApiError({ type: 'cancelled' }));
  }
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => abortTask('timeout'), timeoutMs);
    const cancelTask = (): void => abortTask('cancelled');

    function stopWatching(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancelTask);
    }
    function abortTask(type: 'timeout' | 'cancelled'): void {
      stopWatching();
      reject(new ApiError({ type }));
      controller.abort();
    }

    signal?.addEventListener('abort', cancelTask);
    task(controller.signal).then(resolve, reject).finally(stopWatching);
  });
}
