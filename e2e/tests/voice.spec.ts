import { dictate } from '../support/actions';
import { expect, test } from '../support/test';

const ENGLISH_TO_FRENCH = { settings: { sourceLang: 'en', targetLang: 'fr' } };

test('check 5: explains a denied microphone and offers the settings', async ({
  app,
  context,
}) => {
  await context.clearPermissions();
  await app.launch('/voice', ENGLISH_TO_FRENCH);

  await app.press('voice.start');

  await expect(app.getMessage('voice.permissionMessage')).toBeVisible();
  await expect(app.getButton('actions.openSettings')).toBeEnabled();
});

test('translates a real English recording into French', async ({ app }) => {
  await app.launch('/voice', ENGLISH_TO_FRENCH);

  // PocketSphinx mishears "ill disposed", but not the end of the sentence.
  await dictate(app, app.getButton('voice.start'), /young man/i);

  await expect(app.getText(/jeune homme|homme jeune/i)).toBeVisible();
});
