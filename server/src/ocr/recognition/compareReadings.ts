import { countLetters, countScriptLetters } from '../scripts';
import type { Reading } from './Reading';
import type { TextLine } from './TextLine';

/** From here on, Tesseract's accents and non-Latin letters are probably real. */
const PLAUSIBLE_CONFIDENCE = 0.55;
/** The Latin model rates other scripts lower than this. */
const MIN_LATIN_CONFIDENCE = 0.75;
const CERTAIN_CONFIDENCE = 0.85;
/** The Cyrillic and Greek models misread English as their own script up to here. */
const MAX_IMITATION_CONFIDENCE = 0.91;
/** Tesseract rates only the words of its dictionary this high. */
const DICTIONARY_CONFIDENCE = 0.94;
/** Models read unknown letters as Latin ones, so other letters are better evidence. */
const NON_LATIN_BONUS = 0.1;

const MAX_USUAL_ACCENT_SHARE = 0.2;

/** How Cyrillic and Greek come out of a Latin model: `pecTopaH`, `CMETAHA`. */
const LOOKALIKE_PATTERN = /[a-z][A-Z]|\b[ABCEHIKMNOPTXYZ]{4,}\b/;

/** Two letters that resemble nothing in Cyrillic or Greek. */
const DISTINCTLY_LATIN_PATTERN = /(?:[dfgijlqstzDFGJLQRSV].*){2}/;

function hasNonAsciiLetters(text: string): boolean {
  return countLetters(text.replace(/[a-z]/gi, '')) > 0;
}

function hasNonLatinLetters(text: string): boolean {
  return countLetters(text) > countScriptLetters(text, 'Latn');
}

/** Vietnamese comes out of the Latin model as text with many wrong accents. */
function mayBeMisreadAsLatin(text: string): boolean {
  const accentCount = text.normalize('NFD').match(/\p{Mark}/gu)?.length ?? 0;
  return (
    LOOKALIKE_PATTERN.test(text) ||
    accentCount > MAX_USUAL_ACCENT_SHARE * countLetters(text)
  );
}

/** Removes what PP-OCR gets wrong in Latin text: accents, spaces and O for 0. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[^\p{Letter}\p{Number}]/gu, '')
    .replaceAll('0', 'O')
    .toLowerCase();
}

/** Picks between the readings of two Tesseract models. */
export function pickTesseractReading(
  current: Reading,
  candidate: Reading,
): Reading {
  const getScore = ({ text, confidence }: Reading): number =>
    hasNonLatinLetters(text) ? confidence + NON_LATIN_BONUS : confidence;
  return getScore(candidate) > getScore(current) ? candidate : current;
}

/** Tells whether the reading cannot be an imitation of Cyrillic or Greek. */
function isCertainlyLatin({ text, confidence }: Reading): boolean {
  return (
    confidence >= DICTIONARY_CONFIDENCE &&
    DISTINCTLY_LATIN_PATTERN.test(text) &&
    !hasNonLatinLetters(text)
  );
}

/** PP-OCR is the better engine for Simplified Chinese and for damaged ASCII text. */
export function needsPaddleReading(
  { text, confidence }: Reading,
  script: string,
): boolean {
  if (!hasNonAsciiLetters(text)) return confidence < CERTAIN_CONFIDENCE;
  if (script === 'Cyrl' || script === 'Grek')
    return confidence < MAX_IMITATION_CONFIDENCE;
  return script === 'Hans' || confidence < PLAUSIBLE_CONFIDENCE;
}

/** PP-OCR writes letters that it lacks as ASCII, and can be certain of the result. */
function isAsciiImitation(
  paddleReading: Reading,
  { text, confidence }: Reading,
): boolean {
  if (hasNonAsciiLetters(paddleReading.text) || !hasNonAsciiLetters(text))
    return false;
  if (confidence < PLAUSIBLE_CONFIDENCE) return false;
  return !(hasNonLatinLetters(text) && isCertainlyLatin(paddleReading));
}

/** Picks between the readings of Tesseract and PP-OCR. */
export function getBestReading({
  tesseractReading,
  paddleReading,
}: TextLine): Reading {
  if (
    !paddleReading ||
    paddleReading.confidence <= tesseractReading.confidence ||
    isAsciiImitation(paddleReading, tesseractReading)
  ) {
    return tesseractReading;
  }
  const { text } = tesseractReading;
  const haveSameWords =
    countScriptLetters(text, 'Latn') > 0 &&
    foldText(text) === foldText(paddleReading.text);
  return haveSameWords
    ? { text, confidence: paddleReading.confidence }
    : paddleReading;
}

/** Tells whether a model of `script` could read the line better than it is read now. */
export function isOpenToScript(line: TextLine, script: string): boolean {
  const reading = getBestReading(line);
  if (hasNonLatinLetters(reading.text))
    return reading.confidence < PLAUSIBLE_CONFIDENCE;
  return script === 'Latn' || !isCertainlyLatin(reading);
}

/** Tells whether no other model needs to see the line. */
export function isScriptKnown(line: TextLine): boolean {
  const { text, confidence } = getBestReading(line);
  if (hasNonLatinLetters(text) || countLetters(text) === 0)
    return confidence >= PLAUSIBLE_CONFIDENCE;
  // PP-OCR's confidence does not count: it is high on Greek and Cyrillic too.
  const minConfidence = mayBeMisreadAsLatin(text)
    ? DICTIONARY_CONFIDENCE
    : MIN_LATIN_CONFIDENCE;
  return line.tesseractReading.confidence >= minConfidence;
}
