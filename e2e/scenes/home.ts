import { MAX_TEXT_LENGTH } from '@tolka/contract';
import { HISTORY } from '../samples/history';
import { LONG_MESSAGE, OVERLONG_MESSAGE, QUESTION } from '../samples/texts';
import { translateText } from '../support/actions';
import type { App } from '../support/App';
import { createTranslation, type Stubs } from '../support/BackendRouter';
import { breakStorage } from '../support/storedData';
import { defineScenes } from './Scene';

function stubFromEnglish(result: string): Stubs {
  return { translate: createTranslation(result, { detectedLang: 'en' }) };
}

export function translateQuestion(app: App): Promise<void> {
  return translateText(app, QUESTION.english);
}

export const HOME_SCENES = defineScenes(
  'home',
  { stubs: stubFromEnglish(QUESTION.spanish), steps: translateQuestion },
  [
    {
      name: 'empty',
      steps: undefined,
      shows: app => app.getMessage('home.suggestions'),
    },
    {
      name: 'recents',
      history: HISTORY,
      steps: app => app.getText('Onion soup').scrollIntoViewIfNeeded(),
      shows: app => app.getMessage('home.recent'),
    },
    {
      name: 'loading',
      stubs: { translate: 'pending' },
      shows: app => app.getByRole('progressbar', 'result.loading'),
    },
    { name: 'result', shows: app => app.getText(QUESTION.spanish) },
    {
      name: 'long',
      stubs: stubFromEnglish(LONG_MESSAGE.spanish),
      steps: app => translateText(app, LONG_MESSAGE.english),
      shows: app => app.getText(LONG_MESSAGE.spanish),
    },
    {
      name: 'basic',
      isVariation: true,
      stubs: { translate: 'forward' },
      steps: app => translateText(app, 'The garden is behind the old house.'),
      shows: app => app.getMessage('result.basic'),
    },
    {
      name: 'number-warning',
      stubs: stubFromEnglish('El tren sale a las 18:45 del andén.'),
      steps: app =>
        translateText(app, 'The train leaves at 18:45 from platform 12.'),
      shows: app => app.getMessage('result.checkNumbers', { numbers: '12' }),
    },
    {
      name: 'definition-link',
      stubs: stubFromEnglish('paraguas'),
      steps: app => translateText(app, 'umbrella'),
      shows: app => app.getButton('home.define', { word: 'umbrella' }),
    },
    {
      name: 'right-to-left-result',
      isVariation: true,
      settings: { targetLang: 'ar' },
      stubs: stubFromEnglish('USB غير متوفر هنا.'),
      steps: app => translateText(app, 'USB is not available here.'),
      shows: app => app.getText('غير متوفر هنا'),
    },
    {
      name: 'cut-notice',
      isVariation: true,
      stubs: stubFromEnglish(LONG_MESSAGE.spanish),
      steps: app => app.fill('home.inputLabel', OVERLONG_MESSAGE),
      shows: app =>
        app.getMessage('home.truncated', { limit: MAX_TEXT_LENGTH }),
    },
    {
      name: 'starred-toast',
      async steps(app) {
        await translateQuestion(app);
        await app.press('actions.star');
      },
      shows: app => app.getMessage('toasts.starred'),
    },
    {
      name: 'no-voice-toast',
      isVariation: true,
      settings: { targetLang: 'ca' },
      stubs: stubFromEnglish('On és l’estació de tren més propera?'),
      async steps(app) {
        await translateQuestion(app);
        await app.press('actions.speak');
      },
      shows: app => app.getMessage('toasts.noVoice'),
    },
    {
      name: 'save-failed-toast',
      isVariation: true,
      beforeLaunch: page =>
        breakStorage(page, { method: 'setItem', collection: 'history' }),
      shows: app => app.getMessage('toasts.saveFailed'),
    },
    {
      name: 'history-off-dialog',
      isVariation: true,
      settings: { historyEnabled: false },
      async steps(app) {
        await translateQuestion(app);
        await app.press('actions.star');
      },
      shows: app => app.getButton('history.turnOn'),
    },
  ],
);
