import { ENTRIES, HISTORY } from '../samples/history';
import { dragRow, swipeRow } from '../support/actions';
import { breakStorage } from '../support/storedData';
import { defineScenes } from './Scene';

const HISTORY_READ = { method: 'getItem', collection: 'history' } as const;

export const HISTORY_SCENES = defineScenes(
  'history',
  { path: '/history', history: HISTORY },
  [
    { name: 'list', shows: app => app.getMessage('history.yesterday') },
    {
      name: 'starred',
      isVariation: true,
      steps: app => app.select('history.starred'),
      shows: app => app.getText('Contrato.docx'),
    },
    {
      name: 'search',
      isVariation: true,
      steps: app => app.fill('history.search', 'train'),
      shows: app => app.getText('Lyon'),
    },
    {
      name: 'mid-swipe',
      isVariation: true,
      steps: app => dragRow(app.getButtonWith(ENTRIES.voice.resultText)),
      shows: app => app.getButtonWith(ENTRIES.voice.resultText),
    },
    {
      name: 'undo-toast',
      steps: app => swipeRow(app.getButtonWith(ENTRIES.voice.resultText)),
      shows: app => app.getButton('actions.undo'),
    },
    {
      name: 'delete-starred-dialog',
      isVariation: true,
      steps: app => swipeRow(app.getButtonWith(ENTRIES.camera.resultText)),
      shows: app => app.getMessage('history.deleteStarredTitle'),
    },
    {
      name: 'clear-dialog',
      steps: app => app.press('history.clearAll'),
      shows: app => app.getMessage('history.clearTitle'),
    },
    {
      name: 'loading',
      beforeLaunch: page =>
        breakStorage(page, { ...HISTORY_READ, isPending: true }),
      shows: app => app.page.getByRole('progressbar'),
    },
    {
      name: 'load-failed',
      isVariation: true,
      beforeLaunch: page => breakStorage(page, HISTORY_READ),
      shows: app => app.getMessage('history.loadFailedTitle'),
    },
    {
      name: 'empty',
      history: [],
      shows: app => app.getMessage('history.emptyTitle'),
    },
    {
      name: 'nothing-starred',
      isVariation: true,
      history: [ENTRIES.voice],
      steps: app => app.select('history.starred'),
      shows: app => app.getMessage('history.noStarredTitle'),
    },
    {
      name: 'no-match',
      isVariation: true,
      steps: app => app.fill('history.search', 'passport'),
      shows: app => app.getMessage('search.noMatchTitle'),
    },
    {
      name: 'off',
      isVariation: true,
      history: [],
      settings: { historyEnabled: false },
      shows: app => app.getMessage('history.offTitle'),
    },
  ],
);
