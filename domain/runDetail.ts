import { z } from 'zod';

const nullableRateSchema = z.number().positive().nullable();

/** A split is stored as a tuple, because field names would be three quarters of its JSON. */
const splitSchema = z
  .tuple([z.number().nonnegative(), z.number().nonnegative(), nullableRateSchema])
  .transform(([distanceM, movingTimeS, avgCadenceSpm]) => ({
    distanceM,
    movingTimeS,
    avgCadenceSpm,
  }));

/** Each point is the average over `intervalS` of elapsed time; the last covers the remainder. */
const seriesSchema = z
  .object({
    intervalS: z.number().positive(),
    paceSPerKm: z.array(nullableRateSchema),
    cadenceSpm: z.array(nullableRateSchema),
    targetBpm: z.array(z.number().positive()),
  })
  .refine(
    ({ paceSPerKm, cadenceSpm, targetBpm }) =>
      paceSPerKm.length === targetBpm.length && cadenceSpm.length === targetBpm.length,
    'paceSPerKm, cadenceSpm and targetBpm must have the same length',
  );

/** Parses the stored form that serializeRunDetail returns. */
export const runDetailSchema = z.object({ splits: z.array(splitSchema), series: seriesSchema });

export type RunDetail = z.output<typeof runDetailSchema>;

export function serializeRunDetail({ splits, series }: RunDetail): z.input<typeof runDetailSchema> {
  return {
    splits: splits.map((split) => [split.distanceM, split.movingTimeS, split.avgCadenceSpm]),
    series,
  };
}
