import { encodeWav } from '@tolka/contract';
import { z } from 'zod';
import { BoundedQueue } from '../../runtime/BoundedQueue';
import { ServiceError } from '../../ServiceError';
import { ENGINE_SAMPLE_RATE, type SpeechEngine } from '../SpeechEngine';
import { cleanTranscript } from './cleanTranscript';
import { WHISPER_CODE_BY_LANGUAGE } from './whisperLanguages';

/** whisper-server reports some errors as HTTP 200 with `{error}`. */
const transcriptionSchema = z.object({
  text: z.string(),
  error: z.null().optional(),
});

// The server's own messages could quote speech, so none is passed on.
function createWhisperError(reason: string): ServiceError {
  return new ServiceError('engine_failed', `Whisper server ${reason}`);
}

async function requestTranscription(
  url: string,
  form: FormData,
  signal: AbortSignal,
): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    body: form,
    // Audio goes only to the configured address.
    redirect: 'manual',
    signal,
  }).catch(() => {
    throw createWhisperError('is unreachable');
  });
  const body: unknown = await response.json().catch(() => undefined);
  if (!response.ok) throw createWhisperError(`returned ${response.status}`);

  const transcription = transcriptionSchema.safeParse(body);
  if (!transcription.success) throw createWhisperError('returned no text');
  return transcription.data.text;
}

/** A client of whisper.cpp's `whisper-server`; `url` is its inference route. */
export function createWhisperEngine(url: string): SpeechEngine {
  // The server decodes one request at a time; the second uploads meanwhile.
  const queue = new BoundedQueue({
    name: 'whisper',
    concurrency: 2,
    maxWaitingCount: 8,
  });

  return {
    status: {
      name: 'whisper',
      isAvailable: true,
      detail: `${WHISPER_CODE_BY_LANGUAGE.size} languages at STT_URL`,
    },
    supportsLanguage: language => WHISPER_CODE_BY_LANGUAGE.has(language),

    async transcribe(samples, language, signal) {
      const wav = encodeWav({ samples, sampleRate: ENGINE_SAMPLE_RATE });
      // After a failure the server keeps that request's fields as its defaults,
      // so every request sets the same ones.
      const form = new FormData();
      form.set('file', new Blob([wav], { type: 'audio/wav' }), 'speech.wav');
      form.set('language', WHISPER_CODE_BY_LANGUAGE.get(language));
      form.set('response_format', 'json');
      const text = await queue.run(
        () => requestTranscription(url, form, signal),
        signal,
      );
      return cleanTranscript(text);
    },
  };
}
