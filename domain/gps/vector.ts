import { getDistance, getRhumbLineBearing } from 'geolib';
import type { LocationFix } from '../sensors';

/** geolib rounds distances to whole metres by default. */
const DISTANCE_RESOLUTION_M = 0.001;

/** A horizontal displacement in metres, or a velocity in metres per second. */
export interface Vector {
  east: number;
  north: number;
}

export const ZERO_VECTOR: Vector = { east: 0, north: 0 };

/** Returns `base` + `vector` × `factor`. */
export function addScaled(base: Vector, vector: Vector, factor: number): Vector {
  return { east: base.east + vector.east * factor, north: base.north + vector.north * factor };
}

export function getLength({ east, north }: Vector): number {
  return Math.hypot(east, north);
}

export function getSeparation(first: Vector, second: Vector): number {
  return getLength(addScaled(first, second, -1));
}

/** Returns the unit vector along `vector`, or the zero vector if it has no length. */
export function getDirection(vector: Vector): Vector {
  const length = getLength(vector);
  return length === 0 ? ZERO_VECTOR : { east: vector.east / length, north: vector.north / length };
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.east * second.east + first.north * second.north;
}

/** Positive when `second` points to the left of `first`. */
export function getCrossProduct(first: Vector, second: Vector): number {
  return first.east * second.north - first.north * second.east;
}

/** Returns the unsigned angle in radians, or 0 if either vector is zero. */
export function getAngle(first: Vector, second: Vector): number {
  return Math.abs(Math.atan2(getCrossProduct(first, second), getDotProduct(first, second)));
}

export function getDisplacement(from: LocationFix, to: LocationFix): Vector {
  const distanceM = getDistance(from, to, DISTANCE_RESOLUTION_M);
  const bearingRad = (getRhumbLineBearing(from, to) * Math.PI) / 180;
  return { east: distanceM * Math.sin(bearingRad), north: distanceM * Math.cos(bearingRad) };
}
