import { createStore } from 'zustand/vanilla';
import type { Files } from '@/device/files';
import type { Photo, PhotoEdit, Photos } from '@/device/photos';
import { type CropFrame, convertToPixels } from './cropGeometry';

/** Leaves enough detail for a close crop, and keeps each later edit quick. */
const MAX_WORKING_SIDE_LENGTH = 4_096;
const MAX_UPLOAD_SIDE_LENGTH = 2_000;

export interface PhotoSessionState {
  /** The whole picture, upright. */
  photo: Photo | null;
  croppedPhoto: Photo | null;
}

/** The photo that the camera screens work on, and its temporary files. */
export class PhotoSession {
  readonly store = createStore<PhotoSessionState>(() => ({
    photo: null,
    croppedPhoto: null,
  }));

  private readonly temporaryUris = new Set<string>();

  constructor(
    private readonly photos: Photos,
    private readonly files: Files,
  ) {}

  /** Takes over the temporary file at `uri`. */
  async open(uri: string): Promise<void> {
    this.deleteTemporaryFiles();
    this.temporaryUris.add(uri);
    const edit = { maxSideLength: MAX_WORKING_SIDE_LENGTH };
    const photo = await this.editPhoto(uri, edit);
    this.store.setState({ photo, croppedPhoto: null });
  }

  async rotate({ uri }: Photo): Promise<void> {
    const photo = await this.editPhoto(uri, {
      clockwiseDegrees: 90,
      maxSideLength: MAX_WORKING_SIDE_LENGTH,
    });
    this.store.setState({ photo });
  }

  async crop(photo: Photo, frame: CropFrame): Promise<void> {
    const croppedPhoto = await this.editPhoto(photo.uri, {
      crop: convertToPixels(frame, photo),
      maxSideLength: MAX_UPLOAD_SIDE_LENGTH,
    });
    this.store.setState({ croppedPhoto });
  }

  deleteTemporaryFiles(): void {
    for (const uri of this.temporaryUris) this.files.deleteTemporaryFile(uri);
    this.temporaryUris.clear();
  }

  private async editPhoto(uri: string, edit: PhotoEdit): Promise<Photo> {
    const photo = await this.photos.edit(uri, edit);
    this.temporaryUris.add(photo.uri);
    return photo;
  }
}
