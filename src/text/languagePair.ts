import { AUTO_DETECT } from '@tolka/contract';

export interface LanguagePair {
  /** A language code or `AUTO_DETECT`. */
  source: string;
  target: string;
}

/** English, or Spanish for someone who already has English. */
export function getCounterpartLanguage(language: string): string {
  return language === 'en' ? 'es' : 'en';
}

/** Sets the source. Choosing the current target swaps the two languages. */
export function changeSource(pair: LanguagePair, source: string): LanguagePair {
  if (source !== pair.target) return { ...pair, source };
  const isDetecting = pair.source === AUTO_DETECT;
  return {
    source,
    target: isDetecting ? getCounterpartLanguage(source) : pair.source,
  };
}

/** Sets the target. Choosing the current source swaps the two languages. */
export function changeTarget(pair: LanguagePair, target: string): LanguagePair {
  return { source: target === pair.source ? pair.target : pair.source, target };
}

/** Returns null while the source is Detect and has no usable detection. */
export function swapLanguages(
  pair: LanguagePair,
  detectedLang: string | null,
): LanguagePair | null {
  const source = pair.source === AUTO_DETECT ? detectedLang : pair.source;
  if (source === null || source === pair.target) return null;
  return { source: pair.target, target: source };
}
