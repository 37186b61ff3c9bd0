import { createSeededRandom } from '../../../dev/seededRandom';
import { createGps, gps, simulateRun } from '../workout/simulateRun';

/** Few enough to be quick, so each minPassRate allows for sampling error. */
const TRIAL_COUNT = 20;

const convertPolar = (radiusM, turnCount) => [
  radiusM * Math.cos(2 * Math.PI * turnCount),
  radiusM * Math.sin(2 * Math.PI * turnCount),
];

/** Each maps a random source to a function from time in seconds to an [east, north] error. */
const JITTER_MODELS = {
  disc: (random) => () => convertPolar(3 * Math.sqrt(random()), random()),
  square: (random) => () => [6 * random() - 3, 6 * random() - 3],
  gaussian: (random) => () => convertPolar(3 * Math.sqrt(-2 * Math.log(1 - random())), random()),
  randomWalk: (random) => {
    let errorM = [0, 0];
    return () => {
      const movedM = errorM.map((axisM) => axisM + 2 * random() - 1);
      errorM = movedM.map((axisM) => axisM * Math.min(1, 3 / Math.hypot(...movedM)));
      return errorM;
    };
  },
  alternating: (random) => {
    const phase = random();
    return (timeS) => convertPolar(3, phase + timeS / 2);
  },
  circular: (random) => {
    const phase = random();
    const periodS = 4 * 15 ** random();
    return (timeS) => convertPolar(3, phase + timeS / periodS);
  },
};

function createJitterSensors(modelName, reportedSpeedMps) {
  const random = createSeededRandom(1);
  return Array.from({ length: TRIAL_COUNT }, () => {
    const getErrorM = JITTER_MODELS[modelName](random);
    return createGps(({ t, distanceM }) => {
      const [eastM, northM] = getErrorM(t / 1000);
      return { eastM, northM: distanceM + northM, speedMps: reportedSpeedMps };
    });
  });
}

/** Stands for 90 s, then runs at 3 m/s. The part of 5 km that is not simulated counts as exact. */
function measureStop(run, sensor) {
  const { distanceM, elapsedS } = run.workout;
  const paces = run.sampleField('currentPaceSPerKm', 90, { sensors: [sensor], speedMps: 0 });
  const addedM = run.workout.distanceM - distanceM;

  const { workout } = run.advance(30, { sensors: [gps], speedMps: 3 });
  const remainingS = 5000 / 3 - elapsedS - 30;
  const avgSpeedMps = (workout.distanceM + 3 * remainingS) / (workout.movingTimeS + remainingS);
  return { paces, addedM, avgPaceErrorSPerKm: Math.abs(1000 / avgSpeedMps - 1000 / 3) };
}

const calculatePassRate = (stops, predicate) => stops.filter(predicate).length / stops.length;

describe.each([
  // The duration of the approach varies, so that the stop falls in each part of a chord.
  [
    'after a noise-free approach',
    (_, index) => simulateRun({ sensors: [gps] }).advance(12 + (index % 3)),
  ],
  ['from the start', (sensor) => simulateRun({ sensors: [sensor] })],
])('standing for 90 s %s', (_, simulateApproach) => {
  describe.each([
    ['disc', null, 0.9],
    ['square', null, 0.9],
    ['randomWalk', null, 0.9],
    ['alternating', null, 0.9],
    ['circular', null, 0.9],
    ['gaussian', 0, 0.8],
  ])('with %s jitter and a reported speedMps of %s', (modelName, speedMps, minPassRate) => {
    let stops;
    beforeAll(() => {
      stops = createJitterSensors(modelName, speedMps).map((sensor, index) =>
        measureStop(simulateApproach(sensor, index), sensor),
      );
    });

    test.each([
      ['adds under 5 m', ({ addedM }) => addedM < 5],
      [
        'shows no pace after the first 20 s',
        ({ paces }) => paces.slice(20).every((pace) => pace === null),
      ],
      [
        'moves the average pace of a 5 km run by under 2 s/km',
        (stop) => stop.avgPaceErrorSPerKm < 2,
      ],
    ])('%s', (_, predicate) => {
      expect(calculatePassRate(stops, predicate)).toBeGreaterThanOrEqual(minPassRate);
    });
  });
});

test('the overshoot of the filter adds under 5 m at a stop after an approach with jitter', () => {
  const stops = createJitterSensors('disc', null).map((sensor) =>
    measureStop(simulateRun({ sensors: [sensor] }).advance(40), sensor),
  );
  expect(calculatePassRate(stops, ({ addedM }) => addedM < 5)).toBeGreaterThanOrEqual(0.8);
});

test('counts all distance and moving time of a start that is as fast as jitter', () => {
  const { workout } = simulateRun({ sensors: [gps], speedMps: 6 }).advance(2);
  expect(workout.distanceM).toBeCloseTo(12);
  expect(workout.movingTimeS).toBeCloseTo(2);
});

test('counts the distance covered while the phone wrongly reports a speedMps of 0', () => {
  const { workout } = simulateRun({ sensors: [gps] })
    .advance(40)
    .advance(20, { sensors: [createGps(() => ({ speedMps: 0 }))] })
    .advance(40, { sensors: [gps] });
  expect(workout.distanceM).toBeCloseTo(300);
});
