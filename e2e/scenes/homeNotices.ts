import { HISTORY } from '../samples/history';
import { QUESTION } from '../samples/texts';
import { translateText } from '../support/actions';
import { createRefusal } from '../support/BackendRouter';
import { translateQuestion } from './home';
import { defineScenes, expireRequest } from './Scene';

export const HOME_NOTICE_SCENES = defineScenes(
  'home',
  { steps: translateQuestion },
  [
    {
      name: 'already-in',
      steps: app => translateText(app, QUESTION.spanish),
      shows: app => app.getMessage('result.alreadyIn', app.nameLanguage('es')),
    },
    {
      name: 'phrasebook-only',
      isVariation: true,
      settings: { targetLang: 'de' },
      steps: app => translateText(app, 'The garden is behind the old house.'),
      shows: app =>
        app.getMessage('errors.phrasebookOnlyTitle', app.nameLanguage('de')),
    },
    {
      name: 'unsupported',
      isVariation: true,
      stubs: { translate: createRefusal('unsupported_language', 'is') },
      steps: app => translateText(app, 'Hvar er næsta sundlaug?'),
      shows: app =>
        app.getMessage('errors.unsupportedTitle', app.nameLanguage('is')),
    },
    {
      name: 'language-no-longer-listed',
      settings: { targetLang: 'is' },
      steps: undefined,
      shows: app => app.getButton('languages.change'),
    },
    {
      name: 'failed',
      isVariation: true,
      stubs: { translate: createRefusal('engine_failed') },
      shows: app => app.getMessage('errors.failedTitle'),
    },
    {
      name: 'unavailable',
      isVariation: true,
      stubs: { translate: createRefusal('engine_unavailable') },
      shows: app => app.getMessage('errors.unavailableTitle'),
    },
    {
      name: 'busy',
      stubs: { translate: createRefusal('rate_limited') },
      shows: app => app.getMessage('errors.busy'),
    },
    {
      name: 'timeout',
      isVariation: true,
      stubs: { translate: 'pending' },
      async steps(app) {
        await translateQuestion(app);
        await expireRequest(app);
      },
      shows: app => app.getMessage('errors.timeout'),
    },
    {
      name: 'offline',
      history: HISTORY,
      steps: app => app.setOffline(true),
      shows: app => app.getMessage('errors.offline'),
    },
    {
      name: 'offline-with-text',
      isVariation: true,
      stubs: { translate: 'pending' },
      async steps(app) {
        await translateQuestion(app);
        await app.setOffline(true);
      },
      shows: app => app.getMessage('errors.offlineTitle'),
    },
  ],
);
