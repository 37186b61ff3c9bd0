import { ZERO_TOTALS, createTotals, type Totals } from './totals';

const SPLIT_DISTANCE_M = 1000;
/** Long enough for a steady GPS pace; the shortest run that can be saved gets four points. */
const INITIAL_SERIES_INTERVAL_S = 15;
/** On reaching this even count, the series drops every other snapshot and doubles its interval. */
const MAX_SERIES_POINT_COUNT = 120;

/** The durable part of a workout: its totals, and their values at earlier moments. */
export interface Recording {
  totals: Totals;
  /** The totals at each multiple of SPLIT_DISTANCE_M. */
  splitSnapshots: readonly Totals[];
  /** The totals at each multiple of `seriesIntervalS` of elapsed time. */
  seriesSnapshots: readonly Totals[];
  seriesIntervalS: number;
}

export const EMPTY_RECORDING: Recording = {
  totals: ZERO_TOTALS,
  splitSnapshots: [],
  seriesSnapshots: [],
  seriesIntervalS: INITIAL_SERIES_INTERVAL_S,
};

/** Returns the totals at the moment between `start` and `end` when `axis` reached `value`. */
function interpolateTotals(start: Totals, end: Totals, axis: keyof Totals, value: number): Totals {
  const fraction = (value - start[axis]) / (end[axis] - start[axis]);
  return createTotals((key) =>
    key === axis ? value : start[key] + (end[key] - start[key]) * fraction,
  );
}

function getNextSplitM({ splitSnapshots }: Recording): number {
  return (splitSnapshots.length + 1) * SPLIT_DISTANCE_M;
}

function getNextSeriesPointS({ seriesSnapshots, seriesIntervalS }: Recording): number {
  return (seriesSnapshots.length + 1) * seriesIntervalS;
}

/** addToRecording requires and preserves this invariant. */
export function hasAllSnapshots(recording: Recording): boolean {
  const { distanceM, elapsedS } = recording.totals;
  return distanceM < getNextSplitM(recording) && elapsedS < getNextSeriesPointS(recording);
}

export function addToRecording(recording: Recording, increment: Partial<Totals>): Recording {
  const previous = recording.totals;
  const totals = createTotals((key) => previous[key] + (increment[key] ?? 0));
  const next = { ...recording, totals };

  while (totals.distanceM >= getNextSplitM(next)) {
    const snapshot = interpolateTotals(previous, totals, 'distanceM', getNextSplitM(next));
    next.splitSnapshots = [...next.splitSnapshots, snapshot];
  }
  while (totals.elapsedS >= getNextSeriesPointS(next)) {
    const snapshot = interpolateTotals(previous, totals, 'elapsedS', getNextSeriesPointS(next));
    next.seriesSnapshots = [...next.seriesSnapshots, snapshot];
    if (next.seriesSnapshots.length >= MAX_SERIES_POINT_COUNT) {
      next.seriesSnapshots = next.seriesSnapshots.filter((_, index) => index % 2 === 1);
      next.seriesIntervalS *= 2;
    }
  }
  return next;
}
