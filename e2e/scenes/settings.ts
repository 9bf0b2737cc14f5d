import { createBackupFile } from '../samples/files';
import { HISTORY } from '../samples/history';
import type { App } from '../support/App';
import { defineScenes } from './Scene';

export const SETTINGS_SCENES = defineScenes(
  'settings',
  { path: '/settings', settings: { defaultTarget: 'es' } },
  [
    { name: 'list', shows: app => app.getMessage('settings.speechRate') },
    {
      name: 'appearance-dialog',
      steps: app =>
        app.getButtonWith(app.strings.format('settings.appearance')).click(),
      shows: app => app.getButton('settings.appearances.dark'),
    },
  ],
);

function importBackup(app: App, version: number, entries: unknown) {
  const file = createBackupFile({ format: 'tolka-backup', version, entries });
  return app.pickFile('backup.importBackup', file);
}

export const EXPORT_SCENES = defineScenes('export', { path: '/backup' }, [
  { name: 'list', shows: app => app.getMessage('backup.note') },
  {
    name: 'file-ready-dialog',
    history: HISTORY,
    steps: app => app.press('backup.exportAll'),
    shows: app => app.getMessage('backup.fileReady'),
  },
  {
    name: 'nothing-toast',
    isVariation: true,
    steps: app => app.press('backup.exportAll'),
    shows: app => app.getMessage('backup.nothingToExport'),
  },
  {
    name: 'imported-toast',
    isVariation: true,
    steps: app => importBackup(app, 1, HISTORY),
    shows: app => app.getMessage('backup.imported', { count: HISTORY.length }),
  },
  {
    name: 'invalid-dialog',
    steps: app => importBackup(app, 1, 'damaged'),
    shows: app => app.getMessage('backup.invalid'),
  },
  {
    name: 'newer-version-dialog',
    isVariation: true,
    steps: app => importBackup(app, 2, HISTORY),
    shows: app => app.getMessage('backup.newerVersion'),
  },
]);

export const ABOUT_SCENES = defineScenes('about', { path: '/about' }, [
  { name: 'top', shows: app => app.getMessage('about.privacyMessage') },
  {
    name: 'licences',
    isVariation: true,
    steps: app => app.getText('Phosphor Icons').scrollIntoViewIfNeeded(),
    shows: app => app.getText('Phosphor Icons'),
  },
]);
