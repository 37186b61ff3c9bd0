import { runDetailSchema, serializeRunDetail } from '../../../domain/runDetail';
import { summarizeWorkout } from '../../../domain/workout/summarizeWorkout';
import { gps, simulateRun, watch } from './simulateRun';

const simulateWatchRun = () => simulateRun({ sensors: [watch], speedMps: 4 });

describe('the run', () => {
  test('has the totals and averages of the workout', () => {
    expect(summarizeWorkout(simulateWatchRun().advance(300.75).workout).run).toEqual({
      id: 'run-1',
      startedAt: '2026-05-04T06:30:00.000Z',
      durationS: 300,
      movingTimeS: 300,
      distanceM: 1200,
      avgPaceSPerKm: 250,
      avgCadenceSpm: 180,
      cadenceInRangeRatio: 1,
      targetBpm: 180,
      source: 'watch',
    });
  });

  test.each([0, 60])('has null averages after %d s without sensors', (durationS) => {
    expect(summarizeWorkout(simulateRun().advance(durationS).workout).run).toMatchObject({
      avgPaceSPerKm: null,
      avgCadenceSpm: null,
      cadenceInRangeRatio: null,
      targetBpm: 180,
    });
  });

  test('weights the target and the time on beat by time', () => {
    const { workout } = simulateWatchRun()
      .advance(300)
      .dispatch({ type: 'targetBpmChange', targetBpm: 160 })
      .advance(100);
    const { run } = summarizeWorkout(workout);
    expect(run).toMatchObject({ targetBpm: 175, cadenceInRangeRatio: 0.75 });
  });

  test('excludes standing from cadence and time on beat', () => {
    const { workout } = simulateWatchRun().advance(60).advance(60, { speedMps: 0, cadenceSpm: 0 });
    const { run } = summarizeWorkout(workout);
    expect(run).toMatchObject({ avgCadenceSpm: 180, cadenceInRangeRatio: 1 });
  });

  test.each([
    [90, 'watch'],
    [110, 'gps'],
  ])('after 100 s on the watch and %d s on GPS has the source %s', (gpsS, expectedSource) => {
    const run = simulateRun({ sensors: [watch, gps] }).advance(100);
    const { workout } = run.advance(gpsS, { sensors: [gps] });
    expect(summarizeWorkout(workout).run.source).toBe(expectedSource);
  });
});

describe('the detail', () => {
  test('has a split for each kilometre and one for the remainder', () => {
    const run = simulateWatchRun().advance(250).advance(300, { speedMps: 5, cadenceSpm: 200 });
    expect(summarizeWorkout(run.workout).detail.splits).toEqual([
      { distanceM: 1000, movingTimeS: 250, avgCadenceSpm: 180 },
      { distanceM: 1000, movingTimeS: 200, avgCadenceSpm: 199.9 },
      { distanceM: 500, movingTimeS: 100, avgCadenceSpm: 200 },
    ]);
  });

  test('joins a remainder under 5 m to the last kilometre', () => {
    const { splits } = summarizeWorkout(simulateWatchRun().advance(251).workout).detail;
    expect(splits).toEqual([{ distanceM: 1004, movingTimeS: 251, avgCadenceSpm: 180 }]);
  });

  test('has no split without distance', () => {
    expect(summarizeWorkout(simulateRun().advance(60).workout).detail.splits).toEqual([]);
  });

  test('has a point for each 15 s, with null pace and cadence while standing', () => {
    const { workout } = simulateWatchRun()
      .advance(29)
      .advance(1, { speedMps: 0, cadenceSpm: 0 })
      .dispatch({ type: 'targetBpmChange', targetBpm: 170 })
      .advance(15);
    expect(summarizeWorkout(workout).detail.series).toEqual({
      intervalS: 15,
      paceSPerKm: [250, 250, null],
      cadenceSpm: [180, 180, null],
      targetBpm: [180, 180, 170],
    });
  });

  test('of a 10-hour run has 75 points and is stored in under 10 KB', () => {
    const run = simulateRun({ sensors: [watch], speedMps: 3.37, cadenceSpm: 173.3 });
    const { detail } = summarizeWorkout(run.advance(36_000).workout);
    expect(detail.series).toMatchObject({ intervalS: 480, paceSPerKm: Array(75).fill(297) });
    expect(JSON.stringify(serializeRunDetail(detail)).length).toBeLessThan(10_000);
  });

  test('is unchanged by storage', () => {
    const { detail } = summarizeWorkout(simulateWatchRun().advance(300).workout);
    const json = JSON.stringify(serializeRunDetail(detail));
    expect(runDetailSchema.parse(JSON.parse(json))).toEqual(detail);
  });

  test('is invalid if its series differ in length', () => {
    const series = { intervalS: 15, paceSPerKm: [250], cadenceSpm: [], targetBpm: [180] };
    expect(runDetailSchema.safeParse({ splits: [], series }).success).toBe(false);
  });
});
