/** Latin accents, Hebrew points and Arabic vowel signs, which people omit. */
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036f\u05b0-\u05c7\u064b-\u065f]/g;

/** Folds letter case, accents and apostrophes, so that `cafe` finds `Café`. */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replaceAll('’', "'");
}
