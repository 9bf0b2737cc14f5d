import { fireEvent, screen } from 'expo-router/testing-library';
import arabic from '@/i18n/locales/ar.json';
import german from '@/i18n/locales/de.json';
import hebrew from '@/i18n/locales/he.json';
import { createTestServices, renderApp, restartApp } from '@/testing/renderApp';
import {
  emitEvent,
  enterText,
  getButton,
  pickLanguage,
  press,
} from '@/testing/userActions';
import { DARK_COLORS } from '@/theme/colors';

async function chooseInterfaceLanguage(name) {
  await press('Settings');
  await press(/App language/);
  await pickLanguage(name);
}

describe('the interface language', () => {
  it('switches to Arabic with a right-to-left layout', async () => {
    const { device } = await renderApp();
    await chooseInterfaceLanguage('Arabic');
    expect(
      screen.getByRole('heading', { name: arabic.settings.title }),
    ).toHaveStyle({
      writingDirection: 'rtl',
    });
    expect(device.display.reloadInDirection).toHaveBeenCalledWith('rtl');
  });

  it('returns to Settings after the reload', async () => {
    const services = await renderApp();
    await chooseInterfaceLanguage('Arabic');
    await restartApp(services);
    expect(
      screen.getByRole('heading', { name: arabic.settings.title }),
    ).toBeVisible();
  });

  it('keeps typed text through the reload', async () => {
    const services = await renderApp();
    await enterText('Text to translate', 'Half a sent');
    await chooseInterfaceLanguage('Arabic');
    await restartApp(services);
    await press(arabic.actions.back);
    expect(screen.getByDisplayValue('Half a sent')).toBeVisible();
  });

  it('needs no reload for a language of the same direction', async () => {
    const { device } = await renderApp();
    await chooseInterfaceLanguage('German');
    expect(
      screen.getByRole('heading', { name: german.settings.title }),
    ).toBeVisible();
    expect(device.display.reloadInDirection).not.toHaveBeenCalled();
  });

  it("follows the device's locale on the first launch", async () => {
    const services = createTestServices();
    services.device.system.preferredLocales = ['iw-IL'];
    await renderApp({ services });
    expect(
      screen.getByRole('tab', { name: hebrew.tabs.history }),
    ).toBeVisible();
  });

  it('does not reload in a loop if the direction fails to apply', async () => {
    const services = createTestServices();
    services.device.display.reloadInDirection.mockResolvedValue();
    await renderApp({ services, settings: { uiLang: 'ar' } });
    await restartApp(services);
    expect(services.device.display.reloadInDirection).toHaveBeenCalledTimes(1);
  });
});

describe('the other settings', () => {
  it('makes a new default target the current one', async () => {
    await renderApp();
    await press('Settings');
    await press(/Translate to/);
    await pickLanguage('French');
    await press('Back');
    expect(getButton('Translate to: French')).toBeVisible();
  });

  it('keeps a switch after a restart', async () => {
    const services = await renderApp({ url: '/settings' });
    await press('Speak in conversations', 'switch');
    await restartApp(services, '/settings');
    expect(
      screen.getByRole('switch', { name: 'Speak in conversations' }),
    ).not.toBeChecked();
  });

  it('shows the speech rate to one decimal', async () => {
    await renderApp({ url: '/settings' });
    await emitEvent(() =>
      fireEvent(
        screen.getByLabelText('Speech rate'),
        'valueChange',
        0.699999988,
      ),
    );
    expect(screen.getByText('0.7×')).toBeVisible();
  });

  it('applies the dark appearance', async () => {
    await renderApp({ url: '/settings' });
    await press(/Appearance/);
    await press('Dark');
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: DARK_COLORS.text,
    });
  });

  it('shows the version on About', async () => {
    await renderApp({ url: '/settings' });
    await press('About Tolka');
    expect(screen.getByText('Version 1.2.3')).toBeVisible();
  });
});
