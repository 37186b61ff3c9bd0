import { sumMovement, type Movement, type Segment, type TimeRange } from './segments';
import type { DistanceSource } from './sensorState';

/** Bounds the ranges that are left waiting for a source that never reports again. */
const MAX_PENDING_RANGE_COUNT = 8;

/**
 * Unpaused time whose movement `source` has yet to supply. Ranges never overlap, so a metre counts
 * once however late it is reported and however often the source changes. The range in progress is
 * open: its `endT` is Infinity.
 */
export interface PendingRange extends TimeRange {
  source: DistanceSource;
}

function pruneRanges(ranges: readonly PendingRange[]): PendingRange[] {
  return ranges.filter(({ startT, endT }) => startT < endT).slice(-MAX_PENDING_RANGE_COUNT);
}

export function openRange(
  ranges: readonly PendingRange[],
  source: DistanceSource,
  startT: number,
): PendingRange[] {
  return pruneRanges([...ranges, { source, startT, endT: Infinity }]);
}

export function closeRange(ranges: readonly PendingRange[], endT: number): PendingRange[] {
  return pruneRanges(ranges.map((range) => ({ ...range, endT: Math.min(range.endT, endT) })));
}

/** Gives `source` all pending time from `switchT` on. Earlier time keeps its source. */
export function reassignRanges(
  ranges: readonly PendingRange[],
  source: DistanceSource,
  switchT: number,
): PendingRange[] {
  return pruneRanges(
    ranges.flatMap((range) => [
      { ...range, endT: Math.min(range.endT, switchT) },
      { source, startT: Math.max(range.startT, switchT), endT: range.endT },
    ]),
  );
}

/**
 * Returns the movement that `segments` supply to the ranges of `source`, and the ranges that remain.
 * Time without movement stays pending, so that GPS can still supply it if the watch has stalled.
 */
export function consumeRanges(
  ranges: readonly PendingRange[],
  source: DistanceSource,
  segments: readonly Segment[],
): Movement & { pendingRanges: PendingRange[] } {
  const measuredUntilT = segments.at(-1)?.endT ?? -Infinity;
  const result = { distanceM: 0, movingTimeS: 0, pendingRanges: [] as PendingRange[] };
  for (const range of ranges) {
    if (range.source !== source) {
      result.pendingRanges.push(range);
      continue;
    }
    const { distanceM, movingTimeS } = sumMovement(segments, range);
    result.distanceM += distanceM;
    result.movingTimeS += movingTimeS;
    if (measuredUntilT >= range.endT) continue;
    const hasMoved = distanceM > 0 || movingTimeS > 0;
    result.pendingRanges.push(hasMoved ? { ...range, startT: measuredUntilT } : range);
  }
  return result;
}
