import type { PcmBuffer } from './AudioInput';
import { createSegmenter } from './createSegmenter';
import { getDurationMs } from './pcm';
import { createSilence, createSpeech, createTone } from './testing/signals';

function getSegmentDurations(...signals: PcmBuffer[][]): number[] {
  const durations: number[] = [];
  const segmenter = createSegmenter(segment =>
    durations.push(getDurationMs(segment)),
  );
  signals.flat().forEach(segmenter.addBuffer);
  segmenter.closeOpenSegment();
  return durations;
}

it.each([
  ['a normal voice', -18, -70],
  ['a quiet voice', -52, -70],
  ['a noisy room', -22, -32],
])('closes a segment at the pause of %s', (_name, speechDbfs, noiseDbfs) => {
  const durations = getSegmentDurations(
    createTone(500, noiseDbfs),
    createTone(2_000, speechDbfs),
    createTone(500, noiseDbfs),
    createTone(1_000, speechDbfs),
  );
  expect(durations).toEqual([3_000, 1_000]);
});

it('closes a segment at a pause that holds a breath', () => {
  const durations = getSegmentDurations(
    createSilence(500),
    createSpeech(1_000),
    createTone(500, -45),
    createSpeech(1_000),
  );
  expect(durations).toEqual([2_000, 1_000]);
});

it('keeps a segment open across a gap between words', () => {
  const speech = createSpeech(1_000);
  const durations = getSegmentDurations(speech, createSilence(300), speech);
  expect(durations).toEqual([2_300]);
});

it('cuts at the quietest point after eight seconds', () => {
  const durations = getSegmentDurations(
    createSpeech(5_900),
    createTone(100, -23),
    createSpeech(4_000),
  );
  expect(durations).toEqual([6_000, 4_000]);
});

it('keeps quiet speech that starts with the first buffer', () => {
  const durations = getSegmentDurations(
    createTone(600, -45),
    createSilence(400),
  );
  expect(durations).toEqual([1_000]);
});

it('drops all but the end of a long silence before speech', () => {
  const durations = getSegmentDurations(
    createSilence(20_000),
    createSpeech(1_000),
  );
  expect(durations).toEqual([1_900]);
});

it('drops steady room noise', () => {
  expect(getSegmentDurations(createTone(10_000, -35))).toEqual([]);
});

it('drops room noise that follows the microphone warm-up', () => {
  const warmUp = createTone(200, -Infinity);
  expect(getSegmentDurations(warmUp, createTone(3_000, -45))).toEqual([]);
});

it('drops a click', () => {
  const silence = createSilence(1_000);
  expect(getSegmentDurations(silence, createSpeech(100), silence)).toEqual([]);
});

it('closes a segment when the sample rate changes', () => {
  const durations = getSegmentDurations(
    createTone(1_000, -18, 48_000),
    createTone(2_000, -18, 44_100),
  );
  expect(durations).toEqual([1_000, 2_000]);
});
