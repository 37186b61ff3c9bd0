import { z } from 'zod';

/** Longer tracks are not decoded: 20 minutes of stereo audio already takes 106 MB. */
export const MAX_ANALYSIS_DURATION_S = 20 * 60;

/** Records why analysis must not run on a track again. A detected tempo is stored as a SongBpm. */
export const analysisResultSchema = z.object({
  trackId: z.string().min(1),
  outcome: z.enum(['noBeat', 'tooLong', 'undecodable', 'deleted']),
});

export type AnalysisResult = z.infer<typeof analysisResultSchema>;
