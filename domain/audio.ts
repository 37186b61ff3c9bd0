import type { Subscribe } from './emitter';

export const CLICK_SOUNDS = ['click', 'woodblock', 'beep'] as const;

export type ClickSound = (typeof CLICK_SOUNDS)[number];

export interface ClickEngine {
  start: (bpm: number) => void;
  /** Takes effect on the next beat. Has no effect while stopped. */
  setBpm: (bpm: number) => void;
  setVolume: (volume: number) => void;
  setSound: (sound: ClickSound) => void;
  stop: () => void;
  /** Returns the elapsed fraction of the current beat, from 0 to 1, or null while stopped. */
  getBeatPhase: () => number | null;
}

/**
 * `files` holds the session (iOS) or audio focus (Android). `subscription` and `metronome` mix with
 * other audio: the system music player in the first case, any other app in the second.
 */
export type AudioSessionMode = 'files' | 'subscription' | 'metronome';

/** `interruptionEnded` is emitted only when the system allows sound to resume. */
export type AudioSessionEvent =
  | 'interruptionBegan'
  | 'interruptionEnded'
  | 'headphonesDisconnected'
  | 'headphonesConnected'
  | 'remotePause'
  | 'remotePlay'
  | 'remoteSkip';

export interface LockScreenInfo {
  title: string;
  artist: string;
  isPlaying: boolean;
  canSkip: boolean;
}

export interface AudioSession {
  /**
   * Activates the session and keeps the audio context rendering until `release`. Calling it again
   * changes the mode or reclaims the session after an interruption. Rejects if the system refuses.
   */
  activate: (mode: AudioSessionMode) => Promise<void>;
  /** Releases the session, audio focus, the lock-screen controls and the foreground service. */
  release: () => void;
  /** Lowers or restores audio whose volume the app cannot set: Apple Music and other apps. */
  setOthersDucked: (isDucked: boolean) => void;
  /** Shows or updates the lock-screen controls. On Android this starts the foreground service. */
  showLockScreenInfo: (info: LockScreenInfo) => void;
  onEvent: Subscribe<AudioSessionEvent>;
}

export interface SpeechEngine {
  /** Resolves when speech ends or is stopped, and rejects on an error. It may never settle. */
  speak: (text: string, languageTag: string) => Promise<void>;
  stop: () => void;
}

export interface AudioDecoder {
  /** Decodes the whole file at `uri` to `sampleRate` and returns one array per channel. */
  decodeFile: (uri: string, sampleRate: number) => Promise<Float32Array[]>;
}
