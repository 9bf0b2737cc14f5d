import { screen } from 'expo-router/testing-library';
import { encodeURI as encodeBase64Url } from 'js-base64';
import {
  createTestServices,
  openLink,
  readStoredEntries,
  renderApp,
} from '@/testing/renderApp';
import { emitEvent, pickLanguage, press } from '@/testing/userActions';

function createLink(text) {
  return `/incoming?payload=${encodeBase64Url(text)}`;
}

function shareText(text) {
  return openLink(createLink(text));
}

describe('incoming text', () => {
  it('opens translated into the last target when the app was closed', async () => {
    await renderApp({
      url: createLink('Good evening'),
      settings: { targetLang: 'fr' },
    });
    expect(screen.getByText('[fr] Good evening')).toBeVisible();
  });

  it('saves URL characters and line breaks unchanged', async () => {
    const text = 'Gate #4 & 50% off?\na+b';
    const services = await renderApp({ url: createLink(text) });
    expect(readStoredEntries(services)).toMatchObject([
      { mode: 'incoming', sourceText: text },
    ]);
  });

  it('detects the language whatever the last source was', async () => {
    await renderApp({
      url: createLink('Good evening'),
      settings: { sourceLang: 'de' },
    });
    expect(screen.getByText('English (detected)')).toBeVisible();
  });

  it('replaces the first text with the second, and leaves on one Back', async () => {
    await renderApp();
    await shareText('First');
    await shareText('Second');
    expect(screen.queryByText('[es] First')).toBeNull();
    expect(screen.getByText('[es] Second')).toBeVisible();

    await press('Close');
    expect(screen.getByRole('heading', { name: 'Tolka' })).toBeVisible();
  });

  it('cuts long text, with a notice', async () => {
    const services = await renderApp({ url: createLink('a'.repeat(6_000)) });
    expect(
      screen.getByText('The text was cut to 5,000 characters'),
    ).toBeVisible();
    expect(readStoredEntries(services)[0].sourceText).toHaveLength(5_000);
  });

  it.each(['/incoming', '/incoming?payload=', '/incoming?payload=%25%25'])(
    'shows a message for %s',
    async url => {
      await renderApp({ url });
      expect(screen.getByText('No text arrived')).toBeVisible();
    },
  );

  it('translates again into another target', async () => {
    await renderApp({ url: createLink('Good evening') });
    await press('Translate to: Spanish');
    await pickLanguage('German');
    expect(screen.getByText('[de] Good evening')).toBeVisible();
  });

  it('keeps the text offline, and translates it when the connection returns', async () => {
    const services = createTestServices();
    services.device.network.setConnected(false);
    await renderApp({ services });
    await shareText('Good evening');
    expect(screen.getByText('Good evening')).toBeVisible();
    expect(screen.getByText("You're offline")).toBeVisible();

    await emitEvent(() => services.device.network.setConnected(true));
    expect(screen.getByText('[es] Good evening')).toBeVisible();
  });
});
