import { getHistoryRows, translateText } from '../support/actions';
import { expect, test } from '../support/test';

const SENTENCES = [
  {
    origin: 'a phrasebook phrase',
    text: 'Good morning',
    result: 'Buenos días',
  },
  {
    origin: 'a sentence that is in no phrasebook',
    text: 'My brother has a red bicycle.',
    result: 'Mi hermano tiene una bicicleta roja.',
  },
];

for (const { origin, text, result } of SENTENCES) {
  test.describe(`with ${origin}`, () => {
    test.beforeEach(async ({ app }) => {
      await app.launch();
      await translateText(app, text);
    });

    test('check 1: shows the Spanish result and saves exactly one entry', async ({
      app,
    }) => {
      await expect(app.getText(result)).toBeVisible();

      await app.openTab('history');

      await expect(getHistoryRows(app)).toContainText([result]);
      await expect(getHistoryRows(app)).toHaveCount(1);
    });

    test('check 2: lists a starred result under the Starred filter', async ({
      app,
    }) => {
      await app.press('actions.star');

      await app.openTab('history');
      await app.select('history.starred');

      await expect(app.getByRole('radio', 'history.starred')).toBeChecked();
      await expect(app.getButtonWith(result)).toBeVisible();
    });

    test('check 3: disables Translate offline, and still opens History', async ({
      app,
    }) => {
      await expect(app.getText(result)).toBeVisible();

      await app.setOffline(true);

      await expect(app.getMessage('errors.offline')).toBeVisible();
      await expect(app.getButton('actions.translate')).toBeDisabled();
      await app.openTab('history');
      await expect(app.getButtonWith(result)).toBeVisible();
    });
  });
}
