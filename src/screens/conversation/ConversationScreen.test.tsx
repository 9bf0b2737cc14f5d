import { REQUEST_TIMEOUT_MS } from '@tolka/contract';
import { screen } from 'expo-router/testing-library';
import { createSilence } from '@/audio/testing/signals';
import french from '@/i18n/locales/fr.json';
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
  enterText,
  getButton,
  pickLanguage,
  press,
  speakAndStop,
} from '@/testing/userActions';
import { FAKE_TRANSCRIPT } from '../../../dev/createFakeTranslationApi';

const FRENCH_RESULT = `[fr] ${FAKE_TRANSCRIPT}`;

async function openConversation(
  services = createTestServices(),
  settings = {},
) {
  await renderApp({ services, settings: { targetLang: 'fr', ...settings } });
  await press('Conversation');
  return services;
}

async function takeTurn({ device }, language = 'English', buffers = undefined) {
  await press(new RegExp(`Speak ${language}`));
  await speakAndStop(device.microphone, buffers);
}

async function chooseFromMenu(name) {
  await press('More options');
  await press(name);
}

function expectBothMicrophonesEnabled() {
  expect(getButton(/Speak English/)).toBeEnabled();
  expect(getButton(/Speak French/)).toBeEnabled();
}

describe('a turn', () => {
  it('is shown and spoken in French, and makes side B active', async () => {
    const services = await openConversation();
    await takeTurn(services);
    expect(screen.getByText(FRENCH_RESULT)).toBeVisible();
    expect(
      services.device.speechSynthesizer.speak.mock.calls[0][0],
    ).toMatchObject({
      text: FRENCH_RESULT,
      voice: { language: 'fr-FR' },
    });
    expect(getButton(/Speak French/)).toHaveTextContent(
      french.conversation.yourTurn,
      { exact: false },
    );
  });

  it('is not spoken while auto-speak is off', async () => {
    const services = await openConversation(undefined, { autoSpeak: false });
    await takeTurn(services);
    expect(services.device.speechSynthesizer.speak).not.toHaveBeenCalled();
  });

  it('disables the other microphone while it records', async () => {
    await openConversation();
    await press(/Speak English/);
    expect(getButton(/Speak French/)).toBeDisabled();
  });

  it('disables the other microphone while it is spoken', async () => {
    const services = await openConversation();
    services.device.speechSynthesizer.speak.mockImplementation(
      createPendingPromise,
    );
    await takeTurn(services);
    expect(getButton(/Speak French/)).toBeDisabled();
  });

  it('is typed by a side whose language has no recognition', async () => {
    const services = createTestServices();
    changeServedLanguage(services.api, 'fr', { sttAvailable: false });
    await openConversation(services);
    expect(screen.queryByRole('button', { name: /Speak French/ })).toBeNull();

    await press(/Type in French/);
    await enterText('Type in French', 'Oui');
    await press('Send');
    expect(screen.getByText('[en] Oui')).toBeVisible();
  });

  it('can be typed after the permission is denied', async () => {
    const services = createTestServices();
    services.device.microphone.permission.isGranted = false;
    await openConversation(services);
    await press(/Speak English/);
    await press('Type instead');
    expect(screen.getByLabelText('Type in English')).toBeVisible();
  });

  it('is shown to each person in their language, face to face', async () => {
    const services = await openConversation();
    await press('Face to face');
    await takeTurn(services);
    expect(screen.getByText(FRENCH_RESULT)).toBeVisible();
    expect(screen.getByText(FAKE_TRANSCRIPT)).toBeVisible();
  });
});

