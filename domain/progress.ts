import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInCalendarYears } from 'date-fns/differenceInCalendarYears';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import type { Run } from './run';

export const DATE_RANGES = ['week', 'month', 'year', 'all'] as const;

/** The `all` range has at least this many months, so that one run does not fill the chart. */
const MIN_ALL_BUCKET_COUNT = 6;
/** The `all` range changes from months to years above this count, and charts no more years. */
const MAX_ALL_BUCKET_COUNT = 24;
/** Six weeks hold any month. */
const CALENDAR_CELL_COUNT = 42;

const BUCKET_UNITS = {
  day: { add: addDays, getStart: startOfDay },
  month: { add: addMonths, getStart: startOfMonth },
  year: { add: addYears, getStart: startOfYear },
};

export type DateRange = (typeof DATE_RANGES)[number];

type BucketUnit = keyof typeof BUCKET_UNITS;

export interface RunTotals {
  runCount: number;
  distanceM: number;
  avgCadenceSpm: number | null;
  avgPaceSPerKm: number | null;
  cadenceInRangeRatio: number | null;
}

interface ProgressSummary {
  totals: RunTotals;
  bucketUnit: BucketUnit;
  /** Oldest first, including the buckets that have no runs. */
  buckets: (RunTotals & { startMs: number })[];
}

interface CalendarCell {
  dateMs: number;
  dayOfMonth: number;
  isInMonth: boolean;
  hasRun: boolean;
}

/** `count` consecutive local days, months or years, of which the last contains `lastMs`. */
interface BucketLayout {
  unit: BucketUnit;
  count: number;
  lastMs: number;
}

/** Skips the runs whose `valueKey` is null. */
function calculateWeightedMean(
  runs: readonly Run[],
  valueKey: 'avgCadenceSpm' | 'avgPaceSPerKm' | 'cadenceInRangeRatio',
  weightKey: 'movingTimeS' | 'distanceM',
): number | null {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const run of runs) {
    const value = run[valueKey];
    if (value === null) continue;
    weightedSum += value * run[weightKey];
    totalWeight += run[weightKey];
  }
  return totalWeight > 0 ? weightedSum / totalWeight : null;
}

export function calculateRunTotals(runs: readonly Run[]): RunTotals {
  return {
    runCount: runs.length,
    distanceM: runs.reduce((sum, run) => sum + run.distanceM, 0),
    avgCadenceSpm: calculateWeightedMean(runs, 'avgCadenceSpm', 'movingTimeS'),
    avgPaceSPerKm: calculateWeightedMean(runs, 'avgPaceSPerKm', 'distanceM'),
    cadenceInRangeRatio: calculateWeightedMean(runs, 'cadenceInRangeRatio', 'movingTimeS'),
  };
}

/** Omits the runs that started outside the layout. */
function groupRuns(
  runs: readonly Run[],
  { unit, count, lastMs }: BucketLayout,
): { startMs: number; runs: Run[] }[] {
  const { add, getStart } = BUCKET_UNITS[unit];
  const getStartMs = (index: number): number => getStart(add(lastMs, index + 1 - count)).getTime();
  const groups = Array.from({ length: count }, (_, index) => ({
    startMs: getStartMs(index),
    runs: [] as Run[],
  }));
  const endMs = getStartMs(count);
  for (const run of runs) {
    const runMs = Date.parse(run.startedAt);
    if (runMs < groups[0].startMs || runMs >= endMs) continue;
    let index = count - 1;
    while (groups[index].startMs > runMs) index -= 1;
    groups[index].runs.push(run);
  }
  return groups;
}

function selectAllRunsLayout(runs: readonly Run[], nowMs: number): BucketLayout {
  const runTimesMs = runs.map((run) => Date.parse(run.startedAt));
  const firstMs = runTimesMs.reduce((earliestMs, runMs) => Math.min(earliestMs, runMs), nowMs);
  const monthCount = differenceInCalendarMonths(nowMs, firstMs) + 1;
  if (monthCount <= MAX_ALL_BUCKET_COUNT) {
    return { unit: 'month', count: Math.max(monthCount, MIN_ALL_BUCKET_COUNT), lastMs: nowMs };
  }
  const yearCount = differenceInCalendarYears(nowMs, firstMs) + 1;
  return { unit: 'year', count: Math.min(yearCount, MAX_ALL_BUCKET_COUNT), lastMs: nowMs };
}

function selectLayout(runs: readonly Run[], range: DateRange, nowMs: number): BucketLayout {
  switch (range) {
    case 'week':
      return { unit: 'day', count: 7, lastMs: nowMs };
    case 'month':
      return { unit: 'day', count: 30, lastMs: nowMs };
    case 'year':
      return { unit: 'month', count: 12, lastMs: nowMs };
    case 'all':
      return selectAllRunsLayout(runs, nowMs);
  }
}

/** The totals of `all` cover every run, even one that a wrong clock dated outside the buckets. */
export function summarizeProgress(
  runs: readonly Run[],
  range: DateRange,
  nowMs: number,
): ProgressSummary {
  const layout = selectLayout(runs, range, nowMs);
  const groups = groupRuns(runs, layout);
  return {
    totals: calculateRunTotals(range === 'all' ? runs : groups.flatMap((group) => group.runs)),
    bucketUnit: layout.unit,
    buckets: groups.map((group) => ({ startMs: group.startMs, ...calculateRunTotals(group.runs) })),
  };
}

/** Returns six whole weeks that cover the local month containing `monthMs`. */
export function createCalendarMonth(
  runs: readonly Run[],
  monthMs: number,
  weekStartsOn: 0 | 1,
): CalendarCell[] {
  const firstDate = startOfWeek(startOfMonth(monthMs), { weekStartsOn });
  const lastMs = addDays(firstDate, CALENDAR_CELL_COUNT - 1).getTime();
  return groupRuns(runs, { unit: 'day', count: CALENDAR_CELL_COUNT, lastMs }).map((group) => ({
    dateMs: group.startMs,
    dayOfMonth: new Date(group.startMs).getDate(),
    isInMonth: isSameMonth(group.startMs, monthMs),
    hasRun: group.runs.length > 0,
  }));
}
