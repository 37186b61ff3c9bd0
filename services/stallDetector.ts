import type { Clock } from '../domain/clock';

/** A track that takes this long to load, or stops advancing for this long, has failed. */
const STALL_TIMEOUT_MS = 10_000;

interface StallDetector {
  reset: () => void;
  /** `positionS` is null while the track is loading. */
  checkPosition: (positionS: number | null) => 'advanced' | 'waiting' | 'stalled';
}

export function createStallDetector(clock: Clock): StallDetector {
  let lastProgressMs = 0;
  let previousPositionS: number | null = null;
  return {
    reset() {
      lastProgressMs = clock.getMonotonicMs();
      previousPositionS = null;
    },
    checkPosition(positionS) {
      const hasAdvanced = previousPositionS !== null && positionS !== previousPositionS;
      previousPositionS = positionS;
      if (hasAdvanced) {
        lastProgressMs = clock.getMonotonicMs();
        return 'advanced';
      }
      return clock.getMonotonicMs() - lastProgressMs >= STALL_TIMEOUT_MS ? 'stalled' : 'waiting';
    },
  };
}
