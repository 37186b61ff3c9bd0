import { Platform } from 'react-native';

import type { AudioSession, AudioSessionEvent, LockScreenInfo } from '../../domain/audio';
import type { Clock } from '../../domain/clock';
import { createEmitter, type Unsubscribe } from '../../domain/emitter';
import { createOperationQueue } from '../../domain/operationQueue';
import { ignoreRejection } from '../ignoreRejection';
import { createAndroidSession } from './androidSession';
import type { AudioOutput } from './audioOutput';
import { createIosSession } from './iosSession';
import { createLockScreenControls } from './lockScreenControls';

type Operation = () => Promise<void> | void;

export function createAudioSession(output: AudioOutput, clock: Clock): AudioSession {
  const platformSession =
    Platform.OS === 'ios' ? createIosSession(clock) : createAndroidSession(clock);
  const lockScreen = createLockScreenControls();
  const events = createEmitter<AudioSessionEvent>();
  // Natively these calls use separate threads, so they would not otherwise keep their order.
  const enqueueOperation = createOperationQueue();
  let isOpen = false;
  let unsubscribes: Unsubscribe[] = [];
  let lockScreenInfo: LockScreenInfo | null = null;

  function enqueueIfOpen(operation: Operation): void {
    if (isOpen) ignoreRejection(enqueueOperation(operation));
  }

  function updateLockScreen(): void {
    const info = lockScreenInfo;
    enqueueIfOpen(() =>
      info !== null && platformSession.canShowLockScreenInfo()
        ? lockScreen.show(info)
        : lockScreen.hide(),
    );
  }

  return {
    activate(mode) {
      // Events are observed even if activation fails, so that the end of a call is reported.
      if (!isOpen) {
        isOpen = true;
        unsubscribes = [platformSession.onEvent(events.emit), lockScreen.onEvent(events.emit)];
      }
      const activation = enqueueOperation(async () => {
        await platformSession.activate(mode);
        await output.open();
      });
      updateLockScreen();
      return activation;
    },
    release() {
      lockScreenInfo = null;
      updateLockScreen();
      // iOS reports an error when a session that is still rendering is deactivated.
      enqueueIfOpen(() => output.close());
      enqueueIfOpen(() => platformSession.deactivate());
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      unsubscribes = [];
      isOpen = false;
    },
    setOthersDucked(isDucked) {
      enqueueIfOpen(() => platformSession.setOthersDucked(isDucked));
    },
    showLockScreenInfo(info) {
      lockScreenInfo = info;
      updateLockScreen();
    },
    onEvent: events.subscribe,
  };
}
