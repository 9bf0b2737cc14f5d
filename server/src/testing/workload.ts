import { setTimeout as sleep } from 'node:timers/promises';
import { type HttpRequest, sendRequest } from './httpClient';
import { SAMPLE_FACTORIES, type SampleKind, VARIANT_COUNT } from './samples';

/** Far shorter than Retry-After, so that the queues stay full. */
const RETRY_DELAY_MS = 100;

export interface Exchange {
  kind: SampleKind;
  request: HttpRequest;
  /** The answer of the idle server. */
  expectedBytes: Buffer;
}

export interface Outcome {
  kind: SampleKind;
  /** `correct`, `incorrect`, an error code of the API or one of Node's. */
  result: string;
  errorMessage?: string;
  durationMs: number;
}

/** Sends each sample once, which also loads the engines, and keeps its answer. */
export async function recordExchanges(
  serverUrl: string,
  kinds: readonly SampleKind[],
  variantCount: number = VARIANT_COUNT,
): Promise<Exchange[]> {
  const exchanges: Exchange[] = [];
  for (let variantIndex = 0; variantIndex < variantCount; variantIndex++) {
    for (const kind of kinds) {
      const { request, expectedText } =
        await SAMPLE_FACTORIES[kind](variantIndex);
      const { bytes } = await sendRequest(serverUrl, request);
      if (!bytes.includes(expectedText)) {
        throw new Error(`${kind}: expected "${expectedText}" in ${bytes}`);
      }
      exchanges.push({ kind, request, expectedBytes: bytes });
    }
  }
  return exchanges;
}

export async function replayExchange(
  serverUrl: string,
  { kind, request, expectedBytes }: Exchange,
): Promise<Outcome> {
  const startTime = performance.now();
  const verdict = await sendRequest(serverUrl, request).then(
    ({ errorCode, body, bytes }) =>
      errorCode
        ? { result: errorCode, errorMessage: body.error.message }
        : { result: bytes.equals(expectedBytes) ? 'correct' : 'incorrect' },
    (error: NodeJS.ErrnoException) => ({ result: error.code ?? error.name }),
  );
  return { kind, ...verdict, durationMs: performance.now() - startTime };
}

export interface Workload {
  /** Grows while the clients run. */
  outcomes: Outcome[];
  /** Resolves when each client has received its last answer. */
  stop(): Promise<void>;
}

/** Starts clients that take the exchanges in turn, each one request at a time. */
export function startWorkload(
  serverUrl: string,
  exchanges: readonly Exchange[],
  clientCount: number,
): Workload {
  const outcomes: Outcome[] = [];
  let requestCount = 0;
  let isStopped = false;

  async function runClient(): Promise<void> {
    while (!isStopped) {
      const exchange = exchanges[requestCount++ % exchanges.length]!;
      const outcome = await replayExchange(serverUrl, exchange);
      outcomes.push(outcome);
      if (outcome.result !== 'correct') await sleep(RETRY_DELAY_MS);
    }
  }

  const clients = Array.from({ length: clientCount }, runClient);
  return {
    outcomes,
    async stop() {
      isStopped = true;
      await Promise.all(clients);
    },
  };
}
