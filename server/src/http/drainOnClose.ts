import type { ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { handleClientError, REQUEST_TIMEOUT_CODE } from './handleClientError';

/** Lets a request that reaches its deadline send its own error first. */
const RESPONSE_MARGIN_MS = 500;

/**
 * Makes `server.close()` end each connection as soon as it has no request to
 * answer. Node ends only those that are idle between two requests at that
 * moment, and waits for the others until their clients leave.
 */
export function drainOnClose(server: FastifyInstance): void {
  const responsesBySocket = new Map<Socket, Set<ServerResponse>>();
  let isClosing = false;

  function closeIfIdle(socket: Socket): void {
    if (responsesBySocket.get(socket)?.size === 0) socket.destroySoon();
  }

  server.server.on('connection', socket => {
    responsesBySocket.set(socket, new Set());
    socket.once('close', () => responsesBySocket.delete(socket));
  });

  server.server.on('request', ({ socket }, response) => {
    responsesBySocket.get(socket)?.add(response);
    response.once('close', () => {
      responsesBySocket.get(socket)?.delete(response);
      if (isClosing) closeIfIdle(socket);
    });
  });

  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });

  server.addHook('preClose', async () => {
    isClosing = true;
    for (const socket of responsesBySocket.keys()) closeIfIdle(socket);
    // A closed server no longer applies its requestTimeout to slow bodies.
    setTimeout(() => {
      for (const socket of responsesBySocket.keys()) {
        handleClientError({ code: REQUEST_TIMEOUT_CODE }, socket);
      }
    }, server.limits.deadlineMs + RESPONSE_MARGIN_MS).unref();
  });
}
