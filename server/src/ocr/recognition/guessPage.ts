import iconv from 'iconv-lite';
import { countScriptLetters, HAN_SCRIPTS } from '../scripts';
import { sumBy } from '../statistics';
import type { PaddleOcr } from './PaddleOcr';
import { probeModels } from './probeModels';
import type { TesseractModel } from './tesseractModels';
import { flipTextLine, type TextLine } from './TextLine';

const MIN_CONFIDENCE = 0.75;
const MIN_LATIN_LETTER_COUNT = 4;
const MAX_INNER_CAPITAL_COUNT = 2;
const MIN_HAN_CONFIDENCE = 0.5;
const MIN_SIMPLIFIED_COUNT = 2;

/** The scripts for which PP-OCR's orientation model is better than chance. */
const ORIENTABLE_SCRIPTS = ['Latn', ...HAN_SCRIPTS];

/** In line heights. The model errs on shorter text, and most photos are upright. */
const MIN_ORIENTABLE_LENGTH = 3;

export interface PageGuess {
  model?: TesseractModel;
  isUpsideDown: boolean;
}

/** Counts the Han characters that neither the Traditional nor the Japanese charset has. */
function countSimplifiedCharacters(text: string): number {
  const hanCharacters = text.match(/\p{Script=Han}/gu) ?? [];
  return hanCharacters.filter(character =>
    ['big5', 'shift_jis'].every(
      charset => iconv.encode(character, charset).toString() === '?',
    ),
  ).length;
}

/** PP-OCR recognises Latin and Han, which saves probing the other scripts. */
async function guessModel(
  samples: readonly TextLine[],
  models: readonly TesseractModel[],
  paddleOcr: PaddleOcr,
): Promise<TesseractModel | undefined> {
  const readings = await Promise.all(
    samples.map(({ image }) => paddleOcr.readLine(image)),
  );
  const certainReadings = readings.filter(
    ({ confidence }) => confidence >= MIN_CONFIDENCE,
  );
  const certainText = certainReadings.map(({ text }) => text).join(' ');

  const simplifiedCount = sumBy(readings, ({ text, confidence }) =>
    confidence >= MIN_HAN_CONFIDENCE ? countSimplifiedCharacters(text) : 0,
  );
  if (simplifiedCount >= MIN_SIMPLIFIED_COUNT) {
    return models.find(({ script }) => script === 'Hans');
  }
  if (
    sumBy(readings, ({ text }) => countScriptLetters(text, 'Hans')) >
    samples.length
  ) {
    const hanModels = models.filter(({ script }) =>
      HAN_SCRIPTS.includes(script),
    );
    return (await probeModels(samples, hanModels, { includesFlipped: false }))
      ?.model;
  }
  const isLatin =
    countScriptLetters(certainText, 'Latn') >= MIN_LATIN_LETTER_COUNT ||
    certainReadings.length === readings.length;
  // Cyrillic comes out with capitals inside its words: `BpeMeHeM`.
  const innerCapitalCount = sumBy(
    readings,
    ({ text }) => text.match(/[a-z][A-Z]/g)?.length ?? 0,
  );
  return isLatin && innerCapitalCount <= MAX_INNER_CAPITAL_COUNT
    ? models.find(({ script }) => script === 'Latn')
    : undefined;
}

/** Makes a quick guess of the model and the orientation; either can be wrong. */
export async function guessPage(
  samples: readonly TextLine[],
  models: readonly TesseractModel[],
  paddleOcr: PaddleOcr,
): Promise<PageGuess> {
  const probabilities = await Promise.all(
    samples.map(({ image }) => paddleOcr.getUpsideDownProbability(image)),
  );
  const isUpsideDown =
    sumBy(samples, ({ box }) => box.width / box.height) >=
      MIN_ORIENTABLE_LENGTH &&
    sumBy(probabilities, value => value) > samples.length / 2;
  const uprightSamples = isUpsideDown ? samples.map(flipTextLine) : samples;
  const isScriptGiven = new Set(models.map(({ script }) => script)).size === 1;
  const model = isScriptGiven
    ? models[0]
    : await guessModel(uprightSamples, models, paddleOcr);
  const isOrientable =
    model !== undefined && ORIENTABLE_SCRIPTS.includes(model.script);
  return { model, isUpsideDown: isUpsideDown && isOrientable };
}
