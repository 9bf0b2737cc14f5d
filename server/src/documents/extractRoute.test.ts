import { MAX_UPLOAD_BYTES } from '@tolka/contract';
import { afterAll, expect, it } from 'vitest';
import { startServerProcess } from '../testing/startServerProcess';
import { createLinesPage, createPdf } from './testing/createPdf';

const server = await startServerProcess();
afterAll(() => server.stop());

function postFile(file: Buffer, contentType: string) {
  return fetch(`${server.url}/extract`, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body: file,
  });
}

it.each(['application/octet-stream', 'text/plain'])(
  'reads a PDF that is sent as %s',
  async contentType => {
    const response = await postFile(
      await createPdf([createLinesPage(['Hello'])]),
      contentType,
    );
    expect(await response.json()).toEqual({ text: 'Hello' });
  },
);

it('refuses a file over MAX_UPLOAD_BYTES that is sent without its size', async () => {
  const response = await fetch(`${server.url}/extract`, {
    method: 'POST',
    headers: { 'content-type': 'application/octet-stream' },
    body: new Blob([Buffer.alloc(MAX_UPLOAD_BYTES + 1, 'a')]).stream(),
    duplex: 'half',
  });
  expect(await response.json()).toMatchObject({
    error: { code: 'payload_too_large' },
  });
});
