import type { PixelRectangle, Size } from '@/device/photos';

/** Physical edges, as fractions of the photo's width and height. */
export interface CropFrame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type CropEdge = keyof CropFrame;

export const FULL_FRAME: CropFrame = { left: 0, top: 0, right: 1, bottom: 1 };

const MIN_FRAME_FRACTION = 0.06;

function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves the start, the end or both ends of one axis by `offset`. */
function moveAxis(
  [start, end]: [number, number],
  [movesStart, movesEnd]: [boolean, boolean],
  offset: number,
): [number, number] {
  'worklet';
  if (movesStart && movesEnd) {
    const shift = clamp(offset, -start, 1 - end);
    return [start + shift, end + shift];
  }
  return [
    movesStart ? clamp(start + offset, 0, end - MIN_FRAME_FRACTION) : start,
    movesEnd ? clamp(end + offset, start + MIN_FRAME_FRACTION, 1) : end,
  ];
}

/** Drags `edges` by fractions of the photo. All four edges move the frame. */
export function dragFrame(
  frame: CropFrame,
  edges: readonly CropEdge[],
  offsetX: number,
  offsetY: number,
): CropFrame {
  'worklet';
  const [left, right] = moveAxis(
    [frame.left, frame.right],
    [edges.includes('left'), edges.includes('right')],
    offsetX,
  );
  const [top, bottom] = moveAxis(
    [frame.top, frame.bottom],
    [edges.includes('top'), edges.includes('bottom')],
    offsetY,
  );
  return { left, top, right, bottom };
}

/** The edges within `hitRadius` points of a touch, or all four if there is none. */
export function findDraggedEdges(
  frame: CropFrame,
  { width, height }: Size,
  touch: { x: number; y: number },
  hitRadius: number,
): CropEdge[] {
  'worklet';
  const left = Math.abs(touch.x - frame.left * width);
  const right = Math.abs(touch.x - frame.right * width);
  const top = Math.abs(touch.y - frame.top * height);
  const bottom = Math.abs(touch.y - frame.bottom * height);
  const edges: CropEdge[] = [];
  if (Math.min(left, right) <= hitRadius)
    edges.push(left < right ? 'left' : 'right');
  if (Math.min(top, bottom) <= hitRadius)
    edges.push(top < bottom ? 'top' : 'bottom');
  return edges.length > 0 ? edges : ['left', 'top', 'right', 'bottom'];
}

export function convertToPixels(frame: CropFrame, photo: Size): PixelRectangle {
  const originX = Math.floor(frame.left * photo.width);
  const originY = Math.floor(frame.top * photo.height);
  const endX = Math.min(Math.ceil(frame.right * photo.width), photo.width);
  const endY = Math.min(Math.ceil(frame.bottom * photo.height), photo.height);
  return { originX, originY, width: endX - originX, height: endY - originY };
}

/** Scales `content` to the largest size that fits in `container`. */
export function fitInside(content: Size, container: Size): Size {
  const scale = Math.min(
    container.width / content.width,
    container.height / content.height,
  );
  return { width: content.width * scale, height: content.height * scale };
}
