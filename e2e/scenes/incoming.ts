import { MAX_TEXT_LENGTH } from '@tolka/contract';
import { LONG_MESSAGE, OVERLONG_MESSAGE, QUESTION } from '../samples/texts';
import { createIncomingPath } from '../support/actions';
import { createRefusal, createTranslation } from '../support/BackendRouter';
import { defineScenes } from './Scene';

export const INCOMING_SCENES = defineScenes(
  'incoming',
  { path: createIncomingPath(QUESTION.english) },
  [
    {
      name: 'loading',
      isVariation: true,
      stubs: { translate: 'pending' },
      shows: app => app.getByRole('progressbar', 'result.loading'),
    },
    {
      name: 'result',
      stubs: {
        translate: createTranslation(QUESTION.spanish, { detectedLang: 'en' }),
      },
      shows: app => app.getText(QUESTION.spanish),
    },
    {
      name: 'cut-notice',
      path: createIncomingPath(OVERLONG_MESSAGE),
      stubs: {
        translate: createTranslation(LONG_MESSAGE.spanish, {
          detectedLang: 'en',
        }),
      },
      steps: app => app.getText(LONG_MESSAGE.spanish).waitFor(),
      shows: app =>
        app.getMessage('home.truncated', { limit: MAX_TEXT_LENGTH }),
    },
    {
      name: 'failed',
      isVariation: true,
      stubs: { translate: createRefusal('engine_failed') },
      shows: app => app.getMessage('errors.failedTitle'),
    },
    {
      name: 'offline',
      isVariation: true,
      stubs: { translate: 'pending' },
      steps: app => app.setOffline(true),
      shows: app => app.getMessage('errors.offlineTitle'),
    },
    {
      name: 'invalid',
      path: '/incoming?payload=%25',
      shows: app => app.getMessage('incoming.invalidTitle'),
    },
  ],
);
