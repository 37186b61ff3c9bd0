import type { SensorSample } from './sensors';
import { MAX_SPEED_MPS } from './workout/segments';

/** The Bluetooth Running Speed and Cadence (RSC) service and its measurement characteristic. */
export const RSC_SERVICE_UUID = '00001814-0000-1000-8000-00805f9b34fb';
export const RSC_MEASUREMENT_UUID = '00002a53-0000-1000-8000-00805f9b34fb';

// The packet is little-endian: flags (u8), speed (u16), cadence (u8), then stride length (u16) and
// total distance (u32), each present only if its flag is set.
const SPEED_OFFSET = 1;
const CADENCE_OFFSET = 3;
const MANDATORY_BYTE_COUNT = 4;
const STRIDE_LENGTH_BYTE_COUNT = 2;
const DISTANCE_BYTE_COUNT = 4;
const STRIDE_LENGTH_FLAG = 0b01;
const DISTANCE_FLAG = 0b10;
const SPEED_UNITS_PER_MPS = 256;
const DISTANCE_UNITS_PER_M = 10;

/** A slow walk. A lower cadence counts strides. */
const MIN_STEPS_PER_MINUTE = 70;
/** A sprint. This cadence or a higher one counts steps. */
const MAX_STRIDES_PER_MINUTE = 120;
/** Between those two cadences, a longer distance per count is a running stride. */
const MAX_WALKING_STEP_M = 1;
const STEPS_PER_STRIDE = 2;

/**
 * Parses a measurement received at monotonic time `t`. Returns null if `bytes` is truncated or its
 * speed exceeds MAX_SPEED_MPS.
 */
export function parseRscMeasurement(bytes: Uint8Array, t: number): SensorSample | null {
  if (bytes.length < MANDATORY_BYTE_COUNT) return null;

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const flags = view.getUint8(0);
  const hasStrideLength = (flags & STRIDE_LENGTH_FLAG) !== 0;
  const hasDistance = (flags & DISTANCE_FLAG) !== 0;
  const distanceOffset = MANDATORY_BYTE_COUNT + (hasStrideLength ? STRIDE_LENGTH_BYTE_COUNT : 0);
  if (bytes.length < distanceOffset + (hasDistance ? DISTANCE_BYTE_COUNT : 0)) return null;

  const speedMps = view.getUint16(SPEED_OFFSET, true) / SPEED_UNITS_PER_MPS;
  if (speedMps > MAX_SPEED_MPS) return null;

  return {
    t,
    speedMps,
    cadenceSpm: convertCadenceToSpm(view.getUint8(CADENCE_OFFSET), speedMps),
    distanceM: hasDistance ? view.getUint32(distanceOffset, true) / DISTANCE_UNITS_PER_M : null,
    origin: 'watch',
  };
}

/**
 * Some sensors count strides and others count steps, and no flag tells which. A `cadence` of 0 in
 * motion means that the sensor has not measured it.
 */
function convertCadenceToSpm(cadence: number, speedMps: number): number | null {
  if (cadence === 0) return speedMps > 0 ? null : 0;

  const distancePerCountM = (speedMps * 60) / cadence;
  const countsStrides =
    cadence < MIN_STEPS_PER_MINUTE ||
    (cadence < MAX_STRIDES_PER_MINUTE && distancePerCountM > MAX_WALKING_STEP_M);
  return countsStrides ? cadence * STEPS_PER_STRIDE : cadence;
}
