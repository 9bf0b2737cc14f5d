import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A TCP relay in front of a loopback server, through which a test breaks it. */
export async function startRelay(targetUrl: string) {
  const url = new URL(targetUrl);
  const targetPort = Number(url.port);
  const sockets = new Set<Socket>();
  let isStalled = false;

  const relay = createServer(socket => {
    sockets.add(socket.on('error', () => {}));
    if (isStalled) return;
    pipeline(socket, connect(targetPort, url.hostname), socket, () => {});
  });
  const stop = (): void => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(stop);
  await once(relay.listen(0, url.hostname), 'listening');
  url.port = String((relay.address() as AddressInfo).port);

  return {
    url: url.href,
    /** Accepts new connections without ever answering them. */
    stall: () => void (isStalled = true),
    waitForConnection: () => once(relay, 'connection'),
    /** Breaks the open connections and refuses new ones. */
    stop,
    async restart() {
      stop();
      isStalled = false;
      await once(relay.listen(Number(url.port), url.hostname), 'listening');
    },
  };
}
