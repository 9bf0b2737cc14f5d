import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  word_not_found: 404,
  route_not_found: 404,
  request_timeout: 408,
  payload_too_large: 413,
  text_too_long: 413,
  scan_too_long: 413,
  unreadable_file: 415,
  password_protected: 422,
  unsupported_language: 422,
  rate_limited: 429,
  internal_error: 500,
  engine_failed: 502,
  engine_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    /** Set for `unsupported_language`. */
    language: z.string().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
