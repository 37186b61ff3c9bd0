import { INITIAL_GPS_TRACKER, hasGpsSignal, type GpsTracker } from '../gps/gpsTracker';
import { MIN_RUNNING_SPEED_MPS, sumMovement } from './segments';
import {
  INITIAL_STEP_TRACKER,
  MAX_CADENCE_SPM,
  getStepCadence,
  type StepTracker,
} from './stepTracker';
import {
  INITIAL_WATCH_TRACKER,
  WATCH_TIMEOUT_MS,
  hasWatchSignal,
  type WatchTracker,
} from './watchTracker';

/** A watch has stalled if it reports no movement while GPS measures this much running. */
const WATCH_STALL_TIMEOUT_S = 15;

/** What each sensor has measured, and which of them supplies pace and distance. */
export interface SensorState {
  /** Monotonic time of the latest event. */
  t: number;
  /** Monotonic time at which the workout was started or restored. */
  startT: number;
  source: 'watch' | 'gps' | 'none';
  /** True until the first watch sample, or for WATCH_TIMEOUT_MS without one. */
  isSearching: boolean;
  isLocationAvailable: boolean;
  isWatchStalled: boolean;
  watch: WatchTracker;
  gps: GpsTracker;
  steps: StepTracker;
}

export type DistanceSource = 'watch' | 'gps';

export function initializeSensorState(t: number, isLocationAvailable: boolean): SensorState {
  return {
    t,
    startT: t,
    source: 'none',
    isSearching: true,
    isLocationAvailable,
    isWatchStalled: false,
    watch: INITIAL_WATCH_TRACKER,
    gps: INITIAL_GPS_TRACKER,
    steps: INITIAL_STEP_TRACKER,
  };
}

/** A stall lasts until the watch reports movement or location becomes unavailable. */
function detectWatchStall(sensors: SensorState): boolean {
  const startT = sensors.watch.stationarySinceT;
  if (startT === null || !sensors.isLocationAvailable) return false;
  if (!hasWatchSignal(sensors.watch, sensors.t)) return false;
  if (sensors.isWatchStalled) return true;
  const { distanceM, movingTimeS } = sumMovement(sensors.gps.segments, { startT, endT: sensors.t });
  return movingTimeS >= WATCH_STALL_TIMEOUT_S && distanceM / movingTimeS >= MIN_RUNNING_SPEED_MPS;
}

export function selectSource(
  sensors: SensorState,
): Pick<SensorState, 'source' | 'isSearching' | 'isWatchStalled'> {
  const isWatchStalled = detectWatchStall(sensors);
  if (hasWatchSignal(sensors.watch, sensors.t) && !isWatchStalled) {
    return { source: 'watch', isSearching: false, isWatchStalled };
  }
  const isSearching = sensors.isSearching && sensors.t - sensors.startT < WATCH_TIMEOUT_MS;
  const source = sensors.isLocationAvailable && !isSearching ? 'gps' : 'none';
  return { source, isSearching, isWatchStalled };
}

/** GPS measures during the search for a watch too, so that the first seconds of a run count. */
export function getDistanceSource({ source }: SensorState): DistanceSource {
  return source === 'watch' ? 'watch' : 'gps';
}

/**
 * Returns the earliest time from which the newly selected source may supply distance. A returning
 * watch knows only its mean speed while it was away, so it replaces no time that GPS has measured.
 */
export function getEarliestSwitchT(sensors: SensorState): number {
  const source = getDistanceSource(sensors);
  const earliestT = sensors[source].segments.at(0)?.startT ?? sensors.t;
  if (source === 'gps') return earliestT;
  return Math.max(earliestT, sensors.gps.segments.at(-1)?.endT ?? -Infinity);
}

/** Returns the mean speed over the last 10 s, or null without a signal. */
export function getCurrentSpeed({ source, watch, gps, t }: SensorState): number | null {
  if (source === 'watch') return watch.windowSpeedMps;
  return hasGpsSignal(gps, t) ? gps.windowSpeedMps : null;
}

/** Returns null unless the watch is the source and measures cadence. One that does not sends 0. */
export function getWatchCadence({ source, watch }: SensorState): number | null {
  const cadenceSpm = watch.lastSample?.cadenceSpm ?? 0;
  return source === 'watch' && cadenceSpm > 0 && cadenceSpm <= MAX_CADENCE_SPM ? cadenceSpm : null;
}

export function getCurrentCadence(sensors: SensorState): number | null {
  return getWatchCadence(sensors) ?? getStepCadence(sensors.steps, sensors.t);
}

/** Resets each tracker that has no signal, so that it does not measure across its current gap. */
export function resetStaleTrackers({
  watch,
  gps,
  t,
}: SensorState): Pick<SensorState, DistanceSource> {
  return {
    watch: hasWatchSignal(watch, t) ? watch : INITIAL_WATCH_TRACKER,
    gps: hasGpsSignal(gps, t) ? gps : INITIAL_GPS_TRACKER,
  };
}
