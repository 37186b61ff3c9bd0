import { getCadenceStatus } from '../cadence';
import { getMovingCadence, getRunningCadence } from './gait';
import { addToRecording } from './recording';
import type { Totals } from './totals';
import { RECENT_CADENCE_WINDOW_S, type Workout } from './workout';

function calculateIncrement(workout: Workout, durationS: number): Partial<Totals> {
  const beatCount = (workout.targetBpm * durationS) / 60;
  const cadenceSpm = getMovingCadence(workout);
  if (cadenceSpm === null) return { elapsedS: durationS, beatCount };
  return {
    elapsedS: durationS,
    beatCount,
    cadenceTimeS: durationS,
    cadenceInRangeTimeS: getCadenceStatus(cadenceSpm, workout.targetBpm) === 'on' ? durationS : 0,
    stepCount: (cadenceSpm * durationS) / 60,
  };
}

/** Appends the running cadence once for each whole second that passes until `elapsedS`. */
function sampleRecentCadences(workout: Workout, elapsedS: number): Workout['recentCadencesSpm'] {
  const secondCount = Math.floor(elapsedS) - Math.floor(workout.recording.totals.elapsedS);
  if (secondCount === 0) return workout.recentCadencesSpm;
  const samples = new Array<number | null>(Math.min(secondCount, RECENT_CADENCE_WINDOW_S));
  samples.fill(getRunningCadence(workout));
  return [...workout.recentCadencesSpm, ...samples].slice(-RECENT_CADENCE_WINDOW_S);
}

/** Records the time until `t` at the current cadence and target. Ignores a `t` in the past. */
export function advanceClock(workout: Workout, t: number): Workout {
  if (!Number.isFinite(t) || t <= workout.t) return workout;
  if (workout.state === 'paused') return { ...workout, t };
  const increment = calculateIncrement(workout, (t - workout.t) / 1000);
  const recording = addToRecording(workout.recording, increment);
  const recentCadencesSpm = sampleRecentCadences(workout, recording.totals.elapsedS);
  return { ...workout, t, recording, recentCadencesSpm };
}
