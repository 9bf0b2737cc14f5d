import { ENTRIES } from '../samples/history';
import { openInterfacePicker, pickLanguage } from '../support/actions';
import { App } from '../support/App';
import { measureBox } from '../support/gestures';
import { loadStrings } from '../support/strings';
import { expect, test as base } from '../support/test';

const TYPED_TEXT = 'A sentence that is not finished';

const test = base.extend<{ arabicApp: App }>({
  /** The app after a user with history and typed text has switched to Arabic. */
  async arabicApp({ app, page }, provide) {
    await app.launch('/', { history: [ENTRIES.voice] });
    await app.fill('home.inputLabel', TYPED_TEXT);
    await app.press('settings.title');
    await openInterfacePicker(app);
    await Promise.all([page.waitForEvent('load'), pickLanguage(app, 'ar')]);
    await provide(new App(page, loadStrings('ar'), app.backend));
  },
});

test('check 12: shows Settings again, in Arabic and right-to-left', async ({
  arabicApp,
}) => {
  const heading = arabicApp.getByRole('heading', 'settings.title');

  await expect(heading).toHaveText(/^\p{Script=Arabic}+$/u);
  const headingBox = await measureBox(heading);
  const backButtonBox = await measureBox(arabicApp.getButton('actions.back'));
  expect(backButtonBox.x).toBeGreaterThan(headingBox.x);
});

test('check 12: keeps the typed text and the history', async ({
  arabicApp,
}) => {
  await arabicApp.press('actions.back');

  await expect(arabicApp.getByRole('textbox', 'home.inputLabel')).toHaveValue(
    TYPED_TEXT,
  );
  await arabicApp.openTab('history');
  await expect(arabicApp.getButtonWith(ENTRIES.voice.resultText)).toBeVisible();
});
