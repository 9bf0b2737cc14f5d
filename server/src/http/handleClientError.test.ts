import { errorResponseSchema } from '@tolka/contract';
import { describe, expect, it } from 'vitest';
import { formatPostHead, openConnection } from '../testing/openConnection';
import { startHttpServer } from './testing/startHttpServer';

function parseResponse(output: string) {
  const [head = '', body = ''] = output.split('\r\n\r\n');
  const { error } = errorResponseSchema.parse(JSON.parse(body));
  return { statusCode: Number(head.split(' ')[1]), errorCode: error.code };
}

describe('a request that arrives too slowly', () => {
  const limits = { deadlineMs: 300 };
  const expectedResponse = { statusCode: 408, errorCode: 'request_timeout' };

  it.each([
    ['nothing', ''],
    ['half of its headers', 'POST /translate HTTP/1.1\r\nhost: local'],
    ['half of its JSON', `${formatPostHead('/translate', 100)}{"text":`],
    ['half of its upload', `${formatPostHead('/ocr', 100)}PNG`],
  ])('times out after sending %s', async (_case, text) => {
    const { url } = await startHttpServer({ limits });
    const { output } = await openConnection(url, text);
    expect(parseResponse(await output)).toEqual(expectedResponse);
  });

  it('times out although its body keeps arriving', async () => {
    const { url } = await startHttpServer({ limits });
    const { socket, output } = await openConnection(
      url,
      formatPostHead('/ocr', 1_000_000),
    );
    const timer = setInterval(() => socket.write('a'), 20);
    const response = await output.finally(() => clearInterval(timer));
    expect(parseResponse(response)).toEqual(expectedResponse);
  });
});

describe('a request that is not valid HTTP', () => {
  it.each([
    ['a malformed request line', 'HELLO\r\n\r\n'],
    ['oversized headers', `GET /${'a'.repeat(20_000)} HTTP/1.1\r\n\r\n`],
  ])('gets invalid_request for %s', async (_case, text) => {
    const { url } = await startHttpServer();
    const { output } = await openConnection(url, text);
    expect(parseResponse(await output)).toEqual({
      statusCode: 400,
      errorCode: 'invalid_request',
    });
  });
});
