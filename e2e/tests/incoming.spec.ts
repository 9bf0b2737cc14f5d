import { createIncomingPath, pickLanguage } from '../support/actions';
import { expect, test } from '../support/test';

test('check 4: opens shared text translated into the last target language', async ({
  app,
}) => {
  await app.launch();
  await app.press('languages.toValue', app.nameLanguage('es'));
  await pickLanguage(app, 'fr');

  await app.launch(createIncomingPath('My brother has a red house.'));

  await expect(app.getText('Mon frère a une maison rouge.')).toBeVisible();
});

test('receives symbols and a line break unchanged', async ({ app }) => {
  const sharedText = 'Gate #4 & 50% off? a+b\nSee you there';

  await app.launch(createIncomingPath(sharedText));
  await app.press('actions.edit');

  await expect(app.getByRole('textbox', 'home.inputLabel')).toHaveValue(
    sharedText,
  );
});
