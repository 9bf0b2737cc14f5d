import { findMissingNumbers } from '@tolka/contract';
import { parseLayout } from './layout';
import {
  type DividedLine,
  divideLine,
  insertPlaceholders,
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
  const layout = parseLayout(lines.flatMap(line => line.words).join('\n'));
  const translations = await translateLines(layout.lines);
  const fragments = layout.assemble(translations).split('\n');
  return lines.map(({ words, spans }) =>
    fragments
      .splice(0, words.length)
      .map((fragment, index) => fragment + (spans[index] ?? ''))
      .join(''),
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
  const results = lines.map((line, index) => ({
    line,
    translation: translations[index],
  }));

  const withLostSpans = results.filter(
    ({ translation }) => translation === undefined,
  );
  const withLostNumbers = results.filter(
    ({ line, translation }) =>
      translation !== undefined &&
      findMissingNumbers(line, translation).length > 0,
  );
  const retranslations = await Promise.all([
    translateBetweenSpans(
      withLostSpans.map(({ line }) => divideLine(line)),
      translateLines,
    ),
    translateWithPlaceholders(
      withLostNumbers.map(({ line }) =>
        divideLine(line, { protectNumbers: true }),
      ),
      translateLines,
    ),
  ]).then(batches => batches.flat());

  for (const [index, result] of [
    ...withLostSpans,
    ...withLostNumbers,
  ].entries()) {
    result.translation = retranslations[index] ?? result.translation;
  }
  return results.map(({ line, translation }) => translation ?? line);
}
