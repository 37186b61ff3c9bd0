import type { Run } from '../run';
import type { RunDetail } from '../runDetail';
import type { Recording } from './recording';
import {
  ZERO_TOTALS,
  calculateAverageCadence,
  calculateAveragePace,
  calculateAverageTarget,
  createTotals,
  type Totals,
} from './totals';
import type { Workout } from './workout';
import { roundToDecimals } from '../numbers';

/** A shorter remainder would read "0.00 km", so it joins the last whole kilometre. */
const MIN_LAST_SPLIT_M = 10;
/** A shorter remainder has too few readings for an average, so it joins the last whole interval. */
const MIN_LAST_POINT_S = 5;

function roundNullable(value: number | null, decimalCount: number): number | null {
  return value === null ? null : roundToDecimals(value, decimalCount);
}

/** Appends `totals` to `snapshots`, replacing a snapshot that is within `minRemainder` of it. */
function appendFinalSnapshot(
  snapshots: readonly Totals[],
  totals: Totals,
  axis: keyof Totals,
  minRemainder: number,
): Totals[] {
  if (totals[axis] === 0) return [];
  return [...snapshots.filter((snapshot) => totals[axis] - snapshot[axis] >= minRemainder), totals];
}

/** Returns the increase from each snapshot to the next, starting from zero. */
function calculateIncrements(snapshots: Totals[]): Totals[] {
  return snapshots.map((end, index) => {
    const start = index === 0 ? ZERO_TOTALS : snapshots[index - 1];
    return createTotals((key) => end[key] - start[key]);
  });
}

function createSplits({ splitSnapshots, totals }: Recording): RunDetail['splits'] {
  const snapshots = appendFinalSnapshot(splitSnapshots, totals, 'distanceM', MIN_LAST_SPLIT_M);
  // Rounding before subtracting makes the splits add up to the run's rounded totals.
  const roundedSplits = calculateIncrements(
    snapshots.map((snapshot) => createTotals((key) => roundToDecimals(snapshot[key], 1))),
  );
  return calculateIncrements(snapshots).map((split, index) => ({
    distanceM: roundToDecimals(roundedSplits[index].distanceM, 1),
    movingTimeS: roundToDecimals(roundedSplits[index].movingTimeS, 1),
    avgCadenceSpm: roundNullable(calculateAverageCadence(split), 1),
  }));
}

function createSeries({ recording, targetBpm }: Workout): RunDetail['series'] {
  const points = calculateIncrements(
    appendFinalSnapshot(recording.seriesSnapshots, recording.totals, 'elapsedS', MIN_LAST_POINT_S),
  );
  return {
    intervalS: recording.seriesIntervalS,
    paceSPerKm: points.map((point) => roundNullable(calculateAveragePace(point), 0)),
    cadenceSpm: points.map((point) => roundNullable(calculateAverageCadence(point), 0)),
    targetBpm: points.map((point) => Math.round(calculateAverageTarget(point) ?? targetBpm)),
  };
}

function createRun({ id, startedAt, targetBpm, recording: { totals } }: Workout): Run {
  const avgCadenceSpm = roundNullable(calculateAverageCadence(totals), 1);
  return {
    id,
    startedAt,
    // Rounding to milliseconds first removes the floating-point error of summing many intervals.
    durationS: Math.floor(roundToDecimals(totals.elapsedS, 3)),
    movingTimeS: roundToDecimals(totals.movingTimeS, 1),
    distanceM: roundToDecimals(totals.distanceM, 1),
    avgPaceSPerKm: roundNullable(calculateAveragePace(totals), 1),
    avgCadenceSpm,
    cadenceInRangeRatio:
      avgCadenceSpm === null
        ? null
        : roundToDecimals(totals.cadenceInRangeTimeS / totals.cadenceTimeS, 3),
    targetBpm: Math.round(calculateAverageTarget(totals) ?? targetBpm),
    source: totals.watchDistanceM > totals.distanceM / 2 ? 'watch' : 'gps',
  };
}

export function summarizeWorkout(workout: Workout): { run: Run; detail: RunDetail } {
  return {
    run: createRun(workout),
    detail: { splits: createSplits(workout.recording), series: createSeries(workout) },
  };
}
