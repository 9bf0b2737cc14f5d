import type { FastifyReply, FastifyRequest } from 'fastify';

/** Proxies and apps poll these, so only their failures are logged. */
const POLLED_ROUTES = new Set<string | undefined>(['/health', '/languages']);

/** Logs the route and not the URL, whose query can hold user text. */
export async function logResponse(
  request: FastifyRequest,
  { statusCode, elapsedTime }: FastifyReply,
): Promise<void> {
  const route = request.routeOptions.url;
  if (statusCode < 400 && POLLED_ROUTES.has(route)) return;
  request.log.info({ route, statusCode, durationMs: Math.round(elapsedTime) });
}
