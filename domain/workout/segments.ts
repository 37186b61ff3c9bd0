/** Below this speed the runner is stationary: there is no pace and no moving time. */
export const MIN_MOVING_SPEED_MPS = 0.5;
/** Below this speed the runner is walking. */
export const MIN_RUNNING_SPEED_MPS = 1.5;
/** A reported or implied speed above this is a sensor error. */
export const MAX_SPEED_MPS = 10;
/** Current pace averages the speed over this window. */
const SPEED_WINDOW_MS = 10_000;

/** Longer than any delay in detecting a failed watch, so that GPS can fill in that delay. */
const SEGMENT_RETENTION_MS = 30_000;

export interface Movement {
  distanceM: number;
  movingTimeS: number;
}

export interface TimeRange {
  startT: number;
  endT: number;
}

/** What one source measured between two consecutive readings. `endT` is after `startT`. */
export interface Segment extends Movement, TimeRange {
  speedMps: number;
}

function calculateOverlapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(0, Math.min(first.endT, second.endT) - Math.max(first.startT, second.startT));
}

/** Appends `segment`, dropping the segments that it overlaps and those past their retention. */
export function appendSegment(segments: readonly Segment[], segment: Segment): Segment[] {
  const oldestT = segment.endT - SEGMENT_RETENTION_MS;
  return [...segments.filter(({ endT }) => endT > oldestT && endT <= segment.startT), segment];
}

/** Sums the movement within `range`. A segment that is partly within it counts in proportion. */
export function sumMovement(segments: readonly Segment[], range: TimeRange): Movement {
  const movement = { distanceM: 0, movingTimeS: 0 };
  for (const segment of segments) {
    if (segment.endT <= range.startT) continue;
    const fraction = calculateOverlapMs(segment, range) / (segment.endT - segment.startT);
    movement.distanceM += segment.distanceM * fraction;
    movement.movingTimeS += segment.movingTimeS * fraction;
  }
  return movement;
}

/** Returns the time-weighted mean speed over the last SPEED_WINDOW_MS of `segments`. */
export function calculateWindowSpeed(segments: readonly Segment[]): number {
  const { endT } = segments[segments.length - 1];
  const range = { startT: endT - SPEED_WINDOW_MS, endT };
  let weightedSum = 0;
  let totalMs = 0;
  for (const segment of segments) {
    const overlapMs = calculateOverlapMs(segment, range);
    weightedSum += segment.speedMps * overlapMs;
    totalMs += overlapMs;
  }
  return weightedSum / totalMs;
}
