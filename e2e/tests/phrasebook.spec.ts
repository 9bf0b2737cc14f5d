import { pickLanguage } from '../support/actions';
import { expect, test } from '../support/test';

const GERMAN_PHRASE = 'Ich brauche einen Arzt.';

test.beforeEach(async ({ app }) => {
  await app.launch('/phrasebook');
  await app.press('languages.toValue', app.nameLanguage('es'));
  await pickLanguage(app, 'de');
  await expect(app.getMessage('phrasebook.savedOffline')).toBeVisible();
});

test('check 11: shows the Health phrases in German', async ({ app }) => {
  await app.select('phrasebook.categories.health');

  await expect(app.getText(GERMAN_PHRASE)).toBeVisible();
});

test('check 11: still shows them after a reload without the backend', async ({
  app,
  page,
}) => {
  app.backend.isReachable = false;

  await page.reload();
  await app.select('phrasebook.categories.health');

  await expect(app.getText(GERMAN_PHRASE)).toBeVisible();
  await app.openTab('translate');
  await expect(app.getMessage('errors.offline')).toBeVisible();
});
