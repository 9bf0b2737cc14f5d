import { createHttpTranslationApi } from './createHttpTranslationApi';

const api = createHttpTranslationApi('https://tolka.example/api');
const { signal } = new AbortController();
const REQUEST = { text: 'Hello', source: 'en', target: 'de' };

function mockResponse(status, body) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue({
    ok: status === 200,
    status,
    json: async () => JSON.parse(body),
  });
}

afterEach(() => jest.restoreAllMocks());

describe('the HTTP API', () => {
  it('keeps a word that looks like a query inside its parameter', async () => {
    const fetchMock = mockResponse(404, '{}');
    await api.lookUpWord('a&b=c #d', signal).catch(() => {});
    const url = new URL(fetchMock.mock.calls[0][0]);
    expect([...url.searchParams]).toEqual([['word', 'a&b=c #d']]);
  });

  it("resolves audioUrl against the backend's address", async () => {
    const entry = {
      word: 'go',
      phonetic: null,
      audioUrl: 'dictionary/audio?word=go',
      meanings: [],
    };
    mockResponse(200, JSON.stringify(entry));
    expect((await api.lookUpWord('go', signal)).audioUrl).toBe(
      'https://tolka.example/api/dictionary/audio?word=go',
    );
  });

  it.each([
    [
      'an error body',
      422,
      '{"error":{"code":"unsupported_language","message":"","language":"de"}}',
      { type: 'refused', code: 'unsupported_language', language: 'de' },
    ],
    ["a proxy's 429", 429, '<html>', { type: 'refused', code: 'rate_limited' }],
    ["a hotel's login page", 200, '<html>', { type: 'invalidResponse' }],
    [
      'a body of another shape',
      200,
      '{"result":5}',
      { type: 'invalidResponse' },
    ],
  ])('describes %s', async (_name, status, body, failure) => {
    mockResponse(status, body);
    await expect(api.translate(REQUEST, signal)).rejects.toMatchObject({
      failure,
    });
  });

  it('reports a failed connection as a network failure', async () => {
    jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('fetch failed'));
    await expect(api.translate(REQUEST, signal)).rejects.toMatchObject({
      failure: { type: 'network' },
    });
  });
});
