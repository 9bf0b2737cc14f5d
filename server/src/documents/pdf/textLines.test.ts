import { expect, it } from 'vitest';
import type { Word } from './parseLayout';
import { listTextLines } from './textLines';

function createWord(text: string, left: number, right: number): Word {
  return { text, left, right, top: 0, bottom: 15 };
}

it('does not start a line with a combining mark', () => {
  const lines = [[createWord('ห', 0, 8)], [createWord('้อง', 7, 24)]];

  expect(
    listTextLines({ pageNumber: 1, area: 1, lines }).map(line => line.text),
  ).toEqual(['ห้อง']);
});
