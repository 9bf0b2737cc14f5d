import { type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from '@tolka/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { describeError } from '../runtime/describeError';
import { ServiceError } from '../ServiceError';

const QUEUE_RETRY_AFTER_SECONDS = 2;

// Messages of foreign errors can quote the request, so none is passed on.
function convertToServiceError(error: FastifyError): ServiceError {
  if (error instanceof ServiceError) return error;
  if (error instanceof z.ZodError) {
    const issues = error.issues.map(
      issue => `${issue.path.join('.') || 'body'}: ${issue.message}`,
    );
    return new ServiceError('invalid_request', issues.join('; '));
  }
  if (error.statusCode === 413) {
    return new ServiceError('payload_too_large', 'request body is too large');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const message = `malformed request (${error.code})`;
    return new ServiceError('invalid_request', message);
  }
  return new ServiceError('internal_error', `unexpected ${error.name}`);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, language } = convertToServiceError(error);
  const statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
  if (statusCode >= 500) {
    const cause = code === 'internal_error' ? describeError(error) : undefined;
    request.log.error({ code, error: cause }, message);
  }
  if (code === 'rate_limited' && !reply.hasHeader('retry-after')) {
    reply.header('retry-after', QUEUE_RETRY_AFTER_SECONDS);
  }
  // Fastify closes the connection after refusing a body. A client that is still
  // sending would then see a reset instead of this response.
  reply.removeHeader('connection');
  const response: ErrorResponse = { error: { code, message, language } };
  reply.status(statusCode).send(response);
}
