import type {
  AudioSession,
  AudioSessionEvent,
  AudioSessionMode,
  LockScreenInfo,
} from '../../domain/audio';
import { createEmitter } from '../../domain/emitter';

export class FakeAudioSession implements AudioSession {
  /** Null while released. */
  mode: AudioSessionMode | null = null;
  lockScreenInfo: LockScreenInfo | null = null;
  areOthersDucked = false;
  readonly events = createEmitter<AudioSessionEvent>();
  readonly onEvent = this.events.subscribe;

  activate(mode: AudioSessionMode): Promise<void> {
    this.mode = mode;
    return Promise.resolve();
  }

  release(): void {
    this.mode = null;
    this.lockScreenInfo = null;
  }

  setOthersDucked(isDucked: boolean): void {
    this.areOthersDucked = isDucked;
  }

  showLockScreenInfo(info: LockScreenInfo): void {
    this.lockScreenInfo = info;
  }
}
