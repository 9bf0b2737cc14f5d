import { screen } from 'expo-router/testing-library';
import { createEntry } from '@/testing/historyFixtures';
import {
  createTestServices,
  readStoredEntries,
  renderApp,
  restartApp,
} from '@/testing/renderApp';
import { emitEvent, enterText, getButton, press } from '@/testing/userActions';

const GERMAN = { url: '/phrasebook', settings: { targetLang: 'de' } };

describe('the phrasebook', () => {
  it('still shows a translated category offline, after a restart', async () => {
    const services = await renderApp(GERMAN);
    await press('Health', 'radio');
    expect(screen.getByText('[de] I need a doctor.')).toBeVisible();

    await emitEvent(() => services.device.network.setConnected(false));
    services.api.modes.isRateLimited = true;
    await restartApp(services, '/phrasebook');
    await press('Health', 'radio');
    expect(screen.getByText('[de] I need a doctor.')).toBeVisible();
  });

  it('is saved for offline use before its tab is ever opened', async () => {
    const { device } = await renderApp({ settings: { targetLang: 'de' } });
    await emitEvent(() => device.network.setConnected(false));
    await press('Phrasebook', 'tab');
    expect(screen.getByText('Saved for offline use')).toBeVisible();
  });

  it('explains offline that a language is not saved yet', async () => {
    const services = createTestServices();
    services.device.network.setConnected(false);
    services.api.modes.isRateLimited = true;
    await renderApp({ ...GERMAN, services });
    expect(screen.getByText("These phrases aren't saved yet")).toBeVisible();
  });

  it('searches across categories', async () => {
    await renderApp(GERMAN);
    await enterText('Search phrases', 'allergic');
    expect(screen.getByText('I am allergic to peanuts.')).toBeVisible();
    expect(screen.getByText('I am allergic to penicillin.')).toBeVisible();
  });

  it('stores a starred phrase as a History entry', async () => {
    const services = await renderApp(GERMAN);
    await enterText('Search phrases', 'peanuts');
    await press('Star');
    expect(readStoredEntries(services)).toMatchObject([
      {
        mode: 'phrase',
        starred: true,
        resultText: '[de] I am allergic to peanuts.',
      },
    ]);
  });

  it('follows a star that History removes', async () => {
    const entry = createEntry({
      mode: 'phrase',
      sourceText: 'I am allergic to peanuts.',
      targetLang: 'de',
      starred: true,
    });
    await renderApp({ ...GERMAN, entries: [entry] });
    await enterText('Search phrases', 'peanuts');
    expect(getButton('Remove star')).toBeVisible();

    await press('History', 'tab');
    await press('Remove star');
    await press('Phrasebook', 'tab');
    expect(getButton('Star')).toBeVisible();
  });

  it('offers the last other language when the target is English', async () => {
    await renderApp({
      url: '/phrasebook',
      settings: { targetLang: 'en', recentLangs: ['en', 'de'] },
    });
    await press('German');
    expect(screen.getByText('[de] Hello.')).toBeVisible();
  });

  it('asks for another language when the target is English', async () => {
    await renderApp({ url: '/phrasebook', settings: { targetLang: 'en' } });
    expect(screen.getByText('Which language do you need?')).toBeVisible();
  });
});
