import type { FastifyReply } from 'fastify';
import { ServiceError } from '../ServiceError';

/**
 * Runs `task` with a signal that aborts when the client disconnects or the
 * request's deadline passes. Rejects then, even if the task ignores the signal.
 */
export function runWithDeadline<Result>(
  reply: FastifyReply,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const { deadlineMs } = reply.server.limits;
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const abortTask = (error: unknown): void => {
      reject(error);
      controller.abort(error);
    };
    // The time that the upload took counts towards the deadline.
    const timer = setTimeout(() => {
      const message = `no result within ${deadlineMs} ms`;
      abortTask(new ServiceError('engine_failed', message));
    }, deadlineMs - reply.elapsedTime);

    reply.raw.once('close', () => {
      if (reply.raw.writableFinished) return;
      abortTask(new ServiceError('invalid_request', 'client disconnected'));
    });
    task(controller.signal)
      .then(resolve, abortTask)
      .finally(() => clearTimeout(timer));
  });
}
