import { MAX_SPEED_MPS } from './segments';

/** Average pace over a shorter distance is mostly measurement error. */
const MIN_PACE_DISTANCE_M = 5;
/** A rate over a shorter time is mostly rounding error. */
const MIN_RATE_DURATION_S = 1;

/** Sums that never decrease. Every average of a run, a split or a chart point is a ratio of two. */
export interface Totals {
  elapsedS: number;
  distanceM: number;
  movingTimeS: number;
  /** The part of `distanceM` that the watch supplied. */
  watchDistanceM: number;
  /** Time spent moving with a known cadence. */
  cadenceTimeS: number;
  /** The part of `cadenceTimeS` with cadence on target. */
  cadenceInRangeTimeS: number;
  /** Cadence integrated over `cadenceTimeS`. */
  stepCount: number;
  /** The target integrated over `elapsedS`. */
  beatCount: number;
}

export function createTotals(getValue: (key: keyof Totals) => number): Totals {
  return {
    elapsedS: getValue('elapsedS'),
    distanceM: getValue('distanceM'),
    movingTimeS: getValue('movingTimeS'),
    watchDistanceM: getValue('watchDistanceM'),
    cadenceTimeS: getValue('cadenceTimeS'),
    cadenceInRangeTimeS: getValue('cadenceInRangeTimeS'),
    stepCount: getValue('stepCount'),
    beatCount: getValue('beatCount'),
  };
}

export const ZERO_TOTALS = createTotals(() => 0);

export function calculateAveragePace({ distanceM, movingTimeS }: Totals): number | null {
  const hasPace = distanceM >= MIN_PACE_DISTANCE_M && distanceM <= movingTimeS * MAX_SPEED_MPS;
  return hasPace ? (1000 * movingTimeS) / distanceM : null;
}

export function calculateAverageCadence({ stepCount, cadenceTimeS }: Totals): number | null {
  return calculateRatePerMinute(stepCount, cadenceTimeS);
}

export function calculateAverageTarget({ beatCount, elapsedS }: Totals): number | null {
  return calculateRatePerMinute(beatCount, elapsedS);
}

function calculateRatePerMinute(count: number, durationS: number): number | null {
  return durationS >= MIN_RATE_DURATION_S ? (60 * count) / durationS : null;
}
