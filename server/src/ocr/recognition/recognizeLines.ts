import type { Box } from '../geometry';
import type { RgbImage } from '../image/decodeImage';
import { countScriptLetters, HAN_SCRIPTS } from '../scripts';
import { sumBy } from '../statistics';
import type { PaddleOcr } from './PaddleOcr';
import { probeModels } from './probeModels';
import { readLines } from './readLines';
import type { TesseractModel } from './tesseractModels';
import {
  createTextLine,
  flipTextLine,
  selectSamples,
  type TextLine,
} from './TextLine';

/** A bilingual sign needs a second script. */
const MAX_PROBE_COUNT = 2;
const READ_CONFIDENCE = 0.75;
const MIN_UNREAD_SHARE = 0.15;
const MIN_UNREAD_SHARE_TO_FLIP = 0.5;
const MIN_PROBE_SCORE = 0.2;
const MIN_TEXT_CONFIDENCE = 0.4;
/** Icons and textures are often read as one or two characters. */
const MIN_SHORT_TEXT_CONFIDENCE = 0.7;
const MAX_SHORT_TEXT_LENGTH = 2;

/** The scripts for which PP-OCR's orientation model is better than chance. */
const ORIENTABLE_SCRIPTS = ['Latn', ...HAN_SCRIPTS];

interface FirstGuess {
  script?: string;
  isUpsideDown: boolean;
}

/** PP-OCR recognises Latin and Han, which saves probing the other scripts. */
async function guessScript(
  samples: readonly TextLine[],
  paddleOcr: PaddleOcr,
): Promise<string | undefined> {
  const readings = await Promise.all(
    samples.map(({ image }) => paddleOcr.readLine(image)),
  );
  const hanCount = sumBy(readings, ({ text }) =>
    countScriptLetters(text, 'Hans'),
  );
  if (hanCount > samples.length) return 'Hans';
  const latinReadings = readings.filter(
    ({ text, confidence }) =>
      confidence >= READ_CONFIDENCE && countScriptLetters(text, 'Latn') > 2,
  );
  return latinReadings.length > 0 ? 'Latn' : undefined;
}

async function guessScriptAndOrientation(
  samples: readonly TextLine[],
  knownScript: string | undefined,
  paddleOcr: PaddleOcr,
): Promise<FirstGuess> {
  const probabilities = await Promise.all(
    samples.map(({ image }) => paddleOcr.getUpsideDownProbability(image)),
  );
  const isUpsideDown =
    sumBy(probabilities, value => value) > samples.length / 2;
  const script =
    knownScript ??
    (await guessScript(
      isUpsideDown ? samples.map(flipTextLine) : samples,
      paddleOcr,
    ));
  const isOrientable =
    script !== undefined && ORIENTABLE_SCRIPTS.includes(script);
  return { script, isUpsideDown: isUpsideDown && isOrientable };
}

function isLegible({ text, confidence }: TextLine): boolean {
  const characterCount = text.match(/[\p{Letter}\p{Number}]/gu)?.length ?? 0;
  if (characterCount === 0) return false;
  return characterCount > MAX_SHORT_TEXT_LENGTH
    ? confidence >= MIN_TEXT_CONFIDENCE
    : confidence >= MIN_SHORT_TEXT_CONFIDENCE;
}

function getTotalWidth(lines: readonly TextLine[]): number {
  return sumBy(lines, line => line.box.width);
}

/**
 * Reads the text in `boxes` and turns the boxes upright. It reads with a first
 * guess of the model, then probes `models` on the lines that stay unread.
 */
export async function recognizeLines(
  photo: RgbImage,
  boxes: readonly Box[],
  models: readonly TesseractModel[],
  paddleOcr: PaddleOcr,
): Promise<TextLine[]> {
  let lines = boxes.map(box => createTextLine(photo, box));
  if (lines.length === 0) return [];

  const onlyModel = models.length === 1 ? models[0] : undefined;
  const guess = await guessScriptAndOrientation(
    selectSamples(photo, lines),
    onlyModel?.script,
    paddleOcr,
  );
  if (guess.isUpsideDown) lines = lines.map(flipTextLine);

  // A guess of Han does not tell Simplified, Traditional and Japanese apart.
  const firstModel =
    onlyModel ??
    models.find(({ script }) => script === 'Latn' && guess.script === script);
  if (firstModel) lines = await readLines(lines, firstModel, paddleOcr);

  const usedModels = new Set([firstModel]);
  for (let probeCount = 0; probeCount < MAX_PROBE_COUNT; probeCount++) {
    const unreadLines = lines.filter(line => line.confidence < READ_CONFIDENCE);
    const unreadShare = getTotalWidth(unreadLines) / getTotalWidth(lines);
    if (unreadShare < MIN_UNREAD_SHARE) break;

    const includesFlipped =
      probeCount === 0 && unreadShare > MIN_UNREAD_SHARE_TO_FLIP;
    const match = await probeModels(
      selectSamples(photo, unreadLines),
      models.filter(model => includesFlipped || !usedModels.has(model)),
      { likelyScript: guess.script, includesFlipped },
    );
    if (!match || match.score < MIN_PROBE_SCORE) break;
    if (!match.isFlipped && usedModels.has(match.model)) break;

    usedModels.add(match.model);
    const finishedLines = match.isFlipped
      ? []
      : lines.filter(line => line.confidence >= READ_CONFIDENCE);
    const pendingLines = match.isFlipped
      ? lines.map(flipTextLine)
      : unreadLines;
    lines = [
      ...finishedLines,
      ...(await readLines(pendingLines, match.model, paddleOcr)),
    ];
  }
  return lines.filter(isLegible);
}
