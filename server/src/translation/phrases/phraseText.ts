// NFKC has already turned full-width marks and the Greek question mark to ASCII.
const FINAL_MARKS = /(?<![\s.!?;؟。।۔])[\s.!?;؟。।۔]+$/;
const FINAL_FULL_STOP = /[.。।۔]$/;

export function isQuestion(text: string): boolean {
  const normalizedText = text.normalize('NFKC');
  const finalMarks = FINAL_MARKS.exec(normalizedText)?.[0] ?? '';
  return (
    normalizedText.startsWith('¿') ||
    /[?؟]/.test(finalMarks) ||
    (finalMarks.includes(';') && /\p{Script=Greek}/u.test(normalizedText))
  );
}

/** Upper case first, which unites ß with ss, ς with σ and Turkish ı with i. */
function foldCase(text: string): string {
  return text.toUpperCase().toLowerCase().replaceAll('i\u0307', 'i');
}

/** Returns the words of `text`, without what varies in how a phrase is typed. */
export function normalizeWording(text: string): string {
  return foldCase(text.normalize('NFKC'))
    .replace(FINAL_MARKS, '')
    .replace(/[¿¡]/g, '')
    .replace(/[’‘ʼ]/g, "'")
    .replace(/\s+/g, ' ');
}

/** Drops the full stop of `translation` if `line` was typed without a mark. */
export function matchFinalMark(translation: string, line: string): string {
  return FINAL_MARKS.test(line.normalize('NFKC'))
    ? translation
    : translation.replace(FINAL_FULL_STOP, '');
}
