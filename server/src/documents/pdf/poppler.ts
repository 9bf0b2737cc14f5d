import { ServiceError } from '../../ServiceError';
import { createTextTooLongError } from '../formatParagraphs';
import type { RunParser } from '../processes/ParserRunner';

export const POPPLER_PROGRAMS = ['pdftotext', 'pdfimages', 'pdftoppm'];

const POINTS_PER_INCH = 72;
/** A row for each of MAX_DOCUMENT_TEXT_LENGTH characters fits with room to spare. */
const MAX_LAYOUT_BYTES = 2 * 1024 * 1024;
/** The long side of a page; about 200 dpi for A4. */
const RENDERED_PAGE_PIXELS = 2_400;

export interface PdfImage {
  pageNumber: number;
  pixelCount: number;
  /** In square points, as drawn on the page. */
  area: number;
}

function createParserError(program: string, stderr: string): ServiceError {
  return stderr.includes('Incorrect password')
    ? new ServiceError('password_protected', 'PDF needs a password')
    : new ServiceError('unreadable_file', `${program} could not read the PDF`);
}

/** Returns the table of words and their boxes that `parseLayout` takes. */
export async function readLayout(runParser: RunParser): Promise<string> {
  const { exitCode, stdout, stderr, isTruncated } = await runParser(
    ['pdftotext', '-tsv', '-', '-'],
    MAX_LAYOUT_BYTES,
  );
  if (isTruncated) throw createTextTooLongError();
  if (exitCode !== 0) throw createParserError('pdftotext', stderr);
  return stdout.toString();
}

/** Lists the images without decoding them. */
export async function listImages(runParser: RunParser): Promise<PdfImage[]> {
  const command = ['pdfimages', '-list', '-'];
  const { exitCode, stdout, stderr } = await runParser(command);
  if (exitCode !== 0) throw createParserError('pdfimages', stderr);

  const [, , ...rows] = stdout.toString().trim().split('\n');
  return rows.map(row => {
    // page num type width height … x-ppi y-ppi size ratio
    const fields = row.trim().split(/\s+/).map(Number);
    const [pageNumber = 0, , , width = 0, height = 0] = fields;
    const [horizontalPpi = 0, verticalPpi = 0] = fields.slice(-4);
    const pixelCount = width * height;
    const squareInches = pixelCount / (horizontalPpi * verticalPpi);
    return {
      pageNumber,
      pixelCount,
      area: squareInches * POINTS_PER_INCH ** 2,
    };
  });
}

/** Returns the page as a greyscale JPEG. */
export async function renderPage(
  runParser: RunParser,
  pageNumber: number,
): Promise<Buffer> {
  const { exitCode, stdout, stderr } = await runParser([
    'pdftoppm',
    ...['-f', `${pageNumber}`, '-l', `${pageNumber}`],
    ...['-scale-to', `${RENDERED_PAGE_PIXELS}`],
    ...['-gray', '-jpeg', '-jpegopt', 'quality=92'],
    '-',
  ]);
  if (exitCode !== 0) throw createParserError('pdftoppm', stderr);
  return stdout;
}
