import type { StepReading } from '../sensors';

/** Below this cadence the runner is standing or shuffling, and the time counts in no average. */
export const MIN_MOVING_CADENCE_SPM = 60;
/** A higher cadence is a sensor error. */
export const MAX_CADENCE_SPM = 260;

/** Counters advance every 2 to 3 s, so one that is unchanged for this long has stopped. */
const STEP_TIMEOUT_MS = 5000;
/** Polling finds each burst up to 1 s late. A fit to this many reduces that error to under 1%. */
const MAX_FIT_READING_COUNT = 24;
/** A fit needs this many readings, or readings that span MIN_FIT_DURATION_MS. */
const MIN_FIT_READING_COUNT = 5;
const MIN_FIT_DURATION_MS = 10_000;
/** Polling and whole steps shift readings by up to this much. More means that cadence changed. */
const MAX_DELAY_SPREAD_MS = 1500;

export interface StepTracker {
  /** The latest readings at which the count had advanced, since cadence last changed. */
  readings: readonly StepReading[];
  lastReadingT: number;
  cadenceSpm: number | null;
}

export const INITIAL_STEP_TRACKER: StepTracker = {
  readings: [],
  lastReadingT: -Infinity,
  cadenceSpm: null,
};

/**
 * Fits a least-squares line to step count over time, dropping the older half of `readings` until
 * the line explains the rest. A steady cadence thus gets a long window and a change a short one.
 */
function fitCadence(readings: readonly StepReading[]): {
  readings: readonly StepReading[];
  cadenceSpm: number;
} {
  const meanT = readings.reduce((sum, { t }) => sum + t, 0) / readings.length;
  const meanCount = readings.reduce((sum, { stepCount }) => sum + stepCount, 0) / readings.length;
  let covariance = 0;
  let variance = 0;
  for (const { t, stepCount } of readings) {
    covariance += (t - meanT) * (stepCount - meanCount);
    variance += (t - meanT) ** 2;
  }
  const stepsPerMs = covariance / variance;
  const delaysMs = readings.map(({ t, stepCount }) => t - (stepCount - meanCount) / stepsPerMs);
  const hasCadenceChanged = Math.max(...delaysMs) - Math.min(...delaysMs) > MAX_DELAY_SPREAD_MS;
  if (hasCadenceChanged) return fitCadence(readings.slice(Math.floor(readings.length / 2)));
  return { readings, cadenceSpm: stepsPerMs * 60_000 };
}

function hasEnoughReadings(readings: readonly StepReading[]): boolean {
  const durationMs = readings[readings.length - 1].t - readings[0].t;
  return readings.length >= MIN_FIT_READING_COUNT || durationMs >= MIN_FIT_DURATION_MS;
}

export function addStepReading(tracker: StepTracker, reading: StepReading): StepTracker {
  const { t, stepCount } = reading;
  if (t <= tracker.lastReadingT || !Number.isFinite(stepCount)) return tracker;

  const previous = tracker.readings.at(-1);
  if (!previous || stepCount < previous.stepCount) {
    return { ...tracker, readings: [reading], lastReadingT: t };
  }
  if (stepCount === previous.stepCount) {
    const hasStopped = t - previous.t >= STEP_TIMEOUT_MS;
    return { ...tracker, lastReadingT: t, cadenceSpm: hasStopped ? 0 : tracker.cadenceSpm };
  }

  const { readings, cadenceSpm } = fitCadence(
    [...tracker.readings, reading].slice(-MAX_FIT_READING_COUNT),
  );
  const isPlausible = cadenceSpm >= MIN_MOVING_CADENCE_SPM && cadenceSpm <= MAX_CADENCE_SPM;
  if (hasEnoughReadings(readings) && isPlausible) return { readings, lastReadingT: t, cadenceSpm };

  const isPreviousCadenceValid = !hasEnoughReadings(readings) && t - previous.t < STEP_TIMEOUT_MS;
  return {
    readings,
    lastReadingT: t,
    cadenceSpm: isPreviousCadenceValid ? tracker.cadenceSpm : null,
  };
}

/** Returns 0 while the runner stands, and null if cadence is unknown or readings have ceased. */
export function getStepCadence(tracker: StepTracker, t: number): number | null {
  return t - tracker.lastReadingT < STEP_TIMEOUT_MS ? tracker.cadenceSpm : null;
}

/** Returns the cadence fitted to the readings from `startT` on, or null if they are too few. */
export function calculateStepCadenceSince(tracker: StepTracker, startT: number): number | null {
  const readings = tracker.readings.filter(({ t }) => t >= startT);
  return readings.length >= MIN_FIT_READING_COUNT ? fitCadence(readings).cadenceSpm : null;
}
