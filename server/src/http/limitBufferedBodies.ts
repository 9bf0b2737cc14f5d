import { Transform } from 'node:stream';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ServiceError } from '../ServiceError';

/**
 * Answers `rate_limited` to a request whose body takes the bodies in memory past
 * `maxBufferedBytes`. Bytes count as they arrive, so that a client cannot hold
 * the capacity by only announcing a large body.
 */
export function limitBufferedBodies(server: FastifyInstance): void {
  const { maxBufferedBytes } = server.limits;
  const releaseByRequest = new WeakMap<FastifyRequest, () => void>();
  let totalBytes = 0;

  server.addHook('preParsing', (request, _reply, payload, done) => {
    let requestBytes = 0;
    const meter = new Transform({
      transform(chunk: Buffer, _encoding, callback) {
        if (totalBytes + chunk.length > maxBufferedBytes) {
          const message = `uploads exceed maxBufferedBytes (${maxBufferedBytes})`;
          callback(new ServiceError('rate_limited', message));
          return;
        }
        totalBytes += chunk.length;
        requestBytes += chunk.length;
        callback(null, chunk);
      },
    });
    // Fastify listens only while it reads, and it does not read an oversized body.
    meter.on('error', () => {});
    releaseByRequest.set(request, () => {
      totalBytes -= requestBytes;
      // Discards what is left of a refused body.
      payload.unpipe(meter).resume();
    });
    // `pipeline` would destroy the socket before the refusal is written to it.
    payload.on('error', error => meter.destroy(error));
    done(null, payload.pipe(meter));
  });

  // Unlike onResponse, this hook also runs after the client has disconnected.
  server.addHook('onSend', async request => {
    releaseByRequest.get(request)?.();
    releaseByRequest.delete(request);
  });
}
