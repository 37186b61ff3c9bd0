import { calculateRunTotals } from './progress';
import { sortRunsNewestFirst, type Run } from './run';

/** Cadence is "on beat" within this percentage of the target. */
const ON_TARGET_TOLERANCE_PERCENT = 2;
/** Cadence training usually raises the runner's own cadence by at most this percentage. */
const MAX_GUIDELINE_INCREASE_PERCENT = 10;
/** Enough runs to even out one unusual run, and few enough to follow the runner's progress. */
const RECENT_RUN_COUNT = 5;

export function calculateDeviationPercent(value: number, reference: number): number {
  return (100 * (value - reference)) / reference;
}

export function getCadenceStatus(cadenceSpm: number, targetBpm: number): 'on' | 'under' | 'over' {
  const deviationPercent = calculateDeviationPercent(cadenceSpm, targetBpm);
  if (Math.abs(deviationPercent) <= ON_TARGET_TOLERANCE_PERCENT) return 'on';
  return deviationPercent < 0 ? 'under' : 'over';
}

/** Averages the latest runs that have a cadence, weighted by moving time. */
export function calculateRecentAverageCadence(runs: readonly Run[]): number | null {
  const runsWithCadence = runs.filter((run) => run.avgCadenceSpm !== null);
  const recentRuns = sortRunsNewestFirst(runsWithCadence).slice(0, RECENT_RUN_COUNT);
  return calculateRunTotals(recentRuns).avgCadenceSpm;
}

export function isTargetAboveGuideline(targetBpm: number, recentCadenceSpm: number): boolean {
  return calculateDeviationPercent(targetBpm, recentCadenceSpm) > MAX_GUIDELINE_INCREASE_PERCENT;
}
