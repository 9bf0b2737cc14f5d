import { createFakeDevice } from '@/testing/createFakeDevice';
import { SpeechPlayer } from './SpeechPlayer';

const LONG_UTTERANCE = {
  text: 'Una frase. '.repeat(440).slice(0, 4_800),
  language: 'es',
};

function createPlayer() {
  const { speechSynthesizer, audioPlayer } = createFakeDevice();
  const player = new SpeechPlayer(speechSynthesizer, audioPlayer);
  const getSpokenTexts = () =>
    speechSynthesizer.speak.mock.calls.map(([utterance]) => utterance.text);
  return { player, speechSynthesizer, audioPlayer, getSpokenTexts };
}

describe('SpeechPlayer', () => {
  it('reads 4,800 characters to the end in chunks that Android accepts', async () => {
    const { player, getSpokenTexts } = createPlayer();
    await player.speak(LONG_UTTERANCE, 1);
    expect(getSpokenTexts().join('')).toBe(LONG_UTTERANCE.text);
    expect(getSpokenTexts().filter(text => text.length > 4_000)).toEqual([]);
  });

  it('cancels the rest of a long text on stop', async () => {
    const { player, speechSynthesizer, getSpokenTexts } = createPlayer();
    speechSynthesizer.speak.mockImplementation(async () => player.stop());
    expect(await player.speak(LONG_UTTERANCE, 1)).toBe('stopped');
    expect(getSpokenTexts()).toHaveLength(1);
  });

  it("prefers the device's voice to the audio clip", async () => {
    const { player, audioPlayer, getSpokenTexts } = createPlayer();
    await player.speak({ text: 'go', language: 'en', audioUrl: 'clip' }, 1);
    expect(getSpokenTexts()).toEqual(['go']);
    expect(audioPlayer.play).not.toHaveBeenCalled();
  });

  it('plays the audio clip when the device has no voice', async () => {
    const { player, speechSynthesizer, audioPlayer } = createPlayer();
    speechSynthesizer.voices = [];
    await player.speak({ text: 'go', language: 'en', audioUrl: 'clip' }, 1);
    expect(audioPlayer.play).toHaveBeenCalledWith('clip', expect.anything());
  });
});
