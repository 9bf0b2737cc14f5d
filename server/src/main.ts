import { REQUEST_TIMEOUT_MS } from '@tolka/contract';
import closeWithGrace from 'close-with-grace';
import { readConfig, type ServerConfig } from './config';
import { createServices } from './createServices';
import { createHttpServer } from './http/createHttpServer';
import { describeError } from './runtime/describeError';
import type { Service } from './services';

/** Lets the last request reach its deadline, and then the engines stop. */
const SHUTDOWN_TIMEOUT_MS = REQUEST_TIMEOUT_MS + 5_000;

function exitWithMessage(error: unknown): never {
  console.error((error as Error).message);
  process.exit(1);
}

function readConfigOrExit(): ServerConfig {
  try {
    return readConfig();
  } catch (error) {
    return exitWithMessage(error);
  }
}

const config = readConfigOrExit();
const services = await createServices(config);
const server = await createHttpServer(config, services);
const allServices: Service[] = Object.values(services);

for (const engine of allServices.flatMap(service => service.engineStatuses)) {
  if (engine.isAvailable) {
    server.log.info(`${engine.name}: found (${engine.detail})`);
  } else {
    server.log.warn(`${engine.name}: missing (${engine.detail})`);
  }
}

/** close-with-grace passes both its own notices and uncaught errors. */
function logFailure(failure: unknown): void {
  if (typeof failure === 'string') server.log.error(failure);
  else server.log.error({ error: describeError(failure) }, 'uncaught error');
}

closeWithGrace(
  { delay: SHUTDOWN_TIMEOUT_MS, logger: { error: logFailure } },
  async ({ err }) => {
    if (err) logFailure(err);
    server.log.info('shutting down');
    await server.close();
    await Promise.all(allServices.map(service => service.close()));
  },
);

await server
  .listen({ host: config.host, port: config.port })
  .catch(exitWithMessage);
