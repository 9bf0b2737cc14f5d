import { MAX_WORD_LENGTH } from '@tolka/contract';
import { describe, expect, it } from 'vitest';
import { sendRequest } from '../testing/httpClient';
import { createFakeServices, FAKE_ENTRY } from './testing/createFakeServices';
import { startHttpServer } from './testing/startHttpServer';

describe('GET /dictionary', () => {
  it('looks up the decoded and trimmed word', async () => {
    const { url, services } = await startHttpServer();
    await sendRequest(url, { path: '/dictionary?word=+caf%C3%A9+' });
    expect(services.dictionary.lookUpWord).toHaveBeenCalledWith('café');
  });

  it("adds the relative address of the headword's audio", async () => {
    const { url } = await startHttpServer();
    const response = await sendRequest(url, { path: '/dictionary?word=ices' });
    expect(response.body).toEqual({
      ...FAKE_ENTRY,
      audioUrl: 'dictionary/audio?word=ice+cream',
    });
  });

  it('has no audioUrl without a synthesizer', async () => {
    const services = createFakeServices();
    services.dictionary.canSynthesizeSpeech = false;
    const { url } = await startHttpServer({ services });
    const response = await sendRequest(url, { path: '/dictionary?word=ice' });
    expect(response.body.audioUrl).toBeNull();
  });

  it.each([
    ['no word', ''],
    ['a blank word', 'word=+'],
    ['two words', 'word=one&word=two'],
    ['an overlong word', `word=${'a'.repeat(MAX_WORD_LENGTH + 1)}`],
  ])('refuses %s', async (_case, query) => {
    const { url } = await startHttpServer();
    const response = await sendRequest(url, { path: `/dictionary?${query}` });
    expect(response.errorCode).toBe('invalid_request');
  });
});

describe('GET /dictionary/audio', () => {
  it('answers with a WAV file', async () => {
    const { url } = await startHttpServer();
    const path = '/dictionary/audio?word=ice+cream';
    expect(await sendRequest(url, { path })).toMatchObject({
      headers: { 'content-type': 'audio/wav' },
      bytes: Buffer.from('RIFF ice cream'),
    });
  });
});
