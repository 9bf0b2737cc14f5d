import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { REQUEST_TIMEOUT_MS } from '@tolka/contract';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import type { ServerConfig } from '../config';
import { ServiceError } from '../ServiceError';
import type { Services } from '../services';
import { registerDictionaryRoutes } from './dictionaryRoutes';
import { handleError } from './errorHandler';
import { registerTranslationRoutes } from './translationRoutes';
import { registerUploadRoutes } from './uploadRoutes';

/** Holds MAX_TEXT_LENGTH characters even if each one is a \uXXXX escape. */
const MAX_JSON_BODY_BYTES = 64 * 1024;

export async function createHttpServer(
  config: ServerConfig,
  services: Services,
): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    logger: { level: config.logLevel },
    // Fastify's request logs hold the URL, whose query can hold user text.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
  });

  server.addHook('onResponse', async (request, reply) => {
    request.log.info({
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ServiceError('route_not_found', 'no such route');
  });

  await server.register(cors, { origin: config.corsOrigins });
  await server.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new ServiceError('rate_limited', `more than ${max} requests a minute`),
  });

  server.get('/health', { config: { rateLimit: false } }, async () => ({
    status: 'ok',
  }));
  registerTranslationRoutes(server, services);
  registerDictionaryRoutes(server, services.dictionary);
  await server.register(registerUploadRoutes, services);
  return server;
}
