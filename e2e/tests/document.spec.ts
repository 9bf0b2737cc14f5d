import { createDocxFile, createOversizedPdf } from '../samples/files';
import { expect, test } from '../support/test';

/** Throws on bytes that are not valid UTF-8. */
function decodeUtf8(buffer: Buffer): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(buffer);
}

test('check 8: translates a three-page DOCX and saves it as TXT', async ({
  app,
}) => {
  const letter = createDocxFile('Letter.docx', [
    ['My brother has a red bicycle.'],
    ['The garden is behind the house.'],
    ['The children eat bread and cheese.'],
  ]);
  await app.launch('/document');

  await app.pickFile('document.choose', letter);
  const { name, buffer } = await app.saveFile('document.saveAsText');

  expect(name).toBe('Letter-es.txt');
  expect(decodeUtf8(buffer).split(/\n+/)).toEqual([
    expect.stringContaining('bicicleta roja'),
    expect.stringContaining('jardín'),
    expect.stringContaining('pan y queso'),
  ]);
});

test('check 9: rejects a 12 MB PDF with the size message', async ({ app }) => {
  await app.launch('/document');

  await app.pickFile('document.choose', createOversizedPdf());

  await expect(app.getText('Choose a file of up to 10 MB.')).toBeVisible();
});

test('saves an Arabic result as valid UTF-8', async ({ app }) => {
  // Without a neural engine, only phrasebook phrases translate into Arabic.
  const greeting = createDocxFile('Greeting.docx', [['Good morning']]);
  await app.launch('/document', { settings: { targetLang: 'ar' } });

  await app.pickFile('document.choose', greeting);
  const { buffer } = await app.saveFile('document.saveAsText');

  expect(decodeUtf8(buffer)).toBe('صباح الخير');
});
