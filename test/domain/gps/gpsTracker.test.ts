import { createGps, gps, simulateRun } from '../workout/simulateRun';

const simulateGpsRun = (getOverrides) => simulateRun({ sensors: [createGps(getOverrides)] });

describe('discarding fixes', () => {
  test.each([
    [null, 300],
    [30, 300],
    [30.1, 0],
    [-1, 0],
  ])('with accuracyM %s, 100 s of fixes measure %d m', (accuracyM, expectedDistanceM) => {
    const { workout } = simulateGpsRun(() => ({ accuracyM })).advance(100);
    expect(workout.distanceM).toBeCloseTo(expectedDistanceM);
  });

  test.each([
    [9.9, 990],
    [10.1, 0],
  ])('at an implied %d m/s, 100 s of fixes measure %d m', (speedMps, expectedDistanceM) => {
    const { workout } = simulateRun({ sensors: [gps], speedMps }).advance(100);
    expect(workout.distanceM).toBeCloseTo(expectedDistanceM);
  });

  test('a fix from before the start is not the origin of the run', () => {
    const run = simulateRun().dispatch(gps({ t: -1000, distanceM: -10 }));
    expect(run.advance(11, { sensors: [gps] }).workout.distanceM).toBeCloseTo(30);
  });

  test('tracks by the third fix when the first is a cached one 2 km away', () => {
    const run = simulateGpsRun(({ t }) => ({ eastM: t === 0 ? 2000 : 0 }));
    expect(run.advance(2).workout.distanceM).toBeCloseTo(3);
    expect(run.advance(99).workout.distanceM).toBeCloseTo(300);
  });

  test('does not count the way from a cached fix to the first real one 5 minutes later', () => {
    const run = simulateGpsRun(() => ({ eastM: 2000 })).advance(300, { sensors: [] });
    expect(run.advance(11, { sensors: [gps] }).workout.distanceM).toBeCloseTo(30);
  });

  test('ignores repeated and out-of-order fixes', () => {
    const delayedGps = createGps(({ t, distanceM }) => ({ t: t - 2500, northM: distanceM - 7.5 }));
    const { workout } = simulateRun({ sensors: [gps, gps, delayedGps] }).advance(100);
    expect(workout.distanceM).toBeCloseTo(300);
  });

  test('continues after a fix that is dated an hour ahead', () => {
    const run = simulateGpsRun(({ t }) => ({ t: t === 50_000 ? 3_650_000 : t }));
    expect(run.advance(100).workout.distanceM).toBeCloseTo(300);
  });

  test.each([
    [20, 1],
    [20, 5],
    [80, 3],
    [500, 50],
  ])('adds nothing for a jump of %d m that lasts %d s', (jumpM, durationS) => {
    const { workout } = simulateRun({ sensors: [gps] })
      .advance(40)
      .advance(durationS, { sensors: [createGps(() => ({ eastM: jumpM }))] })
      .advance(60 - durationS, { sensors: [gps] });
    expect(workout.distanceM).toBeCloseTo(300);
  });

  test.each([-1, 50, NaN])('ignores a reported speedMps of %d', (speedMps) => {
    const { workout } = simulateGpsRun(() => ({ speedMps })).advance(100);
    expect(workout.distanceM).toBeCloseTo(300);
    expect(workout.currentPaceSPerKm).toBeCloseTo(333.33);
  });
});

describe('a signal gap', () => {
  const simulateGap = (durationS, speedMps = 3) =>
    simulateRun({ sensors: [gps] })
      .advance(100)
      .advance(durationS, { sensors: [], speedMps });

  test('clears the pace once the last fix is 10 s old', () => {
    const run = simulateGap(9.75);
    expect(run.workout.currentPaceSPerKm).toBeCloseTo(333.33);
    expect(run.advance(0.25).workout.currentPaceSPerKm).toBeNull();
  });

  test('of 60 s at 3 m/s adds 180 m and 60 s of moving time', () => {
    const { workout } = simulateGap(59).advance(1, { sensors: [gps] });
    expect(workout.distanceM).toBeCloseTo(480);
    expect(workout.movingTimeS).toBeCloseTo(160);
  });

  test('adds only the straight line if the runner slowed down on a straight road', () => {
    const { workout } = simulateGap(60, 1.5).advance(20, { sensors: [gps] });
    expect(workout.distanceM).toBeCloseTo(420);
  });

  test('adds the way around a street corner', () => {
    const afterCorner = createGps(({ distanceM }) => ({ northM: 390, eastM: distanceM - 390 }));
    const { workout } = simulateGap(60).advance(40, { sensors: [afterCorner] });
    expect(workout.distanceM).toBeCloseTo(600, 1);
  });

  test('adds neither distance nor moving time if the runner stood', () => {
    const { workout } = simulateGap(60, 0).advance(20, { sensors: [gps] });
    expect(workout.distanceM).toBeCloseTo(300);
    expect(workout.movingTimeS).toBeCloseTo(100);
  });

  test('adds nothing for a distance that no runner covers', () => {
    const { workout } = simulateGap(60, 25).advance(21, { sensors: [gps], speedMps: 3 });
    expect(workout.distanceM).toBeCloseTo(360);
  });
});

describe('geometry', () => {
  test('measures east across the antimeridian at latitude 60', () => {
    const { workout } = simulateGpsRun(({ t }) => ({
      latitude: 60,
      longitude: ((359.998 + t / 20_000_000) % 360) - 180,
    })).advance(100);
    expect(workout.distanceM).toBeCloseTo(278.3, 1);
  });

  test.each([
    [
      'a circle of radius 15 m',
      (pathM) => ({ eastM: 15 * Math.cos(pathM / 15), northM: 15 * Math.sin(pathM / 15) }),
    ],
    ['a U-turn every 50 m', (pathM) => ({ northM: Math.abs((pathM % 100) - 50) })],
  ])('measures %s to within 2.5%%', (_, getPosition) => {
    const { workout } = simulateGpsRun(({ distanceM }) => getPosition(distanceM)).advance(600);
    expect(Math.abs(workout.distanceM - 1800)).toBeLessThan(45);
  });
});
