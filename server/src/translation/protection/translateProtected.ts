import { findMissingNumbers } from '@tolka/contract';
import { parseLayout } from './layout';
import {
  type DividedLine,
  divideLine,
  insertPlaceholders,
  joinLine,
  restoreSpans,
} from './protectedSpans';

/** Returns one translation for each line, in order. */
export type TranslateLines = (lines: readonly string[]) => Promise<string[]>;

/** A line's result is undefined if the engine lost or repeated a placeholder. */
async function translateWithPlaceholders(
  lines: readonly DividedLine[],
  translateLines: TranslateLines,
): Promise<(string | undefined)[]> {
  if (lines.length === 0) return [];
  const translations = await translateLines(lines.map(insertPlaceholders));
  return lines.map((line, index) =>
    restoreSpans(translations[index] ?? '', line),
  );
}

/** Cannot lose a span, but the engine sees only fragments of each sentence. */
async function translateBetweenSpans(
  lines: readonly DividedLine[],
  translateLines: TranslateLines,
): Promise<string[]> {
  if (lines.length === 0) return [];
  // Fragments hold no line break, so each becomes one line of a single text.
  const layout = parseLayout(lines.flatMap(line => line.fragments).join('\n'));
  const translations = await translateLines(layout.lines);
  const remaining = layout.assemble(translations).split('\n');
  return lines.map(({ fragments, spans }) =>
    joinLine({ fragments: remaining.splice(0, fragments.length), spans }),
  );
}

/**
 * Translates `lines` so that their links, codes and emoji are unchanged.
 *
 * Numbers stay in the text at first, because grammar depends on them. A line
 * that loses one is translated again with placeholders for its numbers too.
 * Overwriting the wrong digits instead would turn "5 million" into "5万".
 */
export async function translateProtected(
  lines: readonly string[],
  translateLines: TranslateLines,
): Promise<string[]> {
  const translations = await translateWithPlaceholders(
    lines.map(line => divideLine(line)),
    translateLines,
  );
  const withLostSpans = lines.filter((_line, index) => !translations[index]);
  const withLostNumbers = lines.filter((line, index) => {
    const translation = translations[index];
    return translation && findMissingNumbers(line, translation).length > 0;
  });

  const [withSpans, withNumbers] = await Promise.all([
    translateBetweenSpans(
      withLostSpans.map(line => divideLine(line)),
      translateLines,
    ),
    translateWithPlaceholders(
      withLostNumbers.map(line => divideLine(line, { protectNumbers: true })),
      translateLines,
    ),
  ]);
  return lines.map(
    (line, index) =>
      withSpans[withLostSpans.indexOf(line)] ??
      withNumbers[withLostNumbers.indexOf(line)] ??
      translations[index] ??
      line,
  );
}
