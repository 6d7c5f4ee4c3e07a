// Who may make sound. One player at a time, and none while the app is away or locked.
import { setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';

let pauseCurrent: (() => void) | null = null;

export function silence(): void {
  const pause = pauseCurrent;
  pauseCurrent = null;
  pause?.();
}

/** Pauses whatever else is playing. Call the result before the player is released. */
export function claimSpeaker(pause: () => void): () => void {
  if (pauseCurrent !== pause) silence();
  pauseCurrent = pause;
  return () => {
    if (pauseCurrent === pause) pauseCurrent = null;
  };
}

/** iOS resets omitted fields, and refuses recording without silent-mode playback. */
export function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, allowsRecording: mode === 'recording' });
}

// Left alone, playback resumes by itself when the app comes back, even behind the lock.
AppState.addEventListener('change', (state) => {
  if (state === 'background') silence();
});
