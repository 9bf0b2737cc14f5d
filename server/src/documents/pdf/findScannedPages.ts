import { MAX_IMAGE_PIXELS, MAX_SCANNED_PAGE_COUNT } from '@tolka/contract';
import { ServiceError } from '../../ServiceError';
import type { RunParser } from '../processes/ParserRunner';
import { countCharacters, type PageLayout } from './parseLayout';
import { listImages, type PdfImage } from './poppler';

/** Scanner apps stamp their name or a page number on a scan as real text. */
const MAX_STAMP_LENGTH = 60;
/** The share of a stamped page that images must cover for it to be a scan. */
const MIN_SCAN_COVERAGE = 0.5;

function isScanned(page: PageLayout, images: readonly PdfImage[]): boolean {
  const imageArea = images
    .filter(image => image.pageNumber === page.pageNumber)
    .reduce((sum, image) => sum + image.area, 0);
  const minCoverage = page.lines.length > 0 ? MIN_SCAN_COVERAGE : 0;
  return imageArea > minCoverage * page.area;
}

/** A stamp is the same on each page but for its digits; slide titles are not. */
function haveDifferentText(pages: readonly PageLayout[]): boolean {
  const pageTexts = pages.map(({ lines }) =>
    lines
      .flat()
      .map(word => word.text)
      .join('')
      .replace(/\P{L}/gu, ''),
  );
  return new Set(pageTexts.filter(text => text !== '')).size > 1;
}

/**
 * Saves a short PDF the start of `pdfimages`. The dictionary of an image object
 * is never compressed; an inline image has none, so a PDF without text passes.
 */
function mayContainImages(file: Buffer, pages: readonly PageLayout[]): boolean {
  return (
    pages.every(page => page.lines.length === 0) ||
    /\/Subtype\s*\/Image/.test(file.toString('latin1'))
  );
}

/** Returns the numbers of the pages whose text has to be read by OCR. */
export async function findScannedPages(
  file: Buffer,
  pages: readonly PageLayout[],
  runParser: RunParser,
): Promise<number[]> {
  const sparsePages = pages.filter(
    page => countCharacters(page) <= MAX_STAMP_LENGTH,
  );
  if (sparsePages.length === 0 || !mayContainImages(file, pages)) return [];

  const images = await listImages(runParser);
  const imagePages = sparsePages.filter(page => isScanned(page, images));
  const pageNumbers = imagePages.map(page => page.pageNumber);
  if (pageNumbers.length > MAX_SCANNED_PAGE_COUNT) {
    const textPageCount = pages.length - sparsePages.length;
    const areIllustrations =
      imagePages.length < textPageCount || haveDifferentText(imagePages);
    if (areIllustrations) return [];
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
  return pageNumbers;
}
