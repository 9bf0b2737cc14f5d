import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

export interface Connection {
  socket: Socket;
  /** Resolves with all that the server sent, once the connection has closed. */
  output: Promise<string>;
}

/** Opens a TCP connection for one test, and sends `text` on it. */
export async function openConnection(
  serverUrl: string,
  text = '',
): Promise<Connection> {
  const { hostname, port } = new URL(serverUrl);
  const socket = connect(Number(port), hostname).setEncoding('utf8');
  onTestFinished(() => void socket.destroy());
  const output = new Promise<string>(resolve => {
    let receivedText = '';
    socket.on('data', chunk => (receivedText += chunk));
    // A reset is one of the ways in which the server closes a connection.
    socket.on('error', () => {}).on('close', () => resolve(receivedText));
  });
  await once(socket, 'connect');
  socket.write(text);
  return { socket, output };
}

/** The request line and headers of a POST with a body of `contentLength` bytes. */
export function formatPostHead(path: string, contentLength: number): string {
  return [
    `POST ${path} HTTP/1.1`,
    'host: localhost',
    'content-type: application/json',
    `content-length: ${contentLength}`,
    '\r\n',
  ].join('\r\n');
}
