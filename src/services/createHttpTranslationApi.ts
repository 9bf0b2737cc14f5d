import {
  dictionaryEntrySchema,
  errorResponseSchema,
  languagesResponseSchema,
  ocrResponseSchema,
  textResponseSchema,
  translateResponseSchema,
} from '@tolka/contract';
import { z } from 'zod';
import { ApiError, type ApiFailure } from './ApiError';
import type { Bytes, TranslationApi } from './TranslationApi';

const healthSchema = z.object({ status: z.literal('ok') });

function describeRefusal(status: number, body: unknown): ApiFailure {
  const { data } = errorResponseSchema.safeParse(body);
  if (data) {
    const { code, language } = data.error;
    return { type: 'refused', code, language };
  }
  // A proxy in front of the backend sends these without our error body.
  if (status === 429) return { type: 'refused', code: 'rate_limited' };
  if (status === 413) return { type: 'refused', code: 'payload_too_large' };
  return { type: 'invalidResponse' };
}

function createUpload(body: Bytes, signal: AbortSignal): RequestInit {
  const headers = { 'content-type': 'application/octet-stream' };
  return { method: 'POST', headers, body, signal };
}

export function createHttpTranslationApi(apiUrl: string): TranslationApi {
  const baseUrl = apiUrl.replace(/\/?$/, '/');

  async function sendRequest<Result>(
    path: string,
    schema: z.ZodType<Result>,
    init: RequestInit,
  ): Promise<Result> {
    const response = await fetch(baseUrl + path, {
      ...init,
      credentials: 'omit',
    }).catch(() => {
      throw new ApiError({ type: 'network' });
    });
    const body: unknown = await response.json().catch(() => undefined);
    if (!response.ok) {
      throw new ApiError(describeRefusal(response.status, body));
    }
    const parsed = schema.safeParse(body);
    if (!parsed.success) throw new ApiError({ type: 'invalidResponse' });
    return parsed.data;
  }

  return {
    async checkHealth(signal) {
      await sendRequest('health', healthSchema, { signal });
    },

    listLanguages: signal =>
      sendRequest('languages', languagesResponseSchema, { signal }),

    translate: (request, signal) =>
      sendRequest('translate', translateResponseSchema, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(request),
        signal,
      }),

    async transcribe(wav, language, signal) {
      const path = `stt?${new URLSearchParams({ language })}`;
      const upload = createUpload(wav, signal);
      return (await sendRequest(path, textResponseSchema, upload)).text;
    },

    recognizeText(image, language, signal) {
      const path = `ocr?${new URLSearchParams({ language })}`;
      return sendRequest(path, ocrResponseSchema, createUpload(image, signal));
    },

    async extractText(file, signal) {
      const upload = createUpload(file, signal);
      return (await sendRequest('extract', textResponseSchema, upload)).text;
    },

    async lookUpWord(word, signal) {
      const path = `dictionary?${new URLSearchParams({ word })}`;
      const entry = await sendRequest(path, dictionaryEntrySchema, { signal });
      const audioUrl = entry.audioUrl && new URL(entry.audioUrl, baseUrl).href;
      return { ...entry, audioUrl };
    },
  };
}
