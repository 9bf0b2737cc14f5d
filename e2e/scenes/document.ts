import type { ErrorCode } from '@tolka/contract';
import { createDocxFile, createOversizedPdf } from '../samples/files';
import { LEASE } from '../samples/texts';
import type { App } from '../support/App';
import {
  createRefusal,
  createTranslation,
  readSourceText,
} from '../support/BackendRouter';
import type { StringKey } from '../support/strings';
import { defineScenes, type Scene } from './Scene';

const [TITLE = '', ...CLAUSES] = LEASE.spanish.split('\n');

/** About 11,500 characters, which make three chunks. */
const LONG_LEASE = [[TITLE], ...Array.from({ length: 30 }, () => CLAUSES)];

const LEASE_TRANSLATION = createTranslation(LEASE.english, {
  detectedLang: 'es',
});

function pickLease(app: App, pages = [[TITLE, ...CLAUSES]]): Promise<void> {
  const file = createDocxFile('Contrato.docx', pages);
  return app.pickFile('document.choose', file);
}

function defineRefusal(name: string, code: ErrorCode, key: StringKey): Scene {
  return {
    name,
    isVariation: true,
    stubs: { extract: createRefusal(code) },
    shows: app => app.getMessage(key),
  };
}

export const DOCUMENT_SCENES = defineScenes(
  'document',
  {
    path: '/document',
    settings: { targetLang: 'en' },
    stubs: { translate: LEASE_TRANSLATION },
    steps: pickLease,
  },
  [
    {
      name: 'empty',
      steps: undefined,
      shows: app => app.getMessage('document.emptyTitle'),
    },
    {
      name: 'extracting',
      isVariation: true,
      stubs: { extract: 'pending' },
      shows: app => app.getMessage('document.extracting'),
    },
    {
      name: 'translating',
      stubs: {
        translate: request =>
          readSourceText(request).startsWith(TITLE)
            ? LEASE_TRANSLATION
            : 'pending',
      },
      steps: app => pickLease(app, LONG_LEASE),
      shows: app => app.getMessage('document.part', { number: 2, total: 3 }),
    },
    {
      name: 'result',
      isVariation: true,
      shows: app => app.getText('Rental agreement'),
    },
    {
      name: 'with-original',
      async steps(app) {
        await pickLease(app);
        await app.getByRole('switch', 'document.showOriginal').click();
      },
      shows: app => app.getText(TITLE),
    },
    {
      name: 'too-large',
      steps: app => app.pickFile('document.choose', createOversizedPdf()),
      shows: app => app.getMessage('document.tooLargeTitle'),
    },
    defineRefusal('too-much-text', 'text_too_long', 'document.tooLongTitle'),
    defineRefusal('password', 'password_protected', 'document.passwordTitle'),
    defineRefusal('unreadable', 'unreadable_file', 'document.unreadableTitle'),
    defineRefusal('long-scan', 'scan_too_long', 'document.scanTooLongTitle'),
    defineRefusal('failed', 'engine_failed', 'errors.failedTitle'),
    {
      name: 'no-text',
      isVariation: true,
      steps: app => pickLease(app, [[]]),
      shows: app => app.getMessage('document.noTextTitle'),
    },
    {
      name: 'already-in',
      isVariation: true,
      settings: { targetLang: 'es' },
      shows: app => app.getMessage('result.alreadyIn', app.nameLanguage('es')),
    },
    {
      name: 'offline',
      isVariation: true,
      steps: app => app.setOffline(true),
      shows: app => app.getMessage('errors.offline'),
    },
  ],
);
