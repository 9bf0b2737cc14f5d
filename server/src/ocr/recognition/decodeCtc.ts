import { sumBy } from '../statistics';
import type { Reading } from './Reading';

const BLANK_INDEX = 0;
/** Trained mostly on Chinese, the model underrates spaces against the blank. */
const MIN_SPACE_PROBABILITY = 0.05;

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index]! > values[maxIndex]!) maxIndex = index;
  }
  return maxIndex;
}

/**
 * Greedy CTC decoding: the best class of each step, without blanks and repeats.
 * `alphabet` starts with the blank and ends with the space.
 */
export function decodeCtc(
  probabilities: Float32Array,
  alphabet: readonly string[],
): Reading {
  const spaceIndex = alphabet.length - 1;
  const characterProbabilities: number[] = [];
  let text = '';
  let previousIndex = BLANK_INDEX;
  for (let start = 0; start < probabilities.length; start += alphabet.length) {
    const step = probabilities.subarray(start, start + alphabet.length);
    const index = findMaxIndex(step);
    if (index === BLANK_INDEX || index === spaceIndex) {
      if (step[spaceIndex]! >= MIN_SPACE_PROBABILITY) text += ' ';
    } else if (index !== previousIndex) {
      text += alphabet[index];
      characterProbabilities.push(step[index]!);
    }
    previousIndex = index;
  }
  return {
    text: text.replace(/ +/g, ' ').trim(),
    confidence:
      sumBy(characterProbabilities, value => value) /
      (characterProbabilities.length || 1),
  };
}
