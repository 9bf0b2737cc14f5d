import { layOutLabels } from './layOutLabels';

// prettier-ignore
const UPRIGHT = { text: 'Soupe', polygon: [[100, 40], [300, 40], [300, 80], [100, 80]] };
// prettier-ignore
const UPSIDE_DOWN = { text: 'Soupe', polygon: [[300, 80], [100, 80], [100, 40], [300, 40]] };

describe('layOutLabels', () => {
  it('scales a block to the displayed photo', () => {
    expect(layOutLabels([UPRIGHT], 'Soup', 0.5)).toMatchObject([
      {
        text: 'Soup',
        left: 50,
        top: 20,
        width: 100,
        height: 20,
        angleRadians: 0,
      },
    ]);
  });

  it('turns a label with its text', () => {
    expect(layOutLabels([UPSIDE_DOWN], 'Soup', 0.5)).toMatchObject([
      { left: 50, top: 20, angleRadians: Math.PI },
    ]);
  });

  it('shrinks the font for a longer translation', () => {
    const [short, long] = layOutLabels(
      [UPRIGHT, UPRIGHT],
      'Soup\nSoup of the day with bread',
      1,
    );
    expect(long.fontSize).toBeLessThan(short.fontSize);
  });

  it('leaves a line that did not change uncovered', () => {
    expect(layOutLabels([UPRIGHT], 'Soupe', 1)).toEqual([]);
  });
});
