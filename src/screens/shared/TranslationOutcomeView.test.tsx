import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { createPendingPromise } from '@/testing/apiFailures';
import { renderApp } from '@/testing/renderApp';
import { press, translateOnHome } from '@/testing/userActions';

async function showResult(response, settings = {}, text = 'Good morning') {
  const services = await renderApp({ settings });
  jest
    .spyOn(services.api, 'translate')
    .mockResolvedValue({ detectedLang: 'en', engine: 'bergamot', ...response });
  await translateOnHome(text);
  return services;
}

describe('the result card', () => {
  it('copies the result and confirms it', async () => {
    const { device } = await showResult({ result: 'Buenos días' });
    await press('Copy');
    expect(device.system.clipboard).toBe('Buenos días');
    expect(screen.getByText('Copied')).toBeVisible();
  });

  it('shares the result', async () => {
    const { device } = await showResult({ result: 'Buenos días' });
    await press('Share');
    expect(device.system.shareText).toHaveBeenCalledWith('Buenos días');
  });

  it('labels a result from Apertium as basic', async () => {
    await showResult({ result: 'Buenos días', engine: 'apertium' });
    expect(screen.getByText(/Basic translation/)).toBeVisible();
  });

  it('names a number that the result lacks', async () => {
    await showResult({ result: 'Puerta 41' }, {}, 'Gate 14');
    expect(
      screen.getByText('Check this against the original: 14'),
    ).toBeVisible();
  });

  it('runs an Arabic result right to left in an English interface', async () => {
    await showResult({ result: 'USB غير متوفر هنا.' }, { targetLang: 'ar' });
    expect(screen.getByText('\u200fUSB غير متوفر هنا.')).toHaveStyle({
      writingDirection: 'rtl',
    });
  });

  it('announces the result to screen readers', async () => {
    await showResult({ result: 'Buenas tardes' });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Buenas tardes',
    );
  });

  it('opens full screen and keeps the display awake', async () => {
    const { device } = await showResult({ result: 'Buenos días' });
    await press('Show full screen');
    expect(screen.getByText('Buenos días')).toHaveStyle({ fontSize: 48 });
    expect(device.display.awakeTags.size).toBe(1);
  });
});

describe('Speak', () => {
  it('reads the result at the chosen rate', async () => {
    const { device } = await showResult(
      { result: 'Hola' },
      { speechRate: 0.7 },
    );
    await press('Speak');
    expect(device.speechSynthesizer.speak.mock.calls[0][0]).toMatchObject({
      text: 'Hola',
      voice: { language: 'es-ES' },
      rate: 0.7,
    });
  });

  it("reads the source in the detected language's voice", async () => {
    const { device } = await showResult({ result: 'Hola', detectedLang: 'fr' });
    await press('Speak the original');
    expect(device.speechSynthesizer.speak.mock.calls[0][0].voice.language).toBe(
      'fr-FR',
    );
  });

  it('says so when the language has no voice', async () => {
    const { device } = await showResult(
      { result: 'Habari' },
      { targetLang: 'sw' },
    );
    await press('Speak');
    expect(
      screen.getByText('Voice not available for this language'),
    ).toBeVisible();
    expect(device.speechSynthesizer.speak).not.toHaveBeenCalled();
  });

  it('ends when its tab is left', async () => {
    const { device } = await showResult({ result: 'Hola' });
    device.speechSynthesizer.speak.mockImplementation(createPendingPromise);
    await press('Speak');
    await press('History', 'tab');
    expect(device.speechSynthesizer.speak.mock.calls[0][1].aborted).toBe(true);
  });

  it('becomes Stop, which ends the speech', async () => {
    const { device } = await showResult({ result: 'Hola' });
    device.speechSynthesizer.speak.mockImplementation(createPendingPromise);
    await press('Speak');
    await press('Stop');
    expect(device.speechSynthesizer.speak.mock.calls[0][1].aborted).toBe(true);
  });
});
