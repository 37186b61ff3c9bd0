import { TICK_INTERVAL_MS } from '../../../domain/clock';
import { reduceWorkout } from '../../../domain/workout/reduceWorkout';
import { initializeWorkout } from '../../../domain/workout/workout';

const METRES_PER_DEGREE = (6_378_137 * Math.PI) / 180;

/** Each sensor maps the runner's true state to its event for that second, or to null. */
export const createGps =
  (getOverrides = (runner) => ({})) =>
  (runner) => {
    const {
      t,
      northM,
      eastM = 0,
      ...fields
    } = { t: runner.t, northM: runner.distanceM, ...getOverrides(runner) };
    const position = { latitude: northM / METRES_PER_DEGREE, longitude: eastM / METRES_PER_DEGREE };
    return {
      type: 'locationFix',
      fix: { t, ...position, accuracyM: 5, speedMps: null, ...fields },
    };
  };

export const createWatch =
  (getOverrides = (runner) => ({})) =>
  (runner) => {
    const { t, speedMps, cadenceSpm, distanceM } = runner;
    const sample = { t, speedMps, cadenceSpm, distanceM, origin: 'watch', ...getOverrides(runner) };
    return { type: 'watchSample', sample };
  };

export const createPedometer =
  (getStepCount = (runner) => runner.stepCount) =>
  (runner) => ({
    type: 'stepReading',
    reading: { t: runner.t, stepCount: Math.floor(getStepCount(runner)) },
  });

export const gps = createGps();
export const watch = createWatch();
export const pedometer = createPedometer();

/** Starts a workout at t = 0. `sensors` report at once, and then every second of `advance`. */
export function simulateRun({ sensors = [], speedMps = 3, cadenceSpm = 180, ...options } = {}) {
  const runner = { t: 0, distanceM: 0, stepCount: 0, speedMps, cadenceSpm, sensors };
  const simulation = {
    workout: initializeWorkout({
      id: 'run-1',
      startedAt: '2026-05-04T06:30:00.000Z',
      t: 0,
      targetBpm: 180,
      voiceIntervalM: 1000,
      isLocationAvailable: true,
      ...options,
    }),
    dispatch(event) {
      if (event) simulation.workout = reduceWorkout(simulation.workout, { t: runner.t, ...event });
      return simulation;
    },
    /** `changes` to speedMps, cadenceSpm and sensors stay in effect for later calls. */
    advance(durationS, changes = {}) {
      Object.assign(runner, changes);
      const endT = runner.t + durationS * 1000;
      while (runner.t < endT) {
        runner.t += TICK_INTERVAL_MS;
        runner.distanceM += (runner.speedMps * TICK_INTERVAL_MS) / 1000;
        runner.stepCount += (runner.cadenceSpm * TICK_INTERVAL_MS) / 60_000;
        if (runner.t % 1000 === 0) readSensors();
        simulation.dispatch({ type: 'tick' });
      }
      return simulation;
    },
    /** Advances and returns the value of `field` after each second. */
    sampleField(field, durationS, changes = {}) {
      return Array.from({ length: durationS }, () => simulation.advance(1, changes).workout[field]);
    },
  };
  const readSensors = () => runner.sensors.forEach((sensor) => simulation.dispatch(sensor(runner)));
  readSensors();
  return simulation;
}
