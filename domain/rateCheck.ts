const MIN_OBSERVATION_S = 4;
/** The positions at the requested rate and at rate 1 must differ by far more than their jitter. */
const MIN_POSITION_DIFFERENCE_S = 0.3;

export interface PositionSample {
  t: number;
  positionS: number;
}

/**
 * Judges from two positions whether a player that was asked for `rate` plays at rate 1. Players
 * read back a rate that they ignore, so only the position is evidence. Returns null if the samples
 * are too close together to tell.
 */
export function isRateIgnored(
  start: PositionSample,
  end: PositionSample,
  rate: number,
): boolean | null {
  const elapsedS = (end.t - start.t) / 1000;
  const expectedDifferenceS = Math.abs(rate - 1) * elapsedS;
  if (elapsedS < MIN_OBSERVATION_S || expectedDifferenceS < MIN_POSITION_DIFFERENCE_S) return null;
  return Math.abs(end.positionS - start.positionS - elapsedS) < expectedDifferenceS / 2;
}
