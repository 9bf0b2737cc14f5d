import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createExtractor } from '../testing/createExtractor';
import {
  createLinesPage,
  createPdf,
  createProsePage,
  createScannedPage,
  type PdfPage,
} from '../testing/createPdf';

const PARAGRAPHS = [
  'The night train to Vienna leaves from the last platform at ten. Passengers for Prague and Berlin change in Munich, where Austrian staff join the train. Breakfast is served an hour before arrival, in the dining car.',
  'Bicycles travel in the first carriage and need a ticket of their own. Dogs travel free if they fit into a basket, and otherwise pay half of the fare. Ask the guard.',
  'Lost property is kept for three months at the main station in Vienna, next to the ticket office, and is then given away.',
];

const { extractText, ocrRequests } = await createExtractor();
const fullPageExtractor = await createExtractor(PARAGRAPHS[0]);
const scan = await sharp({
  create: { width: 210, height: 297, channels: 3, background: 'white' },
})
  .jpeg()
  .toBuffer();
const scannedPage = createScannedPage(scan);

function createCaptionedScan(caption: string): PdfPage {
  return document => {
    scannedPage(document);
    document.text(caption);
  };
}

async function extractParagraphs(...pages: PdfPage[]) {
  return (await extractText(await createPdf(pages))).split('\n');
}

describe('wrapped lines', () => {
  it.each([
    ['with space between paragraphs', { paragraphGap: 8 }],
    ['with indented paragraphs', { indent: 24 }],
    ['with nothing between paragraphs', {}],
    ['with double spacing', { lineGap: 12, indent: 24 }],
    [
      'in a justified narrow column',
      { width: 170, align: 'justify', indent: 12 },
    ],
    ['in two columns', { columns: 2, height: 90, paragraphGap: 8 }],
  ] as const)('become paragraphs %s', async (_name, options) => {
    expect(
      await extractParagraphs(createProsePage(PARAGRAPHS, options)),
    ).toEqual(PARAGRAPHS);
  });

  it('become a sentence if they were wrapped unevenly by hand', async () => {
    const lines = [
      'Please keep the garden door',
      'closed at all times, since the neighbours have a goat that',
      'eats flowers.',
    ];
    expect(await extractParagraphs(createLinesPage(lines))).toEqual([
      lines.join(' '),
    ]);
  });

  it('continue before a capital where the spacing changes', async () => {
    const start =
      'Die Gäste werden gebeten, das Zimmer bis elf Uhr zu verlassen und den';
    const lines = [start, '', 'Schlüssel abzugeben.', 'Danke.'];
    expect(await extractParagraphs(createLinesPage(lines))).toEqual([
      `${start} Schlüssel abzugeben.`,
      'Danke.',
    ]);
  });

  it('continue on the next page, past the page number', async () => {
    const start =
      'Passengers for Prague and Berlin change trains in Munich, where the';
    const firstPage: PdfPage = document => {
      document.text(start).text('1', 300, 760);
    };
    expect(
      await extractParagraphs(firstPage, createLinesPage(['staff join.'])),
    ).toEqual([`${start} staff join.`]);
  });

  it.each([90, 180, 270])(
    'become paragraphs on a page rotated by %i°',
    async angle => {
      const rotatedPage: PdfPage = document => {
        document.rotate(angle, { origin: [297, 297] });
        createProsePage(PARAGRAPHS.slice(0, 1))(document);
      };
      expect(await extractParagraphs(rotatedPage)).toEqual(
        PARAGRAPHS.slice(0, 1),
      );
    },
  );
});

describe('the margins of a page', () => {
  function createFramedPage(
    header: string,
    body: string,
    footer = '',
  ): PdfPage {
    return document => {
      document.text(header, 56, 20).text(body, 56, 56).text(footer, 300, 760);
    };
  }

  it('give a running header once, after the body', async () => {
    const start =
      'Passengers for Prague and Berlin change trains in Munich, where the';
    expect(
      await extractParagraphs(
        createFramedPage('Night trains', start),
        createFramedPage('Night trains', 'staff join.'),
      ),
    ).toEqual([`${start} staff join.`, 'Night trains']);
  });

  it('hold a small header that is close to the body', async () => {
    const createPage =
      (body: string): PdfPage =>
      document =>
        document.text(body, 56, 30).fontSize(7).text('Night trains', 56, 20);
    expect(
      await extractParagraphs(createPage('Vienna'), createPage('Prague')),
    ).toEqual(['Vienna', 'Prague', 'Night trains']);
  });

  it('keep headings that differ in their position', async () => {
    expect(
      await extractParagraphs(
        createFramedPage('Day 1', 'Vienna'),
        createFramedPage('Day 2', 'Prague'),
      ),
    ).toEqual(['Day 1', 'Vienna', 'Day 2', 'Prague']);
  });

  it.each(['- 1 -', '1/3', 'Page 1 of 3'])(
    'lose the page number "%s"',
    async footer => {
      expect(
        await extractParagraphs(createFramedPage('', 'Vienna', footer)),
      ).toEqual(['Vienna']);
    },
  );
});

