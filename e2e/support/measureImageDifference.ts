import sharp from 'sharp';

const THUMBNAIL_SIDE_LENGTH = 32;

function createThumbnail(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(THUMBNAIL_SIDE_LENGTH, THUMBNAIL_SIDE_LENGTH, { fit: 'fill' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
}

/** The mean difference in brightness, from 0 to 1, whatever the images' sizes. */
export async function measureImageDifference(
  actualImage: Buffer,
  expectedImage: Buffer,
): Promise<number> {
  const actualPixels = await createThumbnail(actualImage);
  const expectedPixels = await createThumbnail(expectedImage);
  const differenceSum = actualPixels.reduce(
    (sum, pixel, index) => sum + Math.abs(pixel - expectedPixels[index]!),
    0,
  );
  return differenceSum / actualPixels.length / 255;
}
