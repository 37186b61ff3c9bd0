import { MIN_MOVING_SPEED_MPS, type Segment, type TimeRange } from '../workout/segments';
import { ZERO_VECTOR, addScaled, getDotProduct, getSeparation, type Vector } from './vector';

/** The filter overshoots a stop, so progress counts only up to this far beyond the fix. */
const MAX_OVERSHOOT_M = 1;
/** A first step beyond this fraction of a chord may be jitter, and waits for a complete chord. */
const MAX_FIRST_STEP_CHORD_RATIO = 0.4;

/**
 * Sums chords between filtered positions that are several fixes apart, because the zigzag between
 * consecutive fixes would lengthen the path. Until a chord is complete, only its progress along
 * `heading` counts, so that jitter in any other direction adds nothing.
 */
export interface Odometer {
  chordStart: Vector;
  /** The unit vector of travel at `chordStart`. Null until the first step. */
  heading: Vector | null;
  /** The progress from `chordStart` that has been counted. */
  countedM: number;
  /** Time at which the runner stopped at `chordStart`. Null while moving. */
  stopT: number | null;
}

interface Motion extends TimeRange {
  position: Vector;
  unfilteredPosition: Vector;
  heading: Vector;
  speedMps: number;
}

interface OdometerUpdate {
  odometer: Odometer;
  segment: Segment;
}

function startChord(chordStart: Vector, heading: Vector | null): Odometer {
  return { chordStart, heading, countedM: 0, stopT: null };
}

export const INITIAL_ODOMETER = startChord(ZERO_VECTOR, null);

function createStationarySegment({ startT, endT }: TimeRange): Segment {
  return { startT, endT, distanceM: 0, movingTimeS: 0, speedMps: 0 };
}

function createMovingSegment({ startT, endT, speedMps }: Motion, distanceM: number): Segment {
  return { startT, endT, distanceM, movingTimeS: (endT - startT) / 1000, speedMps };
}

/** A U-turn counts as a stop at its apex. */
function detectStop({ chordStart, heading }: Odometer, motion: Motion, chordM: number): boolean {
  if (motion.speedMps < MIN_MOVING_SPEED_MPS) return true;
  if (heading) return getDotProduct(motion.heading, heading) < 0;
  const firstStepM = getSeparation(motion.position, chordStart);
  return firstStepM > MAX_FIRST_STEP_CHORD_RATIO * chordM && firstStepM < chordM;
}

function advanceWhileMoving(odometer: Odometer, motion: Motion, chordM: number): OdometerUpdate {
  const { chordStart, countedM } = odometer;
  const heading = odometer.heading ?? motion.heading;
  if (detectStop(odometer, motion, chordM)) {
    const stopPosition = addScaled(chordStart, heading, countedM);
    const stopped = { ...startChord(stopPosition, heading), stopT: motion.startT };
    return { odometer: stopped, segment: createStationarySegment(motion) };
  }

  const lengthM = getSeparation(motion.position, chordStart);
  if (lengthM >= Math.max(chordM, countedM)) {
    return {
      odometer: startChord(motion.position, motion.heading),
      segment: createMovingSegment(motion, lengthM - countedM),
    };
  }

  const getProgressM = (position: Vector): number =>
    getDotProduct(addScaled(position, chordStart, -1), heading);
  const limitM = getProgressM(motion.unfilteredPosition) + MAX_OVERSHOOT_M;
  const progressM = Math.max(countedM, Math.min(getProgressM(motion.position), limitM));
  return {
    odometer: { ...odometer, heading, countedM: progressM },
    segment: createMovingSegment(motion, progressM - countedM),
  };
}

/**
 * Returns the segment that ends at `motion`. A chord is complete at a length of `chordM`. After a
 * stop, wander within `chordM` adds nothing; the first segment beyond it starts at the estimated
 * time of departure.
 */
export function advanceOdometer(
  odometer: Odometer,
  motion: Motion,
  chordM: number,
): OdometerUpdate {
  if (odometer.stopT === null) return advanceWhileMoving(odometer, motion, chordM);
  const distanceM = getSeparation(motion.position, odometer.chordStart);
  if (distanceM < chordM || motion.speedMps < MIN_MOVING_SPEED_MPS) {
    return { odometer, segment: createStationarySegment(motion) };
  }
  const startT = Math.max(odometer.stopT, motion.endT - (1000 * distanceM) / motion.speedMps);
  return {
    odometer: startChord(motion.position, motion.heading),
    segment: createMovingSegment({ ...motion, startT }, distanceM),
  };
}
