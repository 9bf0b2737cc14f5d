import { afterEach, describe, expect, it, vi } from 'vitest';
import { createSpeechService } from './createSpeechService';
import { createWav } from './testing/createWav';
import { readRecording } from './testing/recordings';
import { startWhisperStub } from './testing/startWhisperStub';

const recording = readRecording('ten of clubs');
const { signal } = new AbortController();

afterEach(() => vi.unstubAllEnvs());

describe('without STT_URL', () => {
  const createService = () => createSpeechService({ sttUrl: undefined });

  it('supports English only', async () => {
    const { supportsLanguage } = await createService();
    expect(['en', 'fr'].filter(supportsLanguage)).toEqual(['en']);
  });

  it('recognizes 24-bit stereo at 48 kHz', async () => {
    const samples = new Int16Array(recording.samples.length * 3).map(
      (_, index) => recording.samples[Math.floor(index / 3)]!,
    );
    const wav = createWav(samples, {
      encoding: 'int24',
      channelCount: 2,
      sampleRate: 48_000,
    });
    const speech = await createService();
    expect(await speech.transcribe(wav, 'en', signal)).toBe('Ten of clubs.');
  });

  it('names a language that it cannot recognize', async () => {
    const speech = await createService();
    await expect(
      speech.transcribe(recording.wav, 'fr', signal),
    ).rejects.toMatchObject({ code: 'unsupported_language', language: 'fr' });
  });

  it('refuses a body that is not WAV', async () => {
    const speech = await createService();
    await expect(
      speech.transcribe(Buffer.from('ID3'), 'en', signal),
    ).rejects.toMatchObject({ code: 'unreadable_file' });
  });

  it('supports no language when pocketsphinx is missing', async () => {
    vi.stubEnv('PATH', '/nonexistent');
    expect((await createService()).supportsLanguage('en')).toBe(false);
  });

  it('gives engine_unavailable when pocketsphinx is missing', async () => {
    vi.stubEnv('PATH', '/nonexistent');
    const speech = await createService();
    await expect(
      speech.transcribe(recording.wav, 'en', signal),
    ).rejects.toMatchObject({ code: 'engine_unavailable' });
  });
});

describe('with STT_URL', () => {
  async function createService() {
    const { url, forms } = await startWhisperStub(response =>
      response.end('{"text":"From Whisper."}'),
    );
    return { speech: await createSpeechService({ sttUrl: url }), forms };
  }

  it('supports only the languages that Whisper knows', async () => {
    const { speech } = await createService();
    const languages = ['fr', 'zh-Hans', 'eo', 'zu'];
    expect(languages.filter(speech.supportsLanguage)).toEqual([
      'fr',
      'zh-Hans',
    ]);
  });

  it('sends English to Whisper too', async () => {
    const { speech } = await createService();
    const text = await speech.transcribe(recording.wav, 'en', signal);
    expect(text).toBe('From Whisper.');
  });

  it('gives empty text for silence without asking the engine', async () => {
    const { speech, forms } = await createService();
    const silence = createWav(new Int16Array(3 * 16_000));
    expect(await speech.transcribe(silence, 'en', signal)).toBe('');
    expect(forms).toEqual([]);
  });
});
