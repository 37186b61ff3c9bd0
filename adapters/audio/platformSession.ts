import type { AudioSessionEvent, AudioSessionMode } from '../../domain/audio';
import type { Subscribe } from '../../domain/emitter';

/** The part of AudioSession that differs between iOS and Android. Calls never overlap. */
export interface PlatformSession {
  activate: (mode: AudioSessionMode) => Promise<void>;
  deactivate: () => Promise<void> | void;
  setOthersDucked: (isDucked: boolean) => Promise<void> | void;
  canShowLockScreenInfo: () => boolean;
  onEvent: Subscribe<AudioSessionEvent>;
}
