import { type ErrorCode, errorResponseSchema } from '@tolka/contract';
import { describe, expect, it } from 'vitest';
import { ServiceError } from '../ServiceError';
import { createTranslateRequest, sendRequest } from '../testing/httpClient';
import { startHttpServer } from './testing/startHttpServer';

async function requestFailingService(error: unknown) {
  const { url, services } = await startHttpServer();
  services.translation.translate.mockRejectedValue(error);
  return sendRequest(url, createTranslateRequest('Hello'));
}

describe('an error response', () => {
  it.each<[ErrorCode, number]>([
    ['invalid_request', 400],
    ['word_not_found', 404],
    ['payload_too_large', 413],
    ['text_too_long', 413],
    ['scan_too_long', 413],
    ['unreadable_file', 415],
    ['password_protected', 422],
    ['unsupported_language', 422],
    ['rate_limited', 429],
    ['engine_failed', 502],
    ['engine_unavailable', 503],
  ])('reports %s with status %i', async (code, statusCode) => {
    const error = new ServiceError(code, 'reason');
    const response = await requestFailingService(error);
    expect(response.statusCode).toBe(statusCode);
    expect(response.body).toEqual({ error: { code, message: 'reason' } });
  });

  it('has Retry-After when a queue is full', async () => {
    const error = new ServiceError('rate_limited', 'queue is full');
    const response = await requestFailingService(error);
    expect(response.headers['retry-after']).toBe('2');
  });

  it('hides the message of an unexpected error', async () => {
    const response = await requestFailingService(new TypeError('user text'));
    expect(response.statusCode).toBe(500);
    expect(response.body).toEqual({
      error: { code: 'internal_error', message: 'unexpected TypeError' },
    });
  });

  it.each([
    ['/unknown', 404, 'route_not_found'],
    ['/translate', 404, 'route_not_found'],
    ['/dictionary%zz', 400, 'invalid_request'],
  ])('to GET %s has status %i and the code %s', async (path, status, code) => {
    const { url } = await startHttpServer();
    const response = await sendRequest(url, { path });
    expect(response.statusCode).toBe(status);
    expect(errorResponseSchema.parse(response.body).error.code).toBe(code);
  });
});
