import type { Bounds } from '../geometry';
import type { LineImage } from './cropLine';

const MAX_INK_LEVEL = 160;
/** In line heights. */
const MAX_DOT_SIZE = 0.2;
const MIN_DOT_TOP = 0.5;
const MIN_LEADER_DOT_COUNT = 2;

/** Adjacent columns with ink: a letter, several touching letters or a dot. */
type Glyph = Bounds;

function findGlyphs({ pixels, width, height }: LineImage): Glyph[] {
  const glyphs: Glyph[] = [];
  for (let x = 0; x < width; x++) {
    for (let y = 0; y < height; y++) {
      if (pixels[y * width + x]! > MAX_INK_LEVEL) continue;
      const glyph = glyphs.at(-1);
      if (glyph && glyph.right >= x) {
        glyph.right = x + 1;
        glyph.top = Math.min(glyph.top, y);
        glyph.bottom = Math.max(glyph.bottom, y + 1);
      } else {
        glyphs.push({ left: x, right: x + 1, top: y, bottom: y + 1 });
      }
    }
  }
  return glyphs;
}

function isDot(
  { left, right, top, bottom }: Glyph,
  lineHeight: number,
): boolean {
  return (
    Math.max(right - left, bottom - top) <= MAX_DOT_SIZE * lineHeight &&
    top >= MIN_DOT_TOP * lineHeight
  );
}

/**
 * Erases the rows of dots between a dish and its price. Tesseract takes them
 * for part of the adjacent word, and then has no confidence in that word.
 */
export function eraseDotLeaders(line: LineImage): LineImage {
  const dotRuns: Glyph[][] = [[]];
  for (const glyph of findGlyphs(line)) {
    if (isDot(glyph, line.height)) dotRuns.at(-1)?.push(glyph);
    else dotRuns.push([]);
  }

  const pixels = line.pixels.slice();
  const leaders = dotRuns.filter(dots => dots.length >= MIN_LEADER_DOT_COUNT);
  for (const { left, right } of leaders.flat()) {
    for (let rowStart = 0; rowStart < pixels.length; rowStart += line.width) {
      pixels.fill(255, rowStart + left, rowStart + right);
    }
  }
  return { ...line, pixels };
}
