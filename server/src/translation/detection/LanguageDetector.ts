export interface DetectionRequest {
  text: string;
  /** These win a close call. */
  preferredLanguages: readonly string[];
}

export interface LanguageDetector {
  /** Resolves with undefined if no language of the catalogue has a script of the text. */
  detectLanguage(request: DetectionRequest): Promise<string | undefined>;
  close(): Promise<void>;
}
