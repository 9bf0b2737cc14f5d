/** Like `fetch`, but rejects with the address unless the status is 2xx. */
export async function fetchResource(
  url: string,
  signal: AbortSignal,
): Promise<Response> {
  const response = await fetch(url, { signal }).catch((cause: unknown) => {
    signal.throwIfAborted();
    throw new Error(`${url} is unreachable`, { cause });
  });
  if (!response.ok) throw new Error(`${url} answered HTTP ${response.status}`);
  return response;
}
