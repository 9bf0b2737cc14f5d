import { encodeWav } from '@tolka/contract';
import type { PcmBuffer } from './AudioInput';
import { createSegmenter } from './createSegmenter';
import { joinTranscripts } from './joinTranscripts';
import { getDurationMs } from './pcm';

/** The least amount of new audio between two requests for a partial text. */
const PARTIAL_INTERVAL_MS = 800;

export type Transcribe = (
  wav: Uint8Array<ArrayBuffer>,
  language: string,
  signal: AbortSignal,
) => Promise<string>;

export interface TranscriptTexts {
  /** The text of the closed segments. */
  confirmedText: string;
  /** The provisional text of the audio after them. */
  partialText: string;
}

export interface LiveTranscript {
  addBuffer(buffer: PcmBuffer): void;
  getTexts(): TranscriptTexts;
  /** Resolves with the whole text. Can be called again after a rejection. */
  finish(): Promise<string>;
}

interface LiveTranscriptOptions {
  language: string;
  transcribe: Transcribe;
  onChange(texts: TranscriptTexts): void;
  /** Aborts the request in flight; `onChange` is not called afterwards. */
  signal: AbortSignal;
}

/**
 * Transcribes a stream of audio with one request in flight. A closed segment is
 * sent once and the open one repeatedly, so the cost is linear in the duration.
 */
export function createLiveTranscript({
  language,
  transcribe,
  onChange,
  signal,
}: LiveTranscriptOptions): LiveTranscript {
  const confirmedTexts: string[] = [];
  /** Closed segments keep their partial text until it is confirmed. */
  const backlog: { segment: PcmBuffer; partialText: string }[] = [];
  let openText = '';
  let unsentMs = 0;
  let backlogTask: Promise<void> | undefined;
  let partialRequest: AbortController | undefined;

  const segmenter = createSegmenter(segment => {
    abortPartialRequest();
    backlog.push({ segment, partialText: openText });
    openText = '';
    flushBacklogInBackground();
  });
  signal.addEventListener('abort', abortPartialRequest);

  function getTexts(): TranscriptTexts {
    const partialTexts = [...backlog.map(entry => entry.partialText), openText];
    return {
      confirmedText: joinTranscripts(confirmedTexts, language),
      partialText: joinTranscripts(partialTexts, language),
    };
  }

  function abortPartialRequest(): void {
    partialRequest?.abort();
    partialRequest = undefined;
  }

  async function requestPartialText(segment: PcmBuffer): Promise<void> {
    const request = new AbortController();
    partialRequest = request;
    // A failure loses nothing: this audio is sent again.
    const text = await transcribe(
      encodeWav(segment),
      language,
      request.signal,
    ).catch(() => openText);
    if (request.signal.aborted) return;
    partialRequest = undefined;
    openText = text;
    onChange(getTexts());
  }

  async function transcribeBacklog(): Promise<void> {
    try {
      for (let entry = backlog[0]; entry; entry = backlog[0]) {
        const wav = encodeWav(entry.segment);
        const text = await transcribe(wav, language, signal);
        if (signal.aborted) return;
        backlog.shift();
        confirmedTexts.push(text);
        onChange(getTexts());
      }
    } finally {
      backlogTask = undefined;
    }
  }

  async function flushBacklog(): Promise<void> {
    if (backlog.length > 0) await (backlogTask ??= transcribeBacklog());
  }

  function flushBacklogInBackground(): void {
    unsentMs = 0;
    // A segment that fails stays in the backlog, and `finish` reports it.
    flushBacklog().catch(() => {});
  }

  function addBuffer(buffer: PcmBuffer): void {
    unsentMs += getDurationMs(buffer);
    segmenter.addBuffer(buffer);
    if (unsentMs < PARTIAL_INTERVAL_MS || backlogTask || partialRequest) return;
    if (backlog.length > 0) return flushBacklogInBackground();

    const openSegment = segmenter.getOpenSegment();
    if (!openSegment) return;
    unsentMs = 0;
    void requestPartialText(openSegment);
  }

  async function finish(): Promise<string> {
    segmenter.closeOpenSegment();
    await flushBacklog();
    return getTexts().confirmedText;
  }

  return { addBuffer, getTexts, finish };
}
