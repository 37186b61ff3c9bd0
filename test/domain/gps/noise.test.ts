import * as fc from 'fast-check';
import { createGps, gps, simulateRun } from '../workout/simulateRun';

const SEEDS = [1, 2, 3];

/** Returns a function that yields a seeded sequence of uniform values from -1 to 1. */
function createUniformSource(seed) {
  const values = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), {
    seed,
    numRuns: 10_000,
  });
  return () => values.pop() / 1000;
}

/** On each axis: a drift of 4 m (standard deviation) over 30 s, plus 1 m of white noise. */
function createPoorGps(seed, { isSpeedReported = false } = {}) {
  const getUniform = createUniformSource(seed);
  const driftM = { east: 0, north: 0 };
  const getErrorM = (axis) => {
    driftM[axis] = 0.967 * driftM[axis] + 1.76 * getUniform();
    return driftM[axis] + 1.73 * getUniform();
  };
  return createGps(({ distanceM, speedMps }) => ({
    eastM: getErrorM('east'),
    northM: distanceM + getErrorM('north'),
    speedMps: isSpeedReported ? speedMps + 0.5 * getUniform() : null,
  }));
}

/** A random walk of up to 1 m a second on each axis, confined to a radius of 3 m. */
function createWanderingGps(seed) {
  const getUniform = createUniformSource(seed);
  let offsetsM = [0, 0];
  return createGps(({ distanceM }) => {
    const movedM = offsetsM.map((offsetM) => offsetM + getUniform());
    offsetsM = movedM.map((offsetM) => offsetM * Math.min(1, 3 / Math.hypot(...movedM)));
    return { eastM: offsetsM[0], northM: distanceM + offsetsM[1] };
  });
}

function measureMeanPaceError(sensor) {
  const paces = simulateRun({ sensors: [sensor] })
    .advance(30)
    .sampleField('currentPaceSPerKm', 600);
  return paces.reduce((sum, pace) => sum + Math.abs(pace - 1000 / 3), 0) / paces.length;
}

test('shows 90% of a change from 3 to 4 m/s within 15 s', () => {
  const { workout } = simulateRun({ sensors: [gps] })
    .advance(60)
    .advance(15, { speedMps: 4 });
  expect(1000 / workout.currentPaceSPerKm).toBeGreaterThan(3.9);
});

describe.each(SEEDS)('in poor reception with seed %d', (seed) => {
  test.each([false, true])('measures 3 km to 1%% (isSpeedReported: %s)', (isSpeedReported) => {
    const run = simulateRun({ sensors: [createPoorGps(seed, { isSpeedReported })] });
    expect(Math.abs(run.advance(1000).workout.distanceM - 3000)).toBeLessThan(30);
  });

  test('the mean pace error is under 25 s/km', () => {
    expect(measureMeanPaceError(createPoorGps(seed))).toBeLessThan(25);
  });

  test('the mean pace error is under 10 s/km when the phone reports speed', () => {
    expect(measureMeanPaceError(createPoorGps(seed, { isSpeedReported: true }))).toBeLessThan(10);
  });
});

describe.each(SEEDS)('standing for 90 s while fixes wander by 3 m, with seed %d', (seed) => {
  const simulateFirstHalf = () => simulateRun({ sensors: [createWanderingGps(seed)] }).advance(833);

  test('adds under 5 m', () => {
    const run = simulateFirstHalf();
    const { distanceM } = run.workout;
    expect(run.advance(90, { speedMps: 0 }).workout.distanceM - distanceM).toBeLessThan(5);
  });

  test('shows no pace after the first 20 s', () => {
    const run = simulateFirstHalf().advance(20, { speedMps: 0 });
    expect(run.sampleField('currentPaceSPerKm', 70)).toEqual(Array(70).fill(null));
  });

  test('moves the average pace of a 5 km run by under 2 s/km', () => {
    const withoutStop = simulateFirstHalf().advance(833);
    const withStop = simulateFirstHalf().advance(90, { speedMps: 0 }).advance(833, { speedMps: 3 });
    const differenceSPerKm = withStop.workout.avgPaceSPerKm - withoutStop.workout.avgPaceSPerKm;
    expect(Math.abs(differenceSPerKm)).toBeLessThan(2);
  });
});
