import { getDistance } from 'geolib';
import type { LocationFix } from '../sensors';
import {
  MAX_SPEED_MPS,
  MIN_MOVING_SPEED_MPS,
  SPEED_WINDOW_MS,
  appendSegment,
  calculateWindowSpeed,
  type Segment,
} from '../workout/segments';

const MAX_ACCURACY_M = 30;
/** geolib rounds distances to whole metres by default. */
const DISTANCE_RESOLUTION_M = 0.001;

export interface GpsTracker {
  lastFix: LocationFix | null;
  segments: readonly Segment[];
  windowSpeedMps: number | null;
}

export const INITIAL_GPS_TRACKER: GpsTracker = {
  lastFix: null,
  segments: [],
  windowSpeedMps: null,
};

export function hasGpsSignal({ lastFix }: GpsTracker, t: number): boolean {
  return lastFix !== null && t - lastFix.t < SPEED_WINDOW_MS;
}

function isFixValid({ latitude, longitude, accuracyM }: LocationFix): boolean {
  const isAccurate = accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M);
  return isAccurate && Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
}

export function addLocationFix(tracker: GpsTracker, fix: LocationFix): GpsTracker {
  const { lastFix } = tracker;
  if (!isFixValid(fix) || (lastFix && fix.t <= lastFix.t)) return tracker;
  if (!lastFix) return { ...tracker, lastFix: fix };
  const distanceM = getDistance(lastFix, fix, DISTANCE_RESOLUTION_M);
  const durationS = (fix.t - lastFix.t) / 1000;
  const speedMps = distanceM / durationS;
  if (speedMps > MAX_SPEED_MPS) {
    return tracker.segments.length === 0 ? { ...tracker, lastFix: fix } : tracker;
  }
  const movingTimeS = speedMps >= MIN_MOVING_SPEED_MPS ? durationS : 0;
  const segment = { startT: lastFix.t, endT: fix.t, distanceM, movingTimeS, speedMps };
  const segments = appendSegment(tracker.segments, segment);
  return { lastFix: fix, segments, windowSpeedMps: calculateWindowSpeed(segments) };
}
