import type { ErrorCode, OcrResponse } from '@tolka/contract';
import type { TesseractModel } from './recognition/tesseractModels';

export interface OcrJob {
  image: Buffer;
  /** The models that may be used; the worker picks among them. */
  models: readonly TesseractModel[];
}

export type OcrJobResult =
  { response: OcrResponse } | { error: { code: ErrorCode; message: string } };
