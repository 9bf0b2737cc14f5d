import { expect } from '@playwright/test';
import { lookUpWord } from '../support/actions';
import { createRefusal } from '../support/BackendRouter';
import { defineScenes, expireRequest } from './Scene';

export const DICTIONARY_SCENES = defineScenes(
  'dictionary',
  { path: '/dictionary', steps: app => lookUpWord(app, 'bright') },
  [
    {
      name: 'empty',
      steps: undefined,
      shows: app => app.getMessage('dictionary.emptyTitle'),
    },
    {
      name: 'loading',
      stubs: { dictionary: 'pending' },
      shows: app => app.getByRole('progressbar', 'dictionary.loading'),
    },
    { name: 'result', shows: app => app.getButton('dictionary.pronounce') },
    {
      name: 'long-word',
      isVariation: true,
      steps: app => lookUpWord(app, 'internationalization'),
      shows: app => app.getButton('dictionary.pronounce'),
    },
    {
      name: 'recent',
      async steps(app) {
        for (const word of ['serendipity', 'journey', 'bright']) {
          await lookUpWord(app, word);
          const heading = app.page.getByRole('heading', { name: word });
          await expect(heading).toBeVisible();
        }
        await app.press('actions.clearText');
      },
      shows: app => app.getButton('dictionary.clearRecent'),
    },
    {
      name: 'not-found',
      steps: app => lookUpWord(app, 'xqzv'),
      shows: app => app.getMessage('dictionary.notFoundTitle'),
    },
    {
      name: 'failed',
      isVariation: true,
      stubs: { dictionary: createRefusal('internal_error') },
      shows: app => app.getMessage('dictionary.failedTitle'),
    },
    {
      name: 'timeout',
      isVariation: true,
      stubs: { dictionary: 'pending' },
      async steps(app) {
        await lookUpWord(app, 'bright');
        await expireRequest(app);
      },
      shows: app => app.getMessage('errors.timeout'),
    },
    {
      name: 'offline',
      isVariation: true,
      async steps(app) {
        await app.setOffline(true);
        await lookUpWord(app, 'bright');
      },
      shows: app => app.getMessage('errors.offlineTitle'),
    },
  ],
);
