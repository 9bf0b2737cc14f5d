import Fastify, { type FastifyReply } from 'fastify';

export interface ChatRequest {
  body: { messages: { role: string; content: string }[] };
  authorization?: string;
  /** The part of the prompt that follows the instructions. */
  text: string;
}

/** Returns the response body; `reply` sets a status or holds the connection. */
export type ChatHandler = (
  request: ChatRequest,
  reply: FastifyReply,
) => unknown;

export interface LlmServer {
  baseUrl: string;
  requests: ChatRequest[];
  close(): Promise<void>;
}

export function createCompletion(
  content: string | null,
  finishReason = 'stop',
) {
  const message = { role: 'assistant', content };
  return { choices: [{ index: 0, finish_reason: finishReason, message }] };
}

export const answerInUpperCase: ChatHandler = ({ text }) =>
  createCompletion(text.toUpperCase());

/** Starts an OpenAI-compatible server on a free loopback port. */
export async function startLlmServer(
  handleChat: ChatHandler = answerInUpperCase,
): Promise<LlmServer> {
  const requests: ChatRequest[] = [];
  const server = Fastify({ forceCloseConnections: true });
  server.post<{ Body: ChatRequest['body'] }>(
    '/v1/chat/completions',
    async ({ body, headers }, reply) => {
      const text = body.messages.at(-1)?.content.split('\n\n\n')[1] ?? '';
      const request = { body, authorization: headers.authorization, text };
      requests.push(request);
      return handleChat(request, reply);
    },
  );
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return { baseUrl: `${origin}/v1`, requests, close: () => server.close() };
}
