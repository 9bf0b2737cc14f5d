import { convertToPixels, dragFrame, findDraggedEdges } from './cropGeometry';

const FRAME = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };
const ALL_EDGES = ['left', 'top', 'right', 'bottom'];

describe('findDraggedEdges', () => {
  it.each([
    ['a corner', { x: 105, y: 295 }, ['left', 'bottom']],
    ['an edge', { x: 200, y: 90 }, ['top']],
    ['the middle', { x: 200, y: 200 }, ALL_EDGES],
  ])('finds %s', (_name, touch, expectedEdges) => {
    const size = { width: 400, height: 400 };
    expect(findDraggedEdges(FRAME, size, touch, 32)).toEqual(expectedEdges);
  });
});

describe('dragFrame', () => {
  it('moves only the dragged edge', () => {
    expect(dragFrame(FRAME, ['right'], 0.125, 0.125)).toEqual({
      ...FRAME,
      right: 0.875,
    });
  });

  it('does not let an edge cross the opposite one', () => {
    expect(dragFrame(FRAME, ['left'], 1, 0).left).toBeLessThan(FRAME.right);
  });

  it("stops the whole frame at the photo's border without resizing it", () => {
    expect(dragFrame(FRAME, ALL_EDGES, -1, 1)).toEqual({
      left: 0,
      top: 0.5,
      right: 0.5,
      bottom: 1,
    });
  });
});

describe('convertToPixels', () => {
  it('gives whole pixels inside the photo', () => {
    const frame = { left: 0.333, top: 0, right: 1.0000001, bottom: 0.5 };
    expect(convertToPixels(frame, { width: 1_000, height: 301 })).toEqual({
      originX: 333,
      originY: 0,
      width: 667,
      height: 151,
    });
  });
});
