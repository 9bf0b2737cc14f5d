import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** A loopback transcription server that lasts for one test. */
export async function startWhisperStub(
  sendResponse: (response: ServerResponse) => void,
) {
  const forms: FormData[] = [];
  const server = createServer(async (request, response) => {
    const headers = { 'content-type': request.headers['content-type'] ?? '' };
    forms.push(
      await new Response(await buffer(request), { headers }).formData(),
    );
    sendResponse(response);
  });
  onTestFinished(() => server.close().closeAllConnections());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}/inference`, forms };
}
