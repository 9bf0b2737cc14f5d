import { ENTRIES, HISTORY } from '../samples/history';
import { DIALOGUE } from '../samples/texts';
import { defineScenes } from './Scene';

export const DETAIL_SCENES = defineScenes('detail', { history: HISTORY }, [
  {
    name: 'text',
    path: `/entry/${ENTRIES.text.id}`,
    shows: app => app.getText(ENTRIES.text.resultText),
  },
  {
    name: 'long',
    isVariation: true,
    path: `/entry/${ENTRIES.incoming.id}`,
    shows: app => app.getText(ENTRIES.incoming.sourceText),
  },
  {
    name: 'document',
    path: `/entry/${ENTRIES.document.id}`,
    shows: app => app.getText('Rental agreement'),
  },
  {
    name: 'conversation',
    path: `/entry/${ENTRIES.conversation.id}`,
    shows: app => app.getText(DIALOGUE[1].resultText),
  },
  {
    name: 'missing',
    path: '/entry/deleted',
    shows: app => app.getMessage('history.missingTitle'),
  },
]);
