import type { PcmBuffer } from './AudioInput';
import { getDurationMs, measureRmsDbfs } from './pcm';

const PAUSE_MS = 500;
/** Breath and echo in a pause exceed the noise, but stay far below the voice. */
const PAUSE_DEPTH_DB = 20;
const MAX_SEGMENT_MS = 8_000;
/** A shorter sound is a click, such as the tap on the microphone button. */
const MIN_SPEECH_MS = 150;
/** Audio kept before speech: the noise estimate needs this long to settle. */
const MAX_LEAD_IN_MS = 1_000;

/** The noise level is that of the quietest buffer in about five seconds. */
const NOISE_WINDOW_LENGTH = 50;
/** Microphones start with digital silence, which is not the room's noise. */
const WARM_UP_BUFFER_COUNT = 3;
const SPEECH_MARGIN_DB = 4;
const MIN_THRESHOLD_DBFS = -60;
/** Anything louder is sent: losing speech is worse than sending noise. */
const MAX_THRESHOLD_DBFS = -24;

interface Frame extends PcmBuffer {
  rmsDbfs: number;
}

export interface Segmenter {
  addBuffer(buffer: PcmBuffer): void;
  /** Returns the open segment, unless it holds no speech. */
  getOpenSegment(): PcmBuffer | undefined;
  closeOpenSegment(): void;
}

function sumDurationsMs(frames: readonly Frame[]): number {
  return frames.reduce((sum, frame) => sum + getDurationMs(frame), 0);
}

function estimateSpeechThreshold(streamDbfs: readonly number[]): number {
  const recentDbfs = streamDbfs
    .slice(WARM_UP_BUFFER_COUNT)
    .slice(-NOISE_WINDOW_LENGTH);
  const threshold = Math.min(...recentDbfs) + SPEECH_MARGIN_DB;
  return Math.min(Math.max(threshold, MIN_THRESHOLD_DBFS), MAX_THRESHOLD_DBFS);
}

/** Searches the second half only, so that a cut leaves no tiny segment. */
function findQuietestIndex(frames: readonly Frame[]): number {
  const levels = frames.map(frame => frame.rmsDbfs);
  const secondHalf = levels.slice(Math.floor(levels.length / 2));
  return levels.lastIndexOf(Math.min(...secondHalf));
}

function concatenateFrames(frames: readonly Frame[]): Int16Array {
  const length = frames.reduce((sum, frame) => sum + frame.samples.length, 0);
  const samples = new Int16Array(length);
  let offset = 0;
  for (const frame of frames) {
    samples.set(frame.samples, offset);
    offset += frame.samples.length;
  }
  return samples;
}

/**
 * Cuts a stream of buffers into segments at pauses, or at the quietest point
 * after `MAX_SEGMENT_MS`. Audio without speech is dropped.
 */
export function createSegmenter(
  onSegmentClosed: (segment: PcmBuffer) => void,
): Segmenter {
  const openFrames: Frame[] = [];
  const streamDbfs: number[] = [];
  let thresholdDbfs = MAX_THRESHOLD_DBFS;
  let sampleRate = 0;
  // Stays set when rising noise lifts the threshold above speech already heard.
  let hasSpeech = false;

  const isSpeech = (frame: Frame): boolean => frame.rmsDbfs > thresholdDbfs;
  const detectSpeech = (): boolean =>
    sumDurationsMs(openFrames.filter(isSpeech)) >= MIN_SPEECH_MS;

  function getTrailingPauseMs(): number {
    const peakDbfs = Math.max(...openFrames.map(frame => frame.rmsDbfs));
    const pauseDbfs = Math.max(thresholdDbfs, peakDbfs - PAUSE_DEPTH_DB);
    const lastVoicedIndex = openFrames
      .map(frame => frame.rmsDbfs > pauseDbfs)
      .lastIndexOf(true);
    return sumDurationsMs(openFrames.slice(lastVoicedIndex + 1));
  }

  function closeSegment(frameCount: number): void {
    const frames = openFrames.splice(0, frameCount);
    if (hasSpeech) {
      onSegmentClosed({ samples: concatenateFrames(frames), sampleRate });
    }
    hasSpeech = detectSpeech();
  }

  function addBuffer(buffer: PcmBuffer): void {
    // The rate changes with the audio route, and a WAV file has only one.
    if (buffer.sampleRate !== sampleRate) closeSegment(openFrames.length);
    sampleRate = buffer.sampleRate;

    const rmsDbfs = measureRmsDbfs(buffer);
    openFrames.push({ ...buffer, rmsDbfs });
    streamDbfs.push(rmsDbfs);
    thresholdDbfs = estimateSpeechThreshold(streamDbfs);
    hasSpeech ||= detectSpeech();

    const durationMs = sumDurationsMs(openFrames);
    if (!hasSpeech) {
      if (durationMs > MAX_LEAD_IN_MS) openFrames.shift();
    } else if (getTrailingPauseMs() >= PAUSE_MS) {
      closeSegment(openFrames.length);
    } else if (durationMs >= MAX_SEGMENT_MS) {
      closeSegment(findQuietestIndex(openFrames) + 1);
    }
  }

  return {
    addBuffer,
    getOpenSegment: () =>
      hasSpeech
        ? { samples: concatenateFrames(openFrames), sampleRate }
        : undefined,
    closeOpenSegment: () => closeSegment(openFrames.length),
  };
}
