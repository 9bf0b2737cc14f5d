import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export interface Size {
  width: number;
  height: number;
}

/** An upright JPEG in a temporary file. */
export interface Photo extends Size {
  uri: string;
}

export interface PixelRectangle extends Size {
  originX: number;
  originY: number;
}

export interface PhotoEdit {
  crop?: PixelRectangle;
  clockwiseDegrees?: number;
  /** A longer side is scaled down to this many pixels. */
  maxSideLength: number;
}

export interface Photos {
  /** Returns the URI of a temporary copy, or null if the user cancels. */
  pickFromGallery(): Promise<string | null>;
  /** Applies the EXIF orientation, then the edit, and writes a new file. */
  edit(uri: string, edit: PhotoEdit): Promise<Photo>;
}

export const photos: Photos = {
  async pickFromGallery() {
    // The system picker needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  },

  async edit(uri, { crop, clockwiseDegrees, maxSideLength }) {
    const context = ImageManipulator.manipulate(uri);
    if (crop) context.crop(crop);
    if (clockwiseDegrees) context.rotate(clockwiseDegrees);
    let image = await context.renderAsync();
    const scale = maxSideLength / Math.max(image.width, image.height);
    if (scale < 1) {
      context.resize({ width: Math.max(1, Math.round(image.width * scale)) });
      image.release();
      image = await context.renderAsync();
    }
    try {
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
    } finally {
      context.release();
      image.release();
    }
  },
};
