import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { sendRequest } from '../testing/httpClient';
import { formatPostHead, openConnection } from '../testing/openConnection';
import { holdCall } from './testing/holdCall';
import { startHttpServer } from './testing/startHttpServer';

/** Longer than a test, so that no timeout is what ends a connection. */
const NO_DEADLINE = { deadlineMs: 120_000 };

/** Starts an upload of two bytes, and sends only the first. */
async function startPartialUpload(url: string) {
  const connection = await openConnection(
    url,
    `${formatPostHead('/extract', 2)}a`,
  );
  // The server reads its connections in the order in which they were opened.
  await sendRequest(url, { path: '/health' });
  return connection;
}

describe('a closing server', () => {
  it.each([
    ['has sent nothing', ''],
    ['has sent half of its headers', 'GET /health HTTP/1.1\r\n'],
  ])('ends a connection that %s', async (_case, text) => {
    const { url, close } = await startHttpServer({ limits: NO_DEADLINE });
    const { output } = await openConnection(url, text);
    await sendRequest(url, { path: '/health' });
    await close();
    expect(await output).toBe('');
  });

  it('answers a running request, and then ends its connection', async () => {
    const { url, services, close } = await startHttpServer({
      limits: NO_DEADLINE,
    });
    const call = holdCall(services.documents.extractText);
    const response = sendRequest(url, { path: '/extract', body: 'a' });
    const { resolve } = await call;
    const idleConnection = await openConnection(url);

    const closing = close();
    await idleConnection.output;
    resolve('late result');
    await closing;
    expect(await response).toMatchObject({
      headers: { connection: 'close' },
      body: { text: 'late result' },
    });
  });

  it('lets an upload finish', async () => {
    const { url, close } = await startHttpServer({ limits: NO_DEADLINE });
    const idleConnection = await openConnection(url);
    const { socket, output } = await startPartialUpload(url);

    const closing = close();
    await once(idleConnection.socket, 'close');
    socket.write('a');
    await closing;
    expect(await output).toContain('{"text":"2 bytes"}');
  });

  it('ends an upload that does not finish', async () => {
    const { url, close } = await startHttpServer({
      limits: { deadlineMs: 500 },
    });
    const { output } = await startPartialUpload(url);
    await close();
    expect(await output).toContain('request_timeout');
  });
});
