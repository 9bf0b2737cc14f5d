import { buffer } from 'node:stream/consumers';
import { startServerProcess } from '../../server/src/testing/startServerProcess';
import { dictate, getSideButton } from '../support/actions';
import { startLoopbackServer } from '../support/startLoopbackServer';
import { loadStrings } from '../support/strings';
import { expect, test } from '../support/test';

const TRANSCRIPT = 'My brother has a red house.';
const TRANSLATION = 'Mon frère a une maison rouge.';

// PocketSphinx knows only English. With STT_URL, both sides have a microphone.
test.use({
  async backendUrl({ baseURL }, provide) {
    const whisper = await startLoopbackServer(async (request, response) => {
      await buffer(request);
      response.end(JSON.stringify({ text: TRANSCRIPT }));
    });
    const backend = await startServerProcess({
      CORS_ORIGINS: baseURL!,
      STT_URL: `${whisper.url}/inference`,
    });
    await provide(backend.url);
    await backend.stop();
    whisper.stop();
  },
});

test('check 6: shows and speaks the French translation, then activates side B', async ({
  app,
  spokenUtterances,
}) => {
  const sideA = getSideButton(app, 'speakIn', 'en');
  const sideB = getSideButton(app, 'speakIn', 'fr');
  await app.launch('/conversation', { settings: { targetLang: 'fr' } });

  await dictate(app, sideA, TRANSCRIPT);

  await expect(app.getText(TRANSLATION)).toBeVisible();
  await expect(sideB).toContainText(
    loadStrings('fr').format('conversation.yourTurn'),
  );
  await expect(sideB).toBeEnabled();
  expect(spokenUtterances).toEqual([
    { text: expect.stringContaining(TRANSLATION), voiceLanguage: 'fr-FR' },
  ]);
});
