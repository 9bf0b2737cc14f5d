import { MAX_CHUNK_LENGTH } from '@tolka/contract';
import fc from 'fast-check';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { splitIntoChunks } from './splitIntoChunks';

const TOKENS = [
  'word',
  ' ',
  '. ',
  '\n',
  '\r\n',
  '。',
  '你',
  'น้ำ',
  '👍🏽',
  '🇸🇪',
  '👩‍👩‍👧',
  'e\u0301',
];

function assertForChunks(assertChunks) {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom(...TOKENS),
        maxLength: 200,
        size: 'max',
      }),
      fc.integer({ min: 12, max: 80 }),
      (text, maxLength) =>
        assertChunks(splitIntoChunks(text, maxLength), text, maxLength),
    ),
    { seed: 4_500, numRuns: 300 },
  );
}

describe('splitIntoChunks', () => {
  it('gives chunks that join to the input', () => {
    assertForChunks((chunks, text) => expect(chunks.join('')).toBe(text));
  });

  it('gives no chunk over the limit', () => {
    assertForChunks((chunks, _text, maxLength) =>
      expect(chunks.filter(chunk => chunk.length > maxLength)).toEqual([]),
    );
  });

  it('splits no character', () => {
    assertForChunks((chunks, text) =>
      expect(
        chunks.reduce((sum, chunk) => sum + countGraphemes(chunk), 0),
      ).toBe(countGraphemes(text)),
    );
  });

  it('prefers the end of a paragraph to the end of a sentence', () => {
    expect(splitIntoChunks('One.\nTwo. Three.', 12)).toEqual([
      'One.\n',
      'Two. Three.',
    ]);
  });

  it('prefers the end of a sentence to the end of a word', () => {
    expect(splitIntoChunks('One. Two and six', 13)).toEqual([
      'One. ',
      'Two and six',
    ]);
  });

  it.each(['今天天气很好', 'น้ำแข็ง'])(
    'splits 6,000 characters of %s without spaces',
    words => {
      const text = words.repeat(1_000).slice(0, 6_000);
      const chunks = splitIntoChunks(text, MAX_CHUNK_LENGTH);
      expect(chunks.join('')).toBe(text);
      expect(chunks.map(chunk => chunk.length <= MAX_CHUNK_LENGTH)).toEqual([
        true,
        true,
      ]);
    },
  );
});
