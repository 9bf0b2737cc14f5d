import { screen } from 'expo-router/testing-library';
import { formatBackup } from '@/storage/historyExport';
import { createEntry } from '@/testing/historyFixtures';
import { readStoredEntries, renderApp } from '@/testing/renderApp';
import { press } from '@/testing/userActions';

async function importFile({ device }, text) {
  device.files.nextPick = {
    name: 'backup.json',
    bytes: new TextEncoder().encode(text),
  };
  await press('Import a backup');
}

describe('export and import', () => {
  it('exports only the starred entries as CSV', async () => {
    const entries = [
      createEntry({ starred: true, sourceText: 'Tea' }),
      createEntry(),
    ];
    const { device } = await renderApp({ url: '/backup', entries });
    await press('Export starred as CSV');
    await press('Save to a folder');
    const [{ text }] = device.files.savedFiles;
    expect(text).toContain('Tea');
    expect(text).not.toContain('Good morning');
  });

  it('hands a backup to another app', async () => {
    const entries = [createEntry()];
    const { device } = await renderApp({ url: '/backup', entries });
    await press('Save a backup');
    await press('Share');
    expect(JSON.parse(device.files.sharedFiles[0].text).entries).toEqual(
      entries,
    );
  });

  it('says so when there is nothing to export', async () => {
    await renderApp({ url: '/backup' });
    await press('Save a backup');
    expect(screen.getByText('There is nothing to export yet')).toBeVisible();
  });

  it('imports only the entries that are new', async () => {
    const [known, unknown] = [createEntry(), createEntry()];
    const services = await renderApp({ url: '/backup', entries: [known] });
    await importFile(services, formatBackup([known, unknown]));
    expect(screen.getByText('1 translation imported')).toBeVisible();
    expect(readStoredEntries(services)).toEqual([known, unknown]);
  });

  it.each([
    [
      'a damaged file',
      '{"format":"tolka-backup","vers',
      /isn't a Tolka backup/,
    ],
    [
      'a newer version',
      '{"format":"tolka-backup","version":2}',
      /newer version/,
    ],
  ])('changes nothing for %s, and says why', async (_name, text, message) => {
    const services = await renderApp({ url: '/backup' });
    await importFile(services, text);
    expect(screen.getByText(message)).toBeVisible();
    expect(readStoredEntries(services)).toEqual([]);
  });
});
