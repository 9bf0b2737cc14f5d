/** Shorter runs occur in real text: laughter, drawn-out vowels, reduplication. */
const MIN_LOOP_LENGTH = 40;
const MIN_REPEAT_COUNT = 3;

/** The longest stretch of `text` that repeats itself every `period` characters. */
function getLongestRunLength(text: string, period: number): number {
  let runLength = period;
  let longestRunLength = period;
  for (let index = period; index < text.length; index++) {
    const isRepeated =
      text.charCodeAt(index) === text.charCodeAt(index - period);
    runLength = isRepeated ? runLength + 1 : period;
    longestRunLength = Math.max(longestRunLength, runLength);
  }
  return longestRunLength;
}

/** Counts the most consecutive occurrences of a phrase, by its letters alone. */
function getMaxRepeatCount(text: string, minRunLength: number): number {
  const letters = text.toLowerCase().replace(/[^\p{L}\p{M}]/gu, '');
  let maxRepeatCount = 1;
  for (let period = 1; period * MIN_REPEAT_COUNT <= letters.length; period++) {
    const runLength = getLongestRunLength(letters, period);
    const repeatCount = Math.floor(runLength / period);
    if (runLength >= minRunLength && repeatCount >= MIN_REPEAT_COUNT) {
      maxRepeatCount = Math.max(maxRepeatCount, repeatCount);
    }
  }
  return maxRepeatCount;
}

/** Whether a model repeated a phrase far more often than its source does. */
export function isLooping(translation: string, source: string): boolean {
  const repeatCount = getMaxRepeatCount(translation, MIN_LOOP_LENGTH);
  return repeatCount > 1 && repeatCount > 2 * getMaxRepeatCount(source, 0);
}
