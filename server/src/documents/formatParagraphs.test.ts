import { expect, it } from 'vitest';
import { formatParagraphs } from './formatParagraphs';

it.each([
  ['expands ligatures', 'o\ufb03ce', 'office'],
  [
    'replaces Arabic glyph shapes by letters',
    '\ufedb\ufee0\ufee4\ufe94',
    'كلمة',
  ],
  ['composes accents', 'cafe\u0301', 'café'],
  [
    'drops bidi marks, soft hyphens and controls',
    '\u202bta\u00adxi\u0000\u202c',
    'taxi',
  ],
  ['replaces the bullet of a symbol font', '\uf0b7 Water', '• Water'],
  ['makes one line', ' one\u2028two\n three ', 'one two three'],
])('%s', (_name, paragraph, expectedLine) => {
  expect(formatParagraphs([paragraph])).toEqual([expectedLine]);
});

it.each(['12 m² or ½', 'می\u200cخواهم', '👩\u200d🍳', '10\u00a0km\tnorth'])(
  'leaves "%s" unchanged',
  paragraph => {
    expect(formatParagraphs([paragraph])).toEqual([paragraph]);
  },
);
