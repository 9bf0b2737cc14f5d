import PQueue from 'p-queue';
import { countLetters, countScriptLetters, HAN_SCRIPTS } from '../scripts';
import { maxBy, sumBy } from '../statistics';
import type { Reading } from './Reading';
import { readWithTesseract } from './tesseract';
import type { TesseractModel } from './tesseractModels';
import { flipTextLine, type TextLine } from './TextLine';

/** Bounds the memory of the Tesseract processes that run at once. */
const MAX_PARALLEL_PROBES = 4;
const CONCLUSIVE_CONFIDENCE = 0.87;
const MIN_CONCLUSIVE_LETTER_COUNT = 4;
/** Most photos are upright, so the other orientation must be clearly better. */
const FLIPPED_SCORE_FACTOR = 0.9;

/** Scripts that can be mistaken for each other are probed together. */
const SCRIPT_GROUPS: readonly (readonly string[])[] = [
  ['Arab', 'Deva', 'Thai', 'Kore'],
  ['Cyrl', 'Grek', 'Hebr'],
  HAN_SCRIPTS,
  ['Latn'],
];

export interface ProbeResult {
  model: TesseractModel;
  isFlipped: boolean;
  /** The mean confidence over the samples, from 0 to 1. */
  score: number;
  isConclusive: boolean;
}

export interface ProbeOptions {
  /** This script's group is probed first. */
  likelyScript?: string;
  includesFlipped: boolean;
}

function groupModels(
  models: readonly TesseractModel[],
  likelyScript?: string,
): TesseractModel[][] {
  const groups = [
    ...SCRIPT_GROUPS.map(scripts =>
      models.filter(model => scripts.includes(model.script)),
    ),
    models.filter(model => !SCRIPT_GROUPS.flat().includes(model.script)),
  ];
  const getRank = (group: TesseractModel[]): number =>
    group.some(model => model.script === likelyScript) ? 0 : 1;
  return groups.toSorted((left, right) => getRank(left) - getRank(right));
}

function scoreReadings(
  readings: readonly Reading[],
  script: string,
): Pick<ProbeResult, 'score' | 'isConclusive'> {
  // Every script model also reads English, which says nothing about its script.
  const ownReadings = readings.filter(
    ({ text }) => countScriptLetters(text, script) > countLetters(text) / 2,
  );
  return {
    score: sumBy(ownReadings, reading => reading.confidence) / readings.length,
    isConclusive: ownReadings.some(
      ({ text, confidence }) =>
        confidence >= CONCLUSIVE_CONFIDENCE &&
        countLetters(text) >= MIN_CONCLUSIVE_LETTER_COUNT,
    ),
  };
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
  const upright = scoreReadings(
    readings.slice(0, samples.length),
    model.script,
  );
  if (!includesFlipped) return [{ ...upright, model, isFlipped: false }];
  const flipped = scoreReadings(readings.slice(samples.length), model.script);
  return [
    { ...upright, model, isFlipped: false },
    { ...flipped, model, isFlipped: true },
  ];
}

/** Finds the model and orientation that read `samples` best. */
export async function probeModels(
  samples: readonly TextLine[],
  models: readonly TesseractModel[],
  { likelyScript, includesFlipped }: ProbeOptions,
): Promise<ProbeResult | undefined> {
  const queue = new PQueue({ concurrency: MAX_PARALLEL_PROBES });
  const results: ProbeResult[] = [];
  let bestResult: ProbeResult | undefined;
  for (const group of groupModels(models, likelyScript)) {
    const probes = group.map(
      model => () => probeModel(samples, model, includesFlipped),
    );
    results.push(...(await queue.addAll(probes)).flat());
    bestResult = maxBy(results, ({ score, isFlipped }) =>
      isFlipped ? score * FLIPPED_SCORE_FACTOR : score,
    );
    if (bestResult?.isConclusive) break;
  }
  return bestResult;
}
