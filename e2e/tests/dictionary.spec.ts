import { lookUpWord } from '../support/actions';
import { expect, test } from '../support/test';

test.beforeEach(({ app }) => app.launch('/dictionary'));

test('check 10: shows meanings, phonetics and a working audio button', async ({
  app,
  spokenUtterances,
}) => {
  await lookUpWord(app, 'serendipity');
  await app.press('dictionary.pronounce');

  await expect(app.getText('fortunate discoveries')).toBeVisible();
  await expect(app.getText(/\/.+dɪp.+\//)).toBeVisible();
  await expect
    .poll(() => spokenUtterances)
    .toEqual([{ text: 'serendipity', voiceLanguage: 'en-US' }]);
});

test('check 10: says that an unknown word has no definition', async ({
  app,
}) => {
  await lookUpWord(app, 'xqzv');

  await expect(app.getText('No definition found')).toBeVisible();
});
