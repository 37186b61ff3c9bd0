import type { SensorSample } from '../sensors';
import {
  MAX_SPEED_MPS,
  MIN_MOVING_SPEED_MPS,
  appendSegment,
  calculateWindowSpeed,
  type Segment,
} from './segments';

/** The watch is lost after this long without a valid sample. */
export const WATCH_TIMEOUT_MS = 5000;

/** A watch can update its total less often than it sends it, so a step may be this much longer. */
const TOTAL_STEP_TOLERANCE_M = 20;

export interface WatchTracker {
  lastSample: SensorSample | null;
  segments: readonly Segment[];
  windowSpeedMps: number | null;
  /** Time of the first of the latest consecutive samples without movement. Null while moving. */
  stationarySinceT: number | null;
}

export const INITIAL_WATCH_TRACKER: WatchTracker = {
  lastSample: null,
  segments: [],
  windowSpeedMps: null,
  stationarySinceT: null,
};

export function hasWatchSignal({ lastSample }: WatchTracker, t: number): boolean {
  return lastSample !== null && t - lastSample.t < WATCH_TIMEOUT_MS;
}

/** Returns null if either total is missing, or if the total was reset or jumped. */
function createSegmentFromTotals(previous: SensorSample, sample: SensorSample): Segment | null {
  if (previous.distanceM === null || sample.distanceM === null) return null;
  const distanceM = sample.distanceM - previous.distanceM;
  const durationS = (sample.t - previous.t) / 1000;
  const isPlausible =
    distanceM >= 0 && distanceM <= MAX_SPEED_MPS * durationS + TOTAL_STEP_TOLERANCE_M;
  if (!isPlausible) return null;

  const isSignalGap = sample.t - previous.t >= WATCH_TIMEOUT_MS;
  const meanSpeedMps = isSignalGap ? distanceM / durationS : sample.speedMps;
  const movingTimeS = meanSpeedMps >= MIN_MOVING_SPEED_MPS ? durationS : 0;
  return { startT: previous.t, endT: sample.t, distanceM, movingTimeS, speedMps: sample.speedMps };
}

/** Assumes that the speed of `sample` has held since `previous`, for at most WATCH_TIMEOUT_MS. */
function createSegmentFromSpeed(previous: SensorSample | null, sample: SensorSample): Segment {
  const { t: endT, speedMps } = sample;
  const startT = Math.max(previous?.t ?? -Infinity, endT - WATCH_TIMEOUT_MS);
  const movingTimeS = speedMps >= MIN_MOVING_SPEED_MPS ? (endT - startT) / 1000 : 0;
  return { startT, endT, distanceM: speedMps * movingTimeS, movingTimeS, speedMps };
}

/** Ignores a sample that is repeated, out of order, or has a speed outside 0 to MAX_SPEED_MPS. */
export function addWatchSample(tracker: WatchTracker, sample: SensorSample): WatchTracker {
  const { lastSample } = tracker;
  const isSpeedValid = sample.speedMps >= 0 && sample.speedMps <= MAX_SPEED_MPS;
  if (!isSpeedValid || (lastSample && sample.t <= lastSample.t)) return tracker;

  const segment =
    (lastSample && createSegmentFromTotals(lastSample, sample)) ??
    createSegmentFromSpeed(lastSample, sample);
  const previous = hasWatchSignal(tracker, sample.t) ? tracker : INITIAL_WATCH_TRACKER;
  const segments = appendSegment(previous.segments, segment);
  const isMoving = sample.speedMps >= MIN_MOVING_SPEED_MPS;
  return {
    lastSample: sample,
    segments,
    windowSpeedMps: calculateWindowSpeed(segments),
    stationarySinceT: isMoving ? null : (previous.stationarySinceT ?? sample.t),
  };
}
