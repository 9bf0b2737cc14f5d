import { MAX_TEXT_LENGTH, MAX_UPLOAD_BYTES } from '@tolka/contract';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createDocx,
  createDocxFromXml,
} from '../src/documents/testing/createDocx';
import {
  createPdf,
  createProsePage,
  createScannedPage,
} from '../src/documents/testing/createPdf';
import { renderImage, stackLines } from '../src/ocr/testing/renderImage';
import { createWav } from '../src/speech/testing/createWav';
import { readRecording } from '../src/speech/testing/recordings';
import { startWhisperStub } from '../src/speech/testing/startWhisperStub';
import {
  createJsonRequest,
  createTranslateRequest,
  type HttpRequest,
  sendRequest,
} from '../src/testing/httpClient';
import { startMonitoredServer } from '../src/testing/startMonitoredServer';
import { createModelsDirectory } from '../src/translation/bergamot/testing/testModels';
import { startLlmServer } from '../src/translation/llm/testing/startLlmServer';

/** A word that the dictionary has and that one of the recordings holds. */
const MARKER = 'spades';
const MARKER_PATTERN = new RegExp(MARKER, 'i');
const TEXT = `My sister keeps two ${MARKER} in the garden.`;

const { samples } = readRecording(
  'eight of spades four of clubs seven of hearts',
);
const wav = createWav(samples, { metadata: Buffer.from(TEXT) });
const image = await renderImage(stackLines([TEXT]));
const prosePage = createProsePage([TEXT]);

type Case = [expectedStatusCode: number, request: HttpRequest];

const TRANSLATION_CASES: Case[] = [
  [200, createTranslateRequest(TEXT)],
  [200, createTranslateRequest(TEXT, 'auto')],
  [200, createTranslateRequest(`^${MARKER}$ [<${MARKER}>] \0\\`)],
  [200, createTranslateRequest(TEXT, 'en', 'de')],
  [422, createTranslateRequest(TEXT, 'en', 'ja')],
  [400, createTranslateRequest(TEXT, TEXT)],
  [413, createTranslateRequest(TEXT.repeat(MAX_TEXT_LENGTH / 20))],
  [400, createJsonRequest('/translate', { [MARKER]: TEXT, text: [TEXT] })],
  [400, { ...createTranslateRequest(''), body: TEXT }],
];

const UPLOAD_CASES: Case[] = [
  [200, { path: '/stt?language=en', body: wav }],
  [415, { path: '/stt?language=en', body: TEXT }],
  [200, { path: '/ocr', body: image }],
  [415, { path: '/ocr', body: TEXT }],
  [200, { path: '/extract', body: TEXT }],
  [200, { path: '/extract', body: createDocx([[TEXT]]) }],
  [200, { path: '/extract', body: await createPdf([prosePage]) }],
  [
    200,
    { path: '/extract', body: await createPdf([createScannedPage(image)]) },
  ],
  [
    422,
    {
      path: '/extract',
      body: await createPdf([prosePage], { userPassword: MARKER }),
    },
  ],
  [415, { path: '/extract', body: createDocxFromXml(`<${MARKER}>`) }],
  [415, { path: '/extract', body: `%PDF-1.4\n${TEXT}` }],
  [413, { path: '/extract', body: Buffer.alloc(MAX_UPLOAD_BYTES + 1, TEXT) }],
];

const URL_CASES: Case[] = [
  [200, { path: `/dictionary?word=${MARKER}` }],
  [404, { path: `/dictionary?word=${MARKER}qzx` }],
  [400, { path: `/dictionary?word=${MARKER.repeat(20)}` }],
  [200, { path: `/dictionary/audio?word=${MARKER}` }],
  [404, { path: `/dictionary/audio?word=${MARKER}qzx` }],
  [200, { path: `/languages?${MARKER}`, headers: { referer: MARKER } }],
  [200, { path: `/health?${MARKER}` }],
  [404, { path: `/${MARKER}?${MARKER}` }],
  [400, { path: `/${MARKER}%zz` }],
  [400, { path: `/${MARKER.repeat(4_000)}` }],
];

/** Sends the requests to a new server, and returns all that it left behind. */
async function collectTraces(
  cases: readonly Case[],
  environment: Record<string, string>,
) {
  const server = await startMonitoredServer(environment);
  onTestFinished(() => server.dispose());
  const errorMessages: string[] = [];
  for (const [index, [expectedStatusCode, request]] of cases.entries()) {
    const { statusCode, body } = await sendRequest(server.url, request);
    expect(statusCode, `case ${index}`).toBe(expectedStatusCode);
    if (body?.error) errorMessages.push(body.error.message);
  }
  const files = server.listFiles();
  await server.stop();
  return { text: [...server.outputLines, ...errorMessages].join('\n'), files };
}

describe("a user's text reaches no log, error message or file", () => {
  it('through any endpoint, in a valid or an invalid request', async () => {
    const models = await createModelsDirectory(['en-de']);
    onTestFinished(() => models.remove());
    const traces = await collectTraces(
      [...TRANSLATION_CASES, ...UPLOAD_CASES, ...URL_CASES],
      { MODELS_DIRECTORY: models.path },
    );
    expect(traces.text).toContain('"route":"/extract"');
    expect(traces.text).not.toMatch(MARKER_PATTERN);
    expect(traces.files).toEqual([]);
  });

  it('when a model server quotes it in an error', async () => {
    const llm = await startLlmServer(({ text }, reply) =>
      reply.status(500).send({ error: { message: text } }),
    );
    onTestFinished(() => llm.close());
    const whisper = await startWhisperStub(response =>
      response.end(JSON.stringify({ error: TEXT })),
    );
    const traces = await collectTraces(
      [
        [502, createTranslateRequest(TEXT)],
        [502, { path: '/stt?language=en', body: wav }],
      ],
      { LLM_BASE_URL: llm.baseUrl, STT_URL: whisper.url },
    );
    expect(traces.text).toContain('"code":"engine_failed"');
    expect(traces.text).not.toMatch(MARKER_PATTERN);
    expect(traces.files).toEqual([]);
  });
});
