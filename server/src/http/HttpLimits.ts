import { REQUEST_TIMEOUT_MS } from '@tolka/contract';

export interface HttpLimits {
  /** The time for a whole request, from its first byte to its response. */
  deadlineMs: number;
  /** The sum of the bodies of all unanswered uploads. */
  maxBufferedBytes: number;
}

export const DEFAULT_HTTP_LIMITS: HttpLimits = {
  // Shorter than the app's timeout, so that the app receives the error.
  deadlineMs: REQUEST_TIMEOUT_MS - 1_000,
  maxBufferedBytes: 128 * 1024 * 1024,
};

/** Holds MAX_TEXT_LENGTH characters even if each one is a \uXXXX escape. */
export const MAX_JSON_BODY_BYTES = 64 * 1024;

declare module 'fastify' {
  interface FastifyInstance {
    limits: HttpLimits;
  }
}
