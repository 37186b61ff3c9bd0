import { setAudioModeAsync } from 'expo-audio';

import type { AudioSessionMode } from '../../domain/audio';

/**
 * Returns a function that lets expo-audio play in the background without requesting audio focus.
 *
 * setAudioModeAsync overwrites the iOS session category and Android's call routing, so it runs at
 * most once, and only when a mode that plays music is about to be activated.
 */
export function createFilePlaybackConfigurator(): (mode: AudioSessionMode) => Promise<void> {
  let isConfigured = false;
  return async (mode) => {
    if (isConfigured || mode === 'metronome') return;
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
    isConfigured = true;
  };
}
