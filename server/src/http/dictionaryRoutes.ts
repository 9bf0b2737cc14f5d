import { type DictionaryEntry, dictionaryQuerySchema } from '@tolka/contract';
import type { FastifyInstance } from 'fastify';
import type { DictionaryService } from '../services';
import { runWithDeadline } from './runWithDeadline';

export function registerDictionaryRoutes(
  server: FastifyInstance,
  dictionary: DictionaryService,
): void {
  server.get('/dictionary', async (request): Promise<DictionaryEntry> => {
    const { word } = dictionaryQuerySchema.parse(request.query);
    const entry = await dictionary.lookUpWord(word);
    const audioUrl = dictionary.canSynthesizeSpeech
      ? `dictionary/audio?${new URLSearchParams({ word: entry.word })}`
      : null;
    return { ...entry, audioUrl };
  });

  server.get('/dictionary/audio', async (request, reply) => {
    const { word } = dictionaryQuerySchema.parse(request.query);
    const wav = await runWithDeadline(reply, signal =>
      dictionary.synthesizeWord(word, signal),
    );
    return reply.type('audio/wav').send(wav);
  });
}
