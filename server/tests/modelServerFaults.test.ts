import { describe, expect, it, onTestFinished } from 'vitest';
import { startWhisperStub } from '../src/speech/testing/startWhisperStub';
import { sendRequest } from '../src/testing/httpClient';
import { SAMPLE_FACTORIES } from '../src/testing/samples';
import { startServerProcess } from '../src/testing/startServerProcess';
import { startLlmServer } from '../src/translation/llm/testing/startLlmServer';
import { startRelay } from './testing/startRelay';

const SAMPLES = [
  await SAMPLE_FACTORIES.shortText(0),
  await SAMPLE_FACTORIES.speech(0),
];

async function startServers() {
  const llm = await startLlmServer();
  onTestFinished(() => llm.close());
  const whisper = await startWhisperStub(response =>
    response.end('{"text":"Ten of clubs."}'),
  );
  const llmRelay = await startRelay(llm.baseUrl);
  const whisperRelay = await startRelay(whisper.url);
  const server = await startServerProcess({
    LLM_BASE_URL: llmRelay.url,
    STT_URL: whisperRelay.url,
  });
  onTestFinished(async () => void (await server.stop()));

  return {
    relays: [llmRelay, whisperRelay],
    /** Sends one request to each model server, and lists the outcomes. */
    requestBoth: () =>
      Promise.all(
        SAMPLES.map(async ({ request }) => {
          const response = await sendRequest(server.url, request);
          return response.errorCode ?? response.statusCode;
        }),
      ),
  };
}

describe('the LLM and Whisper servers', () => {
  const failures = ['engine_failed', 'engine_failed'];

  it('fail their requests only while they stall', async () => {
    const { relays, requestBoth } = await startServers();
    for (const relay of relays) relay.stall();
    expect(await requestBoth()).toEqual(failures);

    for (const relay of relays) await relay.restart();
    expect(await requestBoth()).toEqual([200, 200]);
  });

  it('fail running and new requests only while they are stopped', async () => {
    const { relays, requestBoth } = await startServers();
    for (const relay of relays) relay.stall();
    const runningRequests = requestBoth();
    await Promise.all(relays.map(relay => relay.waitForConnection()));
    for (const relay of relays) relay.stop();
    expect(await runningRequests).toEqual(failures);
    expect(await requestBoth()).toEqual(failures);

    for (const relay of relays) await relay.restart();
    expect(await requestBoth()).toEqual([200, 200]);
  });
});
