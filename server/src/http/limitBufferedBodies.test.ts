import { once } from 'node:events';
import { MAX_UPLOAD_BYTES } from '@tolka/contract';
import { describe, expect, it } from 'vitest';
import { createTranslateRequest, sendRequest } from '../testing/httpClient';
import { formatPostHead, openConnection } from '../testing/openConnection';
import { holdCall } from './testing/holdCall';
import { startHttpServer } from './testing/startHttpServer';

const CAPACITY_BYTES = 200_000;
const FULL_BODY = 'a'.repeat(CAPACITY_BYTES);

async function startLimitedServer() {
  const server = await startHttpServer({
    limits: { maxBufferedBytes: CAPACITY_BYTES },
    environment: { RATE_LIMIT_PER_MINUTE: '1000000' },
  });
  const upload = (body: string) =>
    sendRequest(server.url, { path: '/extract', body });
  const getStatusCode = async (body: string) => (await upload(body)).statusCode;
  return { ...server, upload, getStatusCode };
}

/** Starts a server whose capacity is taken by one unanswered upload. */
async function startFullServer() {
  const server = await startLimitedServer();
  const heldCall = holdCall(server.services.documents.extractText);
  const connection = await openConnection(
    server.url,
    formatPostHead('/extract', CAPACITY_BYTES) + FULL_BODY,
  );
  return { ...server, connection, call: await heldCall };
}

describe('a server whose upload capacity is taken', () => {
  it('refuses another upload as rate_limited', async () => {
    const { upload } = await startFullServer();
    expect(await upload('a')).toMatchObject({
      errorCode: 'rate_limited',
      headers: { 'retry-after': '2' },
    });
  });

  it('lets the client finish sending a refused body', async () => {
    const { url } = await startFullServer();
    const { output } = await openConnection(
      url,
      formatPostHead('/extract', MAX_UPLOAD_BYTES) +
        'a'.repeat(MAX_UPLOAD_BYTES) +
        'GET /health HTTP/1.1\r\nhost: localhost\r\nconnection: close\r\n\r\n',
    );
    expect(await output).toMatch(/rate_limited.*"status":"ok"/s);
  });

  it('still translates', async () => {
    const { url } = await startFullServer();
    const response = await sendRequest(url, createTranslateRequest('Hello'));
    expect(response.statusCode).toBe(200);
  });
});

describe('upload capacity', () => {
  it('is freed by the response', async () => {
    const { call, connection, getStatusCode } = await startFullServer();
    call.resolve('text');
    await once(connection.socket, 'data');
    expect(await getStatusCode(FULL_BODY)).toBe(200);
  });

  it('is freed by a refusal', async () => {
    const { getStatusCode } = await startLimitedServer();
    expect(await getStatusCode(`${FULL_BODY}a`)).toBe(429);
    expect(await getStatusCode(FULL_BODY)).toBe(200);
  });

  it('is freed by a disconnect after the body', async () => {
    const { connection, getStatusCode } = await startFullServer();
    connection.socket.destroy();
    await expect.poll(() => getStatusCode(FULL_BODY)).toBe(200);
  });

  it('is freed by a disconnect in the middle of the body', async () => {
    const { url, getStatusCode } = await startLimitedServer();
    const { socket } = await openConnection(
      url,
      `${formatPostHead('/extract', 100)}a`,
    );
    await expect.poll(() => getStatusCode(FULL_BODY)).toBe(429);
    socket.destroy();
    await expect.poll(() => getStatusCode(FULL_BODY)).toBe(200);
  });

  it('is not taken by a body that is only announced', async () => {
    const { url, getStatusCode } = await startLimitedServer();
    await openConnection(url, formatPostHead('/extract', CAPACITY_BYTES));
    expect(await getStatusCode(FULL_BODY)).toBe(200);
  });
});
