import type { IncrementalTask } from '../incrementalTask';
import { findMaxIndex } from './statistics';

/** Weaker peaks of the onset envelope are mostly noise. */
const MIN_ONSET_STRENGTH = 0.5;
const FRAMES_PER_STEP = 8192;
/** The number of bins into which a phase histogram divides one beat. */
const BIN_COUNT = 128;
/** An onset is spread over this many bins on each side: 12 ms at 120 BPM. */
const SPREAD_BINS = 3;
/** The first search aligns onsets within spans of this many frames (12 s). */
const FIRST_SPAN_FRAMES = 2048;
/** Each search has spans this many times as long, and periods as many times as close together. */
const SPAN_GROWTH = 4;
/** Periods tried on each side of the best one so far. */
const SEARCH_RADIUS = 6;
/** Searching ends when neighbouring periods differ by less than this over the whole track. */
const PRECISION_FRAMES = 0.1;

/** Both values are in frames. */
interface BeatGrid {
  period: number;
  /** The position of the earliest beat, from 0 up to `period`. */
  offset: number;
}

interface Onset {
  position: number;
  strength: number;
}

/** Finds the peaks of `envelope`, each placed between frames by a parabola through three values. */
function* findOnsets(envelope: Float32Array): IncrementalTask<Onset[]> {
  const onsets: Onset[] = [];
  for (let frame = 1; frame < envelope.length - 1; frame++) {
    if (frame % FRAMES_PER_STEP === 0) yield 0;
    const strength = envelope[frame];
    if (strength < MIN_ONSET_STRENGTH) continue;
    const rise = strength - envelope[frame - 1];
    const fall = strength - envelope[frame + 1];
    if (rise > 0 && fall >= 0) {
      onsets.push({ position: frame + (rise - fall) / (2 * (rise + fall)), strength });
    }
  }
  return onsets;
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

/** The score is highest when the onsets of each span recur at the same phases of `period`. */
function scoreAlignment(onsets: readonly Onset[], period: number): number {
  return createPhaseHistogram(onsets, period).reduce((sum, value) => sum + value * value, 0);
}

/**
 * Refines `approximatePeriod` until onsets stay in phase over the whole track, then takes their
 * strongest phase as the beat. Short spans tolerate a coarse period and long spans resolve a fine
 * one, so a few small searches replace one that would grow with the square of the duration.
 */
export function* fitBeatGrid(
  envelope: Float32Array,
  approximatePeriod: number,
): IncrementalTask<BeatGrid> {
  const onsets = yield* findOnsets(envelope);
  const maxSpanFrames = envelope.length / PRECISION_FRAMES;
  let period = approximatePeriod;
  for (let spanFrames = FIRST_SPAN_FRAMES; spanFrames < maxSpanFrames; spanFrames *= SPAN_GROWTH) {
    // Neighbouring periods drift apart by one frame over one span.
    const periods = Array.from(
      { length: 2 * SEARCH_RADIUS + 1 },
      (_, index) => period * (1 + (index - SEARCH_RADIUS) / spanFrames),
    );
    const scores = periods.map(() => 0);
    const onsetsPerSpan = Math.ceil(onsets.length / Math.ceil(envelope.length / spanFrames));
    for (let start = 0; start < onsets.length; start += onsetsPerSpan) {
      const spanOnsets = onsets.slice(start, start + onsetsPerSpan);
      for (let index = 0; index < periods.length; index++) {
        scores[index] += scoreAlignment(spanOnsets, periods[index]);
        yield spanFrames / maxSpanFrames;
      }
    }
    period = periods[findMaxIndex(scores)];
  }
  const beatPhase = findMaxIndex(createPhaseHistogram(onsets, period)) / BIN_COUNT;
  return { period, offset: beatPhase * period };
}
