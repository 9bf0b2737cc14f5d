import { toUint8Array } from 'js-base64';

const BASE64URL_PATTERN = /^[\w-]+$/;

/**
 * Decodes the unpadded base64url UTF-8 that IncomingTextActivity sends.
 * Returns null if the payload is malformed or blank.
 */
export function decodeIncomingPayload(payload: unknown): string | null {
  if (typeof payload !== 'string' || !BASE64URL_PATTERN.test(payload)) {
    return null;
  }
  try {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    return decoder.decode(toUint8Array(payload)).trim() || null;
  } catch {
    return null;
  }
}
