import { calculateDeviationPercent } from '../cadence';
import { getRunningCadence } from './gait';
import { calculateNextCalloutM, type Workout } from './workout';

/** A cue falls due once cadence has been off by more than this percentage for CUE_DELAY_MS. */
const CUE_TOLERANCE_PERCENT = 3;
const CUE_DELAY_MS = 20_000;
const MIN_CUE_INTERVAL_MS = 120_000;
/** Speaking a callout takes at most this long, and no cue falls due meanwhile. */
const MAX_CALLOUT_DURATION_MS = 15_000;

export function updateCallout(workout: Workout): Workout {
  if (workout.distanceM < workout.nextCalloutM) return workout;
  return {
    ...workout,
    calloutCount: workout.calloutCount + 1,
    nextCalloutM: calculateNextCalloutM(workout.distanceM, workout.voiceIntervalM),
    earliestCadenceCueT: Math.max(workout.earliestCadenceCueT, workout.t + MAX_CALLOUT_DURATION_MS),
  };
}

function isRunningOffTarget(workout: Workout): boolean {
  const cadenceSpm = getRunningCadence(workout);
  if (cadenceSpm === null) return false;
  return Math.abs(calculateDeviationPercent(cadenceSpm, workout.targetBpm)) > CUE_TOLERANCE_PERCENT;
}

export function updateCadenceCue(workout: Workout): Workout {
  const { t, offTargetSinceT } = workout;
  if (!isRunningOffTarget(workout)) {
    return offTargetSinceT === null ? workout : { ...workout, offTargetSinceT: null };
  }
  if (offTargetSinceT === null) return { ...workout, offTargetSinceT: t };
  if (t - offTargetSinceT < CUE_DELAY_MS || t < workout.earliestCadenceCueT) return workout;
  return {
    ...workout,
    cadenceCueCount: workout.cadenceCueCount + 1,
    earliestCadenceCueT: t + MIN_CUE_INTERVAL_MS,
  };
}
