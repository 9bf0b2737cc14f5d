import { LEVEL_COUNT } from './createDictation';
import { MIN_OPEN_MS } from './openMicrophone';
import { createTestDictation } from './testing/createTestDictation';
import { createSilence, createSpeech, createTone } from './testing/signals';

let context: ReturnType<typeof createTestDictation>;

beforeEach(() => {
  jest.useFakeTimers();
  context = createTestDictation();
});
afterEach(() => jest.useRealTimers());

describe('recording', () => {
  it('passes through each status and ends idle', async () => {
    const statuses: string[] = [];
    context.dictation.store.subscribe(({ status }) => statuses.push(status));
    await context.startRecording();
    await context.stopRecording();
    expect(statuses).toEqual(['starting', 'recording', 'finishing', 'idle']);
  });

  it('resolves with the transcript of what was said', async () => {
    const { result } = await context.startRecording();
    context.emitAudio(createSpeech(500));
    await context.stopRecording();
    await context.getLastRequest().resolve('Hello.');
    expect(await result).toEqual({ type: 'transcript', text: 'Hello.' });
  });

  it('reports three seconds of silence without a request', async () => {
    const { result } = await context.startRecording();
    context.emitAudio(createSilence(3_000));
    await context.stopRecording();
    expect(await result).toEqual({ type: 'silence' });
    expect(context.requests).toEqual([]);
  });

  it('reports silence when a sound holds no words', async () => {
    const { result } = await context.startRecording();
    context.emitAudio(createSpeech(500));
    await context.stopRecording();
    await context.getLastRequest().resolve('');
    expect(await result).toEqual({ type: 'silence' });
  });

  it('ends after 60 seconds of audio', async () => {
    await context.startRecording();
    context.emitAudio(createSpeech(61_000));
    expect(context.getState()).toMatchObject({
      status: 'finishing',
      elapsedMs: 60_000,
    });
  });

  it('ends after 60 seconds when the buffers stop arriving', async () => {
    const { result } = await context.startRecording();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await result).toEqual({ type: 'silence' });
  });

  it('appends the newest level and keeps room noise off the meter', async () => {
    await context.startRecording();
    context.emitAudio(createTone(100, -40), createTone(100, -19));
    const { levels } = context.getState();
    expect(levels).toHaveLength(LEVEL_COUNT);
    expect(levels.slice(-2)).toEqual([0, expect.closeTo(0.5, 2)]);
  });
});

describe('the microphone', () => {
  it('stays open for the minimum time after an immediate stop', async () => {
    const result = context.dictation.record('en');
    context.dictation.stop();
    await jest.advanceTimersByTimeAsync(MIN_OPEN_MS - 1);
    expect(context.input.stop).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(context.input.stop).toHaveBeenCalledTimes(1);
    expect(await result).toEqual({ type: 'silence' });
  });

  it('starts once on a double tap', async () => {
    void context.dictation.record('en');
    expect(await context.dictation.record('en')).toEqual({ type: 'cancelled' });
    expect(context.input.start).toHaveBeenCalledTimes(1);
  });

  it('stops once on a double tap', async () => {
    await context.startRecording();
    context.dictation.stop();
    await context.stopRecording();
    expect(context.input.stop).toHaveBeenCalledTimes(1);
  });

  it('does not start while the previous stop is pending', async () => {
    context.input.stop.mockReturnValueOnce(new Promise(() => {}));
    await context.startRecording();
    await context.stopRecording();
    await context.startRecording();
    expect(context.input.start).toHaveBeenCalledTimes(1);
  });

  it('is released without waiting for the transcript', async () => {
    await context.startRecording();
    context.emitAudio(createSpeech(500));
    await context.stopRecording();
    expect(context.input.stop).toHaveBeenCalledTimes(1);
  });

  it('is released after a failed start', async () => {
    context.input.start.mockRejectedValueOnce(new Error('busy'));
    const result = await context.dictation.record('en');
    expect(result).toEqual({ type: 'microphoneFailed' });
    expect(context.input.stop).toHaveBeenCalledTimes(1);
  });

  it('does not cost the transcript when it fails to stop', async () => {
    context.input.stop.mockRejectedValueOnce(new Error('released'));
    const { result } = await context.startRecording();
    context.emitAudio(createSpeech(500));
    await context.stopRecording();
    await context.getLastRequest().resolve('Hello.');
    expect(await result).toEqual({ type: 'transcript', text: 'Hello.' });
  });
});

describe('cancel', () => {
  it('does nothing while idle', () => {
    context.dictation.cancel();
    expect(context.getState().status).toBe('idle');
  });

  it('releases a microphone that is still starting', async () => {
    const result = context.dictation.record('en');
    context.dictation.cancel();
    await jest.advanceTimersByTimeAsync(MIN_OPEN_MS);
    expect(await result).toEqual({ type: 'cancelled' });
    expect(context.input.stop).toHaveBeenCalledTimes(1);
  });

  it('aborts the partial request while recording', async () => {
    const { result } = await context.startRecording();
    context.emitAudio(createSpeech(1_000));
    context.dictation.cancel();
    expect(await result).toEqual({ type: 'cancelled' });
    expect(context.requests.map(({ signal }) => signal.aborted)).toEqual([
      true,
    ]);
  });

  it('aborts the final request while finishing', async () => {
    const { result } = await context.startRecording();
    context.emitAudio(createSpeech(500));
    await context.stopRecording();
    context.dictation.cancel();
    expect(await result).toEqual({ type: 'cancelled' });
    expect(context.getLastRequest().signal.aborted).toBe(true);
  });

  it('keeps a late answer out of the next recording', async () => {
    const { result } = await context.startRecording();
    context.emitAudio(createSpeech(200), createSilence(500));
    context.dictation.cancel();
    await result;
    await context.startRecording();
    await context.getLastRequest().resolve('Old words.');
    expect(context.getState().confirmedText).toBe('');
  });
});

describe('a failed final request', () => {
  const error = new Error('timeout');

  async function recordUntilFailure() {
    const { result } = await context.startRecording();
    context.emitAudio(createSpeech(200), createSilence(500));
    await context.getLastRequest().resolve('One.');
    context.emitAudio(createSpeech(300));
    await context.stopRecording();
    await context.getLastRequest().reject(error);
    return result;
  }

  it('is reported with its error', async () => {
    const result = await recordUntilFailure();
    expect(result).toEqual({ type: 'transcriptionFailed', error });
  });

  it('is retried without the microphone', async () => {
    await recordUntilFailure();
    const result = context.dictation.retry();
    await context.getLastRequest().resolve('Two.');
    expect(await result).toEqual({ type: 'transcript', text: 'One. Two.' });
    expect(context.input.start).toHaveBeenCalledTimes(1);
  });

  it('cannot be retried after another recording', async () => {
    await recordUntilFailure();
    await context.startRecording();
    await context.stopRecording();
    expect(await context.dictation.retry()).toEqual({ type: 'cancelled' });
  });
});
