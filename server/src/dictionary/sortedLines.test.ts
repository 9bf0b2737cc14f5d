import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findLinesByPrefix } from './sortedLines';

it('finds the lines that a linear search finds', () => {
  const word = fc.stringMatching(/^[a-c]{1,4}$/);
  fc.assert(
    fc.property(fc.array(word), word, (words, prefix) => {
      const lines = words.toSorted();
      const file = Buffer.from(lines.map(line => `${line}\n`).join(''));
      expect(findLinesByPrefix(file, prefix)).toEqual(
        lines.filter(line => line.startsWith(prefix)),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
