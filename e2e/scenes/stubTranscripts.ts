import type { App } from '../support/App';

/**
 * Transcribes the segments of the next recording as `texts`, and later ones as
 * silence. The open segment is sent as it grows, so a shorter upload is the next.
 */
export function stubTranscripts(app: App, texts: readonly string[]): void {
  let segmentIndex = 0;
  let previousByteCount = 0;
  app.backend.addStubs({
    stt(request) {
      const byteCount = request.postDataBuffer()?.length ?? 0;
      if (byteCount < previousByteCount) segmentIndex++;
      previousByteCount = byteCount;
      return { json: { text: texts[segmentIndex] ?? '' } };
    },
  });
}
