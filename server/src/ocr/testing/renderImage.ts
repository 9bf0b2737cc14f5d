import sharp from 'sharp';

export interface TextItem {
  text: string;
  x: number;
  /** The position of the baseline. */
  y: number;
  fontSize?: number;
  anchor?: 'start' | 'middle' | 'end';
}

export interface ImageOptions {
  width?: number;
  height?: number;
  fontFamily?: string;
  fontSize?: number;
  color?: string;
  background?: string;
}

/** Lays out one item for each line, from the top of the default image down. */
export function stackLines(
  lines: readonly string[],
  {
    x = 60,
    y = 90,
    lineSpacing = 56,
    anchor = 'start' as TextItem['anchor'],
  } = {},
): TextItem[] {
  return lines.map((text, index) => ({
    text,
    x,
    y: y + index * lineSpacing,
    anchor,
  }));
}

/** Renders text as a PNG image, with the Noto fonts of the system. */
export function renderImage(
  items: readonly TextItem[],
  options: ImageOptions = {},
): Promise<Buffer> {
  const {
    width = 800,
    height = 400,
    fontSize = 36,
    fontFamily = 'Noto Sans, Noto Serif Thai',
  } = options;
  const { color = '#222', background = '#f4f0e6' } = options;
  const elements = items.map(item => {
    // U+2068 and U+2069 give the text the direction of its first letter.
    const content = `\u2068${item.text.replaceAll('&', '&amp;')}\u2069`;
    return `<text x="${item.x}" y="${item.y}" font-size="${item.fontSize ?? fontSize}"
      text-anchor="${item.anchor ?? 'start'}">${content}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g font-family="${fontFamily}" fill="${color}">${elements.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
