import type { ServerConfig } from '../config';
import { ServiceError } from '../ServiceError';
import type { SpeechService } from '../services';
import { createAudioDecoder } from './audio/createAudioDecoder';
import { detectSpeech } from './audio/levels';
import { createPocketsphinxEngine } from './pocketsphinx/createPocketsphinxEngine';
import { createWhisperEngine } from './whisper/createWhisperEngine';

export async function createSpeechService({
  sttUrl,
}: Pick<ServerConfig, 'sttUrl'>): Promise<SpeechService> {
  const engine = sttUrl
    ? createWhisperEngine(sttUrl)
    : createPocketsphinxEngine();
  const { status } = engine;
  const decodeAudio = createAudioDecoder();

  return {
    engineStatuses: [status],
    supportsLanguage: language =>
      status.isAvailable && engine.supportsLanguage(language),

    async transcribe(wav, language, signal) {
      if (!status.isAvailable) {
        const message = `no speech engine: ${status.detail}`;
        throw new ServiceError('engine_unavailable', message);
      }
      if (!engine.supportsLanguage(language)) {
        const message = `${status.name} does not recognize ${language}`;
        throw new ServiceError('unsupported_language', message, language);
      }
      const samples = await decodeAudio(wav, signal);
      // Both engines invent words for audio that holds none.
      if (!detectSpeech(samples)) return '';
      return engine.transcribe(samples, language, signal);
    },

    // Each process and worker ends with its request.
    close: async () => {},
  };
}
