import type { IncrementalTask } from '../incrementalTask';
import { SAMPLES_PER_FRAME } from './frames';
import { calculateSum } from '../numbers';

/** Each octave halves the sample rate, until one sample per frame holds the bass below 86 Hz. */
const OCTAVE_COUNT = Math.log2(SAMPLES_PER_FRAME);
const FRAMES_PER_STEP = 128;

export interface BandEnergies {
  /** The mean square of each frame, in one array per frequency band. */
  bands: Float32Array[];
  /** The sum over all bands, averaged over all frames. */
  meanEnergy: number;
}

interface OctaveFilter {
  /** Input samples per frame. */
  frameLength: number;
  lastSample: number;
  lastSlope: number;
}

function mixToMono(channels: readonly Float32Array[], start: number, end: number): Float32Array {
  const samples = channels[0].slice(start, end);
  const sampleCount = end - start;
  for (const channel of channels.slice(1)) {
    for (let index = 0; index < sampleCount; index++) samples[index] += channel[start + index];
  }
  return samples;
}

/**
 * Writes the energy of the top octave of `samples` to `energies`, and overwrites `samples` with the
 * lower octaves at half the sample rate. The high-pass filter is [-1, 2, -1] / 4, a scaled second
 * difference (curvature), and the low-pass filter is its complement.
 */
function splitOctave(filter: OctaveFilter, samples: Float32Array, energies: Float32Array): void {
  const { frameLength } = filter;
  const frameCount = energies.length;
  let { lastSample, lastSlope } = filter;
  let index = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    let curvatureEnergy = 0;
    for (const frameEnd = index + frameLength; index < frameEnd; index += 2) {
      const sample = samples[index];
      const slope = sample - lastSample;
      const previousCurvature = slope - lastSlope;
      lastSample = samples[index + 1];
      lastSlope = lastSample - sample;
      const curvature = lastSlope - slope;
      curvatureEnergy += previousCurvature * previousCurvature + curvature * curvature;
      samples[index >> 1] = sample + curvature / 4;
    }
    energies[frame] = curvatureEnergy / (4 * 4 * frameLength);
  }
  filter.lastSample = lastSample;
  filter.lastSlope = lastSlope;
}

/** Splits the audio into octave bands, which costs far less than a spectrogram with no JIT. */
export function* calculateBandEnergies(
  channels: readonly Float32Array[],
): IncrementalTask<BandEnergies> {
  const frameCount = Math.floor(channels[0].length / SAMPLES_PER_FRAME);
  const bands = Array.from({ length: OCTAVE_COUNT + 1 }, () => new Float32Array(frameCount));
  const filters = Array.from({ length: OCTAVE_COUNT }, (_, octave) => ({
    frameLength: SAMPLES_PER_FRAME >> octave,
    lastSample: 0,
    lastSlope: 0,
  }));
  let totalEnergy = 0;
  for (let start = 0; start < frameCount; start += FRAMES_PER_STEP) {
    const end = Math.min(start + FRAMES_PER_STEP, frameCount);
    const samples = mixToMono(channels, start * SAMPLES_PER_FRAME, end * SAMPLES_PER_FRAME);
    const energies = bands.map((band) => band.subarray(start, end));
    filters.forEach((filter, octave) => splitOctave(filter, samples, energies[octave]));
    energies[OCTAVE_COUNT].set(samples.subarray(0, end - start).map((bass) => bass * bass));
    totalEnergy += calculateSum(energies.map(calculateSum));
    yield end / frameCount;
  }
  return { bands, meanEnergy: totalEnergy / frameCount };
}
