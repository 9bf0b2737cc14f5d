import type {
  DictionaryEntry,
  OcrResponse,
  TranslateRequest,
  TranslateResponse,
} from '@tolka/contract';

export interface EngineStatus {
  name: string;
  isAvailable: boolean;
  /** What the engine serves if available; otherwise what to install or set. */
  detail: string;
}

/**
 * Methods take canonical language codes and reject with `ServiceError`. Their
 * `signal` aborts when the client disconnects or the request's time is up.
 */
export interface Service {
  readonly engineStatuses: readonly EngineStatus[];
  /** Ends the service's child processes and workers. */
  close(): Promise<void>;
}

export interface TranslationService extends Service {
  readonly languages: readonly { code: string; phrasebookOnly: boolean }[];
  translate(
    request: TranslateRequest,
    signal: AbortSignal,
  ): Promise<TranslateResponse>;
}

export interface SpeechService extends Service {
  supportsLanguage(language: string): boolean;
  transcribe(
    wav: Buffer,
    language: string,
    signal: AbortSignal,
  ): Promise<string>;
}

export interface OcrService extends Service {
  /** `language` may be `AUTO_DETECT`. */
  recognizeText(
    image: Buffer,
    language: string,
    signal: AbortSignal,
  ): Promise<OcrResponse>;
}

export interface DocumentService extends Service {
  extractText(file: Buffer, signal: AbortSignal): Promise<string>;
}

export interface DictionaryService extends Service {
  readonly canSynthesizeSpeech: boolean;
  lookUpWord(word: string): Promise<Omit<DictionaryEntry, 'audioUrl'>>;
  /** Returns the spoken word as a WAV file. */
  synthesizeWord(word: string, signal: AbortSignal): Promise<Buffer>;
}

export interface Services {
  translation: TranslationService;
  speech: SpeechService;
  ocr: OcrService;
  documents: DocumentService;
  dictionary: DictionaryService;
}
