/** Abbreviations of Apertium's languages that usually precede a name. */
const TITLES =
  'Mr|Mrs|Ms|Dr|Dra|Prof|St|Mt|Sr|Sra|Srta|Sta|Mme|Mlle|Sig|Dott|Av|Gen|Gov|vs';

/**
 * Stricter than `Intl.Segmenter`, which splits after titles and initials. A
 * missed boundary costs little, because Apertium also knows sentence ends.
 */
const SENTENCE_BOUNDARY = new RegExp(
  String.raw`(?<=[.!?…])(?<!(?<!\p{L})(?:\p{L}|${TITLES})\.) (?=[¿¡"“«]?\p{Lu})|(?<=[!?]) (?=[¿¡\p{L}])`,
  'u',
);

/** Splits a line, whose words are separated by single spaces, into sentences. */
export function splitIntoSentences(line: string): string[] {
  return line.split(SENTENCE_BOUNDARY);
}
