/** Shorter runs occur in real text: laughter, drawn-out vowels, reduplication. */
const MIN_LOOP_LENGTH = 40;

/** Counts the most consecutive occurrences of a phrase, by its letters alone. */
function getMaxRepeatCount(text: string, minRunLength: number): number {
  const letters = text.toLowerCase().replace(/[^\p{L}\p{M}]/gu, '');
  const repeatCounts = [...letters.matchAll(/(.{1,300}?)\1{2,}/g)]
    .filter(([run]) => run.length >= minRunLength)
    .map(([run, phrase = run]) => run.length / phrase.length);
  return Math.max(1, ...repeatCounts);
}

/** Whether a model repeated a phrase far more often than its source does. */
export function isLooping(translation: string, source: string): boolean {
  const repeatCount = getMaxRepeatCount(translation, MIN_LOOP_LENGTH);
  return repeatCount > 1 && repeatCount > 2 * getMaxRepeatCount(source, 0);
}
