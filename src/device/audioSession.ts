import { setAudioModeAsync } from 'expo-audio';

const PLAYBACK_MODE = { allowsRecording: false, playsInSilentMode: true };

/** Call before every playback: iOS mutes the default session with the silent switch. */
export function enablePlayback(): Promise<void> {
  return setAudioModeAsync({
    ...PLAYBACK_MODE,
    interruptionMode: 'mixWithOthers',
  });
}

/**
 * A recording leaves the iOS session record-only, in the quiet `measurement`
 * mode. expo-audio restores the default mode only together with `doNotMix`.
 */
export function resetSessionAfterRecording(): Promise<void> {
  return setAudioModeAsync({ ...PLAYBACK_MODE, interruptionMode: 'doNotMix' });
}
