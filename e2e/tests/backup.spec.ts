import Papa from 'papaparse';
import { ENTRIES, HISTORY } from '../samples/history';
import type { App, FileContent } from '../support/App';
import type { StringKey } from '../support/strings';
import { expect, test } from '../support/test';

async function exportFile(app: App, key: StringKey): Promise<FileContent> {
  await app.press(key);
  return app.saveFile('actions.saveToFolder');
}

/** The source and result columns. */
function readCsvTexts({ buffer }: FileContent): string[][] {
  const { data: rows } = Papa.parse<string[]>(buffer.toString());
  return rows.map(row => row.slice(0, 2));
}

function readBackup({ buffer }: FileContent): { entries: unknown } {
  return JSON.parse(buffer.toString());
}

test('exports every entry as CSV', async ({ app }) => {
  const history = [ENTRIES.camera, ENTRIES.text, ENTRIES.incoming];
  await app.launch('/backup', { history });

  const file = await exportFile(app, 'backup.exportAll');

  expect(file.name).toMatch(/\.csv$/);
  expect(readCsvTexts(file)).toEqual(
    history.map(entry => [entry.sourceText, entry.resultText]),
  );
});

test('exports only the starred entries as CSV', async ({ app }) => {
  await app.launch('/backup', { history: [ENTRIES.camera, ENTRIES.text] });

  const file = await exportFile(app, 'backup.exportStarred');

  expect(readCsvTexts(file)).toEqual([['Soupe à l’oignon', 'Onion soup']]);
});

test('restores a saved backup on a fresh install', async ({ app, page }) => {
  await app.launch('/backup', { history: HISTORY });
  const backup = await exportFile(app, 'backup.exportBackup');
  await page.evaluate(() => localStorage.clear());
  await page.reload();

  await app.pickFile('backup.importBackup', backup);

  await expect(app.getText('7 translations imported')).toBeVisible();
  await page.reload();
  const restored = readBackup(await exportFile(app, 'backup.exportBackup'));
  expect(restored.entries).toEqual(HISTORY);
});

test('imports nothing that the history already has', async ({ app }) => {
  await app.launch('/backup', { history: HISTORY });
  const backup = await exportFile(app, 'backup.exportBackup');

  await app.pickFile('backup.importBackup', backup);

  await expect(app.getMessage('backup.nothingNew')).toBeVisible();
});
