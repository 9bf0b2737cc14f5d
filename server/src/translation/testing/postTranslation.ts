import type { ErrorResponse, TranslateResponse } from '@tolka/contract';
import type { ServerProcess } from '../../testing/startServerProcess';

type TranslationReply = { status: number } & Partial<
  TranslateResponse & ErrorResponse
>;

export async function postTranslation(
  server: ServerProcess,
  text: string,
  source = 'en',
  target = 'es',
): Promise<TranslationReply> {
  const response = await fetch(`${server.url}/translate`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ text, source, target }),
  });
  return { status: response.status, ...((await response.json()) as object) };
}
