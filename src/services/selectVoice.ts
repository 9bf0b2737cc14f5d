import { findLanguage } from '@tolka/contract';
import type { Voice } from '@/device/speechSynthesizer';

/** Regions that the language code does not spell, as it does in `de-DE`. */
const PRIMARY_REGIONS: Record<string, string> = {
  en: 'US',
  pt: 'BR',
  'zh-Hans': 'CN',
  'zh-Hant': 'TW',
};

/** Android voices that need a connection, and iOS novelty and robotic voices. */
const POOR_VOICE_PATTERN = /-network$|speech\.synthesis\.voice|eloquence/;

/** Returns the best voice of `language`, and never one of another language. */
export function selectVoice(
  voices: readonly Voice[],
  language: string,
): Voice | undefined {
  const region = PRIMARY_REGIONS[language] ?? language.toUpperCase();
  const scoreVoice = (voice: Voice): number =>
    (POOR_VOICE_PATTERN.test(voice.identifier) ? 0 : 2) +
    (voice.language.endsWith(region) ? 1 : 0);
  return voices
    .filter(voice => findLanguage(voice.language)?.code === language)
    .sort((left, right) => scoreVoice(right) - scoreVoice(left))[0];
}
