const MAX_TAP_COUNT = 8;
const MAX_TAP_GAP_MS = 2000;

/** Returns the last 8 tap times, including `t`. A gap of over 2 s starts a new series. */
export function addTap(tapTimesMs: readonly number[], t: number): number[] {
  const previousTapMs = tapTimesMs.at(-1) ?? t;
  return t - previousTapMs > MAX_TAP_GAP_MS ? [t] : [...tapTimesMs, t].slice(-MAX_TAP_COUNT);
}

/** Returns the BPM of a song that was tapped while playing at `playbackRate`. */
export function calculateTappedBpm(
  tapTimesMs: readonly number[],
  playbackRate: number,
): number | null {
  const intervalCount = tapTimesMs.length - 1;
  const durationMs = tapTimesMs[intervalCount] - tapTimesMs[0];
  return durationMs > 0 ? (60_000 * intervalCount) / durationMs / playbackRate : null;
}
