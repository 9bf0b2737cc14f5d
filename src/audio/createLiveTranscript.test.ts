import { createTestDictation } from './testing/createTestDictation';
import { createSilence, createSpeech } from './testing/signals';

const SHORT_SEGMENT = [...createSpeech(200), ...createSilence(500)];

let context: ReturnType<typeof createTestDictation>;

beforeEach(() => {
  jest.useFakeTimers();
  context = createTestDictation();
});
afterEach(() => jest.useRealTimers());

it('shows the open segment as partial text', async () => {
  await context.startRecording();
  context.emitAudio(createSpeech(1_000));
  await context.getLastRequest().resolve('Where is');
  expect(context.getState()).toMatchObject({
    confirmedText: '',
    partialText: 'Where is',
  });
});

it('keeps the partial text until its segment is confirmed', async () => {
  await context.startRecording();
  context.emitAudio(createSpeech(800));
  await context.getLastRequest().resolve('Where is');
  context.emitAudio(createSilence(500));
  expect(context.getState().partialText).toBe('Where is');
  await context.getLastRequest().resolve('Where is it?');
  expect(context.getState()).toMatchObject({
    confirmedText: 'Where is it?',
    partialText: '',
  });
});

it('keeps one request in flight', async () => {
  await context.startRecording();
  context.emitAudio(createSpeech(2_000), SHORT_SEGMENT, SHORT_SEGMENT);
  const inFlight = context.requests.filter(({ signal }) => !signal.aborted);
  expect(inFlight).toHaveLength(1);
});

it('sends only the open segment again', async () => {
  await context.startRecording();
  context.emitAudio(SHORT_SEGMENT);
  await context.getLastRequest().resolve('One.');
  context.emitAudio(createSpeech(800));
  await context.getLastRequest().resolve('Two');
  context.emitAudio(createSpeech(800));
  const durations = context.requests.map(request => request.durationMs);
  expect(durations).toEqual([700, 800, 1_600]);
});

it('sends audio in proportion to the length of unbroken speech', async () => {
  async function measureSentMs(speechMs: number): Promise<number> {
    const { startRecording, emitAudio, requests } = createTestDictation();
    await startRecording();
    for (const buffer of createSpeech(speechMs)) {
      emitAudio([buffer]);
      await requests.at(-1)?.resolve('words');
    }
    return requests.reduce((sum, request) => sum + request.durationMs, 0);
  }
  expect(await measureSentMs(48_000)).toBe(3 * (await measureSentMs(16_000)));
});

it('ignores a partial text that arrives after the final one', async () => {
  const { result } = await context.startRecording();
  context.emitAudio(createSpeech(1_000));
  const partialRequest = context.getLastRequest();
  await context.stopRecording();
  await context.getLastRequest().resolve('Final.');
  await partialRequest.resolve('Late');
  expect(await result).toEqual({ type: 'transcript', text: 'Final.' });
  expect(context.getState().partialText).toBe('');
});

it('continues after a partial request fails', async () => {
  await context.startRecording();
  context.emitAudio(createSpeech(800));
  await context.getLastRequest().reject(new Error('offline'));
  context.emitAudio(createSpeech(800));
  await context.getLastRequest().resolve('Still here');
  expect(context.getState().partialText).toBe('Still here');
});

it('resends a closed segment that failed while recording', async () => {
  const { result } = await context.startRecording();
  context.emitAudio(SHORT_SEGMENT);
  await context.getLastRequest().reject(new Error('offline'));
  context.emitAudio(createSpeech(1_000));
  await context.getLastRequest().resolve('One.');
  await context.stopRecording();
  await context.getLastRequest().resolve('Two.');
  expect(context.requests[1]?.wav).toEqual(context.requests[0]?.wav);
  expect(await result).toEqual({ type: 'transcript', text: 'One. Two.' });
});

it.each([
  ['ja', 'はい。', 'はい。はい。'],
  ['zh-Hant', '好。', '好。好。'],
  ['ko', '네.', '네. 네.'],
])('joins segments as %s is written', async (language, text, expectedText) => {
  await context.startRecording(language);
  context.emitAudio(SHORT_SEGMENT, SHORT_SEGMENT);
  await context.getLastRequest().resolve(text);
  await context.getLastRequest().resolve(text);
  expect(context.getState().confirmedText).toBe(expectedText);
});
