import { ZERO_VECTOR, addScaled, getLength, type Vector } from './vector';

/** Growth of the velocity variance per second, in m²/s³: enough to follow a street corner. */
const PROCESS_NOISE = 0.7;
/** So large that the first two fixes alone determine the velocity. */
const INITIAL_VELOCITY_VARIANCE = 1e6;
/** Standard deviation of the speed that a phone derives from the Doppler shift. */
const REPORTED_SPEED_ERROR_MPS = 0.4;

/** A constant-velocity Kalman filter. Both axes have the same noise, so they share a covariance. */
export interface KalmanFilter {
  position: Vector;
  velocity: Vector;
  positionVariance: number;
  covariance: number;
  velocityVariance: number;
}

/** Returns a filter at the origin, with an unknown velocity. */
export function createKalmanFilter(positionErrorM: number): KalmanFilter {
  return {
    position: ZERO_VECTOR,
    velocity: ZERO_VECTOR,
    positionVariance: positionErrorM ** 2,
    covariance: 0,
    velocityVariance: INITIAL_VELOCITY_VARIANCE,
  };
}

export function predictMotion(filter: KalmanFilter, durationS: number): KalmanFilter {
  const { position, velocity, positionVariance, covariance, velocityVariance } = filter;
  return {
    position: addScaled(position, velocity, durationS),
    velocity,
    positionVariance:
      positionVariance +
      2 * covariance * durationS +
      velocityVariance * durationS ** 2 +
      (PROCESS_NOISE * durationS ** 3) / 3,
    covariance: covariance + velocityVariance * durationS + (PROCESS_NOISE * durationS ** 2) / 2,
    velocityVariance: velocityVariance + PROCESS_NOISE * durationS,
  };
}

export function correctPosition(
  filter: KalmanFilter,
  position: Vector,
  positionErrorM: number,
): KalmanFilter {
  const innovation = addScaled(position, filter.position, -1);
  const innovationVariance = filter.positionVariance + positionErrorM ** 2;
  const positionGain = filter.positionVariance / innovationVariance;
  const velocityGain = filter.covariance / innovationVariance;
  return {
    position: addScaled(filter.position, innovation, positionGain),
    velocity: addScaled(filter.velocity, innovation, velocityGain),
    positionVariance: filter.positionVariance * (1 - positionGain),
    covariance: filter.covariance * (1 - positionGain),
    velocityVariance: filter.velocityVariance - velocityGain * filter.covariance,
  };
}

/** A speed has no direction, so it rescales the velocity and leaves the covariance unchanged. */
export function correctSpeed(filter: KalmanFilter, reportedSpeedMps: number): KalmanFilter {
  const { velocity, velocityVariance } = filter;
  const speedMps = getLength(velocity);
  if (speedMps === 0) return filter;
  const gain = velocityVariance / (velocityVariance + REPORTED_SPEED_ERROR_MPS ** 2);
  const relativeCorrection = (gain * (reportedSpeedMps - speedMps)) / speedMps;
  return { ...filter, velocity: addScaled(velocity, velocity, relativeCorrection) };
}
