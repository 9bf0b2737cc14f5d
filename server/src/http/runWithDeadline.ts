import { REQUEST_TIMEOUT_MS } from '@tolka/contract';
import type { FastifyReply } from 'fastify';
import { ServiceError } from '../ServiceError';

/** Shorter than the app's timeout, so that the app receives the error. */
export const ENGINE_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 1_000;

/**
 * Runs `task` with a signal that aborts when the client disconnects or
 * `ENGINE_TIMEOUT_MS` passes. Rejects then, even if the task ignores the signal.
 */
export function runWithDeadline<Result>(
  reply: FastifyReply,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const abortTask = (error: ServiceError): void => {
      reject(error);
      controller.abort(error);
    };
    const timer = setTimeout(() => {
      const message = `no result within ${ENGINE_TIMEOUT_MS} ms`;
      abortTask(new ServiceError('engine_failed', message));
    }, ENGINE_TIMEOUT_MS);

    reply.raw.once('close', () => {
      if (reply.raw.writableFinished) return;
      abortTask(new ServiceError('invalid_request', 'client disconnected'));
    });
    task(controller.signal)
      .then(resolve, abortTask)
      .finally(() => clearTimeout(timer));
  });
}
