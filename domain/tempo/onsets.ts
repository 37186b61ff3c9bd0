import type { IncrementalTask } from '../incrementalTask';

/** Weaker peaks of the onset envelope are mostly noise. */
const MIN_ONSET_STRENGTH = 0.5;
const FRAMES_PER_STEP = 8192;

export interface Onset {
  /** In frames, with a fraction. */
  position: number;
  strength: number;
}

/** Finds the peaks of `envelope`, each placed between frames by a parabola through three values. */
export function* findOnsets(envelope: Float32Array): IncrementalTask<Onset[]> {
  const onsets: Onset[] = [];
  for (let frame = 1; frame < envelope.length - 1; frame++) {
    if (frame % FRAMES_PER_STEP === 0) yield frame / envelope.length;
    const strength = envelope[frame];
    if (strength < MIN_ONSET_STRENGTH) continue;
    const rise = strength - envelope[frame - 1];
    const fall = strength - envelope[frame + 1];
    if (rise > 0 && fall >= 0) {
      const frameCenter = frame + 0.5;
      onsets.push({ position: frameCenter + (rise - fall) / (2 * (rise + fall)), strength });
    }
  }
  return onsets;
}
