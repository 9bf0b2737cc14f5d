import { once } from 'node:events';
import http, { type IncomingHttpHeaders } from 'node:http';
import https, { type RequestOptions } from 'node:https';
import { buffer } from 'node:stream/consumers';
import type { ErrorCode } from '@tolka/contract';

export interface HttpRequest extends RequestOptions {
  path: string;
  /** Makes the request a POST. */
  body?: Buffer | string;
}

export interface HttpResponse {
  statusCode: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  /** The parsed value, if the response is JSON. */
  body?: any;
  errorCode?: ErrorCode;
}

/** Uses node:http, because `fetch` adds and forbids headers and is slower. */
export async function sendRequest(
  serverUrl: string,
  { body, ...options }: HttpRequest,
): Promise<HttpResponse> {
  const client = serverUrl.startsWith('https:') ? https : http;
  const method = body === undefined ? 'GET' : 'POST';
  const request = client.request(serverUrl, { method, ...options }).end(body);
  // An early refusal arrives while the body is still being sent. A reset after
  // it is no failure, but the exchange lasts until the sending has ended.
  const closed = new Promise(resolve => request.on('close', resolve));
  request
    .on('error', () => {})
    .on('socket', socket => {
      if (!request.reusedSocket) socket.on('error', () => {});
    });
  const [response] = await once(request, 'response');

  const { statusCode, headers } = response;
  const bytes = await buffer(response);
  await closed;
  const isJson = headers['content-type']?.startsWith('application/json');
  const json = isJson ? JSON.parse(bytes.toString()) : undefined;
  return {
    statusCode,
    headers,
    bytes,
    body: json,
    errorCode: json?.error?.code,
  };
}

export function createJsonRequest(path: string, value: unknown): HttpRequest {
  const headers = { 'content-type': 'application/json' };
  return { path, headers, body: JSON.stringify(value) };
}

export function createTranslateRequest(
  text: string,
  source = 'en',
  target = 'es',
): HttpRequest {
  return createJsonRequest('/translate', { text, source, target });
}
