import { findMedian } from '../numbers';
import { clampTargetBpm } from '../settings';
import { getRunningCadence } from './gait';
import { openRange, type PendingRange } from './pendingRanges';
import { EMPTY_RECORDING, type Recording } from './recording';
import { getWatchCadence, initializeSensorState, type SensorState } from './sensorState';
import { calculateStepCadenceSince } from './stepTracker';
import { calculateAveragePace } from './totals';

/** "Match my cadence" considers this much time, and needs MIN_MATCHING_DURATION_S of running. */
export const RECENT_CADENCE_WINDOW_S = 30;
const MIN_MATCHING_DURATION_S = 10;

export interface Workout extends SensorState {
  id: string;
  state: 'acquiring' | 'running' | 'paused' | 'finished';
  startedAt: string;
  elapsedS: number;
  distanceM: number;
  movingTimeS: number;
  currentPaceSPerKm: number | null;
  avgPaceSPerKm: number | null;
  cadenceSpm: number | null;
  targetBpm: number;
  voiceIntervalM: number;
  nextCalloutM: number;
  /** Increases by one when the callout for `nextCalloutM - voiceIntervalM` falls due. */
  calloutCount: number;
  /** Increases by one when a spoken cadence cue falls due. */
  cadenceCueCount: number;

  // The remaining fields are internal to domain/workout.
  recording: Recording;
  pendingRanges: readonly PendingRange[];
  /** The cadence in each of the latest seconds of elapsed time; null while not running. */
  recentCadencesSpm: readonly (number | null)[];
  /** Time since which the runner has been running off target; null while on target. */
  offTargetSinceT: number | null;
  /** No cadence cue falls due before this time. */
  earliestCadenceCueT: number;
}

interface WorkoutOptions {
  id: string;
  startedAt: string;
  t: number;
  targetBpm: number;
  voiceIntervalM: number;
  isLocationAvailable: boolean;
}

/** Returns the first multiple of `voiceIntervalM` above `distanceM`. */
export function calculateNextCalloutM(distanceM: number, voiceIntervalM: number): number {
  return (Math.floor(distanceM / voiceIntervalM) + 1) * voiceIntervalM;
}

export function getTotalReadouts({
  totals,
}: Recording): Pick<Workout, 'elapsedS' | 'distanceM' | 'movingTimeS' | 'avgPaceSPerKm'> {
  const { elapsedS, distanceM, movingTimeS } = totals;
  return { elapsedS, distanceM, movingTimeS, avgPaceSPerKm: calculateAveragePace(totals) };
}

export function initializeWorkout(
  { id, startedAt, t, targetBpm, voiceIntervalM, isLocationAvailable }: WorkoutOptions,
  recording: Recording = EMPTY_RECORDING,
): Workout {
  return {
    ...initializeSensorState(t, isLocationAvailable),
    ...getTotalReadouts(recording),
    id,
    state: 'acquiring',
    startedAt,
    currentPaceSPerKm: null,
    cadenceSpm: null,
    targetBpm,
    voiceIntervalM,
    nextCalloutM: calculateNextCalloutM(recording.totals.distanceM, voiceIntervalM),
    calloutCount: 0,
    cadenceCueCount: 0,
    recording,
    pendingRanges: openRange([], 'gps', t),
    recentCadencesSpm: [],
    offTargetSinceT: null,
    earliestCadenceCueT: t,
  };
}

export function getSourceStatus(workout: Workout): 'searching' | 'watch' | 'gps' | 'none' {
  return workout.isSearching ? 'searching' : workout.source;
}

/**
 * Returns the target nearest to the runner's cadence over the last 30 s, or null if too little of
 * that time was spent running. The median ignores the transition into or out of a walk.
 */
export function getMatchingTargetBpm(workout: Workout): number | null {
  const cadencesSpm = workout.recentCadencesSpm.filter((cadenceSpm) => cadenceSpm !== null);
  if (cadencesSpm.length < MIN_MATCHING_DURATION_S) return null;

  // Each pedometer cadence is already a long average, so their median would reflect older steps.
  const isPedometerRun = getWatchCadence(workout) === null && getRunningCadence(workout) !== null;
  const startT = workout.t - RECENT_CADENCE_WINDOW_S * 1000;
  const stepCadenceSpm = isPedometerRun ? calculateStepCadenceSince(workout.steps, startT) : null;
  return clampTargetBpm(stepCadenceSpm ?? findMedian(cadencesSpm));
}
