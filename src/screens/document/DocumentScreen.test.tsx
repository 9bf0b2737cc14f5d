import { screen } from 'expo-router/testing-library';
import { createRefusal } from '@/testing/apiFailures';
import {
  createTestServices,
  readStoredEntries,
  renderApp,
} from '@/testing/renderApp';
import {
  advanceTime,
  getButton,
  pickLanguage,
  press,
} from '@/testing/userActions';

const THREE_PAGES = ['One. ', 'Two. ', 'Six. ']
  .map(sentence => sentence.repeat(700).trim())
  .join('\n');

async function chooseFile(file = {}, services = createTestServices()) {
  await renderApp({ url: '/document', services });
  services.device.files.nextPick = { name: 'Lease.docx', ...file };
  await press('Choose a file');
  return services;
}

async function chooseSlowFile() {
  const services = createTestServices();
  services.api.extractText = async () => THREE_PAGES;
  services.api.modes.delayMs = 1_000;
  return chooseFile({}, services);
}

describe('translating a document', () => {
  it('reaches done for three pages, and saves the translation as TXT', async () => {
    const { device } = await chooseSlowFile();
    await advanceTime(1_000);
    expect(screen.getByText('Part 2 of 3')).toBeVisible();

    await advanceTime(2_000);
    await press('Save as TXT');
    expect(device.files.savedFiles).toEqual([
      {
        name: 'Lease-es.txt',
        mime: 'text/plain',
        text: THREE_PAGES.replace(/^/gm, '[es] '),
      },
    ]);
  });

  it('adds one History entry with the file name', async () => {
    const services = await chooseFile();
    expect(readStoredEntries(services)).toMatchObject([
      { mode: 'document', fileName: 'Lease.docx', detectedLang: 'en' },
    ]);
  });

  it('shows each original paragraph on request', async () => {
    await chooseFile();
    expect(screen.queryByText('The rent is due monthly.')).toBeNull();
    await press('Show original', 'switch');
    expect(screen.getByText('The rent is due monthly.')).toBeVisible();
  });

  it('translates into another target without a second upload', async () => {
    const { api } = await chooseFile();
    const extractText = jest.spyOn(api, 'extractText');
    await press('Translate to: Spanish');
    await pickLanguage('French');
    expect(screen.getByText('[fr] Rental agreement')).toBeVisible();
    expect(extractText).not.toHaveBeenCalled();
  });

  it('saves nothing after Cancel', async () => {
    const services = await chooseSlowFile();
    await press('Cancel');
    await advanceTime(10_000);
    expect(getButton('Choose a file')).toBeVisible();
    expect(readStoredEntries(services)).toEqual([]);
  });

  it('saves no partial result when a chunk keeps failing', async () => {
    const services = await chooseSlowFile();
    await advanceTime(1_000);
    services.api.modes.isRateLimited = true;
    await advanceTime(10_000);
    expect(screen.getByText("Couldn't translate")).toBeVisible();
    expect(readStoredEntries(services)).toEqual([]);
  });

  it('deletes its temporary copy', async () => {
    const { device } = await chooseFile();
    expect(device.files.temporaryFiles.size).toBe(0);
  });
});

describe('refusing a file', () => {
  it('rejects a 12 MB PDF without uploading it', async () => {
    const services = createTestServices();
    const extractText = jest.spyOn(services.api, 'extractText');
    await chooseFile(
      { name: 'REPORT.PDF', sizeBytes: 12 * 1024 * 1024 },
      services,
    );
    expect(screen.getByText('Choose a file of up to 10 MB.')).toBeVisible();
    expect(extractText).not.toHaveBeenCalled();
  });

  it.each([
    ['text_too_long', 'This file has too much text'],
    ['password_protected', 'This file is password-protected'],
    ['unreadable_file', "Couldn't read this file"],
    ['scan_too_long', 'This scan is too long'],
  ])('explains %s', async (code, expectedTitle) => {
    const services = createTestServices();
    jest
      .spyOn(services.api, 'extractText')
      .mockRejectedValue(createRefusal(code));
    await chooseFile({}, services);
    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  it('explains a file without text', async () => {
    const services = createTestServices();
    services.api.extractText = async () => '';
    await chooseFile({}, services);
    expect(screen.getByText('This file has no text')).toBeVisible();
  });
});
