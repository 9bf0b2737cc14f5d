import { openInterfacePicker } from '../support/actions';
import type { App } from '../support/App';
import { defineScenes } from './Scene';

function openTargetPicker(app: App): Promise<void> {
  return app.press('languages.toValue', app.nameLanguage('es'));
}

async function searchLanguages(app: App, query: string): Promise<void> {
  await openTargetPicker(app);
  await app.fill('languages.search', query);
}

export const PICKER_SCENES = defineScenes(
  'picker',
  { settings: { recentLangs: ['es', 'fr', 'ja'] } },
  [
    {
      name: 'list',
      steps: openTargetPicker,
      shows: app => app.getMessage('languages.phrasebookOnly'),
    },
    {
      name: 'source',
      isVariation: true,
      steps: app =>
        app.press('languages.fromValue', {
          language: app.strings.format('languages.detect'),
        }),
      shows: app => app.getByRole('radio', 'languages.detectLanguage'),
    },
    {
      name: 'search',
      isVariation: true,
      steps: app => searchLanguages(app, 'po'),
      shows: app => app.getText('Polski'),
    },
    {
      name: 'no-match',
      steps: app => searchLanguages(app, 'Klingon'),
      shows: app => app.getMessage('languages.noMatchTitle'),
    },
    {
      name: 'spoken',
      isVariation: true,
      path: '/voice',
      steps: app => app.press('languages.choose'),
      shows: app => app.getMessage('languages.typingOnly'),
    },
    {
      name: 'interface',
      path: '/settings',
      steps: openInterfacePicker,
      shows: app => app.page.getByRole('radio', { checked: true }),
    },
  ],
);
