import { setIsAudioActiveAsync } from 'expo-audio';
import { AppState } from 'react-native';
import { AudioManager, type IOSOption } from 'react-native-audio-api';

import type { Clock } from '../../domain/clock';
import { createFilePlaybackConfigurator } from './filePlaybackMode';
import type { PlatformSession } from './platformSession';

/**
 * From iOS 17, disconnecting headphones also begins an interruption, which never ends. The library
 * drops its reason, so an interruption this close to a disconnection is taken to be that one.
 */
const DISCONNECTION_WINDOW_MS = 1000;

/** The `playback` category ignores the silent switch and continues while the phone is locked. */
function setCategoryOptions(iosOptions: IOSOption[]): void {
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default', iosOptions });
}

export function createIosSession(clock: Clock): PlatformSession {
  const configureFilePlayback = createFilePlaybackConfigurator();
  let isExclusive = false;

  return {
    async activate(mode) {
      await configureFilePlayback(mode);
      // iOS refuses to make a mixing session exclusive in the background, so it keeps mixing.
      isExclusive = mode === 'files' && (isExclusive || AppState.currentState !== 'background');
      setCategoryOptions(isExclusive ? [] : ['mixWithOthers']);
      // Never disabled again: when unobserved, the end of an interruption restarts the audio engine.
      AudioManager.observeAudioInterruptions(true);
      await AudioManager.setAudioSessionActivity(true);
    },
    async deactivate() {
      isExclusive = false;
      try {
        await AudioManager.setAudioSessionActivity(false);
      } finally {
        // expo-audio activates the session after any interruption, which must not stop other apps.
        setCategoryOptions(['mixWithOthers']);
      }
    },
    async setOthersDucked(isDucked) {
      if (isExclusive) return;
      setCategoryOptions(isDucked ? ['mixWithOthers', 'duckOthers'] : ['mixWithOthers']);
      if (!isDucked) return;
      // Ducking starts on activation. The first call resolves once the options are applied, but
      // skips a session that is already active. The second always activates.
      await AudioManager.setAudioSessionActivity(true);
      await setIsAudioActiveAsync(true);
    },
    // iOS gives the lock screen only to a session that does not mix.
    canShowLockScreenInfo: () => isExclusive,
    onEvent(listener) {
      let interruptionMs: number | null = null;
      let disconnectionMs = -Infinity;

      function handleConnection(): void {
        listener('headphonesConnected');
        if (interruptionMs === null) return;
        if (Math.abs(interruptionMs - disconnectionMs) <= DISCONNECTION_WINDOW_MS) {
          listener('interruptionEnded');
        }
      }

      const subscriptions = [
        AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) => {
          interruptionMs = type === 'began' ? clock.getMonotonicMs() : null;
          if (type === 'began') listener('interruptionBegan');
          else if (shouldResume) listener('interruptionEnded');
        }),
        AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
          if (reason === 'NewDeviceAvailable') handleConnection();
          if (reason !== 'OldDeviceUnavailable') return;
          disconnectionMs = clock.getMonotonicMs();
          listener('headphonesDisconnected');
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
