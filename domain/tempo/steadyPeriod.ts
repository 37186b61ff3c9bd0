import type { IncrementalTask } from '../incrementalTask';
import { findMaxIndex, findMedian } from '../numbers';
import { CANDIDATE_PERIODS, CANDIDATE_SPACING } from './tempogram';

/**
 * The best score of audio with no beat falls with the square root of its duration in seconds, so
 * this threshold applies to the product of the two.
 */
const MIN_SIGNIFICANCE = 0.4;
/** A segment keeps the track's tempo if it is this close to it. Live drummers drift by 1 to 2%. */
const MAX_TEMPO_DRIFT = 0.025;
const DRIFT_RADIUS = Math.round(MAX_TEMPO_DRIFT / CANDIDATE_SPACING);
/** The score that shows a beat at the track's tempo in one segment. */
const MIN_STEADY_SCORE = 0.06;
/** The score that shows a beat at any tempo. It is higher, because more candidates can reach it. */
const MIN_CONFLICTING_SCORE = 0.12;
/** A segment has another tempo if that scores this many times as high as the track's. */
const CONFLICTING_SCORE_RATIO = 2;
/** The share of segments that must keep the tempo. Intros, breaks and endings make up the rest. */
const MIN_STEADY_SHARE = 0.4;
/** Segments at another tempo that are tolerated for each steady segment. */
const MAX_CONFLICTING_RATIO = 0.2;

/** Returns the index of the best candidate within MAX_TEMPO_DRIFT of `centerIndex`. */
function findNearbyMaxIndex(scores: Float32Array, centerIndex: number): number {
  const start = centerIndex - DRIFT_RADIUS;
  return start + findMaxIndex(scores.subarray(start, centerIndex + DRIFT_RADIUS + 1));
}

/** Returns the approximate beat period in frames, or null if there is no beat or it changes. */
export function* findSteadyPeriod(
  tempogram: readonly Float32Array[],
  durationS: number,
): IncrementalTask<number | null> {
  let meanScores = new Float32Array(CANDIDATE_PERIODS.length);
  for (const scores of tempogram) {
    meanScores = meanScores.map((mean, index) => mean + scores[index] / tempogram.length);
    yield 0;
  }
  // The outermost candidates are a margin that only findNearbyMaxIndex can reach.
  const bestIndex = DRIFT_RADIUS + findMaxIndex(meanScores.subarray(DRIFT_RADIUS, -DRIFT_RADIUS));
  if (meanScores[bestIndex] * Math.sqrt(durationS) < MIN_SIGNIFICANCE) return null;

  const steadyPeriods: number[] = [];
  let conflictingCount = 0;
  for (const scores of tempogram) {
    const nearbyIndex = findNearbyMaxIndex(scores, bestIndex);
    const nearbyScore = scores[nearbyIndex];
    const maxScore = scores[findMaxIndex(scores)];
    if (maxScore >= Math.max(MIN_CONFLICTING_SCORE, CONFLICTING_SCORE_RATIO * nearbyScore)) {
      conflictingCount += 1;
    } else if (nearbyScore >= MIN_STEADY_SCORE) {
      steadyPeriods.push(CANDIDATE_PERIODS[nearbyIndex]);
    }
    yield 1;
  }
  const isSteady =
    steadyPeriods.length >= MIN_STEADY_SHARE * tempogram.length &&
    conflictingCount <= MAX_CONFLICTING_RATIO * steadyPeriods.length;
  return isSteady ? findMedian(steadyPeriods) : null;
}
