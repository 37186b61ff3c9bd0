import type { IncrementalTask } from '../incrementalTask';
import { calculateBandEnergies } from './bandEnergies';
import { fitBeatGrid } from './beatGrid';
import { ANALYSIS_SAMPLE_RATE, FRAMES_PER_MINUTE, FRAMES_PER_SECOND } from './frames';
import { calculateOnsetEnvelope } from './onsetEnvelope';
import { findOnsets } from './onsets';
import { findSteadyPeriod } from './steadyPeriod';
import { calculateTempogram } from './tempogram';

export { ANALYSIS_SAMPLE_RATE };

/** Shorter audio has too few beats to tell a tempo from chance. */
const MIN_DURATION_S = 10;

export interface TempoEstimate {
  /** From about 80 to 200. A slower or faster song is reported doubled or halved. */
  bpm: number;
  /** The earliest beat of the grid, less than one beat from the start, even in a silent intro. */
  firstBeatS: number;
}

/** Runs `task` and maps its progress to the range from `start` to `end`. */
function* scaleProgress<Result>(
  task: IncrementalTask<Result>,
  start: number,
  end: number,
): IncrementalTask<Result> {
  let step = task.next();
  for (; !step.done; step = task.next()) yield start + (end - start) * step.value;
  return step.value;
}

/**
 * Finds the tempo and beat position of `channels`, which have equal lengths and are sampled at
 * ANALYSIS_SAMPLE_RATE. Returns null for audio with no steady beat.
 */
export function* detectTempo(
  channels: readonly Float32Array[],
): IncrementalTask<TempoEstimate | null> {
  const durationS = (channels[0]?.length ?? 0) / ANALYSIS_SAMPLE_RATE;
  if (durationS < MIN_DURATION_S) return null;

  const energies = yield* scaleProgress(calculateBandEnergies(channels), 0, 0.6);
  const envelope = yield* scaleProgress(calculateOnsetEnvelope(energies), 0.6, 0.7);
  const tempogram = yield* scaleProgress(calculateTempogram(envelope), 0.7, 0.89);
  const steadyPeriod = yield* scaleProgress(findSteadyPeriod(tempogram, durationS), 0.89, 0.9);
  if (steadyPeriod === null) return null;

  const onsets = yield* scaleProgress(findOnsets(envelope), 0.9, 0.91);
  const grid = yield* scaleProgress(fitBeatGrid(onsets, steadyPeriod, envelope.length), 0.91, 1);
  return { bpm: FRAMES_PER_MINUTE / grid.period, firstBeatS: grid.offset / FRAMES_PER_SECOND };
}
