import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from '@tolka/contract';

export const REQUEST_TIMEOUT_CODE = 'ERR_HTTP_REQUEST_TIMEOUT';

/** Answers a request that Node's HTTP parser gave up on, which has no reply object. */
export function handleClientError(
  { code: nodeCode }: { code: string },
  socket: Socket,
): void {
  const error: ErrorResponse['error'] =
    nodeCode === REQUEST_TIMEOUT_CODE
      ? { code: 'request_timeout', message: 'request did not arrive in time' }
      : { code: 'invalid_request', message: `malformed request (${nodeCode})` };
  const statusCode = HTTP_STATUS_BY_ERROR_CODE[error.code];
  const body = JSON.stringify({ error });
  const lines = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'cache-control: no-store',
    'connection: close',
    `content-length: ${Buffer.byteLength(body)}`,
    'content-type: application/json; charset=utf-8',
    '',
    body,
  ];
  if (socket.writable) socket.write(lines.join('\r\n'));
  socket.destroy();
}
