import type { ErrorCode } from '@tolka/contract';

/**
 * A failure that the HTTP layer reports under `code`. The message is sent to
 * the client and logged, so it must never hold user text.
 */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    /** The language that an `unsupported_language` error is about. */
    readonly language?: string,
  ) {
    super(message);
  }
}
