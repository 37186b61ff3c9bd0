import type { IncrementalTask } from '../incrementalTask';
import type { BandEnergies } from './bandEnergies';
import { calculateSum } from '../numbers';

/** Energy is compared between windows of this many frames (23 ms). */
const WINDOW_FRAMES = 4;
/** Added to every band, as a share of the track's mean energy, to mute changes too quiet to hear. */
const RELATIVE_ENERGY_FLOOR = 0.002;
/** -90 dB of full scale: the floor of a silent track. */
const ABSOLUTE_ENERGY_FLOOR = 1e-9;
/** The local mean covers this many frames (93 ms) on each side. */
const LOCAL_MEAN_RADIUS = 16;
const FRAMES_PER_STEP = 512;

/**
 * Adds to `rises` the log ratio by which each window of `band` exceeds all of the three before it.
 * Comparing with their maximum ignores the ripple of sustained notes.
 */
function addEnergyRises(rises: Float32Array, band: Float32Array, energyFloor: number): void {
  const windowCount = band.length - WINDOW_FRAMES;
  const windows = new Float32Array(windowCount);
  let energy = calculateSum(band.subarray(0, WINDOW_FRAMES)) + WINDOW_FRAMES * energyFloor;
  for (let frame = 0; frame < windowCount; frame++) {
    windows[frame] = energy;
    energy += band[frame + WINDOW_FRAMES] - band[frame];
  }
  for (let frame = 3 * WINDOW_FRAMES; frame < windowCount; frame++) {
    const previousEnergy = windows[frame - WINDOW_FRAMES];
    if (windows[frame] <= previousEnergy) continue;
    const ratio =
      windows[frame] /
      Math.max(
        previousEnergy,
        windows[frame - 2 * WINDOW_FRAMES],
        windows[frame - 3 * WINDOW_FRAMES],
      );
    if (ratio > 1) rises[frame] += Math.log(ratio);
  }
}

/** Removes slow changes, such as phrases of speech, which would correlate at every lag. */
function subtractLocalMean(values: Float32Array): Float32Array {
  const width = 2 * LOCAL_MEAN_RADIUS + 1;
  let sum = calculateSum(values.subarray(0, LOCAL_MEAN_RADIUS));
  return values.map((value, index) => {
    sum += (values[index + LOCAL_MEAN_RADIUS] ?? 0) - (values[index - LOCAL_MEAN_RADIUS - 1] ?? 0);
    return value - sum / width;
  });
}

/** Returns one value per frame that peaks where a sound starts. Its mean is zero. */
export function* calculateOnsetEnvelope({
  bands,
  meanEnergy,
}: BandEnergies): IncrementalTask<Float32Array> {
  const energyFloor = RELATIVE_ENERGY_FLOOR * meanEnergy + ABSOLUTE_ENERGY_FLOOR;
  const envelope = new Float32Array(bands[0].length);
  // Each step also processes the neighbouring frames on which its own frames depend.
  const marginFrames = 3 * WINDOW_FRAMES + LOCAL_MEAN_RADIUS;
  for (let start = 0; start < envelope.length; start += FRAMES_PER_STEP) {
    const end = Math.min(start + FRAMES_PER_STEP, envelope.length);
    const marginStart = Math.max(start - marginFrames, 0);
    const marginEnd = Math.min(end + marginFrames, envelope.length);
    const rises = new Float32Array(marginEnd - marginStart);
    for (const band of bands) {
      addEnergyRises(rises, band.subarray(marginStart, marginEnd), energyFloor);
    }
    envelope.set(subtractLocalMean(rises).subarray(start - marginStart, end - marginStart), start);
    yield end / envelope.length;
  }
  return envelope;
}
