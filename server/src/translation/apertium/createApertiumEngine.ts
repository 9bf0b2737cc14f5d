import PQueue from 'p-queue';
import { BoundedQueue } from '../../runtime/BoundedQueue';
import type { EngineStatus } from '../../services';
import { splitIntoSentences } from '../chunking/sentences';
import type { LanguagePair, TranslationEngine } from '../TranslationEngine';
import {
  listModes,
  MODES_BY_DEBIAN_PACKAGE,
  MODES_DIRECTORY,
  readInstalledModes,
} from './modes';
import type { Pipeline } from './Pipeline';
import { PipelinePool } from './PipelinePool';
import { applyTypography, collapseSpaces, normalizeSource } from './typography';

const CONCURRENT_REQUESTS_PER_PAIR = 16;

/** Keeps every stage busy, yet lets other requests pass a long text. */
const CONCURRENT_SENTENCES_PER_REQUEST = 12;

export interface ApertiumOptions {
  modesDirectory?: string;
  /** Pairs whose pipelines start at once and stay loaded. */
  residentPairs?: readonly LanguagePair[];
  /** For each pair. */
  maxWaitingCount?: number;
  idleTimeoutMs?: number;
  stallTimeoutMs?: number;
  maxSentenceCount?: number;
}

function describeStatus(isInstalled: (mode: string) => boolean): EngineStatus {
  const packages = Object.entries(MODES_BY_DEBIAN_PACKAGE);
  const missingPackages = packages
    .filter(([, modes]) => !modes.every(isInstalled))
    .map(([packageName]) => packageName);
  const installedCount = packages.length - missingPackages.length;
  const summary = `${installedCount} of ${packages.length} language packages`;
  return {
    name: 'Apertium',
    isAvailable: installedCount > 0,
    detail:
      missingPackages.length > 0
        ? `${summary}; apt install ${missingPackages.join(' ')}`
        : summary,
  };
}

async function translateSentence(
  sentence: string,
  pipelines: readonly Pipeline[],
  target: string,
): Promise<string> {
  let translation = sentence;
  for (const pipeline of pipelines) {
    translation = collapseSpaces(await pipeline.translate(translation));
  }
  // A lone pronoun or auxiliary verb can translate to nothing.
  return applyTypography(translation, sentence, target) || sentence;
}

export function createApertiumEngine({
  modesDirectory = MODES_DIRECTORY,
  residentPairs = [],
  maxWaitingCount = 64,
  idleTimeoutMs = 10 * 60_000,
  stallTimeoutMs = 10_000,
  maxSentenceCount = 100_000,
}: ApertiumOptions = {}): TranslationEngine {
  const stagesByMode = readInstalledModes(modesDirectory);
  const isInstalled = (mode: string): boolean => stagesByMode.has(mode);
  const pool = new PipelinePool({
    stagesByMode,
    residentModes: residentPairs.flatMap(listModes).filter(isInstalled),
    idleTimeoutMs,
    stallTimeoutMs,
    maxSentenceCount,
  });

  // Separate queues keep a stuck pipeline from delaying the other languages.
  const queues = new Map<string, BoundedQueue>();
  function getQueue({ source, target }: LanguagePair): BoundedQueue {
    const name = `Apertium ${source}-${target}`;
    const concurrency = CONCURRENT_REQUESTS_PER_PAIR;
    const queue =
      queues.get(name) ??
      new BoundedQueue({ name, concurrency, maxWaitingCount });
    queues.set(name, queue);
    return queue;
  }

  function translateLines(
    lines: readonly string[],
    pair: LanguagePair,
    signal: AbortSignal,
  ): Promise<string[]> {
    const pipelines = listModes(pair).map(mode => pool.acquire(mode));
    const sentenceQueue = new PQueue({
      concurrency: CONCURRENT_SENTENCES_PER_REQUEST,
    });
    const translateLine = async (line: string): Promise<string> => {
      const sentences = await sentenceQueue.addAll(
        splitIntoSentences(normalizeSource(line, pair.source), pair.source).map(
          sentence => () => {
            signal.throwIfAborted();
            return translateSentence(sentence, pipelines, pair.target);
          },
        ),
      );
      return sentences.join(' ');
    };
    return Promise.all(lines.map(translateLine));
  }

  return {
    name: 'apertium',
    status: describeStatus(isInstalled),
    supportsPair(pair) {
      const modes = listModes(pair);
      return modes.length > 0 && modes.every(isInstalled);
    },
    translateLines: (lines, pair, signal) =>
      getQueue(pair).run(() => translateLines(lines, pair, signal), signal),
    close: () => pool.close(),
  };
}
