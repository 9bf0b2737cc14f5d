import { expect, it } from 'vitest';
import { sendRequest } from '../src/testing/httpClient';
import { startServerProcess } from '../src/testing/startServerProcess';

it('logs one line for a request, and none for the polled routes', async () => {
  const server = await startServerProcess();
  for (const path of ['/health', '/languages', '/dictionary?word=dog']) {
    await sendRequest(server.url, { path });
  }
  await server.stop();

  const requestLines = server.outputLines
    .map(line => JSON.parse(line))
    .filter(line => line.reqId);
  expect(requestLines).toMatchObject([
    { route: '/dictionary', statusCode: 200, durationMs: expect.any(Number) },
  ]);
});
