import { z } from 'zod';
import type { ServerConfig } from '../../config';
import { ServiceError } from '../../ServiceError';

type LlmConfig = NonNullable<ServerConfig['llm']>;

export interface CompletionRequest {
  prompt: string;
  maxTokenCount: number;
}

/** Ollama answers 503 when its queue is full, llama.cpp while its model loads. */
const BUSY_STATUSES = new Set([429, 503]);

const HINT_BY_STATUS: Record<number, string> = {
  400: 'check LLM_MODEL and the context size',
  401: 'check LLM_API_KEY',
  403: 'check LLM_API_KEY',
  404: 'check LLM_BASE_URL and LLM_MODEL',
};

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
});

export function createLlmError(problem: string): ServiceError {
  return new ServiceError('engine_failed', `LLM server ${problem}`);
}

function createStatusError(status: number): ServiceError {
  if (BUSY_STATUSES.has(status)) {
    const message = `LLM server is busy (HTTP ${status})`;
    return new ServiceError('rate_limited', message);
  }
  const hint = HINT_BY_STATUS[status];
  return createLlmError(`answered HTTP ${status}${hint ? `: ${hint}` : ''}`);
}

/** Calls the chat completions endpoint of an OpenAI-compatible server. */
export class LlmClient {
  // Node loads its fetch library at the first use of Headers. Doing that at
  // start-up keeps it from blocking the event loop during a request.
  private readonly headers = new Headers({
    'content-type': 'application/json',
  });

  constructor(private readonly config: LlmConfig) {
    if (config.apiKey)
      this.headers.set('authorization', `Bearer ${config.apiKey}`);
  }

  /**
   * Returns the model's complete answer. Errors hold nothing from the response
   * body, because it can quote the prompt.
   */
  async requestCompletion(
    request: CompletionRequest,
    signal: AbortSignal,
  ): Promise<string> {
    const response = await this.postPrompt(request, signal);
    const body: unknown = await response.json().catch(() => undefined);
    signal.throwIfAborted();
    if (!response.ok) throw createStatusError(response.status);

    const completion = completionSchema.safeParse(body);
    if (!completion.success) throw createLlmError('sent a malformed response');
    const [choice] = completion.data.choices;
    if (choice.finish_reason !== 'stop') {
      throw createLlmError('sent a truncated answer');
    }
    return choice.message.content ?? '';
  }

  private async postPrompt(
    { prompt, maxTokenCount }: CompletionRequest,
    signal: AbortSignal,
  ): Promise<Response> {
    try {
      return await fetch(`${this.config.baseUrl}/chat/completions`, {
        method: 'POST',
        headers: this.headers,
        body: JSON.stringify({
          model: this.config.model,
          // TranslateGemma accepts one user message and no system message.
          messages: [{ role: 'user', content: prompt }],
          temperature: 0,
          max_tokens: maxTokenCount,
          // A reasoning model would spend max_tokens before it translates.
          reasoning_effort: 'none',
        }),
        // A redirect would send the text to an address that is not configured.
        redirect: 'manual',
        signal,
      });
    } catch {
      signal.throwIfAborted();
      throw createLlmError('at LLM_BASE_URL is unreachable');
    }
  }
}
