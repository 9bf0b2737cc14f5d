import { ENTRIES } from '../samples/history';
import { getHistoryRows, swipeRow } from '../support/actions';
import { expect, test } from '../support/test';

const THREE_ENTRIES = [ENTRIES.voice, ENTRIES.text, ENTRIES.phrase];

test.beforeEach(({ app }) =>
  app.launch('/history', { history: THREE_ENTRIES }),
);

test('swiping the top row twice deletes two entries, also after a reload', async ({
  app,
  page,
}) => {
  const rows = getHistoryRows(app);

  await swipeRow(app.getButtonWith(ENTRIES.voice.resultText));
  await expect(rows).toHaveCount(2);
  await swipeRow(app.getButtonWith(ENTRIES.text.resultText));
  await expect(rows).toHaveCount(1);
  await page.reload();

  await expect(app.getButtonWith(ENTRIES.phrase.resultText)).toBeVisible();
  await expect(rows).toHaveCount(1);
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('swiping a row to the right deletes it', async ({ app }) => {
    const row = app.getButtonWith(ENTRIES.voice.resultText);
    await expect(row).toHaveCSS('direction', 'rtl');

    await swipeRow(row);

    await expect(row).toBeHidden();
    await expect(getHistoryRows(app)).toHaveCount(2);
  });
});
