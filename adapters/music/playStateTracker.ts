import type { TrackPlayerEvent } from '../../domain/music';

interface PlayStateTracker {
  /** Records a play or pause command that the app sent to the native player. */
  recordCommand: (isPlaying: boolean) => void;
  /** Records the native player's state, and emits an event if the system changed it. */
  recordState: (isPlaying: boolean) => void;
  isPlayingExpected: () => boolean;
  /** Returns whether the native player has yet to report the state of the last command. */
  isCommandPending: () => boolean;
}

/** Tells a pause or resume by the system from a native player that lags behind a command. */
export function createPlayStateTracker(emit: (event: TrackPlayerEvent) => void): PlayStateTracker {
  let isPlayingExpected = false;
  let isCommandPending = false;

  return {
    recordCommand(isPlaying) {
      isCommandPending ||= isPlaying !== isPlayingExpected;
      isPlayingExpected = isPlaying;
    },
    recordState(isPlaying) {
      if (isPlaying === isPlayingExpected) {
        isCommandPending = false;
      } else if (!isCommandPending) {
        isPlayingExpected = isPlaying;
        emit(isPlaying ? 'resumed' : 'paused');
      }
    },
    isPlayingExpected: () => isPlayingExpected,
    isCommandPending: () => isCommandPending,
  };
}
