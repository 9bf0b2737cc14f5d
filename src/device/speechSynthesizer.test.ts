import { setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { speechSynthesizer } from './speechSynthesizer';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  speak: jest.fn((_text, { onDone }) => onDone()),
}));

const UTTERANCE = {
  text: 'Hola',
  voice: { identifier: 'monica', language: 'es-ES' },
  rate: 1,
};

describe('speechSynthesizer', () => {
  beforeEach(() =>
    speechSynthesizer.speak(UTTERANCE, new AbortController().signal),
  );

  it("asks for a session that plays with the iPhone's silent switch on", () => {
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        playsInSilentMode: true,
        allowsRecording: false,
      }),
    );
  });

  it('names the voice, so that Android cannot substitute its default', () => {
    expect(speak).toHaveBeenCalledWith(
      'Hola',
      expect.objectContaining({ voice: 'monica' }),
    );
  });
});
