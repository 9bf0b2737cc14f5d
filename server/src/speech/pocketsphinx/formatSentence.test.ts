import { expect, it } from 'vitest';
import { formatSentence } from './formatSentence';

it.each([
  ['', ''],
  ['ten of clubs', 'Ten of clubs.'],
  ["yes i'm sure i can", "Yes I'm sure I can."],
  ['we speak french on monday', 'We speak French on Monday.'],
  ['ask mr. brown', 'Ask Mr brown.'],
  ['gate b. at nine a.m.', 'Gate B at nine AM.'],
  ['you may polish it', 'You may polish it.'],
])('writes "%s" as "%s"', (words, expectedText) => {
  expect(formatSentence(words)).toBe(expectedText);
});

it.each([
  'where is the station',
  "what's your name",
  'how much is it',
  'excuse me is this seat free',
  'do you speak english',
  "can't we go",
])('ends "%s" with a question mark', words => {
  expect(formatSentence(words)).toMatch(/\?$/);
});

it.each([
  'when i arrive i will call',
  'what a day',
  'have a seat',
  'do it now',
  'however it rains',
])('ends "%s" with a full stop', words => {
  expect(formatSentence(words)).toMatch(/\.$/);
});
