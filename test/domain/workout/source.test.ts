import { getSourceStatus } from '../../../domain/workout/workout';
import { createGps, createWatch, gps, simulateRun, watch } from './simulateRun';

const stalledWatch = createWatch(() => ({ speedMps: 0, cadenceSpm: 0, distanceM: 180 }));
const watchWithoutTotal = createWatch(() => ({ distanceM: null }));

describe('acquiring', () => {
  test('searches for a watch until 5 s have passed', () => {
    const { workout } = simulateRun().advance(4.75);
    expect(workout).toMatchObject({ state: 'acquiring', source: 'none' });
    expect(getSourceStatus(workout)).toBe('searching');
  });

  test('falls back to GPS at 5 s, with the distance so far', () => {
    const { workout } = simulateRun({ sensors: [gps] }).advance(5);
    expect(workout).toMatchObject({
      state: 'running',
      source: 'gps',
      distanceM: expect.closeTo(15),
    });
  });

  test('falls back to GPS on a sensor event when no tick arrives', () => {
    const { workout } = simulateRun().dispatch({ ...gps({ t: 5000, distanceM: 0 }), t: 5000 });
    expect(workout.source).toBe('gps');
  });

  test('selects the watch on its first valid sample', () => {
    const { workout } = simulateRun().advance(1, { sensors: [watch] });
    expect(workout).toMatchObject({ state: 'running', source: 'watch' });
  });

  test.each([-1, 10.1, NaN])('ignores a watch sample with speedMps %d', (speedMps) => {
    const { workout } = simulateRun({ sensors: [createWatch(() => ({ speedMps }))] }).advance(5);
    expect(workout).toMatchObject({ source: 'gps', distanceM: 0 });
  });

  test('has no source and no distance without location or a watch', () => {
    const { workout } = simulateRun({ sensors: [gps], isLocationAvailable: false }).advance(60);
    expect(workout).toMatchObject({ state: 'running', elapsedS: 60, distanceM: 0 });
    expect(getSourceStatus(workout)).toBe('none');
  });

  test.each([
    [1, 'acquiring'],
    [10, 'running'],
  ])('after a pause of %d s during the search, resumes as %s', (pauseS, expectedState) => {
    const run = simulateRun().advance(1).dispatch({ type: 'pause' }).advance(pauseS);
    expect(run.workout.state).toBe('paused');
    expect(run.dispatch({ type: 'resume' }).workout.state).toBe(expectedState);
  });
});

describe('switching source', () => {
  test('changes to GPS 5 s after the last watch sample', () => {
    const run = simulateRun({ sensors: [watch, gps] }).advance(60);
    expect(run.advance(4.75, { sensors: [gps] }).workout.source).toBe('watch');
    expect(run.advance(0.25).workout.source).toBe('gps');
  });

  test('selects a watch that starts broadcasting after 3 minutes', () => {
    const run = simulateRun({ sensors: [gps] }).advance(180);
    expect(run.advance(1, { sensors: [watch, gps] }).workout.source).toBe('watch');
  });

  test('selects a watch that returns after 10 minutes', () => {
    const run = simulateRun({ sensors: [watch, gps] }).advance(600, { sensors: [gps] });
    expect(run.advance(1, { sensors: [watch, gps] }).workout.source).toBe('watch');
  });

  test('follows the availability of location', () => {
    const run = simulateRun().advance(10);
    const type = 'locationAvailabilityChange';
    expect(run.dispatch({ type, isLocationAvailable: false }).workout.source).toBe('none');
    expect(run.dispatch({ type, isLocationAvailable: true }).workout.source).toBe('gps');
  });

  test.each([
    ['with', watch],
    ['without', watchWithoutTotal],
  ])('neither adds nor loses distance for a watch %s a total', (_, sensor) => {
    const { workout } = simulateRun({ sensors: [sensor, gps] })
      .advance(200)
      .advance(200, { sensors: [gps] })
      .advance(200, { sensors: [sensor, gps] });
    expect(workout.distanceM).toBeCloseTo(1800);
    expect(workout.movingTimeS).toBeCloseTo(600);
  });

  test('adds nothing when the watch returns while the runner stands', () => {
    const run = simulateRun({ sensors: [watch, gps] }).advance(300, { sensors: [gps] });
    const { distanceM } = run.advance(90, { speedMps: 0 }).workout;
    expect(run.advance(5, { sensors: [gps, watch] }).workout.distanceM).toBe(distanceM);
  });

  test('counts late fixes from before the switch to the watch', () => {
    const run = simulateRun({ sensors: [gps] })
      .advance(40)
      .advance(50, { sensors: [] })
      .advance(10, { sensors: [watch] });
    for (let second = 41; second <= 100; second += 1) {
      run.dispatch(gps({ t: second * 1000, distanceM: second * 3 }));
    }
    expect(run.workout.distanceM).toBeCloseTo(300);
  });

  test('fills a signal gap from the watch total when GPS has no fix', () => {
    const { workout } = simulateRun({ sensors: [watch] })
      .advance(20)
      .advance(60, { sensors: [] })
      .advance(20, { sensors: [watch] });
    expect(workout.distanceM).toBeCloseTo(300);
    expect(workout.movingTimeS).toBeCloseTo(100);
  });
});

describe('a watch that reports speed 0', () => {
  const simulateStall = (durationS) =>
    simulateRun({ sensors: [watch, gps] })
      .advance(60)
      .advance(durationS, { sensors: [stalledWatch, gps] });

  test('is replaced once GPS has measured 15 s of running', () => {
    const run = simulateStall(15);
    expect(run.workout.source).toBe('watch');
    expect(new Set(run.sampleField('source', 120))).toEqual(new Set(['gps']));
  });

  test('loses none of the distance covered during the stall', () => {
    const { workout } = simulateStall(30).advance(10, { sensors: [watch, gps] });
    expect(workout.distanceM).toBeCloseTo(300);
  });

  test('is selected again when it reports movement', () => {
    expect(simulateStall(30).advance(1, { sensors: [watch, gps] }).workout.source).toBe('watch');
  });

  test('stays selected while GPS only wanders', () => {
    const wanderingGps = createGps(({ t }) => ({ eastM: 3 * Math.sin(t / 2000) }));
    const run = simulateRun({ sensors: [watch, wanderingGps], speedMps: 0 });
    expect(run.advance(120).workout).toMatchObject({ source: 'watch', distanceM: 0 });
  });
});

describe('watch distance', () => {
  test.each([
    ['starts at 42,000 m', (distanceM) => 42_000 + distanceM],
    ['resets to 0', (distanceM) => distanceM % 150],
    ['jumps by 5 km', (distanceM) => distanceM + (distanceM > 150 ? 5000 : 0)],
    ['advances in steps of 10 m', (distanceM) => distanceM - (distanceM % 10)],
    ['is missing', () => null],
  ])('counts 300 m in 100 s when the total %s', (_, getTotalM) => {
    const sensor = createWatch(({ distanceM }) => ({ distanceM: getTotalM(distanceM) }));
    expect(simulateRun({ sensors: [sensor] }).advance(100).workout.distanceM).toBe(300);
  });
});
