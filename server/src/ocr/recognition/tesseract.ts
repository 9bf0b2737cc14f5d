import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { isProgramInstalled, runProgram } from '../../runtime/programs';
import { ServiceError } from '../../ServiceError';
import { LINE_HEIGHT, type LineImage } from '../image/cropLine';
import { RIGHT_TO_LEFT_SCRIPTS } from '../scripts';
import { sumBy } from '../statistics';
import type { Reading } from './Reading';
import type { TesseractModel } from './tesseractModels';

const LIST_TIMEOUT_MS = 10_000;
/** About a second of work. */
const MAX_SINGLE_PROCESS_WIDTH = 25_000;
/** A model takes twice its memory while it loads, so the two loads must not overlap. */
const SECOND_PROCESS_DELAY_MS = 300;
const PAGE_MARGIN = 8;
const TSV_COLUMN_COUNT = 12;
const TSV_WORD_LEVEL = '5';
const SINGLE_LINE_MODE = '7';

const ENVIRONMENT = {
  // OpenMP threads slow Tesseract down on images as small as a line.
  OMP_THREAD_LIMIT: '1',
  // Huge pages save most of the page faults of loading a large model.
  GLIBC_TUNABLES: 'glibc.malloc.hugetlb=1',
};

/** Encodes the lines as the pages of one TIFF file, so that one run reads all. */
function encodePages(lines: readonly LineImage[]): Promise<Buffer> {
  const width = Math.max(...lines.map(line => line.width)) + 2 * PAGE_MARGIN;
  const pageHeight = LINE_HEIGHT + 2 * PAGE_MARGIN;
  const height = pageHeight * lines.length;
  const pixels = new Uint8Array(width * height).fill(255);
  for (const [pageIndex, line] of lines.entries()) {
    for (let y = 0; y < line.height; y++) {
      const row = line.pixels.subarray(y * line.width, (y + 1) * line.width);
      pixels.set(
        row,
        (pageIndex * pageHeight + PAGE_MARGIN + y) * width + PAGE_MARGIN,
      );
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 1, pageHeight } })
    .toColourspace('b-w')
    .tiff({ compression: 'none' })
    .toBuffer();
}

function normalizeText(text: string): string {
  return (
    text
      .replace(/\p{Bidi_Control}/gu, '')
      // The models write the Thai vowel sara am as two code points, and mu as the micro sign.
      .replaceAll('\u0e4d\u0e32', '\u0e33')
      .replaceAll('\u00b5', '\u03bc')
      .replace(/\s+/g, ' ')
      // Monospaced receipts come out with a space inside their prices.
      .replace(/(?<=\p{Sc}\d+[.,]) (?=\d\d\b)/gu, '')
      .trim()
      .normalize('NFC')
  );
}

/**
 * Parses one page's TSV rows and plain text. Only the rows hold confidences,
 * and only the plain text shows where scripts without word spaces have a space.
 */
function parsePage(output: string): Reading {
  const rows = output.split('\n').map(row => row.split('\t'));
  const words = rows
    .filter(row => row.length === TSV_COLUMN_COUNT && row[0] === TSV_WORD_LEVEL)
    .map(row => ({
      confidence: Number(row[10]) / 100,
      length: row[11]!.trim().length,
    }));
  const characterCount = sumBy(words, word => word.length);
  const text = rows.filter(row => row.length === 1).join(' ');
  return {
    text: normalizeText(text),
    confidence:
      sumBy(words, word => word.confidence * word.length) /
      (characterCount || 1),
  };
}

async function runTesseract(
  lines: readonly LineImage[],
  model: TesseractModel,
): Promise<Reading[]> {
  const isRightToLeft = RIGHT_TO_LEFT_SCRIPTS.includes(model.script);
  const { exitCode, stdout } = await runProgram(
    'tesseract',
    [
      ...['stdin', 'stdout', '-l', model.name, '--psm', SINGLE_LINE_MODE],
      ...['-c', 'tessedit_do_invert=0'],
      // Tesseract otherwise discards lines with many dots, as in Arabic, as noise.
      ...['-c', 'textord_noise_rejrows=0', '-c', 'textord_noise_rejwords=0'],
      // Without it a space follows each CJK or Thai character; with it
      // right-to-left text loses its spaces.
      ...['-c', `preserve_interword_spaces=${isRightToLeft ? 0 : 1}`],
      ...['tsv', 'txt'],
    ],
    {
      input: await encodePages(lines),
      environment: ENVIRONMENT,
      // An abort ends the worker's whole process group.
      signal: new AbortController().signal,
    },
  );
  // Each page's output starts with a TSV row of level 1.
  const pages = stdout
    .toString()
    .split(/^\f?(?=1\t)/m)
    .slice(1);
  if (exitCode !== 0 || pages.length !== lines.length) {
    throw new ServiceError(
      'engine_failed',
      `tesseract read ${pages.length} of ${lines.length} lines (exit code ${exitCode})`,
    );
  }
  return pages.map(parsePage);
}

/** Returns one reading for each line. Two processes share a dense page. */
export async function readWithTesseract(
  lines: readonly LineImage[],
  model: TesseractModel,
): Promise<Reading[]> {
  if (lines.length === 0) return [];
  const isDense = sumBy(lines, line => line.width) > MAX_SINGLE_PROCESS_WIDTH;
  if (!isDense) return runTesseract(lines, model);
  const middleIndex = Math.ceil(lines.length / 2);
  const halves = await Promise.all([
    runTesseract(lines.slice(0, middleIndex), model),
    sleep(SECOND_PROCESS_DELAY_MS).then(() =>
      runTesseract(lines.slice(middleIndex), model),
    ),
  ]);
  return halves.flat();
}

/** Lists the names of the installed models; none if Tesseract is missing. */
export async function listInstalledModels(): Promise<string[]> {
  if (!isProgramInstalled('tesseract')) return [];
  const { stdout } = await runProgram('tesseract', ['--list-langs'], {
    signal: AbortSignal.timeout(LIST_TIMEOUT_MS),
  });
  // The first line is a heading.
  return stdout.toString().trim().split('\n').slice(1);
}
