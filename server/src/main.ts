import { REQUEST_TIMEOUT_MS } from '@tolka/contract';
import closeWithGrace from 'close-with-grace';
import { readConfig } from './config';
import { createServices } from './createServices';
import { createHttpServer } from './http/createHttpServer';
import type { Service } from './services';

const config = readConfig();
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

closeWithGrace({ delay: REQUEST_TIMEOUT_MS + 5_000 }, async ({ err }) => {
  // The error's message could quote user text.
  if (err) server.log.error(`shutting down after an uncaught ${err.name}`);
  await server.close();
  await Promise.all(allServices.map(service => service.close()));
});

await server.listen({ host: config.host, port: config.port });
