import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { REQUEST_TIMEOUT_MS } from '@tolka/contract';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import type { ServerConfig } from '../config';
import { ServiceError } from '../ServiceError';
import type { Services } from '../services';
import { registerDictionaryRoutes } from './dictionaryRoutes';
import { drainOnClose } from './drainOnClose';
import { handleClientError } from './handleClientError';
import { handleError } from './handleError';
import {
  DEFAULT_HTTP_LIMITS,
  type HttpLimits,
  MAX_JSON_BODY_BYTES,
} from './HttpLimits';
import { logResponse } from './logResponse';
import { registerTranslationRoutes } from './translationRoutes';
import { registerUploadRoutes } from './uploadRoutes';

/** Node's default of 30 s would notice a slow request long after its deadline. */
const TIMEOUT_CHECK_INTERVAL_MS = 250;

const RESPONSE_HEADERS = {
  // A phone's HTTP cache would otherwise keep the words that were looked up.
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

export async function createHttpServer(
  config: ServerConfig,
  services: Services,
  limits: HttpLimits = DEFAULT_HTTP_LIMITS,
): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: limits.deadlineMs,
    // Ends a connection whose client does not read its response.
    connectionTimeout: 2 * REQUEST_TIMEOUT_MS,
    http: {
      headersTimeout: limits.deadlineMs,
      connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
    },
    // The services outlive the HTTP server, so a late request can be answered.
    return503OnClosing: false,
    trustProxy: config.trustedProxies,
    logger: { level: config.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    clientErrorHandler: handleClientError,
    frameworkErrors: handleError,
  });
  server.decorate('limits', limits);

  drainOnClose(server);
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers(RESPONSE_HEADERS);
  });
  server.addHook('onResponse', logResponse);
  server.setErrorHandler(handleError);

  await server.register(cors, {
    origin: config.corsOrigins,
    exposedHeaders: 'retry-after',
  });
  await server.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new ServiceError('rate_limited', `more than ${max} requests a minute`),
  });
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, () => {
    throw new ServiceError('route_not_found', 'no such route');
  });

  server.get('/health', { config: { rateLimit: false } }, async () => ({
    status: 'ok',
  }));
  registerTranslationRoutes(server, services);
  registerDictionaryRoutes(server, services.dictionary);
  await server.register(registerUploadRoutes, services);
  return server;
}
