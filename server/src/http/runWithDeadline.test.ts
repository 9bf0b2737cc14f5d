import { EventEmitter, once } from 'node:events';
import type { FastifyReply } from 'fastify';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTranslateRequest, sendRequest } from '../testing/httpClient';
import { formatPostHead, openConnection } from '../testing/openConnection';
import { runWithDeadline } from './runWithDeadline';
import { holdCall } from './testing/holdCall';
import { startHttpServer } from './testing/startHttpServer';

const REQUEST = createTranslateRequest('Hello');

describe('a service that does not answer', () => {
  async function requestPastDeadline() {
    const { url, services } = await startHttpServer({
      limits: { deadlineMs: 500 },
    });
    const call = holdCall(services.translation.translate);
    return { response: await sendRequest(url, REQUEST), call: await call };
  }

  it('gives engine_failed at the deadline', async () => {
    const { response } = await requestPastDeadline();
    expect(response.errorCode).toBe('engine_failed');
  });

  it('is aborted at the deadline', async () => {
    const { call } = await requestPastDeadline();
    expect(call.signal.aborted).toBe(true);
  });

  it('has only the time that the upload left', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const reply = {
      server: { limits: { deadlineMs: 14_000 } },
      elapsedTime: 13_900,
      raw: new EventEmitter(),
    } as FastifyReply;
    const startTime = Date.now();
    const result = runWithDeadline(reply, () => new Promise(() => {}));
    vi.runAllTimers();
    await expect(result).rejects.toMatchObject({ code: 'engine_failed' });
    expect(Date.now() - startTime).toBe(100);
  });
});

describe("a service's signal", () => {
  it('aborts when the client disconnects', async () => {
    const { url, services } = await startHttpServer();
    const call = holdCall(services.documents.extractText);
    const { socket } = await openConnection(
      url,
      `${formatPostHead('/extract', 1)}a`,
    );
    const { signal } = await call;
    socket.destroy();
    await once(signal, 'abort');
    expect(signal.reason.message).toBe('client disconnected');
  });

  it('aborts when the service fails, to stop the rest of its work', async () => {
    const { url, services } = await startHttpServer();
    const { translate } = services.translation;
    translate.mockRejectedValue(new Error());
    await sendRequest(url, REQUEST);
    expect(translate.mock.lastCall?.[1].aborted).toBe(true);
  });

  it('does not abort after a result', async () => {
    const { url, services, close } = await startHttpServer();
    await sendRequest(url, REQUEST);
    await close();
    const signal = services.translation.translate.mock.lastCall?.[1];
    expect(signal?.aborted).toBe(false);
  });
});
