export interface DetectionRequest {
  text: string;
  /** These win a close call. */
  preferredLanguages: readonly string[];
  /** Limits the result to these; by default, to the catalogue. */
  allowedLanguages?: readonly string[];
}

export interface LanguageDetector {
  /** Resolves with undefined if no allowed language has a script of the text. */
  detectLanguage(request: DetectionRequest): Promise<string | undefined>;
  close(): Promise<void>;
}
