import { ZERO_VECTOR, addScaled, getCrossProduct, getLength, type Vector } from './vector';

/** The estimate is an exponential average over about this many fixes. */
const AVERAGING_FIX_COUNT = 30;
/** Limits the effect of a single bad fix. */
const MAX_SAMPLE_M = 5;

/**
 * Measures reception by how far the fixes zigzag across the direction of travel. The accuracy that
 * a phone reports cannot do that: it can be missing, or large for a track that is offset but smooth.
 */
export interface NoiseEstimate {
  /** Near 0 in good reception, and about 1 in poor. */
  noiseM: number;
  /** The number of fixes in the average. */
  fixCount: number;
  lastDisplacement: Vector;
  /** Signed distance of the last but one fix from the line between its two neighbours. */
  lastOffsetM: number;
}

export const INITIAL_NOISE_ESTIMATE: NoiseEstimate = {
  noiseM: 0,
  fixCount: 0,
  lastDisplacement: ZERO_VECTOR,
  lastOffsetM: 0,
};

export function updateNoiseEstimate(estimate: NoiseEstimate, displacement: Vector): NoiseEstimate {
  const { noiseM, lastDisplacement, lastOffsetM } = estimate;
  const chordM = getLength(addScaled(lastDisplacement, displacement, 1));
  const offsetM = chordM > 0 ? getCrossProduct(lastDisplacement, displacement) / chordM : 0;
  // Consecutive offsets are on the same side in a turn, and on opposite sides in a zigzag.
  const isZigzag = offsetM * lastOffsetM < 0;
  const sampleM = isZigzag ? 2 * Math.min(Math.abs(offsetM), Math.abs(lastOffsetM)) : 0;
  const fixCount = Math.min(estimate.fixCount + 1, AVERAGING_FIX_COUNT);
  return {
    noiseM: noiseM + (Math.min(sampleM, MAX_SAMPLE_M) - noiseM) / fixCount,
    fixCount,
    lastDisplacement: displacement,
    lastOffsetM: offsetM,
  };
}
