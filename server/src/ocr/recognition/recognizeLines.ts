import type { Box } from '../geometry';
import type { RgbImage } from '../image/RgbImage';
import type { TextBox } from '../layout/TextBox';
import { HAN_SCRIPTS } from '../scripts';
import { sumBy } from '../statistics';
import { getBestReading, isScriptKnown } from './compareReadings';
import { guessPage } from './guessPage';
import type { PaddleOcr } from './PaddleOcr';
import { PageReader } from './PageReader';
import { probeModels } from './probeModels';
import type { Reading } from './Reading';
import type { TesseractModel } from './tesseractModels';
import { selectSamples, type TextLine } from './TextLine';

const MIN_PAGE_CONFIDENCE = 0.6;
const MIN_UNKNOWN_SHARE = 0.15;

/** Text that reads as fair Latin can only be in one of these scripts. */
const LATIN_LOOKALIKE_SCRIPTS = ['Latn', 'Cyrl', 'Grek'];
const MIN_LOOKALIKE_CONFIDENCE = 0.6;

const MIN_TEXT_CONFIDENCE = 0.4;
/** Icons and textures are often read as one or two characters. */
const MIN_SHORT_TEXT_CONFIDENCE = 0.7;
const MAX_SHORT_TEXT_LENGTH = 2;

function getTotalWidth(lines: readonly TextLine[]): number {
  return sumBy(lines, line => line.box.width);
}

function getMeanConfidence(lines: readonly TextLine[]): number {
  return (
    sumBy(lines, line => getBestReading(line).confidence * line.box.width) /
    getTotalWidth(lines)
  );
}

function isLegible({ text, confidence }: Reading): boolean {
  const characterCount =
    text.match(/[\p{Letter}\p{Number}\p{Sc}]/gu)?.length ?? 0;
  if (characterCount === 0) return false;
  return characterCount > MAX_SHORT_TEXT_LENGTH
    ? confidence >= MIN_TEXT_CONFIDENCE
    : confidence >= MIN_SHORT_TEXT_CONFIDENCE;
}

/** A second Han model would mix Simplified, Traditional and Japanese forms. */
function canComplement(
  model: TesseractModel,
  usedModel: TesseractModel,
): boolean {
  if (model.script === usedModel.script) return model !== usedModel;
  return ![model, usedModel].every(({ script }) =>
    HAN_SCRIPTS.includes(script),
  );
}

/** Looks for the other script of a bilingual sign, or for a better Latin lookalike. */
async function findSecondModel(
  { lines, usedModels }: PageReader,
  models: readonly TesseractModel[],
): Promise<TesseractModel | undefined> {
  const unknownLines = lines.filter(line => !isScriptKnown(line));
  if (getTotalWidth(unknownLines) < MIN_UNKNOWN_SHARE * getTotalWidth(lines))
    return undefined;
  const samples = selectSamples(unknownLines);
  const looksLatin = samples.every(
    line => getBestReading(line).confidence >= MIN_LOOKALIKE_CONFIDENCE,
  );
  const candidates = models
    .filter(model =>
      usedModels.every(usedModel => canComplement(model, usedModel)),
    )
    .filter(
      ({ script }) => !looksLatin || LATIN_LOOKALIKE_SCRIPTS.includes(script),
    );
  return (await probeModels(samples, candidates, { includesFlipped: false }))
    ?.model;
}

/** Reads the text in `boxes` with the best of `models`, and turns the boxes upright. */
export async function recognizeLines(
  photo: RgbImage,
  boxes: readonly Box[],
  models: readonly TesseractModel[],
  paddleOcr: PaddleOcr,
): Promise<TextBox[]> {
  if (boxes.length === 0) return [];
  const page = new PageReader(photo, boxes, paddleOcr);

  const guess = await guessPage(selectSamples(page.lines), models, paddleOcr);
  if (guess.isUpsideDown) page.flipLines();
  if (guess.model) await page.readLines(guess.model);

  let mayHaveSecondScript = true;
  if (getMeanConfidence(page.lines) < MIN_PAGE_CONFIDENCE) {
    const match = await probeModels(selectSamples(page.lines), models, {
      includesFlipped: true,
    });
    if (match?.isFlipped) page.flipLines();
    if (match) await page.readLines(match.model);
    mayHaveSecondScript = match !== undefined;
  }

  if (mayHaveSecondScript) {
    const secondModel = await findSecondModel(page, models);
    if (secondModel) await page.readLines(secondModel);
  }

  await page.retryDoubtfulLines();
  return page.lines
    .map(line => ({ box: line.box, ...getBestReading(line) }))
    .filter(isLegible);
}
