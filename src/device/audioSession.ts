import { setAudioModeAsync } from 'expo-audio';

/**
 * iOS mutes the default session with the silent switch, and leaves the session
 * record-only after a recording. Call this before every playback.
 */
export function enablePlayback(): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
  });
}
