import { z } from 'zod';
import { CLICK_SOUNDS } from './audio';

export const MIN_TARGET_BPM = 120;
export const MAX_TARGET_BPM = 200;
/** Half of the longest beat, so the offset can reach any phase at any target. */
export const MAX_CLICK_OFFSET_MS = 250;
export const VOICE_INTERVALS_M = [500, 1000, 2000, 5000] as const;
export const LANGUAGES = ['en', 'de', 'es', 'fr'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  targetBpm: z.int().min(MIN_TARGET_BPM).max(MAX_TARGET_BPM),
  metronomeOn: z.boolean(),
  metronomeVolume: z.number().min(0).max(1),
  metronomeSound: z.enum(CLICK_SOUNDS),
  /** How much later the click is scheduled than the beat of an analysed track. */
  clickOffsetMs: z.int().min(-MAX_CLICK_OFFSET_MS).max(MAX_CLICK_OFFSET_MS),
  voiceOn: z.boolean(),
  voiceIntervalM: z.literal(VOICE_INTERVALS_M),
  cadenceCueOn: z.boolean(),
  duckLevel: z.number().min(0).max(1),
  shuffleOn: z.boolean(),
  analysisOn: z.boolean(),
  pairedWatchId: z.string().nullable(),
  pairedWatchName: z.string().nullable(),
  units: z.literal('km'),
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(APPEARANCES),
  onboardingCompleted: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  targetBpm: 175,
  metronomeOn: true,
  metronomeVolume: 0.8,
  metronomeSound: 'click',
  clickOffsetMs: 0,
  voiceOn: true,
  voiceIntervalM: 1000,
  cadenceCueOn: false,
  duckLevel: 0.3,
  shuffleOn: false,
  analysisOn: true,
  pairedWatchId: null,
  pairedWatchName: null,
  units: 'km',
  language: 'system',
  appearance: 'system',
  onboardingCompleted: false,
};

/** Returns the valid integer target nearest to `bpm`. */
export function clampTargetBpm(bpm: number): number {
  return Math.min(MAX_TARGET_BPM, Math.max(MIN_TARGET_BPM, Math.round(bpm)));
}
