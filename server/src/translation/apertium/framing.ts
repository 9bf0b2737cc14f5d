/** A blank, which every stage copies to its output. */
function formatMarker(sequenceNumber: number): string {
  return `[frame:${sequenceNumber}]`;
}

/** NUL makes each stage process and flush what it has read. */
export function encodeFrame(payload: string, sequenceNumber: number): string {
  return `${payload}${formatMarker(sequenceNumber)}\0`;
}

/** Returns undefined if `frame` is truncated or answers another request. */
export function decodeFrame(
  frame: string,
  sequenceNumber: number,
): string | undefined {
  const marker = formatMarker(sequenceNumber);
  return frame.endsWith(marker) ? frame.slice(0, -marker.length) : undefined;
}

/** Returns a function that takes output chunks and lists the complete frames. */
export function createFrameSplitter(): (chunk: string) => string[] {
  let incompleteFrame = '';
  return chunk => {
    const frames = (incompleteFrame + chunk).split('\0');
    incompleteFrame = frames.pop() ?? '';
    // Some stages emit more NULs than they read.
    return frames.filter(frame => frame !== '');
  };
}
