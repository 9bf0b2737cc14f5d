import { onTestFinished } from 'vitest';
import { readConfig } from '../../config';
import { createHttpServer } from '../createHttpServer';
import { DEFAULT_HTTP_LIMITS, type HttpLimits } from '../HttpLimits';
import { createFakeServices } from './createFakeServices';

interface HttpServerOptions {
  environment?: Record<string, string>;
  limits?: Partial<HttpLimits>;
  services?: ReturnType<typeof createFakeServices>;
}

/** Starts the HTTP layer on loopback with fake services, for one test. */
export async function startHttpServer({
  environment,
  limits,
  services = createFakeServices(),
}: HttpServerOptions = {}) {
  const server = await createHttpServer(
    readConfig({ LOG_LEVEL: 'silent', ...environment }),
    services,
    { ...DEFAULT_HTTP_LIMITS, ...limits },
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    server.server.closeAllConnections();
    await server.close();
  });
  return { url, services, close: () => server.close() };
}
