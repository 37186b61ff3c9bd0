/** An axis spans a multiple of this many steps, so that small differences are not magnified. */
const INTERVAL_COUNT = 4;

/** Returns an axis range that contains `values` and whose ends are multiples of `tickStep`. */
export function calculateAxisRange(values: readonly number[], tickStep: number): [number, number] {
  const lowestStep = Math.floor(Math.min(...values) / tickStep);
  const usedStepCount = Math.ceil(Math.max(...values) / tickStep) - lowestStep;
  const stepCount = Math.max(1, Math.ceil(usedStepCount / INTERVAL_COUNT)) * INTERVAL_COUNT;
  const firstStep = Math.max(0, lowestStep - Math.floor((stepCount - usedStepCount) / 2));
  return [firstStep * tickStep, (firstStep + stepCount) * tickStep];
}

export const CADENCE_TICK_STEP_SPM = 5;
export const PACE_TICK_STEP_S = 20;
