import { Platform } from 'react-native';
import { PlaybackNotificationManager } from 'react-native-audio-api';

import type { AudioSessionEvent, LockScreenInfo } from '../../domain/audio';
import type { Subscribe } from '../../domain/emitter';

/** Each control is set explicitly, because iOS starts with all of them and Android with none. */
const FIXED_CONTROLS = [
  ['play', true],
  ['pause', true],
  ['previousTrack', false],
  ['skipForward', false],
  ['skipBackward', false],
  ['seekTo', false],
] as const;

interface LockScreenControls {
  show: (info: LockScreenInfo) => Promise<void>;
  hide: () => Promise<void>;
  onEvent: Subscribe<AudioSessionEvent>;
}

/** Calls to `show` and `hide` must not overlap: iOS runs them on a concurrent queue without a lock. */
export function createLockScreenControls(): LockScreenControls {
  let shownInfo: LockScreenInfo | null = null;

  // iOS considers the app to be playing while the audio context renders, so it offers only Pause.
  const getPauseButtonEvent = (): AudioSessionEvent =>
    Platform.OS === 'ios' && shownInfo?.isPlaying === false ? 'remotePlay' : 'remotePause';

  return {
    async show(info) {
      const previousInfo = shownInfo;
      shownInfo = info;
      await PlaybackNotificationManager.show({
        title: info.title,
        artist: info.artist,
        // Android reads `state` and iOS reads `speed`.
        state: info.isPlaying ? 'playing' : 'paused',
        speed: info.isPlaying ? 1 : 0,
      });
      if (info.canSkip !== previousInfo?.canSkip) {
        await PlaybackNotificationManager.enableControl('nextTrack', info.canSkip);
      }
      if (previousInfo !== null) return;
      for (const [control, isEnabled] of FIXED_CONTROLS) {
        await PlaybackNotificationManager.enableControl(control, isEnabled);
      }
    },
    async hide() {
      if (shownInfo === null) return;
      shownInfo = null;
      await PlaybackNotificationManager.hide();
    },
    onEvent(listener) {
      const subscriptions = [
        PlaybackNotificationManager.addEventListener('playbackNotificationPlay', () =>
          listener('remotePlay'),
        ),
        PlaybackNotificationManager.addEventListener('playbackNotificationPause', () =>
          listener(getPauseButtonEvent()),
        ),
        PlaybackNotificationManager.addEventListener('playbackNotificationNextTrack', () =>
          listener('remoteSkip'),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
