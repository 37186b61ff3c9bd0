import { gps, pedometer, simulateRun, watch } from './simulateRun';

describe('callouts', () => {
  test('fall due twice in 1.1 km at an interval of 500 m', () => {
    const { workout } = simulateRun({ sensors: [gps], voiceIntervalM: 500 }).advance(367);
    expect(workout).toMatchObject({ calloutCount: 2, nextCalloutM: 1500 });
  });

  test('fall due when distanceM equals nextCalloutM', () => {
    const run = simulateRun({ sensors: [watch], speedMps: 4 }).advance(248);
    expect(run.sampleField('calloutCount', 3)).toEqual([0, 1, 1]);
  });

  test('continue at 2,500 m when the interval changes to 500 m at 2,300 m', () => {
    const { workout } = simulateRun({ sensors: [watch], speedMps: 4, voiceIntervalM: 5000 })
      .advance(575)
      .dispatch({ type: 'voiceIntervalChange', voiceIntervalM: 500 })
      .advance(1);
    expect(workout).toMatchObject({ calloutCount: 0, nextCalloutM: 2500 });
  });

  test('fall due once for a batch of late fixes from 480 m to 1,650 m', () => {
    const run = simulateRun({ sensors: [gps], voiceIntervalM: 500 }).advance(160);
    run.advance(390, { sensors: [] });
    for (let second = 161; second <= 550; second += 1) {
      run.dispatch(gps({ t: second * 1000, distanceM: second * 3 }));
    }
    expect(run.advance(1).workout).toMatchObject({ calloutCount: 1, nextCalloutM: 2000 });
  });

  test('wait for the end of a pause', () => {
    const run = simulateRun({ sensors: [watch], speedMps: 4 }).advance(249);
    run.advance(1, { sensors: [] }).dispatch(watch({ t: 250_000, speedMps: 4, distanceM: 1000 }));
    expect(run.dispatch({ type: 'pause' }).advance(5).workout.calloutCount).toBe(0);
    expect(run.dispatch({ type: 'resume' }).advance(1).workout.calloutCount).toBe(1);
  });
});

describe('the cadence cue, at a target of 180', () => {
  const simulateLowCadence = (options = {}) =>
    simulateRun({ sensors: [watch], cadenceSpm: 170, voiceIntervalM: 5000, ...options });

  test('falls due after 20 s off target', () => {
    const run = simulateLowCadence().advance(19);
    expect(run.sampleField('cadenceCueCount', 2)).toEqual([0, 1]);
  });

  test.each([
    [174, 1],
    [175, 0],
    [185, 0],
    [186, 1],
  ])('at cadence %d falls due %d times in a minute', (cadenceSpm, expectedCount) => {
    const { workout } = simulateLowCadence({ cadenceSpm }).advance(60);
    expect(workout.cadenceCueCount).toBe(expectedCount);
  });

  test('repeats after 2 minutes', () => {
    const run = simulateLowCadence().advance(139);
    expect(run.sampleField('cadenceCueCount', 2)).toEqual([1, 2]);
  });

  test.each([
    ['a walk', { speedMps: 1.3, cadenceSpm: 105 }],
    ['a brisk walk', { speedMps: 1.9, cadenceSpm: 130 }],
    ['a walk without a pace source', { sensors: [pedometer], cadenceSpm: 120 }],
    ['a run without cadence', { sensors: [gps] }],
  ])('does not fall due during %s', (_, options) => {
    expect(simulateLowCadence(options).advance(60).workout.cadenceCueCount).toBe(0);
  });

  test.each([
    ['a second on target', (run) => run.advance(1, { cadenceSpm: 180 })],
    ['a new target', (run) => run.dispatch({ type: 'targetBpmChange', targetBpm: 185 })],
    ['a pause', (run) => run.dispatch({ type: 'pause' }).advance(60).dispatch({ type: 'resume' })],
  ])('restarts the 20 s after %s', (_, interrupt) => {
    const run = interrupt(simulateLowCadence().advance(15)).advance(19, { cadenceSpm: 170 });
    expect(run.sampleField('cadenceCueCount', 2)).toEqual([0, 1]);
  });

  test('waits until 15 s after a callout', () => {
    const run = simulateRun({ sensors: [watch], speedMps: 4 }).advance(235);
    expect(run.advance(15, { cadenceSpm: 170 }).workout.calloutCount).toBe(1);
    expect(run.advance(13).sampleField('cadenceCueCount', 2)).toEqual([0, 1]);
  });
});
