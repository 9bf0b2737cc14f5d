import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createSpeech } from '@/audio/testing/signals';

const SETTLE_PASS_COUNT = 4;

/** Advances the clock, then lets the renders and requests that follow finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let pass = 0; pass < SETTLE_PASS_COUNT; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(5));
  }
}

/** Runs an event from outside React, such as a change of connection. */
export async function emitEvent(emit: () => void) {
  act(() => void emit());
  await advanceTime();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function translateOnHome(text: string) {
  await enterText('Text to translate', text);
  await press('Translate');
}

/** Chooses a language in the picker that is open. */
export async function pickLanguage(name: string) {
  await enterText('Search languages', name);
  await press(new RegExp(`^${name}`), 'radio');
}

/** Feeds the open microphone, then taps the stop button. */
export async function speakAndStop(microphone, buffers = createSpeech(1_000)) {
  await emitEvent(() => microphone.emit(buffers));
  await press(/Tap to stop and translate/);
  await advanceTime(1_000);
}
