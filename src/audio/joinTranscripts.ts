import { getWordSeparator } from '../text/wordSeparator';

export function joinTranscripts(
  texts: readonly string[],
  language: string,
): string {
  return texts.filter(text => text !== '').join(getWordSeparator(language));
}
