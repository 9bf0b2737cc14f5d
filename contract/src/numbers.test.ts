import { describe, expect, it } from 'vitest';
import { findMissingNumbers } from './numbers';

describe('findMissingNumbers', () => {
  it('names a number that the result changed', () => {
    expect(findMissingNumbers('Gate 14, row 3', 'Puerta 41, fila 3')).toEqual([
      '14',
    ]);
  });

  it('does not find a number inside a longer one', () => {
    expect(findMissingNumbers('5 pills', '50 pastillas')).toEqual(['5']);
  });

  it.each(['1.200,50 €', '1 200,50 €', '١٬٢٠٠٫٥٠ €'])(
    'accepts the localized form %s',
    resultText => {
      expect(findMissingNumbers('€1,200.50', resultText)).toEqual([]);
    },
  );
});
