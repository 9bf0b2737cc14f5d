import { expect, it } from 'vitest';
import { joinLines } from './joinLines';

it.each([
  ['undoes hyphenation', ['a trans-', 'lation'], 'a translation'],
  [
    'keeps the hyphen of a compound used elsewhere',
    ['check-in is check-', 'in'],
    'check-in is check-in',
  ],
  ['keeps the hyphen before a capital', ['Anglo-', 'Saxon'], 'Anglo-Saxon'],
  ['keeps the hyphen of a number range', ['pages 10-', '12'], 'pages 10-12'],
  ['keeps the spaces around a dash', ['wait -', 'here'], 'wait - here'],
  [
    'adds no space in Japanese',
    ['駅まで歩いて、', '電車に乗る'],
    '駅まで歩いて、電車に乗る',
  ],
  ['adds a space in Korean', ['역까지', '걸어요'], '역까지 걸어요'],
])('%s', (_name, lines, expectedParagraph) => {
  expect(joinLines([lines])).toEqual([expectedParagraph]);
});
