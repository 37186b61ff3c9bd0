import type { IncrementalTask } from '../incrementalTask';
import type { Onset } from './onsets';
import { findMaxIndex } from '../numbers';

/** The number of bins into which a phase histogram divides one beat. */
const BIN_COUNT = 128;
/** The weight of an onset falls to zero at this distance in bins: 8 ms at 120 BPM. */
const SPREAD_BINS = 2;
/** The first search aligns onsets within spans of this many frames (24 s). */
const FIRST_SPAN_FRAMES = 4096;
/** Each search has spans this many times as long, and periods as many times as close together. */
const SPAN_GROWTH = 4;
/** Periods tried on each side of the best one so far. */
const SEARCH_RADIUS = 12;
/** Searching ends when neighbouring periods drift apart by less than this over the whole track. */
const PRECISION_FRAMES = 0.1;
/** An off-beat falls from 1/2 of a beat (straight) through 2/3 (swung) to 3/4 (dotted). */
const OFF_BEAT_START_BIN = BIN_COUNT / 2;
const OFF_BEAT_END_BIN = (3 * BIN_COUNT) / 4;
/** Below 1, so that the stronger of two onsets half a beat apart is the beat. */
const OFF_BEAT_WEIGHT = 0.5;

/** Both values are in frames. */
interface BeatGrid {
  period: number;
  /** The position of the earliest beat, from 0 up to `period`. */
  offset: number;
}

/** Sums the strengths of `onsets` by their phase within `period`. */
function createPhaseHistogram(onsets: readonly Onset[], period: number): Float32Array {
  const bins = new Float32Array(BIN_COUNT);
  const binsPerFrame = BIN_COUNT / period;
  for (const { position, strength } of onsets) {
    bins[Math.round(position * binsPerFrame) % BIN_COUNT] += strength;
  }
  const histogram = new Float32Array(BIN_COUNT);
  bins.forEach((strength, bin) => {
    if (strength === 0) return;
    for (let distance = 1 - SPREAD_BINS; distance < SPREAD_BINS; distance++) {
      const weight = SPREAD_BINS - Math.abs(distance);
      histogram[(bin + distance + BIN_COUNT) % BIN_COUNT] += weight * strength;
    }
  });
  return histogram;
}

/** The score is highest when `onsets` recur at the same phases of `period`. */
function scoreAlignment(onsets: readonly Onset[], period: number): number {
  return createPhaseHistogram(onsets, period).reduce((sum, value) => sum + value * value, 0);
}

/** Returns the phase, from 0 to 1, with the strongest onsets and an off-beat that fits them. */
function findBeatPhase(onsets: readonly Onset[], period: number): number {
  const histogram = createPhaseHistogram(onsets, period);
  const twoBeats = [...histogram, ...histogram];
  const scores = histogram.map((strength, bin) => {
    const offBeats = twoBeats.slice(bin + OFF_BEAT_START_BIN, bin + OFF_BEAT_END_BIN + 1);
    return strength + OFF_BEAT_WEIGHT * Math.max(...offBeats);
  });
  return findMaxIndex(scores) / BIN_COUNT;
}

/**
 * Refines `approximatePeriod` until `onsets` stay in phase over all `frameCount` frames. Short
 * spans tolerate a coarse period and long spans resolve a fine one, so a few small searches replace
 * one whose cost would grow with the square of the duration.
 */
export function* fitBeatGrid(
  onsets: readonly Onset[],
  approximatePeriod: number,
  frameCount: number,
): IncrementalTask<BeatGrid> {
  const maxSpanFrames = frameCount / PRECISION_FRAMES;
  let period = approximatePeriod;
  for (let spanFrames = FIRST_SPAN_FRAMES; spanFrames < maxSpanFrames; spanFrames *= SPAN_GROWTH) {
    // Neighbouring periods drift apart by one frame over one span.
    const periods = Array.from(
      { length: 2 * SEARCH_RADIUS + 1 },
      (_, index) => period * (1 + (index - SEARCH_RADIUS) / spanFrames),
    );
    const scores = periods.map(() => 0);
    const onsetsPerSpan = Math.ceil(onsets.length / Math.ceil(frameCount / spanFrames));
    for (let start = 0; start < onsets.length; start += onsetsPerSpan) {
      const spanOnsets = onsets.slice(start, start + onsetsPerSpan);
      for (let index = 0; index < periods.length; index++) {
        scores[index] += scoreAlignment(spanOnsets, periods[index]);
        yield spanFrames / maxSpanFrames;
      }
    }
    period = periods[findMaxIndex(scores)];
  }
  return { period, offset: findBeatPhase(onsets, period) * period };
}
