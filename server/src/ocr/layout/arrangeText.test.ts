import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getCorners, rotatePoint } from '../geometry';
import { createColumn, createTextBox } from '../testing/createTextBox';
import { arrangeText } from './arrangeText';
import type { TextBox } from './TextBox';

function getLines(textBoxes: TextBox[]): string[] {
  return arrangeText(textBoxes).map(({ text }) => text);
}

const TWO_COLUMN_MENU = [
  ...createColumn(['Soup', 'Green salad']),
  ...createColumn(['4.50', '6 €'], 300),
  ...createColumn(['Tea', 'Coffee'], 500),
  ...createColumn(['2.00', 'CHF 3'], 800),
];
const TWO_COLUMN_MENU_LINES = [
  'Soup 4.50',
  'Green salad 6 €',
  'Tea 2.00',
  'Coffee CHF 3',
];

describe('rows', () => {
  it('joins the fragments of a line', () => {
    expect(
      getLines([createTextBox('bread', 90, 0), createTextBox('Fresh', 0, 0)]),
    ).toEqual(['Fresh bread']);
  });

  it('gives each price to the item before it', () => {
    expect(getLines(TWO_COLUMN_MENU)).toEqual(TWO_COLUMN_MENU_LINES);
  });

  it('finds the distant price of a line whose angle is imprecise', () => {
    const names = createColumn(['Tomato soup', 'Salad', 'Apple strudel']);
    names[1]!.box.angle = 0.06;
    const prices = createColumn(['4', '5', '6'], 800);
    expect(getLines([...names, ...prices])).toEqual([
      'Tomato soup 4',
      'Salad 5',
      'Apple strudel 6',
    ]);
  });

  it('joins a leading number to the item after it', () => {
    expect(
      getLines([createTextBox('12', 0, 0), createTextBox('Noodles', 150, 0)]),
    ).toEqual(['12 Noodles']);
  });

  it('does not take a short dish with its own price for a price', () => {
    const rows = [
      createTextBox('炒饭 18', 0, 0),
      createTextBox('Tea 2', 400, 0),
    ];
    expect(getLines(rows)).toEqual(['炒饭 18', 'Tea 2']);
  });

  it('reads a right-to-left row from the right', () => {
    const row = [
      createTextBox('25', 0, 0),
      createTextBox('ירקות', 400, 0),
      createTextBox('סלט', 490, 0),
    ];
    expect(getLines(row)).toEqual(['סלט ירקות 25']);
  });
});