describe('a turn that goes wrong', () => {
  it('is sent again in the language that replaces an unsupported one', async () => {
    const services = await openConversation();
    jest
      .spyOn(services.api, 'translate')
      .mockRejectedValueOnce(createRefusal('unsupported_language', 'fr'));
    await takeTurn(services);
    await press('Choose a language');
    await pickLanguage('German');
    await press('Try again');
    expect(screen.getByText(`[de] ${FAKE_TRANSCRIPT}`)).toBeVisible();
  });

  it('speaks nothing after silence', async () => {
    const services = await openConversation();
    await takeTurn(services, 'English', createSilence(3_000));
    expect(screen.getByText(/Nothing was heard/)).toBeVisible();
    expect(services.device.speechSynthesizer.speak).not.toHaveBeenCalled();
  });

  it.each(['transcribe', 'translate'])(
    'enables both microphones when %s never answers',
    async method => {
      const services = await openConversation();
      jest.spyOn(services.api, method).mockImplementation(createPendingPromise);
      await takeTurn(services);
      await advanceTime(2 * REQUEST_TIMEOUT_MS);
      expectBothMicrophonesEnabled();
    },
  );

  it('enables both microphones when speech never reports its end', async () => {
    const services = await openConversation();
    services.device.speechSynthesizer.speak.mockImplementation(
      createPendingPromise,
    );
    await takeTurn(services);
    await advanceTime(30_000);
    expectBothMicrophonesEnabled();
  });

  it.each(['transcribe', 'translate'])(
    'is retried without speaking again after %s fails',
    async method => {
      const services = await openConversation();
      const call = jest
        .spyOn(services.api, method)
        .mockRejectedValue(createRefusal('engine_failed'));
      await takeTurn(services);
      call.mockRestore();
      await press('Try again');
      expect(screen.getByText(FRENCH_RESULT)).toBeVisible();
    },
  );
});

describe('leaving', () => {
  it('releases the microphone during a recording', async () => {
    const { device } = await openConversation();
    await press(/Speak English/);
    await press('Back');
    await advanceTime(1_000);
    expect(device.microphone.isOpen()).toBe(false);
  });

  it.each(['transcribe', 'translate'])(
    'speaks nothing if %s answers later',
    async method => {
      const services = await openConversation();
      const respond = services.api[method];
      services.api[method] = async (...callArguments) => {
        await new Promise(resolve => setTimeout(resolve, 5_000));
        return respond(...callArguments);
      };
      await takeTurn(services);
      await press('Back');
      await advanceTime(20_000);
      expect(services.device.speechSynthesizer.speak).not.toHaveBeenCalled();
    },
  );

  it('stops the speech', async () => {
    const services = await openConversation();
    const { speak } = services.device.speechSynthesizer;
    speak.mockImplementation(createPendingPromise);
    await takeTurn(services);
    await press('Back');
    expect(speak.mock.calls[0][1].aborted).toBe(true);
  });

  it('lets the screen sleep again', async () => {
    const { device } = await openConversation();
    expect(device.display.awakeTags.size).toBe(1);
    await press('Back');
    expect(device.display.awakeTags.size).toBe(0);
  });

  it('keeps the turns for the next visit', async () => {
    await takeTurn(await openConversation());
    await press('Back');
    await press('Conversation');
    expect(screen.getByText(FRENCH_RESULT)).toBeVisible();
  });
});

describe('the session', () => {
  it('stays one linked History entry when it is saved twice', async () => {
    const services = await openConversation();
    await takeTurn(services);
    await chooseFromMenu('Save to history');
    await takeTurn(services, 'French');
    await chooseFromMenu('Save to history');
    const entries = readStoredEntries(services);
    expect(entries).toMatchObject([
      {
        mode: 'voice',
        conversation: {
          savedAsTranslationId: entries[0].id,
          turns: [
            { side: 'A', order: 0 },
            { side: 'B', order: 1 },
          ],
        },
      },
    ]);
  });

  it('shows its turns in the History detail', async () => {
    await takeTurn(await openConversation());
    await chooseFromMenu('Save to history');
    await press('Back');
    await press(/1 turn/);
    expect(screen.getByText(FRENCH_RESULT)).toBeVisible();
    expect(getButton('Play again')).toBeVisible();
  });

  it('ends with the screen once it is saved', async () => {
    await takeTurn(await openConversation());
    await chooseFromMenu('Save to history');
    await press('Back');
    await press('Conversation');
    expect(screen.getByText('Take turns speaking')).toBeVisible();
  });

  it('is saved and replaced by a turn in other languages', async () => {
    const services = await openConversation();
    await takeTurn(services);
    await press('Translate to: French');
    await pickLanguage('German');
    await takeTurn(services);
    expect(readStoredEntries(services)).toMatchObject([
      { resultText: FRENCH_RESULT },
    ]);
    expect(screen.queryByText(FRENCH_RESULT)).toBeNull();
  });

  it('is cleared, and restored by Undo', async () => {
    await takeTurn(await openConversation());
    await chooseFromMenu('Clear conversation');
    expect(screen.queryByText(FRENCH_RESULT)).toBeNull();
    await press('Undo');
    expect(screen.getByText(FRENCH_RESULT)).toBeVisible();
  });
});
