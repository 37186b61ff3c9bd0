import { z } from 'zod';

const MIN_SAVED_DISTANCE_M = 100;
const MIN_SAVED_DURATION_S = 60;

export const runSchema = z.object({
  id: z.string().min(1),
  startedAt: z.iso.datetime(),
  durationS: z.int().nonnegative(),
  movingTimeS: z.number().nonnegative(),
  distanceM: z.number().nonnegative(),
  avgPaceSPerKm: z.number().positive().nullable(),
  avgCadenceSpm: z.number().positive().nullable(),
  /** The share of moving time with cadence within 2% of the target: "time on beat". */
  cadenceInRangeRatio: z.number().min(0).max(1).nullable(),
  targetBpm: z.int().positive(),
  source: z.enum(['watch', 'gps']),
});

export type Run = z.infer<typeof runSchema>;

export function isRunSavable({ distanceM, durationS }: Run): boolean {
  return distanceM >= MIN_SAVED_DISTANCE_M && durationS >= MIN_SAVED_DURATION_S;
}

/** `startedAt` is always in UTC, so its text order is its time order. */
export function sortRunsNewestFirst(runs: Iterable<Run>): Run[] {
  return Array.from(runs).sort((first, second) => (first.startedAt < second.startedAt ? 1 : -1));
}