describe('reading order', () => {
  it('reads a heading, then each column, then the footer', () => {
    const page = [
      createTextBox('Food and drinks of the house', 0, 0),
      ...createColumn(['Soup', 'Salad'], 0, 100),
      ...createColumn(['Tea', 'Coffee'], 300, 100),
      createTextBox('Service is included in all prices', 0, 300),
    ];
    expect(getLines(page)).toEqual([
      'Food and drinks of the house',
      'Soup',
      'Salad',
      'Tea',
      'Coffee',
      'Service is included in all prices',
    ]);
  });

  it('keeps a column together when its neighbor starts lower', () => {
    const page = [
      createTextBox('Food and drinks of the house', 0, 0),
      ...createColumn(['Starters', 'Soup', 'Salad'], 0, 100),
      ...createColumn(['Tea', 'Coffee'], 300, 148),
    ];
    expect(getLines(page).slice(1)).toEqual([
      'Starters',
      'Soup',
      'Salad',
      'Tea',
      'Coffee',
    ]);
  });

  it('reads right-to-left columns from the right', () => {
    const page = [
      ...createColumn(['شاي', 'قهوة']),
      ...createColumn(['حمص', 'سلطة'], 400),
    ];
    expect(getLines(page)).toEqual(['حمص', 'سلطة', 'شاي', 'قهوة']);
  });

  it('does not depend on the angle of the photo or the order of detection', () => {
    const shuffledMenus = fc.shuffledSubarray(TWO_COLUMN_MENU, {
      minLength: TWO_COLUMN_MENU.length,
    });
    const angles = fc.double({ min: -Math.PI, max: Math.PI, noNaN: true });
    const property = fc.property(shuffledMenus, angles, (menu, angle) => {
      const rotatedMenu = menu.map(({ text, box }) => ({
        text,
        box: { ...box, angle, center: rotatePoint(box.center, angle) },
      }));
      expect(getLines(rotatedMenu)).toEqual(TWO_COLUMN_MENU_LINES);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('wrapped text', () => {
  it.each([
    [
      'a lower-case continuation',
      ['Do not feed', 'the ducks'],
      'Do not feed the ducks',
    ],
    [
      'a sentence in capitals',
      ['BITTE HALTEN SIE DIE', 'TÜR GESCHLOSSEN.'],
      'BITTE HALTEN SIE DIE TÜR GESCHLOSSEN.',
    ],
    [
      'a line that ends in an article',
      ['PLEASE KEEP THE', 'DOOR CLOSED'],
      'PLEASE KEEP THE DOOR CLOSED',
    ],
    [
      'a sentence without letter case',
      ['يرجى إبقاء الباب', 'مغلقا.'],
      'يرجى إبقاء الباب مغلقا.',
    ],
    [
      'Chinese without a space',
      ['请随手关好', '这扇门。'],
      '请随手关好这扇门。',
    ],
    [
      'a hyphenated word',
      ['Emergency infor-', 'mation'],
      'Emergency information',
    ],
    [
      'a dish that wraps before its price',
      ['Salmon with', 'lemon butter 12.50'],
      'Salmon with lemon butter 12.50',
    ],
  ])('joins %s', (_name, rows, expectedText) => {
    expect(getLines(createColumn(rows))).toEqual([expectedText]);
  });

  it.each([
    ['rows with prices', ['Soup 4.50', 'bread 2 €', 'tea 1,80']],
    ['a capitalized list', ['Tomato soup', 'Green salad', 'Apple pie']],
    ['a lower-case list', ['tomato soup', 'green salad', 'apple pie']],
    [
      'a list without letter case',
      ['شوربة العدس', 'سلطة خضراء', 'شاي بالنعناع'],
    ],
    [
      'a list above a sentence',
      ['Tomato soup', 'Green salad', 'Ask our staff.'],
    ],
    ['short sentences', ['No entry.', 'Staff only.']],
    ['a heading and its text', ['Notice', 'The museum is closed today.']],
    ['numbered steps', ['1. Insert the coin and', '2. Press the button']],
    [
      'long rows with prices',
      [
        'Roast chicken, potatoes and green beans 14.50',
        'Grilled salmon, wild rice and asparagus 18.00',
        'Mushroom risotto, parmesan and truffles 16.00',
      ],
    ],
  ])('keeps %s apart', (_name, rows) => {
    expect(getLines(createColumn(rows))).toEqual(rows);
  });

  it('keeps text of another size apart', () => {
    const sign = [
      createTextBox('Danger', 0, 0, 2),
      createTextBox('deep water', 0, 85),
    ];
    expect(getLines(sign)).toEqual(['Danger', 'deep water']);
  });

  it('ends a paragraph of running text at its short line', () => {
    const firstParagraph = [
      'The ferry leaves the harbour at seven every day.',
      'Tickets are sold on board, and the crossing to',
      'Capri takes an hour.',
    ];
    const secondParagraph = [
      'Bicycles travel free of charge, except in July and',
      'August.',
    ];
    expect(
      getLines(createColumn([...firstParagraph, ...secondParagraph])),
    ).toEqual([firstParagraph.join(' '), secondParagraph.join(' ')]);
  });

  it('returns a box around all the rows of a sentence', () => {
    const [sentence] = arrangeText(createColumn(['Keep the door', 'closed.']));
    expect(getCorners(sentence!.box)).toEqual([
      [0, 0],
      [208, 0],
      [208, 88],
      [0, 88],
    ]);
  });
});
