import { dictate } from '../support/actions';
import type { App } from '../support/App';
import { createRefusal, createTranslation } from '../support/BackendRouter';
import { defineScenes } from './Scene';
import { stubTranscripts } from './stubTranscripts';

const REQUEST = 'I would like a table for two near the window';
const RESULT = 'Je voudrais une table pour deux près de la fenêtre';

async function dictateRequest(app: App): Promise<void> {
  stubTranscripts(app, [REQUEST]);
  await dictate(app, app.getButton('voice.start'), REQUEST);
}

/** Stops once the app has heard enough to ask for a transcript. */
async function recordUntilUpload(app: App): Promise<void> {
  await Promise.all([
    app.page.waitForRequest(/\/stt\?/),
    app.press('voice.start'),
  ]);
  await app.press('voice.stop');
}

export const VOICE_SCENES = defineScenes(
  'voice',
  {
    path: '/voice',
    settings: { sourceLang: 'en', targetLang: 'fr' },
    stubs: { translate: createTranslation(RESULT) },
  },
  [
    {
      name: 'choose-language',
      settings: { sourceLang: 'auto' },
      shows: app => app.getMessage('voice.chooseMessage'),
    },
    { name: 'empty', shows: app => app.getMessage('voice.promptTitle') },
    {
      name: 'listening',
      stubs: { stt: 'pending' },
      steps: app => app.press('voice.start'),
      shows: app => app.getMessage('voice.speakNow'),
    },
    {
      name: 'recording',
      isVariation: true,
      steps(app) {
        stubTranscripts(app, [
          'I would like a table for two',
          'near the window',
        ]);
        return app.press('voice.start');
      },
      shows: app => app.getText('near the window'),
    },
    {
      name: 'finishing',
      stubs: { stt: 'pending' },
      steps: recordUntilUpload,
      shows: app => app.getButton('voice.finishing'),
    },
    {
      name: 'translating',
      isVariation: true,
      stubs: { translate: 'pending' },
      steps: dictateRequest,
      shows: app => app.getByRole('progressbar', 'result.loading'),
    },
    {
      name: 'result',
      steps: dictateRequest,
      shows: app => app.getText(RESULT),
    },
    {
      name: 'editing',
      async steps(app) {
        await dictateRequest(app);
        await app.press('actions.edit');
      },
      shows: app => app.getByRole('textbox', 'home.inputLabel'),
    },
    {
      name: 'silence-toast',
      isVariation: true,
      stubs: { stt: { json: { text: '' } } },
      steps: recordUntilUpload,
      shows: app => app.getMessage('voice.silence'),
    },
    {
      name: 'failed',
      stubs: { stt: createRefusal('engine_failed') },
      steps: recordUntilUpload,
      shows: app => app.getMessage('voice.failedTitle'),
    },
    {
      name: 'language-unavailable',
      isVariation: true,
      settings: { sourceLang: 'it' },
      shows: app => app.getMessage('voice.unavailableMessage'),
    },
    {
      name: 'permission-denied',
      isPermissionDenied: true,
      steps: app => app.press('voice.start'),
      shows: app => app.getMessage('voice.permissionTitle'),
    },
    {
      name: 'offline',
      isVariation: true,
      steps: app => app.setOffline(true),
      shows: app => app.getMessage('errors.offline'),
    },
  ],
);
