import type { TextBox } from '../layout/TextBox';

const LINE_HEIGHT = 40;
const CHARACTER_WIDTH = 16;

/** Places `text` with its top left corner at (`left`, `top`), in a monospaced font. */
export function createTextBox(
  text: string,
  left: number,
  top: number,
  scale = 1,
): TextBox {
  const width = text.length * CHARACTER_WIDTH * scale;
  const height = LINE_HEIGHT * scale;
  return {
    text,
    box: {
      center: [left + width / 2, top + height / 2],
      angle: 0,
      width,
      height,
    },
  };
}

/** Places the lines below each other. */
export function createColumn(
  lines: readonly string[],
  left = 0,
  top = 0,
): TextBox[] {
  return lines.map((text, index) =>
    createTextBox(text, left, top + index * 1.2 * LINE_HEIGHT),
  );
}
