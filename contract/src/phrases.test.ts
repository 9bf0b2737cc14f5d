import { describe, expect, it } from 'vitest';
import { PHRASE_CATEGORIES, PHRASES } from './phrases';

describe('PHRASES', () => {
  it.each(PHRASE_CATEGORIES)('holds 25 phrases in %s', category => {
    expect(PHRASES.filter(phrase => phrase.category === category)).toHaveLength(
      25,
    );
  });

  it('gives each phrase its own id', () => {
    expect(new Set(PHRASES.map(phrase => phrase.id)).size).toBe(PHRASES.length);
  });
});
