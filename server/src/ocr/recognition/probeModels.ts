import PQueue from 'p-queue';
import { countLetters, countScriptLetters, HAN_SCRIPTS } from '../scripts';
import { maxBy, sumBy } from '../statistics';
import type { Reading } from './Reading';
import { readWithTesseract } from './tesseract';
import type { TesseractModel } from './tesseractModels';
import { flipTextLine, type TextLine } from './TextLine';

/** Bounds the memory of the Tesseract processes that run at once. */
const MAX_PARALLEL_PROBES = 4;
const CONCLUSIVE_CONFIDENCE = 0.8;
const MIN_CONCLUSIVE_LETTER_COUNT = 4;
const MIN_LETTER_COUNT = 2;
const MIN_GAIN = 0.05;
/** Most photos are upright, so the other orientation must be clearly better. */
const FLIPPED_SCORE_FACTOR = 0.9;

/** Probed in order, until one is conclusive. Similar scripts compete in one group. */
const SCRIPT_GROUPS: readonly (readonly string[])[] = [
  ['Arab', 'Deva', 'Thai', 'Kore'],
  ['Cyrl', 'Grek', 'Hebr'],
  ['Latn'],
  HAN_SCRIPTS,
];

export interface ProbeResult {
  model: TesseractModel;
  isFlipped: boolean;
  /** The samples that the model read in its own script. */
  matches: { sample: TextLine; reading: Reading }[];
}

function groupModels(models: readonly TesseractModel[]): TesseractModel[][] {
  return [
    ...SCRIPT_GROUPS.map(scripts =>
      models.filter(model => scripts.includes(model.script)),
    ),
    models.filter(model => !SCRIPT_GROUPS.flat().includes(model.script)),
  ];
}

/** Every script model also reads English, which says nothing about its script. */
function isInScript({ text }: Reading, model: TesseractModel): boolean {
  const minCount = Math.max(MIN_LETTER_COUNT, countLetters(text) / 2);
  return (
    countScriptLetters(text, model.script) >= minCount &&
    (model.textPattern?.test(text) ?? true)
  );
}

async function probeModel(
  samples: readonly TextLine[],
  model: TesseractModel,
  includesFlipped: boolean,
): Promise<ProbeResult[]> {
  const lines = includesFlipped
    ? [...samples, ...samples.map(flipTextLine)]
    : samples;
  const readings = await readWithTesseract(
    lines.map(line => line.image),
    model,
  );
  return (includesFlipped ? [false, true] : [false]).map(isFlipped => {
    const offset = isFlipped ? samples.length : 0;
    const matches = samples
      .map((sample, index) => ({ sample, reading: readings[offset + index]! }))
      .filter(({ reading }) => isInScript(reading, model));
    return { model, isFlipped, matches };
  });
}

/** Sums how much more certain the probe is than the samples' earlier readings. */
function getGain({ matches, isFlipped }: ProbeResult): number {
  const factor = isFlipped ? FLIPPED_SCORE_FACTOR : 1;
  // Squares keep several poor readings from outweighing a good one.
  return sumBy(
    matches,
    ({ sample, reading }) =>
      (factor * reading.confidence) ** 2 -
      sample.tesseractReading.confidence ** 2,
  );
}

function isConclusive({ matches }: ProbeResult): boolean {
  return matches.some(
    ({ reading }) =>
      reading.confidence >= CONCLUSIVE_CONFIDENCE &&
      countLetters(reading.text) >= MIN_CONCLUSIVE_LETTER_COUNT,
  );
}

/** Finds the model and orientation that most improve the readings of `samples`. */
export async function probeModels(
  samples: readonly TextLine[],
  models: readonly TesseractModel[],
  { includesFlipped }: { includesFlipped: boolean },
): Promise<ProbeResult | undefined> {
  const queue = new PQueue({ concurrency: MAX_PARALLEL_PROBES });
  const improvements: ProbeResult[] = [];
  for (const group of groupModels(models)) {
    const probes = group.map(
      model => () => probeModel(samples, model, includesFlipped),
    );
    const results = (await queue.addAll(probes)).flat();
    improvements.push(...results.filter(result => getGain(result) > MIN_GAIN));
    if (improvements.some(isConclusive)) break;
  }
  return maxBy(improvements, getGain);
}
