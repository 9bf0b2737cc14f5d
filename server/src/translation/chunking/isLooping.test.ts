import { describe, expect, it } from 'vitest';
import { isLooping } from './isLooping';

describe('isLooping', () => {
  it.each([
    ['a word', 'Der Zug ' + 'ist '.repeat(20)],
    ['a sentence', 'Der Zug hat heute Verspätung. '.repeat(3)],
    ['unspaced text', '電車が遅れています'.repeat(6)],
  ])('detects the repetition of %s', (_, translation) => {
    expect(isLooping(translation, 'The train is late.')).toBe(true);
  });

  it('detects a loop although the source repeats a word', () => {
    expect(isLooping('nein, '.repeat(30), 'No, no, no!')).toBe(true);
  });

  it('accepts repetition that the source has', () => {
    expect(isLooping('Zimmer frei\n'.repeat(8), 'Vacancy\n'.repeat(8))).toBe(
      false,
    );
  });

  it('accepts a short run', () => {
    expect(isLooping('jajajajajaja', 'LOL')).toBe(false);
  });
});
