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

  it('names a number that lost its decimal mark', () => {
    expect(findMissingNumbers('1.5 or 0.125 mg', '15 o 125 mg')).toEqual([
      '1.5',
      '0.125',
    ]);
  });

  it.each([
    ['1 200 000 euros', '1,200,000 euros'],
    ['1,200,000 rupees', '१२,००,००० रुपये'],
    ['5 100 ml bottles', '5 botellas de 100 ml'],
    ['at 09:30', 'um 9.30 Uhr'],
    ['at 10:30', 'à 10 h 30'],
    ['à 10h30', 'at 10:30'],
  ])('finds the numbers of "%s" in "%s"', (sourceText, resultText) => {
    expect(findMissingNumbers(sourceText, resultText)).toEqual([]);
  });
});
