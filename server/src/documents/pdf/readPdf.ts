import { AUTO_DETECT, MAX_DOCUMENT_TEXT_LENGTH } from '@tolka/contract';
import type { OcrService } from '../../services';
import { createTextTooLongError } from '../formatParagraphs';
import type { RunParser } from '../processes/ParserRunner';
import { findScannedPages } from './findScannedPages';
import { groupParagraphs } from './groupParagraphs';
import { joinLines } from './joinLines';
import { countCharacters, type PageLayout, parseLayout } from './parseLayout';
import { readLayout, renderPage } from './poppler';
import { separateMargins } from './separateMargins';
import { listTextLines, type TextLine } from './textLines';

export interface PdfContext {
  runParser: RunParser;
  ocr: OcrService;
  signal: AbortSignal;
}

function readTextPages(pages: readonly TextLine[][]): string[] {
  return joinLines(groupParagraphs(pages));
}

/** OCR can miss the title on a cover, so the page's own text counts if it is longer. */
async function readScannedPage(
  page: PageLayout,
  { runParser, ocr, signal }: PdfContext,
): Promise<string[]> {
  const image = await renderPage(runParser, page.pageNumber);
  const { text } = await ocr.recognizeText(image, AUTO_DETECT, signal);
  return text.length < countCharacters(page)
    ? readTextPages([listTextLines(page)])
    : text.split('\n');
}

export async function readPdf(
  file: Buffer,
  context: PdfContext,
): Promise<string[]> {
  const pages = parseLayout(await readLayout(context.runParser));
  const characterCount = pages.reduce(
    (sum, page) => sum + countCharacters(page),
    0,
  );
  if (characterCount > MAX_DOCUMENT_TEXT_LENGTH) throw createTextTooLongError();

  const scannedPages = await findScannedPages(file, pages, context.runParser);
  const { bodies, marginTexts } = separateMargins(pages.map(listTextLines));
  // Scanned pages, and the runs of text pages between them, in page order.
  const sections: (string[] | Promise<string[]>)[] = [];
  let pageIndex = 0;
  for (const page of scannedPages) {
    sections.push(
      readTextPages(bodies.slice(pageIndex, page.pageNumber - 1)),
      readScannedPage(page, context),
    );
    pageIndex = page.pageNumber;
  }
  sections.push(readTextPages(bodies.slice(pageIndex)), marginTexts);
  return (await Promise.all(sections)).flat();
}
