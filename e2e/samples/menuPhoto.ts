import sharp from 'sharp';

export const MENU_SIZE = { width: 1200, height: 1280 };
export const MENU_ITEMS = [
  { dish: 'Soupe de poisson', price: '8,50', english: 'Fish soup' },
  { dish: 'Confit de canard', price: '19,00', english: 'Duck confit' },
  { dish: 'Moules et frites', price: '16,50', english: 'Mussels and fries' },
  { dish: 'Salade de tomates', price: '12,00', english: 'Tomato salad' },
  { dish: 'Tarte aux pommes', price: '7,00', english: 'Apple tart' },
];

/** The clockwise turn that gives the stored pixels for each EXIF orientation. */
const STORED_DEGREES_BY_ORIENTATION = { 1: 0, 3: 180, 6: 270, 8: 90 };

function drawMenu(): string {
  const rows = MENU_ITEMS.map(({ dish, price }, index) => {
    const baseline = 520 + index * 128;
    return `<text x="200" y="${baseline}">${dish}</text>
      <text x="1000" y="${baseline}" text-anchor="end">${price}</text>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${MENU_SIZE.width}" height="${MENU_SIZE.height}">
    <radialGradient id="table" cx="0.35" cy="0.3" r="0.9">
      <stop stop-color="#7a583c"/><stop offset="1" stop-color="#33231a"/>
    </radialGradient>
    <linearGradient id="paper" x2="1" y2="1">
      <stop stop-color="#f7eeda"/><stop offset="1" stop-color="#dccdae"/>
    </linearGradient>
    <filter id="shadow"><feGaussianBlur stdDeviation="16"/></filter>
    <rect width="100%" height="100%" fill="url(#table)"/>
    <g transform="rotate(-4 600 640) skewX(-1.5) translate(16)" font-family="Noto Serif" font-size="58" fill="#33281e">
      <rect x="140" y="140" width="950" height="1040" fill="#000" opacity="0.5" filter="url(#shadow)"/>
      <rect x="125" y="120" width="950" height="1040" fill="url(#paper)"/>
      <text x="600" y="290" font-size="92" text-anchor="middle">Chez Margot</text>
      ${rows.join('')}
    </g>
  </svg>`;
}

/** A JPEG of a French menu on a table, at an angle. It is upright when shown. */
export async function createMenuPhoto(
  orientation: keyof typeof STORED_DEGREES_BY_ORIENTATION = 1,
): Promise<Buffer> {
  return sharp(Buffer.from(drawMenu()))
    .rotate(STORED_DEGREES_BY_ORIENTATION[orientation])
    .withMetadata({ orientation })
    .removeAlpha()
    .jpeg({ quality: 85 })
    .toBuffer();
}

export function createBlankPhoto(): Promise<Buffer> {
  return sharp({ create: { ...MENU_SIZE, channels: 3, background: '#7a583c' } })
    .jpeg()
    .toBuffer();
}
