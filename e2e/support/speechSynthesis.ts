import type { Page } from '@playwright/test';

export interface SpokenUtterance {
  text: string;
  voiceLanguage: string;
}

/** Catalan, Galician and Esperanto are left without a voice. */
const VOICE_LANGUAGES = [
  'ar-SA',
  'de-DE',
  'en-US',
  'es-ES',
  'fr-FR',
  'it-IT',
  'ja-JP',
  'pt-BR',
];

/**
 * Headless Chromium has no voices. This installs some that finish at once, and
 * returns the list to which each utterance is appended.
 */
export async function stubSpeechSynthesis(
  page: Page,
): Promise<SpokenUtterance[]> {
  const utterances: SpokenUtterance[] = [];
  await page.exposeFunction('recordUtterance', (utterance: SpokenUtterance) =>
    utterances.push(utterance),
  );
  await page.addInitScript(languages => {
    // The native class accepts only native voices.
    Object.assign(window, { SpeechSynthesisUtterance: class {} });
    Object.assign(speechSynthesis, {
      getVoices: () => languages.map(lang => ({ lang, voiceURI: lang })),
      async speak({ text, voice, onend }: SpeechSynthesisUtterance) {
        const recordUtterance = Reflect.get(window, 'recordUtterance');
        await recordUtterance({ text, voiceLanguage: voice?.lang });
        (onend as () => void)();
      },
    });
  }, VOICE_LANGUAGES);
  return utterances;
}
