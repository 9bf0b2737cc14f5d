import {
  countLetters,
  countScriptLetters,
  LATIN_LOOKALIKE_SCRIPTS,
} from '../scripts';
import type { Reading } from './Reading';
import type { TextLine } from './TextLine';

/** From here on, Tesseract's accents and non-Latin letters are probably real. */
const PLAUSIBLE_CONFIDENCE = 0.55;
const CERTAIN_CONFIDENCE = 0.85;
/** Tesseract rates only the words of its dictionary this high. */
const DICTIONARY_CONFIDENCE = 0.94;
/** Models read unknown letters as Latin ones, so other letters are better evidence. */
const NON_LATIN_BONUS = 0.1;

const MAX_USUAL_ACCENT_SHARE = 0.2;

/** How Cyrillic and Greek come out of a Latin model: `pecTopaH`, `CMETAHA`. */
const LOOKALIKE_PATTERN = /[a-z][A-Z]|\b[ABCEHIKMNOPTXYZ]{4,}\b/;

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

/** PP-OCR is the better engine for Simplified Chinese and for damaged ASCII text. */
export function needsPaddleReading(
  { text, confidence }: Reading,
  script: string,
): boolean {
  // The Cyrillic and Greek models can misread English as their own script.
  if (
    !hasNonAsciiLetters(text) ||
    (LATIN_LOOKALIKE_SCRIPTS.includes(script) && hasNonLatinLetters(text))
  )
    return confidence < CERTAIN_CONFIDENCE;
  return script === 'Hans' || confidence < PLAUSIBLE_CONFIDENCE;
}

/** PP-OCR writes letters that it lacks as ASCII, and can be certain of the result. */
function isAsciiImitation(
  paddleReading: Reading,
  { text, confidence }: Reading,
): boolean {
  if (hasNonAsciiLetters(paddleReading.text) || !hasNonAsciiLetters(text))
    return false;
  return (
    confidence >= CERTAIN_CONFIDENCE ||
    (confidence >= PLAUSIBLE_CONFIDENCE &&
      paddleReading.confidence < DICTIONARY_CONFIDENCE)
  );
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

/** Tells whether the line has a plausible reading in a script other than Latin. */
export function isNonLatinText(line: TextLine): boolean {
  const { text, confidence } = getBestReading(line);
  return hasNonLatinLetters(text) && confidence >= PLAUSIBLE_CONFIDENCE;
}

/** Tells whether no other model needs to see the line. */
export function isScriptKnown(line: TextLine): boolean {
  const { text, confidence } = getBestReading(line);
  if (hasNonLatinLetters(text) || countLetters(text) === 0)
    return confidence >= PLAUSIBLE_CONFIDENCE;
  // PP-OCR's confidence does not count: it is high on Greek and Cyrillic too.
  const minConfidence = mayBeMisreadAsLatin(text)
    ? DICTIONARY_CONFIDENCE
    : CERTAIN_CONFIDENCE;
  return line.tesseractReading.confidence >= minConfidence;
}
