import { gps, simulateRun, watch } from './simulateRun';

describe('pace', () => {
  test('averages speed over the last 10 s, then inverts it', () => {
    const run = simulateRun({ sensors: [watch], speedMps: 2 }).advance(60);
    expect(run.advance(5, { speedMps: 6 }).workout.currentPaceSPerKm).toBe(250);
  });

  test.each([
    [0.49, null],
    [0.5, 2000],
  ])('at %d m/s the current pace is %s', (speedMps, expectedPace) => {
    const { workout } = simulateRun({ sensors: [watch], speedMps }).advance(20);
    expect(workout.currentPaceSPerKm).toBe(expectedPace);
  });

  test('excludes standing from the average', () => {
    const run = simulateRun({ sensors: [watch], speedMps: 4 }).advance(100);
    const { workout } = run.advance(50, { speedMps: 0 });
    expect(workout).toMatchObject({ elapsedS: 150, movingTimeS: 100, avgPaceSPerKm: 250 });
  });
});

describe.each([
  ['GPS', gps],
  ['a watch', watch],
])('pausing with %s', (_, sensor) => {
  const simulatePause = (startS = 100) =>
    simulateRun({ sensors: [sensor] })
      .advance(startS)
      .dispatch({ type: 'pause' });

  test('freezes time and distance', () => {
    const run = simulatePause(100.5);
    const { elapsedS, distanceM, movingTimeS } = run.workout;
    expect(run.advance(60).workout).toMatchObject({ elapsedS, distanceM, movingTimeS });
  });

  test('does not count 200 m covered during the pause', () => {
    const { workout } = simulatePause().advance(67).dispatch({ type: 'resume' }).advance(100);
    expect(workout).toMatchObject({ elapsedS: 200, distanceM: expect.closeTo(600) });
  });

  test('does not count a 200 m walk during which the sensor was silent', () => {
    const { workout } = simulatePause()
      .advance(160, { speedMps: 1.25, sensors: [] })
      .dispatch({ type: 'resume' })
      .advance(100, { speedMps: 3, sensors: [sensor] });
    expect(workout.distanceM).toBeCloseTo(600, -1);
  });

  test('keeps the distance between the last reading and the pause', () => {
    const { workout } = simulatePause(100.5).advance(10).dispatch({ type: 'finish' });
    expect(workout.distanceM).toBeCloseTo(301.5);
  });
});

test('counts only the unpaused part of a batch of fixes that spans a pause', () => {
  const run = simulateRun({ sensors: [gps] })
    .advance(30, { sensors: [] })
    .dispatch({ type: 'pause' })
    .advance(30)
    .dispatch({ type: 'resume' })
    .advance(30);
  for (let second = 0; second <= 90; second += 1) {
    run.dispatch(gps({ t: second * 1000, distanceM: second * 3 }));
  }
  expect(run.workout.distanceM).toBeCloseTo(180);
});

test('ignores every event after finish', () => {
  const run = simulateRun({ sensors: [watch] })
    .advance(10)
    .dispatch({ type: 'finish' });
  const finishedWorkout = run.workout;
  expect(run.dispatch({ type: 'resume' }).advance(10).workout).toBe(finishedWorkout);
});
