import type { EngineName } from '@tolka/contract';
import type { EngineStatus } from '../services';

export interface LanguagePair {
  source: string;
  target: string;
}

/** An engine for free text. Line handling and protected spans are done above. */
export interface TranslationEngine {
  readonly name: EngineName;
  readonly status: EngineStatus;
  supportsPair(pair: LanguagePair): boolean;
  /**
   * Returns one translation for each line, in order. Neither a line nor its
   * translation is blank or holds a line break. Rejects with `ServiceError`.
   */
  translateLines(
    lines: readonly string[],
    pair: LanguagePair,
    signal: AbortSignal,
  ): Promise<string[]>;
  close(): Promise<void>;
}
