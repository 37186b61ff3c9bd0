import FFT from 'fft.js';
import type { IncrementalTask } from '../incrementalTask';
import { FRAMES_PER_MINUTE } from './frames';

/** The range spans more than an octave, so a slower or faster song is found doubled or halved. */
const MIN_CANDIDATE_BPM = 78;
const MAX_CANDIDATE_BPM = 205;
/** The relative difference between neighbouring candidates. */
export const CANDIDATE_SPACING = 0.001;
/** Candidate beat periods in frames, in ascending order. */
export const CANDIDATE_PERIODS = Float32Array.from(
  { length: Math.log(MAX_CANDIDATE_BPM / MIN_CANDIDATE_BPM) / CANDIDATE_SPACING + 1 },
  (_, index) => (FRAMES_PER_MINUTE / MAX_CANDIDATE_BPM) * Math.exp(index * CANDIDATE_SPACING),
);

/** A rhythm repeats at these multiples of its beat. Triplets and dotted notes share only some. */
const BEAT_MULTIPLES = [0.5, 1, 2, 4, 8, 16];
/** 11.9 s, a power of two for the FFT. Neighbouring segments overlap by at least half. */
const SEGMENT_FRAMES = 2048;
/** Zero padding to twice the segment keeps the autocorrelation from wrapping around. */
const FFT_SIZE = 2 * SEGMENT_FRAMES;
/** A segment with no stronger onset holds only sustained sound, whose ripple can be periodic. */
const MIN_PEAK_ONSET_STRENGTH = 3;

/** Returns interleaved real and imaginary parts, which are valid up to bin FFT_SIZE / 2. */
function calculateSpectrum(values: Float32Array, fft: FFT): Float64Array {
  const paddedValues = new Float32Array(FFT_SIZE);
  paddedValues.set(values);
  const spectrum = new Float64Array(2 * FFT_SIZE);
  fft.realTransform(spectrum, paddedValues);
  return spectrum;
}

function calculatePowerSpectrum(segment: Float32Array, fft: FFT): Float32Array {
  const spectrum = calculateSpectrum(segment, fft);
  const powers = new Float32Array(FFT_SIZE);
  for (let bin = 0; bin <= FFT_SIZE / 2; bin++) {
    powers[bin] = spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
    powers[(FFT_SIZE - bin) % FFT_SIZE] = powers[bin];
  }
  return powers;
}

/** Returns the correlation at each lag in frames, scaled to 1 at lag 0. */
function calculateAutocorrelation(powerSpectrum: Float32Array, fft: FFT): Float32Array {
  // A power spectrum is real and even, so the faster real transform serves as its inverse.
  const inverse = calculateSpectrum(powerSpectrum, fft);
  return new Float32Array(SEGMENT_FRAMES).map((_, lag) => inverse[2 * lag] / inverse[0]);
}

function scorePeriod(correlations: Float32Array, period: number): number {
  let sum = 0;
  for (const multiple of BEAT_MULTIPLES) {
    const lag = Math.floor(multiple * period);
    if (lag + 1 >= correlations.length) break;
    const fraction = multiple * period - lag;
    sum += (1 - fraction) * correlations[lag] + fraction * correlations[lag + 1];
  }
  return sum / BEAT_MULTIPLES.length;
}

/**
 * Scores CANDIDATE_PERIODS in each segment of `envelope`. A score is a mean correlation: near 0
 * with no beat at that period, and about 0.1 to 0.6 with one.
 */
export function* calculateTempogram(envelope: Float32Array): IncrementalTask<Float32Array[]> {
  const fft = new FFT(FFT_SIZE);
  const lastStart = Math.max(0, envelope.length - SEGMENT_FRAMES);
  const segmentCount = Math.ceil(lastStart / (SEGMENT_FRAMES / 2)) + 1;
  const tempogram: Float32Array[] = [];
  for (let index = 0; index < segmentCount; index++) {
    yield index / segmentCount;
    const start = Math.round((lastStart * index) / Math.max(1, segmentCount - 1));
    const segment = envelope.subarray(start, start + SEGMENT_FRAMES);
    if (segment.some((strength) => strength >= MIN_PEAK_ONSET_STRENGTH)) {
      const powerSpectrum = calculatePowerSpectrum(segment, fft);
      yield (index + 0.5) / segmentCount;
      const correlations = calculateAutocorrelation(powerSpectrum, fft);
      tempogram.push(CANDIDATE_PERIODS.map((period) => scorePeriod(correlations, period)));
    } else {
      tempogram.push(new Float32Array(CANDIDATE_PERIODS.length));
    }
  }
  return tempogram;
}
