import { expect, it } from 'vitest';
import { cleanTranscript } from './cleanTranscript';

it.each([
  [' Hello.\n How are you?\n', 'Hello. How are you?'],
  ['こんにちは。\n元気ですか。\n', 'こんにちは。元気ですか。'],
  [' Two [ Silence ] tickets (coughs) please.', 'Two tickets please.'],
  [' *Musik* Guten Tag', 'Guten Tag'],
  [' 5 * 3 * 2', '5 * 3 * 2'],
])('reduces %j to %j', (rawText, expectedText) => {
  expect(cleanTranscript(rawText)).toBe(expectedText);
});

it.each([' [BLANK_AUDIO]\n', '（音楽）', ' ♪♪', '<|nospeech|>', ' (wind) ...'])(
  'finds no words in %j',
  rawText => {
    expect(cleanTranscript(rawText)).toBe('');
  },
);
