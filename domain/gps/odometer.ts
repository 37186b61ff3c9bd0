import { MIN_MOVING_SPEED_MPS, type Segment, type TimeRange } from '../workout/segments';
import { ZERO_VECTOR, getSeparation, type Vector } from './vector';

/** Returning by this fraction of a complete chord is a U-turn, and counts as a stop at its apex. */
const REVERSAL_CHORD_RATIO = 0.15;

/**
 * Sums chords between filtered positions that are several fixes apart, because the zigzag between
 * consecutive fixes would lengthen the path. The chord in progress counts as it grows.
 */
export interface Odometer {
  chordStart: Vector;
  /** The position farthest from `chordStart` so far. */
  chordEnd: Vector;
  /** Time at which the runner stopped at `chordStart`. Null while moving. */
  stopT: number | null;
}

interface Motion extends TimeRange {
  position: Vector;
  speedMps: number;
}

interface OdometerUpdate {
  odometer: Odometer;
  segment: Segment;
}

function startChord(position: Vector): Odometer {
  return { chordStart: position, chordEnd: position, stopT: null };
}

export const INITIAL_ODOMETER = startChord(ZERO_VECTOR);

function createStationarySegment({ startT, endT }: TimeRange): Segment {
  return { startT, endT, distanceM: 0, movingTimeS: 0, speedMps: 0 };
}

function createMovingSegment({ startT, endT, speedMps }: Motion, distanceM: number): Segment {
  return { startT, endT, distanceM, movingTimeS: (endT - startT) / 1000, speedMps };
}

function advanceWhileMoving(odometer: Odometer, motion: Motion, chordM: number): OdometerUpdate {
  const { chordStart, chordEnd } = odometer;
  const lengthM = getSeparation(motion.position, chordStart);
  const growthM = lengthM - getSeparation(chordEnd, chordStart);
  if (motion.speedMps < MIN_MOVING_SPEED_MPS || growthM < -REVERSAL_CHORD_RATIO * chordM) {
    const stopped = { ...startChord(chordEnd), stopT: motion.startT };
    return { odometer: stopped, segment: createStationarySegment(motion) };
  }
  if (growthM <= 0) return { odometer, segment: createMovingSegment(motion, 0) };
  return {
    odometer:
      lengthM >= chordM ? startChord(motion.position) : { ...odometer, chordEnd: motion.position },
    segment: createMovingSegment(motion, growthM),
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
    odometer: startChord(motion.position),
    segment: createMovingSegment({ ...motion, startT }, distanceM),
  };
}
