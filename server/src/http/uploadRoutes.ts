import {
  MAX_UPLOAD_BYTES,
  ocrQuerySchema,
  sttQuerySchema,
} from '@tolka/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import { limitBufferedBodies } from './limitBufferedBodies';
import { resolveLanguageCode, resolveSourceCode } from './resolveLanguageCode';
import { runWithDeadline } from './runWithDeadline';

function getUploadedBytes({ body }: FastifyRequest): Buffer {
  return Buffer.isBuffer(body) ? body : Buffer.alloc(0);
}

/** A plugin, so that its body parser and hooks do not apply to the JSON routes. */
export async function registerUploadRoutes(
  server: FastifyInstance,
  { speech, ocr, documents }: Services,
): Promise<void> {
  limitBufferedBodies(server);
  // The content decides the type, and Fastify would refuse a malformed header.
  server.addHook('onRequest', async request => {
    delete request.raw.headers['content-type'];
  });
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: MAX_UPLOAD_BYTES },
    (_request, body, done) => done(null, body),
  );

  server.post('/stt', async (request, reply) => {
    const query = sttQuerySchema.parse(request.query);
    const language = resolveLanguageCode(query.language);
    const text = await runWithDeadline(reply, signal =>
      speech.transcribe(getUploadedBytes(request), language, signal),
    );
    return { text };
  });

  server.post('/ocr', async (request, reply) => {
    const query = ocrQuerySchema.parse(request.query);
    const language = resolveSourceCode(query.language);
    return runWithDeadline(reply, signal =>
      ocr.recognizeText(getUploadedBytes(request), language, signal),
    );
  });

  server.post('/extract', async (request, reply) => {
    const text = await runWithDeadline(reply, signal =>
      documents.extractText(getUploadedBytes(request), signal),
    );
    return { text };
  });
}
