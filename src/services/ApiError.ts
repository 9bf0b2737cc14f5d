import type { ErrorCode } from '@tolka/contract';

export type ApiFailure =
  | { type: 'timeout' | 'network' | 'invalidResponse' | 'cancelled' }
  | { type: 'refused'; code: ErrorCode; language?: string };

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(readonly failure: ApiFailure) {
    super(failure.type === 'refused' ? failure.code : failure.type);
  }
}

/** The backend's error code, or the type of a failure that has none. */
export type FailureReason =
  ErrorCode | Exclude<ApiFailure['type'], 'refused'> | 'unknown';

export function getFailureReason(error: unknown): FailureReason {
  if (!(error instanceof ApiError)) return 'unknown';
  const { failure } = error;
  return failure.type === 'refused' ? failure.code : failure.type;
}

const TRANSIENT_REASONS: readonly FailureReason[] = [
  'timeout',
  'request_timeout',
  'network',
  'invalidResponse',
  'rate_limited',
  'engine_failed',
  'internal_error',
];

/** Whether the same request could succeed if it were sent again. */
export function isTransientFailure(error: unknown): boolean {
  return TRANSIENT_REASONS.includes(getFailureReason(error));
}

/** The language that an `unsupported_language` error names. */
export function getUnsupportedLanguage(error: unknown): string | undefined {
  return error instanceof ApiError && error.failure.type === 'refused'
    ? error.failure.language
    : undefined;
}
