/** Each matches one reading of an analysed word, `^word/reading/reading$`. */
const RARE_READINGS = [
  // English "I" as a Roman numeral.
  /(?<=\^I)\/I<num>[^/$]*(?=\/prpers<)/g,
  // English "Tea" as a given name.
  /\/Tea<np>[^/$]*(?<=\^Tea\/Tea<n>[^$]*)/g,
  // Spanish "para" as "may give birth".
  /\/[Pp]arir<[^/$]*(?<=\^[Pp]ara\/[^$]*)/g,
];

/**
 * Removes rare readings of common words, which the taggers would often choose.
 * "I" and "para" would also modify the tagger, which then has to restart.
 */
export function removeRareReadings(analysedText: string): string {
  return RARE_READINGS.reduce(
    (text, reading) => text.replace(reading, ''),
    analysedText,
  );
}
