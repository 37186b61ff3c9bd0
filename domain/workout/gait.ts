import { MIN_MOVING_SPEED_MPS, MIN_RUNNING_SPEED_MPS } from './segments';
import { getCurrentCadence, getCurrentSpeed, type SensorState } from './sensorState';
import { MIN_MOVING_CADENCE_SPM } from './stepTracker';

/** A brisk walk reaches this speed and cadence. Exceeding either one is running. */
const MAX_WALKING_SPEED_MPS = 2.1;
const MAX_WALKING_CADENCE_SPM = 135;

/** Returns the current cadence, or null if it is unknown or the runner is stationary. */
export function getMovingCadence(sensors: SensorState): number | null {
  const speedMps = getCurrentSpeed(sensors);
  if (speedMps !== null && speedMps < MIN_MOVING_SPEED_MPS) return null;
  const cadenceSpm = getCurrentCadence(sensors);
  return cadenceSpm !== null && cadenceSpm >= MIN_MOVING_CADENCE_SPM ? cadenceSpm : null;
}

/** Returns the current cadence, or null if it is unknown or the runner is stationary or walking. */
export function getRunningCadence(sensors: SensorState): number | null {
  const cadenceSpm = getMovingCadence(sensors);
  const speedMps = getCurrentSpeed(sensors);
  if (cadenceSpm === null || (speedMps !== null && speedMps < MIN_RUNNING_SPEED_MPS)) return null;
  const isRunning = cadenceSpm > MAX_WALKING_CADENCE_SPM || (speedMps ?? 0) > MAX_WALKING_SPEED_MPS;
  return isRunning ? cadenceSpm : null;
}
