import { MAX_IMAGE_PIXELS } from '@tolka/contract';
import sharp from 'sharp';
import { ServiceError } from '../../ServiceError';
import { readRgbImage, type RgbImage, type Size } from './RgbImage';

/** Holds an A4 page at 200 dpi. */
const MAX_WORKING_SIDE = 2_400;

export interface DecodedImage {
  /** EXIF-oriented and at most `MAX_WORKING_SIDE` pixels a side. */
  image: RgbImage;
  /** The EXIF-oriented size before downscaling. */
  originalSize: Size;
}

// libvips would also parse SVG, TIFF, HEIF and others, and cache recent images.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});
sharp.cache(false);

async function decodeWithinLimit(file: Buffer): Promise<DecodedImage> {
  // Some phones write JPEG files that decode correctly with a warning.
  const decoder = sharp(file, { failOn: 'error', limitInputPixels: false });
  const { width, height } = (await decoder.metadata()).autoOrient;
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ServiceError(
      'payload_too_large',
      `image size ${width}x${height} exceeds MAX_IMAGE_PIXELS (${MAX_IMAGE_PIXELS})`,
    );
  }
  const pipeline = decoder
    .autoOrient()
    .resize(MAX_WORKING_SIDE, MAX_WORKING_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  return {
    image: await readRgbImage(pipeline),
    originalSize: { width, height },
  };
}

export async function decodeImage(file: Buffer): Promise<DecodedImage> {
  try {
    return await decodeWithinLimit(file);
  } catch (error) {
    if (error instanceof ServiceError) throw error;
    const message = 'body is not a valid JPEG, PNG or WebP image';
    throw new ServiceError('unreadable_file', message);
  }
}
