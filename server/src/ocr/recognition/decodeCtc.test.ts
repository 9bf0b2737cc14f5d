import { describe, expect, it } from 'vitest';
import { decodeCtc } from './decodeCtc';

const ALPHABET = ['', 'a', 'b', ' '];
const BLANK = [1, 0, 0, 0];
const A = [0, 1, 0, 0];

function decodeSteps(...steps: number[][]) {
  return decodeCtc(new Float32Array(steps.flat()), ALPHABET);
}

describe('decodeCtc', () => {
  it('merges repeats unless a blank separates them', () => {
    expect(decodeSteps(A, A, BLANK, A).text).toBe('aa');
  });

  it('keeps a space that narrowly loses to the blank', () => {
    expect(decodeSteps(A, [0.7, 0, 0, 0.3], A).text).toBe('a a');
  });

  it('averages the probabilities of the characters', () => {
    expect(decodeSteps(A, BLANK, [0.25, 0.25, 0.5, 0]).confidence).toBe(0.75);
  });
});
