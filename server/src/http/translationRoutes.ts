import {
  LANGUAGES,
  MAX_TEXT_LENGTH,
  type ServedLanguage,
  translateRequestSchema,
} from '@tolka/contract';
import type { FastifyInstance } from 'fastify';
import { ServiceError } from '../ServiceError';
import type { Services } from '../services';
import { resolveLanguageCode, resolveSourceCode } from './resolveLanguageCode';
import { runWithDeadline } from './runWithDeadline';
import { COMMON_VOICE_LANGUAGES } from './voiceLanguages';

function listServedLanguages(services: Services): ServedLanguage[] {
  const { translation, speech } = services;
  return LANGUAGES.flatMap(({ code, name, nativeName }) => {
    const served = translation.languages.find(entry => entry.code === code);
    if (!served) return [];
    return {
      code,
      name,
      nativeName,
      ttsAvailable: COMMON_VOICE_LANGUAGES.has(code),
      sttAvailable: speech.supportsLanguage(code),
      phrasebookOnly: served.phrasebookOnly,
    };
  });
}

export function registerTranslationRoutes(
  server: FastifyInstance,
  services: Services,
): void {
  const servedLanguages = listServedLanguages(services);
  server.get('/languages', async () => servedLanguages);

  server.post('/translate', async (request, reply) => {
    const { text, ...tags } = translateRequestSchema.parse(request.body);
    if (text.length > MAX_TEXT_LENGTH) {
      throw new ServiceError(
        'text_too_long',
        `text length ${text.length} exceeds MAX_TEXT_LENGTH (${MAX_TEXT_LENGTH})`,
      );
    }
    const source = resolveSourceCode(tags.source);
    const target = resolveLanguageCode(tags.target);
    if (source === target) {
      const message = `source and target are both ${target}`;
      throw new ServiceError('invalid_request', message);
    }
    return runWithDeadline(reply, signal =>
      services.translation.translate({ text, source, target }, signal),
    );
  });
}
