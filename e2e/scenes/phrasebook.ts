import { expect } from '@playwright/test';
import type { App } from '../support/App';
import { createRefusal, readSourceText } from '../support/BackendRouter';
import { defineScenes } from './Scene';

async function waitForDownload(app: App): Promise<void> {
  await expect(app.getMessage('phrasebook.savedOffline')).toBeVisible();
}

async function searchPhrases(app: App, query: string): Promise<void> {
  await waitForDownload(app);
  await app.fill('phrasebook.search', query);
}

export const PHRASEBOOK_SCENES = defineScenes(
  'phrasebook',
  { path: '/phrasebook', settings: { targetLang: 'de' } },
  [
    {
      name: 'greetings',
      shows: app => app.getMessage('phrasebook.savedOffline'),
    },
    {
      name: 'health',
      isVariation: true,
      async steps(app) {
        await waitForDownload(app);
        await app.select('phrasebook.categories.health');
      },
      shows: app => app.getText('Arzt'),
    },
    {
      name: 'right-to-left',
      isVariation: true,
      settings: { targetLang: 'ar' },
      shows: app => app.getMessage('phrasebook.savedOffline'),
    },
    {
      name: 'search',
      isVariation: true,
      steps: app => searchPhrases(app, 'where'),
      shows: app => app.getText('Bahnhof'),
    },
    {
      name: 'no-match',
      isVariation: true,
      steps: app => searchPhrases(app, 'submarine'),
      shows: app => app.getMessage('search.noMatchTitle'),
    },
    {
      name: 'loading',
      stubs: { translate: 'pending' },
      shows: app => app.page.getByRole('progressbar'),
    },
    {
      name: 'partly-saved',
      isVariation: true,
      stubs: {
        translate: request =>
          readSourceText(request).includes('ambulance')
            ? 'forward'
            : createRefusal('engine_unavailable'),
      },
      steps: app => app.select('phrasebook.categories.emergencies'),
      shows: app =>
        app.getMessage('phrasebook.partlySaved', { saved: 1, total: 7 }),
    },
    {
      name: 'failed',
      isVariation: true,
      stubs: { translate: createRefusal('engine_unavailable') },
      shows: app => app.getMessage('errors.unavailableTitle'),
    },
    {
      name: 'offline',
      isVariation: true,
      stubs: { translate: 'pending' },
      steps: app => app.setOffline(true),
      shows: app => app.getMessage('phrasebook.notSavedTitle'),
    },
    {
      name: 'english-target',
      settings: { targetLang: 'en' },
      shows: app => app.getMessage('phrasebook.englishTitle'),
    },
  ],
);
