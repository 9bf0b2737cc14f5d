import type { OcrBlock } from '@tolka/contract';
import { estimateTextWidth } from '@/text/estimateTextWidth';

export const LABEL_LINE_HEIGHT = 1.2;
export const LABEL_PADDING = 3;
const MIN_FONT_SIZE = 4;
const MAX_FONT_SIZE = 40;
/** Wrapping at spaces leaves this share of each line in use. */
const WRAPPED_LINE_FILL = 0.85;

/** A translated line over its original, in points of the displayed photo. */
export interface PhotoLabel {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
  /** About the label's centre, clockwise. */
  angleRadians: number;
  fontSize: number;
}

/** The largest size at which `text` fits the box, on any number of lines. */
function fitFontSize(text: string, width: number, height: number): number {
  const textWidth = estimateTextWidth(text);
  const lineWidth = width - 2 * LABEL_PADDING;
  const maxLineCount = Math.max(
    1,
    Math.floor(height / (MIN_FONT_SIZE * LABEL_LINE_HEIGHT)),
  );
  const sizes = Array.from({ length: maxLineCount }, (_, index) => {
    const lineCount = index + 1;
    const fill = lineCount === 1 ? 1 : WRAPPED_LINE_FILL;
    return Math.min(
      height / (lineCount * LABEL_LINE_HEIGHT),
      (lineWidth * lineCount * fill) / textWidth,
    );
  });
  return Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, ...sizes));
}

/**
 * Returns a label for each block that the translation changed, or null if the
 * lines of `resultText` no longer correspond to the blocks.
 */
export function layOutLabels(
  blocks: readonly OcrBlock[],
  resultText: string,
  scale: number,
): PhotoLabel[] | null {
  const lines = resultText.split('\n');
  if (lines.length !== blocks.length) return null;

  return blocks.flatMap(({ text: originalText, polygon }, index) => {
    const text = lines[index]?.trim();
    if (!text || text === originalText) return [];
    const [[x0, y0], [x1, y1], [x2, y2]] = polygon;
    const width = Math.hypot(x1 - x0, y1 - y0) * scale;
    const height = Math.hypot(x2 - x1, y2 - y1) * scale;
    return {
      text,
      left: ((x0 + x2) * scale - width) / 2,
      top: ((y0 + y2) * scale - height) / 2,
      width,
      height,
      angleRadians: Math.atan2(y1 - y0, x1 - x0),
      fontSize: fitFontSize(text, width, height),
    };
  });
}
