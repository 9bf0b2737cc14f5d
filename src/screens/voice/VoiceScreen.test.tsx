import { fireEvent, screen } from 'expo-router/testing-library';
import { createSilence, createSpeech } from '@/audio/testing/signals';
import { changeServedLanguage, createRefusal } from '@/testing/apiFailures';
import {
  createTestServices,
  readStoredEntries,
  renderApp,
  restartApp,
} from '@/testing/renderApp';
import {
  advanceTime,
  emitEvent,
  enterText,
  getButton,
  press,
  speakAndStop,
} from '@/testing/userActions';
import { FAKE_TRANSCRIPT } from '../../../dev/createFakeTranslationApi';

async function openVoice(services = createTestServices()) {
  await renderApp({ services, settings: { spokenLang: 'en' } });
  await press('Voice');
  return services;
}

async function startRecording(services) {
  const runningServices = await openVoice(services);
  await press('Start speaking');
  return runningServices;
}

function createServicesWithoutPermission() {
  const services = createTestServices();
  services.device.microphone.permission.isGranted = false;
  return services;
}

describe('speaking', () => {
  it('shows a partial transcript during the recording', async () => {
    const { device } = await startRecording();
    await emitEvent(() => device.microphone.emit(createSpeech(3_000)));
    expect(screen.getByText(FAKE_TRANSCRIPT)).toBeVisible();
  });

  it('translates the final transcript and saves it with the mode voice', async () => {
    const services = await startRecording();
    await speakAndStop(services.device.microphone);
    expect(screen.getByText(`[es] ${FAKE_TRANSCRIPT}`)).toBeVisible();
    expect(readStoredEntries(services)).toMatchObject([
      { mode: 'voice', sourceLang: 'en' },
    ]);
  });

  it('speaks the translation', async () => {
    const { device } = await startRecording();
    await speakAndStop(device.microphone);
    expect(device.speechSynthesizer.speak.mock.calls).toMatchObject([
      [{ text: `[es] ${FAKE_TRANSCRIPT}` }, {}],
    ]);
  });

  it('translates a typed correction', async () => {
    const { device } = await startRecording();
    await speakAndStop(device.microphone);
    await press('Edit text');
    await enterText('Text to translate', 'Is this the tram?');
    await press('Translate');
    expect(screen.getByText('[es] Is this the tram?')).toBeVisible();
  });

  it('says that nothing was heard after three seconds of silence', async () => {
    const services = await startRecording();
    await speakAndStop(services.device.microphone, createSilence(3_000));
    expect(screen.getByText(/Nothing was heard/)).toBeVisible();
    expect(readStoredEntries(services)).toEqual([]);
  });

  it('retries a failed recognition without recording again', async () => {
    const { api, device } = await startRecording();
    const transcribe = jest
      .spyOn(api, 'transcribe')
      .mockRejectedValue(createRefusal('engine_failed'));
    await speakAndStop(device.microphone);
    transcribe.mockRestore();
    await press('Try again');
    expect(screen.getByText(`[es] ${FAKE_TRANSCRIPT}`)).toBeVisible();
  });

  it('opens the microphone once on a double tap', async () => {
    const { device } = await openVoice();
    const start = jest.spyOn(device.microphone, 'start');
    const button = getButton('Start speaking');
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    expect(start).toHaveBeenCalledTimes(1);
  });

  it('plays no haptic while the microphone is open', async () => {
    const { device } = await startRecording();
    device.system.playHaptic.mockClear();
    await press('Tap to stop and translate');
    expect(device.system.playHaptic).not.toHaveBeenCalled();
  });

  it.each([
    [
      'the app goes to the background',
      ({ system }) => emitEvent(() => system.setInForeground(false)),
    ],
    ['the screen is left', () => press('Back')],
  ])('releases the microphone when %s', async (_name, leave) => {
    const { device } = await startRecording();
    expect(device.microphone.isOpen()).toBe(true);
    await leave(device);
    await advanceTime(1_000);
    expect(device.microphone.isOpen()).toBe(false);
  });
});

describe('before speaking', () => {
  it('explains a denied permission and offers the settings', async () => {
    const { device } = await startRecording(createServicesWithoutPermission());
    expect(screen.getByText(/Tolka needs the microphone/)).toBeVisible();
    await press('Open settings');
    expect(device.system.openSettings).toHaveBeenCalled();
  });

  it('offers the microphone when the user comes back with it granted', async () => {
    const { device } = await startRecording(createServicesWithoutPermission());
    await emitEvent(() => device.system.setInForeground(false));
    device.microphone.permission.isGranted = true;
    await emitEvent(() => device.system.setInForeground(true));
    expect(getButton('Start speaking')).toBeEnabled();
  });

  it('asks for the spoken language only once', async () => {
    const services = await renderApp({ url: '/voice' });
    expect(screen.getByText('Which language do you speak?')).toBeVisible();

    await emitEvent(() =>
      fireEvent.press(screen.getAllByText('English').at(-1)),
    );
    await restartApp(services, '/voice');
    expect(getButton('Start speaking')).toBeEnabled();
  });

  it('hides the microphone for a language without recognition', async () => {
    const services = createTestServices();
    changeServedLanguage(services.api, 'en', { sttAvailable: false });
    await openVoice(services);
    expect(screen.getByText("Tolka can't listen to English yet")).toBeVisible();
    expect(screen.queryByText('Start speaking')).toBeNull();
  });
});
