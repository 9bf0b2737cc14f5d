import { MAX_IMAGE_PIXELS, MAX_SCANNED_PAGE_COUNT } from '@tolka/contract';
import { ServiceError } from '../../ServiceError';
import type { RunParser } from '../processes/ParserRunner';
import { countCharacters, joinWords, type PageLayout } from './parseLayout';
import { listImages, type PdfImage } from './poppler';

/** Scanner apps, fax services and archives stamp a line or two of text on a scan. */
const MAX_STAMP_LENGTH = 200;
/** The share of a stamped page that images must cover for it to be a scan. */
const MIN_SCAN_COVERAGE = 0.5;

function isScanned(page: PageLayout, images: readonly PdfImage[]): boolean {
  const imageArea = images
    .filter(image => image.pageNumber === page.pageNumber)
    .reduce((sum, image) => sum + image.area, 0);
  const minCoverage = page.lines.length > 0 ? MIN_SCAN_COVERAGE : 0;
  return imageArea > minCoverage * page.area;
}

function getLetters(page: PageLayout): string {
  return joinWords(page).replace(/\P{L}/gu, '');
}

/**
 * A stamp repeats but for its digits, while the titles of slides and the
 * captions of pictures differ. A single one may be the stamp of a first page.
 */
function removeCaptionedPages(pages: readonly PageLayout[]): PageLayout[] {
  const texts = pages.map(getLetters);
  const captions = texts.filter(
    text => text !== '' && texts.indexOf(text) === texts.lastIndexOf(text),
  );
  return pages.filter(
    page => captions.length < 2 || !captions.includes(getLetters(page)),
  );
}

/**
 * Saves a short PDF the start of `pdfimages`. The dictionary of an image object
 * is never compressed; an inline image has none, so a page without text passes.
 */
function mayContainImages(file: Buffer, pages: readonly PageLayout[]): boolean {
  return (
    pages.some(page => page.lines.length === 0) ||
    /\/Subtype\s*\/Image/.test(file.toString('latin1'))
  );
}

/** Returns the pages whose text has to be read by OCR. */
export async function findScannedPages(
  file: Buffer,
  pages: readonly PageLayout[],
  runParser: RunParser,
): Promise<PageLayout[]> {
  const sparsePages = pages.filter(
    page => countCharacters(page) <= MAX_STAMP_LENGTH,
  );
  if (sparsePages.length === 0 || !mayContainImages(file, pages)) return [];

  const images = await listImages(runParser);
  const imagePages = sparsePages.filter(page => isScanned(page, images));
  const scannedPages =
    imagePages.length > MAX_SCANNED_PAGE_COUNT
      ? removeCaptionedPages(imagePages)
      : imagePages;
  const pageNumbers = scannedPages.map(page => page.pageNumber);
  if (pageNumbers.length > MAX_SCANNED_PAGE_COUNT) {
    throw new ServiceError(
      'scan_too_long',
      `${pageNumbers.length} scanned pages exceed MAX_SCANNED_PAGE_COUNT (${MAX_SCANNED_PAGE_COUNT})`,
    );
  }
  const isOversized = ({ pageNumber, pixelCount }: PdfImage): boolean =>
    pageNumbers.includes(pageNumber) && pixelCount > MAX_IMAGE_PIXELS;
  if (images.some(isOversized)) {
    const message = `scanned image exceeds MAX_IMAGE_PIXELS (${MAX_IMAGE_PIXELS})`;
    throw new ServiceError('payload_too_large', message);
  }
  return scannedPages;
}
