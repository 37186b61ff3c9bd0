import * as fc from 'fast-check';
import { runSchema } from '../../../domain/run';
import { runDetailSchema, serializeRunDetail } from '../../../domain/runDetail';
import { VOICE_INTERVALS_M } from '../../../domain/settings';
import {
  createCheckpoint,
  restoreWorkout,
  workoutCheckpointSchema,
} from '../../../domain/workout/checkpoint';
import { reduceWorkout } from '../../../domain/workout/reduceWorkout';
import { summarizeWorkout } from '../../../domain/workout/summarizeWorkout';
import { createGps, createPedometer, createWatch, gps, simulateRun, watch } from './simulateRun';

const PARAMETERS = { seed: 1, numRuns: 100 };

const faultyNumber = fc.oneof(fc.integer({ min: -50, max: 500 }), fc.double());
const createFaults = (keys) =>
  fc.oneof(fc.constant({}), fc.dictionary(fc.constantFrom(...keys), faultyNumber, { maxKeys: 2 }));
const createEvent = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const controlEvent = fc.oneof(
  ...['tick', 'pause', 'resume', 'resume', 'restore'].map((type) => createEvent(type)),
  createEvent('targetBpmChange', { targetBpm: fc.integer({ min: 120, max: 200 }) }),
  createEvent('voiceIntervalChange', { voiceIntervalM: fc.constantFrom(...VOICE_INTERVALS_M) }),
  createEvent('locationAvailabilityChange', { isLocationAvailable: fc.boolean() }),
);
const step = fc.record({
  delayMs: fc.constantFrom(-2000, 0, 1, 250, 1000, 1000, 3333, 20_000, 400_000),
  getEvent: fc.oneof(
    createFaults(['t', 'eastM', 'latitude', 'accuracyM', 'speedMps']).map((faults) =>
      createGps(() => faults),
    ),
    createFaults(['t', 'speedMps', 'cadenceSpm', 'distanceM']).map((faults) =>
      createWatch(() => faults),
    ),
    createFaults(['stepCount']).map((faults) =>
      createPedometer((runner) => faults.stepCount ?? runner.stepCount),
    ),
    controlEvent.map((event) => () => event),
  ),
});
const stepSequence = fc.array(step, { maxLength: 100, size: 'max' });

/** Returns the workout before and after each step. */
function replaySteps(steps) {
  const workouts = [simulateRun().workout];
  let t = 0;
  for (const { delayMs, getEvent } of steps) {
    t += delayMs;
    const runner = { t, speedMps: 3, cadenceSpm: 180, distanceM: 0.003 * t, stepCount: 0.003 * t };
    const event = { ...getEvent(runner), t };
    const workout = workouts.at(-1);
    workouts.push(
      event.type === 'restore'
        ? restoreWorkout(workoutCheckpointSchema.parse(createCheckpoint(workout)), t)
        : reduceWorkout(workout, event),
    );
  }
  return workouts;
}

const assertForAnySequence = (assertWorkouts) =>
  fc.assert(
    fc.property(stepSequence, (steps) => assertWorkouts(replaySteps(steps))),
    PARAMETERS,
  );

describe('for any sequence of valid and faulty events', () => {
  test.each(['distanceM', 'elapsedS', 'movingTimeS'])('%s is finite and never decreases', (key) => {
    assertForAnySequence((workouts) => {
      const values = workouts.map((workout) => workout[key]);
      expect(values).toEqual(
        values.filter(Number.isFinite).sort((first, second) => first - second),
      );
    });
  });

  test.each(['currentPaceSPerKm', 'avgPaceSPerKm', 'cadenceSpm'])('%s is finite or null', (key) => {
    assertForAnySequence((workouts) => {
      const values = workouts.map((workout) => workout[key]);
      expect(values.filter((value) => value !== null && !Number.isFinite(value))).toEqual([]);
    });
  });

  test('the summary can be stored and read back', () => {
    assertForAnySequence((workouts) => {
      const { run, detail } = summarizeWorkout(workouts.at(-1));
      expect(runSchema.parse(run)).toEqual(run);
      expect(runDetailSchema.parse(serializeRunDetail(detail))).toEqual(detail);
    });
  });

  test.each(['distanceM', 'movingTimeS'])('the splits add up to %s', (key) => {
    assertForAnySequence((workouts) => {
      const { run, detail } = summarizeWorkout(workouts.at(-1));
      expect(detail.splits.reduce((sum, split) => sum + split[key], 0)).toBeCloseTo(run[key], 6);
    });
  });
});

test('pauses and watch dropouts neither add nor lose distance at a steady speed', () => {
  const phase = fc.record({
    type: fc.constantFrom('pause', 'resume'),
    sensors: fc.constantFrom([gps], [watch, gps], [gps, watch]),
    durationS: fc.integer({ min: 1, max: 80 }).map((tickCount) => tickCount / 4),
  });
  const property = fc.property(fc.array(phase), (phases) => {
    const run = simulateRun({ sensors: [gps] });
    for (const { type, sensors, durationS } of phases) {
      run.dispatch({ type }).advance(durationS, { sensors });
    }
    run
      .dispatch({ type: 'pause' })
      .advance(10, { sensors: [gps] })
      .dispatch({ type: 'finish' });
    expect(run.workout.distanceM).toBeCloseTo(3 * run.workout.elapsedS);
  });
  fc.assert(property, PARAMETERS);
});