describe('separate lines', () => {
  it.each([
    [
      'a heading',
      [
        'Night trains',
        'They leave from the last platform at ten in the evening.',
      ],
    ],
    ['an address', ['Hotel Miramar', 'Avenida del Puerto', 'Valencia']],
    [
      'a menu',
      [
        'Grilled salmon with lemon butter 18.50',
        'Roast chicken with new potatoes 14.00',
        'Soup 6.00',
      ],
    ],
    [
      'a list',
      [
        '• bring a passport that is valid for six more months',
        '• bring two recent photos',
        'a) or pay the fee',
      ],
    ],
  ])('stay apart in %s', async (_name, lines) => {
    expect(await extractParagraphs(createLinesPage(lines))).toEqual(lines);
  });

  it('keep a number that stands before a tab', async () => {
    const page: PdfPage = document => {
      document.text('1.', 56, 56).text('Introduction', 84, 56);
    };
    expect(await extractParagraphs(page)).toEqual(['1. Introduction']);
  });
});

describe('a scan', () => {
  it('goes to OCR as an image, without a language', async () => {
    expect(await extractText(await createPdf([scannedPage]))).toBe(
      'Scanned text',
    );
    expect(ocrRequests.map(request => request.language)).toEqual(['auto']);
    expect((await sharp(ocrRequests[0]?.image).metadata()).format).toBe('jpeg');
  });

  it('keeps its position among pages of text', async () => {
    const paragraphs = await extractParagraphs(
      createLinesPage(['First']),
      scannedPage,
      createLinesPage(['Third']),
      scannedPage,
    );
    expect(paragraphs).toEqual([
      'First',
      'Scanned text',
      'Third',
      'Scanned text',
    ]);
  });

  it.each([
    'Scanned with a phone',
    'This copy was downloaded from the city archive on 4 May. All use is subject to its terms and conditions.',
  ])('is recognized under the stamp "%s"', async stamp => {
    const file = await createPdf([createCaptionedScan(stamp)]);
    expect(await fullPageExtractor.extractText(file)).toBe(PARAGRAPHS[0]);
  });

  it('is recognized under a stamp after a full page of text', async () => {
    const textPage: PdfPage = document => document.text('End', 500, 760);
    const file = await createPdf([textPage, createCaptionedScan('Copy')]);
    expect(await fullPageExtractor.extractText(file)).toBe(
      `End\n${PARAGRAPHS[0]}`,
    );
  });

  it('keeps the title of a cover where OCR finds less', async () => {
    const title = 'A walking guide to Vienna';
    expect(await extractParagraphs(createCaptionedScan(title))).toEqual([
      title,
    ]);
  });

  it('of three pages is refused', async () => {
    await expect(
      extractParagraphs(scannedPage, scannedPage, scannedPage),
    ).rejects.toMatchObject({ code: 'scan_too_long' });
  });

  it('of three pages is refused among more pages of text', async () => {
    const textPages = Array(4).fill(createProsePage(PARAGRAPHS));
    await expect(
      extractParagraphs(...textPages, ...Array(3).fill(scannedPage)),
    ).rejects.toMatchObject({ code: 'scan_too_long' });
  });

  it('of three pages is refused if only the first has a stamp', async () => {
    await expect(
      extractParagraphs(createCaptionedScan('Copy'), scannedPage, scannedPage),
    ).rejects.toMatchObject({ code: 'scan_too_long' });
  });

  it('is read among slides', async () => {
    const slides = ['Spring', 'Summer'].map(createCaptionedScan);
    expect(await extractParagraphs(...slides, scannedPage)).toEqual([
      'Spring',
      'Summer',
      'Scanned text',
    ]);
  });

  it('is not seen in slides with a picture behind their titles', async () => {
    const titles = ['Spring', 'Summer', 'Autumn'];
    expect(await extractParagraphs(...titles.map(createCaptionedScan))).toEqual(
      titles,
    );
  });

  it('is not seen in blank pages', async () => {
    expect(
      await extractParagraphs(...Array(3).fill(createLinesPage([]))),
    ).toEqual(['']);
  });

  it('over 50 megapixels is refused', async () => {
    const image = Buffer.from(scan);
    // The frame header of a baseline JPEG holds the height and then the width.
    const frameOffset = image.indexOf('ffc0', 0, 'hex');
    image.writeUInt16BE(8_000, frameOffset + 5);
    image.writeUInt16BE(8_000, frameOffset + 7);
    await expect(
      extractParagraphs(createScannedPage(image)),
    ).rejects.toMatchObject({ code: 'payload_too_large' });
  });
});

describe('encryption', () => {
  const pages = [createLinesPage(['Hello'])];

  it('with a user password is refused', async () => {
    const file = await createPdf(pages, { userPassword: 'secret' });
    await expect(extractText(file)).rejects.toMatchObject({
      code: 'password_protected',
    });
  });

  it('with only an owner password is read', async () => {
    expect(
      await extractText(await createPdf(pages, { ownerPassword: 'secret' })),
    ).toBe('Hello');
  });
});

it.each([50, 600])(
  'refuses %i times three paragraphs as too long',
  async count => {
    const page = createProsePage(Array(count).fill(PARAGRAPHS).flat());
    await expect(extractParagraphs(page)).rejects.toMatchObject({
      code: 'text_too_long',
    });
  },
);
