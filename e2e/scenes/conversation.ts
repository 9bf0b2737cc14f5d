import { expect } from '@playwright/test';
import { LANGUAGES, type ServedLanguage } from '@tolka/contract';
import { DIALOGUE } from '../samples/texts';
import { getSideButton } from '../support/actions';
import type { App } from '../support/App';
import {
  createRefusal,
  createTranslation,
  readSourceText,
  type Stubs,
} from '../support/BackendRouter';
import { defineScenes } from './Scene';
import { stubTranscripts } from './stubTranscripts';

const RECOGNIZED_LANGUAGES: ServedLanguage[] = LANGUAGES.map(language => ({
  ...language,
  ttsAvailable: true,
  sttAvailable: true,
  phrasebookOnly: false,
}));

const DIALOGUE_STUBS: Stubs = {
  languages: { json: RECOGNIZED_LANGUAGES },
  translate(request) {
    const text = readSourceText(request);
    const turn = DIALOGUE.find(({ sourceText }) => sourceText === text);
    return turn ? createTranslation(turn.resultText) : 'forward';
  },
};

async function typeTurn(app: App, text: string): Promise<void> {
  await app.press('conversation.type');
  await app.page.getByRole('textbox').fill(text);
}

async function sendTurn(app: App, text: string): Promise<void> {
  await typeTurn(app, text);
  await app.press('conversation.send');
}

async function sendDialogue(app: App, turnCount: number): Promise<void> {
  for (const { sourceText, resultText } of DIALOGUE.slice(0, turnCount)) {
    await sendTurn(app, sourceText);
    await expect(app.getText(resultText)).toBeVisible();
    await expect(app.getButton('conversation.type')).toBeEnabled();
  }
}

function startSpeaking(app: App): Promise<void> {
  return getSideButton(app, 'speakIn', 'en').click();
}

export const CONVERSATION_SCENES = defineScenes(
  'conversation',
  {
    path: '/conversation',
    settings: { sourceLang: 'en', targetLang: 'fr' },
    stubs: DIALOGUE_STUBS,
  },
  [
    { name: 'empty', shows: app => app.getMessage('conversation.emptyTitle') },
    {
      name: 'side-without-recognition',
      stubs: { languages: 'forward' },
      shows: app => getSideButton(app, 'typeIn', 'fr'),
    },
    {
      name: 'turns',
      steps: app => sendDialogue(app, 3),
      shows: app => app.getText(DIALOGUE[2].resultText),
    },
    {
      name: 'recording',
      async steps(app) {
        await sendDialogue(app, 2);
        stubTranscripts(app, ['When does it']);
        await startSpeaking(app);
      },
      shows: app => app.getText('When does it'),
    },
    {
      name: 'translating',
      stubs: { translate: 'pending' },
      steps: app => sendTurn(app, DIALOGUE[0].sourceText),
      shows: app => app.getByRole('progressbar', 'result.loading'),
    },
    {
      name: 'failed',
      stubs: { translate: createRefusal('engine_failed') },
      steps: app => sendTurn(app, DIALOGUE[0].sourceText),
      shows: app => app.getButton('conversation.discard'),
    },
    {
      name: 'typing',
      async steps(app) {
        await sendDialogue(app, 1);
        await typeTurn(app, DIALOGUE[1].sourceText);
      },
      shows: app => app.getButton('conversation.send'),
    },
    {
      name: 'face-to-face-empty',
      isVariation: true,
      steps: app => app.press('conversation.faceToFace'),
      shows: app => app.getButton('conversation.sideBySide'),
    },
    {
      name: 'face-to-face',
      async steps(app) {
        await sendDialogue(app, 1);
        await app.press('conversation.faceToFace');
      },
      shows: app => app.getButton('conversation.sideBySide'),
    },
    {
      name: 'menu-dialog',
      isVariation: true,
      async steps(app) {
        await sendDialogue(app, 1);
        await app.press('actions.moreOptions');
      },
      shows: app => app.getButton('conversation.save'),
    },
    {
      name: 'permission-denied',
      isVariation: true,
      isPermissionDenied: true,
      steps: startSpeaking,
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
