import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

const MARGIN = 56;
const FONT_SIZE = 11;
const LINE_PITCH = 14;

/** Draws one page. The standard fonts cover Windows-1252 only. */
export type PdfPage = (document: PDFKit.PDFDocument) => void;

/** Draws each string on a line of its own; an empty string leaves a gap. */
export function createLinesPage(lines: readonly string[]): PdfPage {
  return document => {
    lines.forEach((line, lineIndex) => {
      const top = MARGIN + lineIndex * LINE_PITCH;
      document.text(line, MARGIN, top, { lineBreak: false });
    });
  };
}

/** Wraps the paragraphs as a word processor does, onto more pages if needed. */
export function createProsePage(
  paragraphs: readonly string[],
  options: PDFKit.Mixins.TextOptions = { paragraphGap: 8 },
): PdfPage {
  return document => document.text(paragraphs.join('\n'), options);
}

/** Fills the page with a JPEG or PNG image, as a scanner does. */
export function createScannedPage(image: Buffer): PdfPage {
  return document => {
    const { width, height } = document.page;
    document.image(image, 0, 0, { fit: [width, height] });
  };
}

export function createPdf(
  pages: readonly PdfPage[],
  options: Pick<
    PDFKit.PDFDocumentOptions,
    'userPassword' | 'ownerPassword'
  > = {},
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    autoFirstPage: false,
    ...options,
  });
  for (const drawPage of pages)
    drawPage(document.addPage().fontSize(FONT_SIZE));
  document.end();
  return buffer(document);
}
