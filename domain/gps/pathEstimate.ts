import type { LocationFix } from '../sensors';
import { MAX_SPEED_MPS, MIN_MOVING_SPEED_MPS, type Segment } from '../workout/segments';
import {
  correctPosition,
  correctSpeed,
  createKalmanFilter,
  predictMotion,
  type KalmanFilter,
} from './kalmanFilter';
import { INITIAL_NOISE_ESTIMATE, updateNoiseEstimate, type NoiseEstimate } from './noiseEstimate';
import { INITIAL_ODOMETER, advanceOdometer, type Odometer } from './odometer';
import {
  ZERO_VECTOR,
  addScaled,
  getAngle,
  getDirection,
  getDisplacement,
  getLength,
  getSeparation,
  type Vector,
} from './vector';

// Smoothing grows with the measured noise, so that good reception keeps its corners and quick pace.
/** Standard deviation of a fix in the Kalman filter. */
const BASE_POSITION_ERROR_M = 1;
const POSITION_ERROR_PER_NOISE_M = 6;
/** Length of the chords that the odometer sums. */
const BASE_CHORD_M = 8;
const CHORD_PER_NOISE_M = 15;
/** Sideways error between the two ends of a chord. */
const CHORD_ERROR_PER_NOISE_M = 2.5;
/** Time constant of the low-pass filter on speed. */
const BASE_SPEED_SMOOTHING_S = 2.5;
const SPEED_SMOOTHING_S_PER_NOISE_M = 2;

/** Noise or a U-turn can look like a shorter stop. In a longer one, speed is exactly 0. */
const STOP_CONFIRMATION_MS = 8000;
/** A runner who has moved away from a stop at this mean speed is not standing. */
const MIN_DEPARTURE_SPEED_MPS = 1;

/** The filtered motion along a series of fixes without a signal gap. */
export interface PathEstimate {
  lastFix: LocationFix;
  /** The unfiltered position of `lastFix`, relative to the first fix and with jumps removed. */
  position: Vector;
  filter: KalmanFilter;
  noise: NoiseEstimate;
  odometer: Odometer;
  /** Null until the second fix. */
  smoothedSpeedMps: number | null;
}

export function startPath(fix: LocationFix, noise = INITIAL_NOISE_ESTIMATE): PathEstimate {
  return {
    lastFix: fix,
    position: ZERO_VECTOR,
    filter: createKalmanFilter(getPositionErrorM(noise)),
    noise,
    odometer: INITIAL_ODOMETER,
    smoothedSpeedMps: null,
  };
}

function getPositionErrorM({ noiseM }: NoiseEstimate): number {
  return BASE_POSITION_ERROR_M + POSITION_ERROR_PER_NOISE_M * noiseM;
}

function getChordM({ noiseM }: NoiseEstimate): number {
  return BASE_CHORD_M + CHORD_PER_NOISE_M * noiseM;
}

/** A sideways error lengthens each chord. Returns the fraction that lies along the path. */
function getAlongPathFraction(noise: NoiseEstimate): number {
  return Math.sqrt(1 - ((CHORD_ERROR_PER_NOISE_M * noise.noiseM) / getChordM(noise)) ** 2);
}

/** An unknown speed is null, so 0 means that the runner is standing. */
function isReportedSpeedValid(speedMps: number | null): speedMps is number {
  return speedMps !== null && speedMps >= 0 && speedMps <= MAX_SPEED_MPS;
}

function smoothSpeed(path: PathEstimate, speedMps: number, durationS: number): number {
  const previousMps = path.smoothedSpeedMps ?? speedMps;
  const timeConstantS = BASE_SPEED_SMOOTHING_S + SPEED_SMOOTHING_S_PER_NOISE_M * path.noise.noiseM;
  return speedMps + (previousMps - speedMps) * Math.exp(-durationS / timeConstantS);
}

function isStopConfirmed({ chordStart, stopT }: Odometer, position: Vector, t: number): boolean {
  if (stopT === null || t - stopT < STOP_CONFIRMATION_MS) return false;
  return getSeparation(position, chordStart) < (MIN_DEPARTURE_SPEED_MPS * (t - stopT)) / 1000;
}

/** Extends `path` by `displacement` to `fix`, and returns the segment that ends there. */
export function extendPath(
  path: PathEstimate,
  fix: LocationFix,
  displacement: Vector,
): { path: PathEstimate; segment: Segment } {
  const startT = path.lastFix.t;
  const durationS = (fix.t - startT) / 1000;
  const position = addScaled(path.position, displacement, 1);
  const noise = updateNoiseEstimate(path.noise, displacement);

  let filter = predictMotion(path.filter, durationS);
  filter = correctPosition(filter, position, getPositionErrorM(noise));
  if (isReportedSpeedValid(fix.speedMps)) filter = correctSpeed(filter, fix.speedMps);

  const speedMps = getLength(filter.velocity);
  const motion = {
    startT,
    endT: fix.t,
    position: filter.position,
    unfilteredPosition: position,
    heading: getDirection(filter.velocity),
    speedMps,
  };
  const { odometer, segment } = advanceOdometer(path.odometer, motion, getChordM(noise));
  const smoothedSpeedMps = smoothSpeed(path, speedMps, durationS);
  const isStanding = isStopConfirmed(odometer, filter.position, fix.t);
  return {
    path: { lastFix: fix, position, filter, noise, odometer, smoothedSpeedMps },
    segment: {
      ...segment,
      distanceM: segment.distanceM * getAlongPathFraction(noise),
      speedMps: isStanding ? 0 : smoothedSpeedMps,
    },
  };
}

/**
 * Estimates the distance across a signal gap from the last speed. It is at least the straight line
 * to `fix`, and at most the route that keeps the last heading and then turns one street corner.
 */
export function createGapSegment(path: PathEstimate, fix: LocationFix): Segment {
  const durationS = (fix.t - path.lastFix.t) / 1000;
  const displacement = getDisplacement(path.lastFix, fix);
  const straightM = getLength(displacement);
  const angleRad = Math.min(getAngle(path.filter.velocity, displacement), Math.PI / 4);
  const aroundCornerM = straightM * (Math.cos(angleRad) + Math.sin(angleRad));
  const predictedM = (path.smoothedSpeedMps ?? 0) * durationS;
  const routeM = Math.max(straightM, Math.min(aroundCornerM, predictedM));

  const isMoving = straightM / durationS >= MIN_MOVING_SPEED_MPS;
  const distanceM = isMoving || straightM >= getChordM(path.noise) ? routeM : 0;
  return {
    startT: path.lastFix.t,
    endT: fix.t,
    distanceM,
    movingTimeS: isMoving ? durationS : 0,
    speedMps: distanceM / durationS,
  };
}
