import type { LocationFix } from '../sensors';
import {
  MAX_SPEED_MPS,
  appendSegment,
  calculateWindowSpeed,
  type Segment,
} from '../workout/segments';
import { createGapSegment, extendPath, startPath, type PathEstimate } from './pathEstimate';
import { addScaled, getDisplacement, getLength, type Vector } from './vector';

/** A fix that reports a worse accuracy is discarded. */
const MAX_ACCURACY_M = 30;
/** After this long without an accepted fix there is no current pace, and the time is a gap. */
const GPS_TIMEOUT_MS = 10_000;
/** A receiver's position can be far off for this long after it regains the signal. */
const REACQUISITION_MS = 5000;
/** Position noise can put a fix this far from where the filter predicts it. */
const INNOVATION_GATE_M = 15;
/** A sharp turn widens that gate by this much for each second since the last accepted fix. */
const INNOVATION_GATE_GROWTH_MPS = 2;

export interface GpsTracker {
  path: PathEstimate | null;
  /** A fix since the last accepted one that was discarded as a jump. */
  outlier: LocationFix | null;
  segments: readonly Segment[];
  windowSpeedMps: number | null;
}

export const INITIAL_GPS_TRACKER: GpsTracker = {
  path: null,
  outlier: null,
  segments: [],
  windowSpeedMps: null,
};

export function hasGpsSignal({ path }: GpsTracker, t: number): boolean {
  return path !== null && t - path.lastFix.t < GPS_TIMEOUT_MS;
}

function isFixValid({ latitude, longitude, accuracyM }: LocationFix): boolean {
  const isAccurate = accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M);
  return isAccurate && Math.abs(latitude) < 90 && Math.abs(longitude) <= 180;
}

/** Returns null if the implied speed exceeds MAX_SPEED_MPS. */
function getPlausibleDisplacement(from: LocationFix, to: LocationFix): Vector | null {
  const displacement = getDisplacement(from, to);
  return getLength(displacement) <= (MAX_SPEED_MPS * (to.t - from.t)) / 1000 ? displacement : null;
}

/** Returns how far `displacement` is from the filter's prediction for the time of `fix`. */
function getInnovationM(path: PathEstimate, fix: LocationFix, displacement: Vector | null): number {
  if (!displacement) return Infinity;
  const durationS = (fix.t - path.lastFix.t) / 1000;
  return getLength(addScaled(displacement, path.filter.velocity, -durationS));
}

/**
 * Returns the runner's displacement since the last accepted fix, or null if `fix` is a jump. A fix
 * that continues from the preceding outlier shares its offset, so the displacement between the two
 * is real, and the predicted motion replaces the jump itself.
 */
function measureDisplacement(
  path: PathEstimate,
  outlier: LocationFix | null,
  fix: LocationFix,
): Vector | null {
  const { lastFix, filter } = path;
  const gateM = INNOVATION_GATE_M + (INNOVATION_GATE_GROWTH_MPS * (fix.t - lastFix.t)) / 1000;
  const displacement = getPlausibleDisplacement(lastFix, fix);
  const innovationM = getInnovationM(path, fix, displacement);

  const sinceOutlier = outlier && getPlausibleDisplacement(outlier, fix);
  if (sinceOutlier && innovationM > INNOVATION_GATE_M) {
    const withoutJump = addScaled(sinceOutlier, filter.velocity, (outlier.t - lastFix.t) / 1000);
    if (getInnovationM(path, fix, withoutJump) < Math.min(innovationM, gateM)) return withoutJump;
  }
  return innovationM <= gateM ? displacement : null;
}

function acceptSegment(tracker: GpsTracker, path: PathEstimate, segment: Segment): GpsTracker {
  const segments = appendSegment(tracker.segments, segment);
  return { path, outlier: null, segments, windowSpeedMps: calculateWindowSpeed(segments) };
}

/**
 * The first fix after a gap is accepted if it is where the filter predicts. Otherwise it is held as
 * an outlier for REACQUISITION_MS. The gap is not counted if it starts at a single unconfirmed fix,
 * which may be a cached one, or if the runner cannot have covered it.
 */
function addFixAfterGap(tracker: GpsTracker, path: PathEstimate, fix: LocationFix): GpsTracker {
  const { outlier, segments } = tracker;
  const acceptGapFrom = (origin: PathEstimate): GpsTracker =>
    acceptSegment(tracker, startPath(fix, path.noise), createGapSegment(origin, fix));

  const displacement = segments.length > 0 ? getPlausibleDisplacement(path.lastFix, fix) : null;
  if (getInnovationM(path, fix, displacement) <= INNOVATION_GATE_M) return acceptGapFrom(path);
  if (!outlier) return { ...tracker, outlier: fix };
  if (fix.t - outlier.t < REACQUISITION_MS) return tracker;
  if (displacement) return acceptGapFrom(path);
  if (getPlausibleDisplacement(outlier, fix)) return acceptGapFrom(startPath(outlier));
  return { ...tracker, outlier: fix };
}

/** Ignores a fix that is inaccurate, repeated or out of order. */
export function addLocationFix(tracker: GpsTracker, fix: LocationFix): GpsTracker {
  const { path, outlier } = tracker;
  if (!isFixValid(fix)) return tracker;
  if (!path) return { ...tracker, path: startPath(fix) };
  if (fix.t <= (outlier ?? path.lastFix).t) return tracker;
  if (!hasGpsSignal(tracker, fix.t)) return addFixAfterGap(tracker, path, fix);

  const displacement = measureDisplacement(path, outlier, fix);
  if (!displacement) return { ...tracker, outlier: fix };
  const extension = extendPath(path, fix, displacement);
  return acceptSegment(tracker, extension.path, extension.segment);
}
