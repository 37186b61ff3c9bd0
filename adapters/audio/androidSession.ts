import { AudioManager } from 'react-native-audio-api';

import type { AudioSessionEvent } from '../../domain/audio';
import type { Clock } from '../../domain/clock';
import type { Subscribe } from '../../domain/emitter';
import { loadSystemAudioModule } from '../../modules/system-audio/systemAudioModule';
import { createFilePlaybackConfigurator } from './filePlaybackMode';
import type { PlatformSession } from './platformSession';

/** Values of android.media.AudioManager.MODE_*. Every mode except `normal` is some kind of call. */
const AUDIO_MODES = { normal: 0, ringtone: 1, inCall: 2 };

/** Values of android.media.AudioDeviceInfo.TYPE_*. Bluetooth SCO is absent: watches use it too. */
const HEADPHONE_DEVICE_TYPES = Object.values({
  wiredHeadset: 3,
  wiredHeadphones: 4,
  bluetoothA2dp: 8,
  usbDevice: 11,
  usbHeadset: 22,
  hearingAid: 23,
  bleHeadset: 26,
});

/** Keyed by android.view.KeyEvent.KEYCODE_MEDIA_NEXT, _PLAY and _PAUSE. */
const EVENTS_BY_KEY_CODE = new Map<number, AudioSessionEvent>([
  [87, 'remoteSkip'],
  [126, 'remotePlay'],
  [127, 'remotePause'],
]);

export function createAndroidSession(clock: Clock): PlatformSession {
  const systemAudio = loadSystemAudioModule();
  const configureFilePlayback = createFilePlaybackConfigurator();
  let isExclusive = false;
  let isFocusLost = false;

  const isInCall = (): boolean => systemAudio.getAudioMode() !== AUDIO_MODES.normal;
  const hasHeadphones = (): boolean =>
    systemAudio.getOutputDeviceTypes().some((type) => HEADPHONE_DEVICE_TYPES.includes(type));

  const onInterruption: Subscribe<AudioSessionEvent> = (listener) => {
    let wasInCall = isInCall();
    // Without audio focus no event announces a call, so the audio mode is polled.
    const unsubscribeTick = clock.onTick(() => {
      if (isInCall() === wasInCall) return;
      wasInCall = !wasInCall;
      if (wasInCall) listener('interruptionBegan');
      else if (!isFocusLost) listener('interruptionEnded');
    });
    const subscription = AudioManager.addSystemEventListener('interruption', (event) => {
      // Focus that is held only for a callout is abandoned before its loss could end.
      if (!isExclusive) return;
      isFocusLost = event.type === 'began';
      if (isFocusLost) listener('interruptionBegan');
      else if (event.shouldResume && !wasInCall) listener('interruptionEnded');
    });
    return () => {
      unsubscribeTick();
      subscription.remove();
    };
  };

  const onHeadphonesChange: Subscribe<AudioSessionEvent> = (listener) => {
    let hadHeadphones = hasHeadphones();
    const unsubscribeTick = clock.onTick(() => {
      if (hasHeadphones() === hadHeadphones) return;
      hadHeadphones = !hadHeadphones;
      listener(hadHeadphones ? 'headphonesConnected' : 'headphonesDisconnected');
    });
    // This broadcast precedes the switch to the speaker, but Android omits it during a call.
    const subscription = systemAudio.addListener('onBecomingNoisy', () =>
      listener('headphonesDisconnected'),
    );
    return () => {
      unsubscribeTick();
      subscription.remove();
    };
  };

  const onNotificationButton: Subscribe<AudioSessionEvent> = (listener) => {
    const subscription = systemAudio.addListener('onNotificationButton', ({ keyCode }) => {
      const event = EVENTS_BY_KEY_CODE.get(keyCode);
      if (event !== undefined) listener(event);
    });
    return () => subscription.remove();
  };

  return {
    async activate(mode) {
      // react-native-audio-api discards the result of a focus request, which a phone call denies.
      const audioMode = systemAudio.getAudioMode();
      if (audioMode === AUDIO_MODES.ringtone || audioMode === AUDIO_MODES.inCall) {
        throw new Error(`Cannot activate audio during a phone call, audioMode is ${audioMode}`);
      }
      await configureFilePlayback(mode);
      isExclusive = mode === 'files';
      isFocusLost = false;
      AudioManager.observeAudioInterruptions(isExclusive ? 'gain' : false);
    },
    deactivate() {
      isExclusive = false;
      isFocusLost = false;
      AudioManager.observeAudioInterruptions(false);
    },
    setOthersDucked(isDucked) {
      if (isExclusive) return;
      AudioManager.observeAudioInterruptions(isDucked ? 'gainTransientMayDuck' : false);
    },
    // The notification carries the foreground service, which every mode needs.
    canShowLockScreenInfo: () => true,
    onEvent(listener) {
      const unsubscribes = [onHeadphonesChange, onInterruption, onNotificationButton].map(
        (subscribe) => subscribe(listener),
      );
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
