/** ISO 15924 codes that stand for several Unicode scripts, or for part of one. */
const UNICODE_SCRIPTS: Record<string, string[]> = {
  Hans: ['Han'],
  Hant: ['Han'],
  Jpan: ['Han', 'Hiragana', 'Katakana'],
  Kore: ['Hangul'],
};

export const RIGHT_TO_LEFT_SCRIPTS: readonly string[] = ['Arab', 'Hebr'];
export const HAN_SCRIPTS: readonly string[] = ['Hans', 'Hant', 'Jpan'];

export function countLetters(text: string): number {
  return text.match(/\p{Letter}/gu)?.length ?? 0;
}

/** Counts the letters of `text` that belong to an ISO 15924 `script`. */
export function countScriptLetters(text: string, script: string): number {
  const classes = (UNICODE_SCRIPTS[script] ?? [script]).map(
    name => `\\p{Script=${name}}`,
  );
  return (
    text.match(new RegExp(`(?=\\p{Letter})[${classes.join('')}]`, 'gu'))
      ?.length ?? 0
  );
}

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_SCRIPTS.some(
    script => countScriptLetters(text, script) > countLetters(text) / 2,
  );
}
