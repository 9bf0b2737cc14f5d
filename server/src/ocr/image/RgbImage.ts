import sharp, { type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

/** Interleaved 8-bit RGB pixels, row by row. */
export interface RgbImage extends Size {
  pixels: Uint8Array;
}

function createPipeline({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function readRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function resizeImage(image: RgbImage, size: Size): Promise<RgbImage> {
  return readRgbImage(createPipeline(image).resize({ ...size, fit: 'fill' }));
}

export function rotateClockwise(image: RgbImage): Promise<RgbImage> {
  return readRgbImage(createPipeline(image).rotate(90));
}
