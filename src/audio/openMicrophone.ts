import type { AudioInput, PcmBuffer } from './AudioInput';

/** Native recorders fail to stop within this time of their start. */
export const MIN_OPEN_MS = 500;

/**
 * Starts `input` and resolves with the function that releases it, which never
 * rejects. Resolves with undefined if `input` could not start.
 */
export async function openMicrophone(
  input: AudioInput,
  onBuffer: (buffer: PcmBuffer) => void,
): Promise<(() => Promise<void>) | undefined> {
  // A failed stop has no remedy, and must not cost the user the transcript.
  const stopInput = (): Promise<void> => input.stop().catch(() => {});

  try {
    await input.start(onBuffer);
  } catch {
    // A start that failed half-way can leave the audio session open.
    await stopInput();
    return undefined;
  }
  const canStop = new Promise(resolve => setTimeout(resolve, MIN_OPEN_MS));
  return () => canStop.then(stopInput);
}
