import { LONG_MESSAGE } from '../samples/texts';
import { translateText } from '../support/actions';
import type { App } from '../support/App';
import { createTranslation } from '../support/BackendRouter';
import { defineScenes } from './Scene';

const PHRASE = 'I am allergic to peanuts.';

async function showFullScreen(app: App, text: string): Promise<void> {
  await translateText(app, text);
  await app.press('actions.fullScreen');
}

function getTurnButton(app: App) {
  return app.getButton('result.turn');
}

export const FULL_SCREEN_SCENES = defineScenes(
  'full-screen',
  {
    settings: { sourceLang: 'en', targetLang: 'de' },
    stubs: {
      translate: createTranslation('Ich bin allergisch gegen Erdnüsse.'),
    },
  },
  [
    {
      name: 'short',
      steps: app => showFullScreen(app, PHRASE),
      shows: getTurnButton,
    },
    {
      name: 'turned',
      isVariation: true,
      async steps(app) {
        await showFullScreen(app, PHRASE);
        await getTurnButton(app).click();
      },
      shows: getTurnButton,
    },
    {
      name: 'long',
      settings: { targetLang: 'es' },
      stubs: { translate: createTranslation(LONG_MESSAGE.spanish) },
      steps: app => showFullScreen(app, LONG_MESSAGE.english),
      shows: getTurnButton,
    },
  ],
);
