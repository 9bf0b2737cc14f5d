import { truncateText } from './truncateText';

describe('truncateText', () => {
  it('returns a text within the limit unchanged', () => {
    expect(truncateText('café', 4)).toBe('café');
  });

  it.each(['🎉', '👍🏽', '🇸🇪', '👩‍👩‍👧', 'e\u0301'])(
    'cuts before %s if it crosses the limit',
    character => {
      const maxLength = 2 + character.length - 1;
      expect(truncateText(`ab${character}c`, maxLength)).toBe('ab');
    },
  );
});
