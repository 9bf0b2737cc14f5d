import type { OcrResponse, Point } from '@tolka/contract';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { createOcrService } from './createOcrService';
import { renderImage, stackLines } from './testing/renderImage';

const service = await createOcrService();
afterAll(() => service.close());

function recognizeText(image: Buffer, language = 'auto'): Promise<OcrResponse> {
  return service.recognizeText(image, language, new AbortController().signal);
}

function renderLines(lines: string[]): Promise<Buffer> {
  return renderImage(stackLines(lines), { width: 560, height: 240 });
}

function rotateImage(image: Buffer, degrees: number): Promise<Buffer> {
  return sharp(image).rotate(degrees, { background: 'gray' }).png().toBuffer();
}

function getDistance([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

const SIGN_TEXT = 'Please keep the door closed.';
const sign = await renderLines(['Please keep the', 'door closed.']);

describe('scripts', () => {
  describe.each([
    ['pl', 'Pierogi z mięsem'],
    ['vi', 'Cà phê sữa đá và bánh mì'],
    ['ru', 'Пельмени со сметаной'],
    ['el', 'Χωριάτικη σαλάτα'],
    ['ar', 'دجاج مشوي مع الأرز'],
    ['he', 'חומוס עם פיתה'],
    ['hi', 'पनीर बटर मसाला'],
    ['th', 'แกงเขียวหวานไก่'],
    ['zh-Hans', '红烧牛肉面'],
    ['zh-Hant', '歡迎光臨本店'],
    ['ja', '本日のおすすめ'],
    ['ko', '불고기 정식'],
  ])('%s', (language, text) => {
    it.each([language, 'auto'])(
      'is read with language=%s',
      async requestedLanguage => {
        const image = await renderLines([text]);
        expect((await recognizeText(image, requestedLanguage)).text).toBe(text);
      },
    );
  });

  it.each(['ru', 'auto'])(
    'reads both scripts of a bilingual sign with language=%s',
    async language => {
      const lines = ['Emergency exit', 'Запасной выход'];
      expect(
        (await recognizeText(await renderLines(lines), language)).text,
      ).toBe(lines.join('\n'));
    },
  );

  it('reads vertical Japanese from the right column', async () => {
    const columns = ['本日のおすすめ', '天ぷらうどん'];
    const characters = columns.flatMap((column, index) =>
      stackLines([...column], { x: 240 - 90 * index, lineSpacing: 38 }),
    );
    const image = await renderImage(characters, {
      width: 400,
      fontFamily: 'Noto Sans CJK JP',
    });
    expect((await recognizeText(image, 'ja')).text).toBe(columns.join('\n'));
  });
});

describe('orientation', () => {
  it.each([
    [1, 0],
    [3, 180],
    [6, 270],
    [8, 90],
  ])('applies EXIF orientation %i', async (orientation, storedDegrees) => {
    const photo = await sharp(sign)
      .rotate(storedDegrees)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    expect(await recognizeText(photo, 'en')).toMatchObject({
      text: SIGN_TEXT,
      width: 560,
      height: 240,
    });
  });

  it.each([20, 90, 180, 270])(
    'follows text at %i degrees with the first edge of its polygon',
    async degrees => {
      const { blocks } = await recognizeText(
        await rotateImage(sign, degrees),
        'en',
      );
      expect(blocks.map(block => block.text)).toEqual([SIGN_TEXT]);
      const [[startX, startY], [endX, endY]] = blocks[0]!.polygon;
      const angleError =
        Math.atan2(endY - startY, endX - startX) - (degrees * Math.PI) / 180;
      expect(Math.cos(angleError)).toBeCloseTo(1);
    },
  );

  it('does not turn a short, nearly symmetric word', async () => {
    const image = await renderImage(stackLines(['出口'], { y: 130 }), {
      fontSize: 60,
    });
    expect((await recognizeText(image)).text).toBe('出口');
  });

  it.each(['th', 'auto'])(
    'reads upside-down Thai with language=%s',
    async language => {
      const image = await rotateImage(
        await renderLines(['แกงเขียวหวานไก่']),
        180,
      );
      expect((await recognizeText(image, language)).text).toBe('แกงเขียวหวานไก่');
    },
  );
});

describe('layout', () => {
  it('joins a wrapped sign into one sentence', async () => {
    expect((await recognizeText(sign)).text).toBe(SIGN_TEXT);
  });

  it('keeps the rows of a tilted menu apart, each with its price', async () => {
    const menu = await renderImage([
      ...stackLines(['Tomato soup', 'Green salad', 'Apple pie']),
      ...stackLines(['4.50', '12.00', '6.25'], { x: 740, anchor: 'end' }),
    ]);
    const { text } = await recognizeText(await rotateImage(menu, -8), 'en');
    expect(text).toBe('Tomato soup 4.50\nGreen salad 12.00\nApple pie 6.25');
  });

  it('leaves out the dots between a dish and its price', async () => {
    const menu = await renderImage(
      stackLines([
        'Борщ со сметаной...............250',
        'Пельмени..............................320',
      ]),
    );
    expect((await recognizeText(menu)).text).toBe(
      'Борщ со сметаной 250\nПельмени 320',
    );
  });

  it('reads the rows of an Arabic menu from the right', async () => {
    const menu = await renderImage([
      ...stackLines(['شوربة العدس', 'سلطة خضراء'], { x: 740, anchor: 'end' }),
      ...stackLines(['25', '40']),
    ]);
    expect((await recognizeText(menu, 'ar')).text).toBe(
      'شوربة العدس 25\nسلطة خضراء 40',
    );
  });

  it('reads the small type of a page as one paragraph for each column', async () => {
    const columns = [
      [
        'The ferry leaves the harbour at seven every day.',
        'Tickets are sold on board, and the crossing to',
        'Capri takes an hour.',
      ],
      [
        'Bicycles travel free of charge, except in July and',
        'August, when the lower deck is reserved for the',
        'cars of residents.',
      ],
    ];
    const items = columns.flatMap((lines, index) =>
      stackLines(lines, { x: 100 + 560 * index, y: 590, lineSpacing: 27 }),
    );
    const page = await renderImage(items, {
      width: 1240,
      height: 1754,
      fontSize: 20,
    });
    expect((await recognizeText(page)).text).toBe(
      columns.map(lines => lines.join(' ')).join('\n'),
    );
  });

  it('gives polygons in the pixels of a photo that it downscales', async () => {
    const photo = await renderImage([{ text: 'HOTEL', x: 2000, y: 1500 }], {
      width: 4000,
      height: 3000,
      fontSize: 300,
    });
    const { blocks } = await recognizeText(photo, 'en');
    const [topLeft, , bottomRight] = blocks[0]!.polygon;
    expect(getDistance(topLeft, [2020, 1285])).toBeLessThan(120);
    expect(getDistance(bottomRight, [2940, 1500])).toBeLessThan(120);
  });
});

describe('images', () => {
  it('returns no text for a photo without any', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
    const photo = await sharp({
      create: {
        width: 640,
        height: 480,
        channels: 3,
        background: 'gray',
        noise,
      },
    })
      .blur(2)
      .jpeg()
      .toBuffer();
    expect(await recognizeText(photo)).toEqual({
      text: '',
      blocks: [],
      width: 640,
      height: 480,
    });
  });

  it.each([
    [1, 1],
    [20_000, 2],
    [2, 20_000],
  ])(
    'returns no text for a blank image of %i by %i pixels',
    async (width, height) => {
      const image = await sharp({
        create: { width, height, channels: 3, background: 'white' },
      })
        .png()
        .toBuffer();
      expect((await recognizeText(image)).text).toBe('');
    },
  );

  it.each([
    [
      'light text on a dark background',
      () => sharp(sign).negate({ alpha: false }).png().toBuffer(),
    ],
    [
      'a transparent background',
      () => renderImage(stackLines([SIGN_TEXT]), { background: 'none' }),
    ],
    ['WebP', () => sharp(sign).webp().toBuffer()],
    [
      '16-bit grey PNG',
      () => sharp(sign).toColourspace('grey16').png().toBuffer(),
    ],
    [
      'CMYK JPEG',
      () => sharp(sign).flatten().toColourspace('cmyk').jpeg().toBuffer(),
    ],
  ])('reads %s', async (_name, createImage) => {
    expect((await recognizeText(await createImage(), 'en')).text).toBe(
      SIGN_TEXT,
    );
  });

  it('refuses more than 50 megapixels', async () => {
    const image = await sharp({
      create: { width: 7_100, height: 7_100, channels: 3, background: 'white' },
    })
      .jpeg({ optimiseCoding: false })
      .toBuffer();
    await expect(recognizeText(image)).rejects.toMatchObject({
      code: 'payload_too_large',
    });
  });

  it.each([
    ['an empty body', Buffer.alloc(0)],
    ['plain text', Buffer.from('not an image')],
    ['a truncated image', sign.subarray(0, sign.length / 2)],
    [
      'SVG',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    ],
  ])('refuses %s as unreadable', async (_name, file) => {
    await expect(recognizeText(file)).rejects.toMatchObject({
      code: 'unreadable_file',
    });
  });
});
