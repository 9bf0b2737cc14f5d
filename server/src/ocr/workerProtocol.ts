import type { ErrorCode, OcrResponse } from '@tolka/contract';
import type { TesseractModel } from './recognition/tesseractModels';

export interface OcrJob {
  file: Buffer;
  /** A canonical language code or `AUTO_DETECT`. */
  language: string;
  /** The models that may be used; the worker picks among them. */
  models: readonly TesseractModel[];
}

export type OcrJobResult =
  { response: OcrResponse } | { error: { code: ErrorCode; message: string } };
