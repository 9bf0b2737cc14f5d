import { describe, expect, it } from 'vitest';
import { splitIntoSentences } from './sentences';

describe('splitIntoSentences', () => {
  it('splits after each final mark', () => {
    expect(splitIntoSentences('Llegué. ¿Dónde estás? ven aquí')).toEqual([
      'Llegué.',
      '¿Dónde estás?',
      'ven aquí',
    ]);
  });

  it.each(['Ask Mr. Smith.', 'Ask J. Smith.', 'It is approx. five.'])(
    'keeps "%s" whole',
    sentence => {
      expect(splitIntoSentences(sentence)).toEqual([sentence]);
    },
  );
});
