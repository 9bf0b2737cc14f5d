import { REQUEST_TIMEOUT_MS } from '@tolka/contract';
import { fireEvent, screen } from 'expo-router/testing-library';
import { ApiError } from '@/services/ApiError';
import {
  changeServedLanguage,
  createPendingPromise,
  createRefusal,
} from '@/testing/apiFailures';
import {
  createTestServices,
  readStoredEntries,
  renderApp,
} from '@/testing/renderApp';
import {
  advanceTime,
  emitEvent,
  enterText,
  getButton,
  press,
  translateOnHome,
} from '@/testing/userActions';
import { TYPING_PAUSE_MS } from './useHomeTranslation';

const INPUT = 'Text to translate';
const OFFLINE_BANNER = 'Connect to the internet to translate';

async function renderOffline() {
  const services = createTestServices();
  services.device.network.setConnected(false);
  services.api.listLanguages = () =>
    Promise.reject(new ApiError({ type: 'network' }));
  return renderApp({ services });
}

describe('offline', () => {
  it('shows the banner, disables Translate and still opens History', async () => {
    await renderOffline();
    await enterText(INPUT, 'Good morning');
    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
    expect(getButton('Translate')).toBeDisabled();

    await press('History', 'tab');
    expect(screen.getByText('No translations yet')).toBeVisible();
  });

  it.each(['Voice', 'Conversation', 'Camera', 'Document'])(
    'disables the %s tile',
    async name => {
      await renderOffline();
      expect(getButton(name)).toBeDisabled();
    },
  );

  it('lists the bundled languages on a first launch', async () => {
    await renderOffline();
    await press('Translate to: Spanish');
    expect(screen.getByRole('radio', { name: /Afrikaans/ })).toBeVisible();
  });

  it('shows the banner after a network failure', async () => {
    const { api } = await renderApp();
    jest
      .spyOn(api, 'translate')
      .mockRejectedValue(new ApiError({ type: 'network' }));
    await translateOnHome('Good morning');
    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
  });

  it('translates the kept text once the backend answers again', async () => {
    const { api } = await renderApp();
    jest
      .spyOn(api, 'translate')
      .mockRejectedValueOnce(new ApiError({ type: 'network' }));
    await translateOnHome('Good morning');
    await advanceTime(5_000);
    expect(screen.getByText('[es] Good morning')).toBeVisible();
  });

  it('removes the banner when the connection returns', async () => {
    const { device } = await renderApp();
    await emitEvent(() => device.network.setConnected(false));
    await emitEvent(() => device.network.setConnected(true));
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });
});

describe('failures', () => {
  it('shows a retry toast after 15 seconds, which translates again', async () => {
    const { api } = await renderApp();
    jest.spyOn(api, 'translate').mockImplementationOnce(createPendingPromise);
    await translateOnHome('Good morning');
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(screen.getByText('That took too long')).toBeVisible();

    fireEvent.press(
      screen.getAllByRole('button', { name: 'Try again' }).at(-1),
    );
    await advanceTime();
    expect(screen.getByText('[es] Good morning')).toBeVisible();
  });

  it('says that the backend is busy after a 429, and saves nothing', async () => {
    const services = await renderApp();
    services.api.modes.isRateLimited = true;
    await translateOnHome('Good morning');
    expect(screen.getByText('Busy, try again shortly')).toBeVisible();
    expect(readStoredEntries(services)).toEqual([]);
  });

  it('keeps the input on a swap after a 429', async () => {
    const { api } = await renderApp({ settings: { sourceLang: 'en' } });
    api.modes.isRateLimited = true;
    await translateOnHome('Good morning');
    await press('Swap languages');
    expect(screen.getByLabelText(INPUT)).toHaveDisplayValue('Good morning');
  });

  it('shows no error while the user is typing', async () => {
    const { api } = await renderApp();
    api.modes.isRateLimited = true;
    await enterText(INPUT, 'Good morning');
    await advanceTime(TYPING_PAUSE_MS);
    expect(screen.queryByText(/Busy|Couldn't translate/)).toBeNull();
  });

  it('retries on Translate after a failure during typing', async () => {
    const { api } = await renderApp();
    api.modes.isRateLimited = true;
    await enterText(INPUT, 'Good morning');
    await advanceTime(TYPING_PAUSE_MS);
    api.modes.isRateLimited = false;
    await press('Translate');
    expect(screen.getByText('[es] Good morning')).toBeVisible();
    expect(screen.queryByText(/Busy/)).toBeNull();
  });
});

describe('languages that give no translation', () => {
  it('holds "Already in" back until Translate', async () => {
    await renderApp({ settings: { targetLang: 'en' } });
    await enterText(INPUT, 'Good morning');
    await advanceTime(TYPING_PAUSE_MS);
    expect(screen.queryByText('Already in English')).toBeNull();

    await press('Translate');
    expect(screen.getByText('Already in English')).toBeVisible();
  });

  it('offers to choose the source when the text is already in the target', async () => {
    await renderApp({ settings: { targetLang: 'en' } });
    await translateOnHome('Il mio computer è lento');
    await press('Choose source language');
    expect(
      screen.getByRole('heading', { name: 'Translate from' }),
    ).toBeVisible();
  });

  it('names a detected language that has no engine', async () => {
    const { api } = await renderApp();
    jest
      .spyOn(api, 'translate')
      .mockRejectedValue(createRefusal('unsupported_language', 'de'));
    await translateOnHome('Der Zug fährt heute nicht');
    expect(screen.getByText("Can't translate German yet")).toBeVisible();
  });

  it('leads from free text in a phrases-only language to the phrasebook', async () => {
    const services = createTestServices();
    changeServedLanguage(services.api, 'de', { phrasebookOnly: true });
    await renderApp({ services, settings: { targetLang: 'de' } });
    jest
      .spyOn(services.api, 'translate')
      .mockRejectedValue(createRefusal('unsupported_language', 'de'));
    await translateOnHome('The train is late');
    expect(screen.getByText('German has phrases only')).toBeVisible();

    await press('Open phrasebook');
    expect(screen.getByText('[de] Hello.')).toBeVisible();
  });

  it('offers another language when the remembered one is no longer listed', async () => {
    const services = createTestServices();
    changeServedLanguage(services.api, 'es', null);
    await renderApp({ services });
    expect(screen.getByText('Spanish is no longer available')).toBeVisible();

    await press('Change');
    expect(screen.getByRole('heading', { name: 'Translate to' })).toBeVisible();
  });
});
