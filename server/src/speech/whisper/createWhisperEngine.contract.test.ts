import { describe, expect, it } from 'vitest';
import { readConfig } from '../../config';
import { readRecording } from '../testing/recordings';
import { createWhisperEngine } from './createWhisperEngine';

const { sttUrl = '' } = readConfig();
const { signal } = new AbortController();

/** One line without tags. The words depend on the model, which may be empty. */
const CLEAN_TEXT_PATTERN = /^[^\n[\]]*$/;

describe.skipIf(!sttUrl)('the Whisper server at STT_URL', () => {
  function transcribeAt(url: string, language: string): Promise<string> {
    const { samples } = readRecording('ten of clubs');
    return createWhisperEngine(url).transcribe(samples, language, signal);
  }

  it.each(['en', 'zh-Hant', 'nb', 'fil', 'jv'])(
    'accepts a request in %s',
    async language => {
      expect(await transcribeAt(sttUrl, language)).toMatch(CLEAN_TEXT_PATTERN);
    },
  );

  it('answers concurrent requests', async () => {
    const texts = await Promise.all([
      transcribeAt(sttUrl, 'en'),
      transcribeAt(sttUrl, 'en'),
    ]);
    expect(texts[0]).toBe(texts[1]);
  });

  it('answers after a failed request that asked for plain text', async () => {
    const form = new FormData();
    form.set('file', new Blob(['not audio']), 'speech.wav');
    form.set('response_format', 'text');
    await fetch(sttUrl, { method: 'POST', body: form });
    expect(await transcribeAt(sttUrl, 'en')).toMatch(CLEAN_TEXT_PATTERN);
  });

  it('gives engine_failed for a wrong path', async () => {
    await expect(transcribeAt(`${sttUrl}/wrong`, 'en')).rejects.toMatchObject({
      code: 'engine_failed',
    });
  });
});
