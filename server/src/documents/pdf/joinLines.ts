import { UNSPACED_SCRIPT } from '../../text/lineBreaks';

const WORDS = /[\p{L}\p{M}]+(?:-[\p{L}\p{M}]+)*/gu;
const HYPHENATED_END = /(?<![\p{L}\p{M}])([\p{L}\p{M}]+)[-‐\u00ad]$/u;
const LOWERCASE_WORD_START = /^\p{Ll}[\p{L}\p{M}]*/u;
/** A hyphen or dash that touches the word before it. */
const ATTACHED_DASH = /\S\p{Pd}$/u;

/** The lower-cased words and hyphenated compounds that lie inside a line. */
function collectVocabulary(lines: readonly string[]): Set<string> {
  return new Set(
    lines.flatMap((line, lineIndex) => {
      const words = line.toLowerCase().match(WORDS) ?? [];
      const startsMidWord = HYPHENATED_END.test(lines[lineIndex - 1] ?? '');
      const endsMidWord = HYPHENATED_END.test(line);
      return words.slice(startsMidWord ? 1 : 0, endsMidWord ? -1 : undefined);
    }),
  );
}

/** The rest of the document tells `trans-lation` from `well-known`. */
function isCompound(
  head: string,
  tail: string,
  vocabulary: ReadonlySet<string>,
): boolean {
  if (vocabulary.has(head + tail)) return false;
  return (
    vocabulary.has(`${head}-${tail}`) ||
    (vocabulary.has(head) && vocabulary.has(tail))
  );
}

/** Returns `line` with the ending that joins it to `nextLine`. */
function prepareLineEnd(
  line: string,
  nextLine: string,
  vocabulary: ReadonlySet<string>,
): string {
  const head = HYPHENATED_END.exec(line)?.[1]?.toLowerCase();
  const tail = LOWERCASE_WORD_START.exec(nextLine)?.[0];
  if (head && tail && !isCompound(head, tail, vocabulary)) {
    return line.slice(0, -1);
  }
  const isUnspaced = [line.slice(-1), nextLine.slice(0, 1)].every(character =>
    UNSPACED_SCRIPT.test(character),
  );
  return isUnspaced || ATTACHED_DASH.test(line) ? line : `${line} `;
}

/** Joins the lines of each paragraph and undoes hyphenation. */
export function joinLines(paragraphs: readonly string[][]): string[] {
  const vocabulary = collectVocabulary(paragraphs.flat());
  return paragraphs.map(lines =>
    lines
      .map((line, lineIndex) => {
        const nextLine = lines[lineIndex + 1];
        return nextLine ? prepareLineEnd(line, nextLine, vocabulary) : line;
      })
      .join(''),
  );
}
