import { getMatchingTargetBpm } from '../../../domain/workout/workout';
import { createPedometer, createWatch, gps, pedometer, simulateRun, watch } from './simulateRun';

/** The counter of a runner at a steady cadence, updated only every `burstIntervalMs`. */
const createBurstPedometer = (burstIntervalMs) =>
  createPedometer(({ t, cadenceSpm }) => ((t - (t % burstIntervalMs)) * cadenceSpm) / 60_000);

const getMaxError = (values, expected) =>
  Math.max(...values.map((value) => Math.abs(value - expected)));

describe('pedometer cadence', () => {
  test.each([
    [150, 2000],
    [163, 2300],
    [172, 2560],
    [181, 2800],
    [196, 3000],
  ])('stays within 2%% of %d when the counter advances every %d ms', (cadenceSpm, intervalMs) => {
    const run = simulateRun({ sensors: [createBurstPedometer(intervalMs)], cadenceSpm });
    const cadencesSpm = run.advance(30).sampleField('cadenceSpm', 300);
    expect(getMaxError(cadencesSpm, cadenceSpm) / cadenceSpm).toBeLessThan(0.02);
  });

  test('is unknown until there are enough readings', () => {
    const run = simulateRun({ sensors: [pedometer] });
    expect(run.sampleField('cadenceSpm', 4)).toEqual([null, null, null, 180]);
  });

  test('follows a change from running to walking within 10 s', () => {
    const run = simulateRun({ sensors: [pedometer] }).advance(60);
    expect(run.advance(10, { cadenceSpm: 110 }).workout.cadenceSpm).toBeLessThan(125);
  });

  test('falls to 0 within 5 s of a stop', () => {
    const run = simulateRun({ sensors: [pedometer] }).advance(60);
    expect(run.advance(5, { cadenceSpm: 0 }).workout.cadenceSpm).toBe(0);
  });

  test('is not lowered by an earlier stop', () => {
    const run = simulateRun({ sensors: [pedometer] })
      .advance(60)
      .advance(60, { cadenceSpm: 0 });
    expect(run.advance(5, { cadenceSpm: 180 }).workout.cadenceSpm).toBe(180);
  });

  test('becomes unknown 5 s after the last reading', () => {
    const run = simulateRun({ sensors: [pedometer] }).advance(60);
    expect(run.advance(5, { sensors: [] }).workout.cadenceSpm).toBeNull();
  });

  test.each([
    ['no readings', []],
    ['unchanged readings', [createPedometer(() => 0)]],
  ])('reads 172 when 1,720 steps arrive after 600 s of %s', (_, sensors) => {
    const run = simulateRun({ sensors: [pedometer], cadenceSpm: 172 }).advance(599, { sensors });
    const cadencesSpm = run.sampleField('cadenceSpm', 60, { sensors: [pedometer] });
    expect(cadencesSpm[0]).toBeCloseTo(172, 0);
    expect(getMaxError(cadencesSpm, 172)).toBeLessThan(2);
  });

  test.each([
    ['resets', -180],
    ['jumps', 5000],
  ])('is unaffected when the counter %s', (_, offset) => {
    const sensors = [createPedometer(({ stepCount }) => stepCount + offset)];
    const run = simulateRun({ sensors: [pedometer] }).advance(60);
    expect(getMaxError(run.sampleField('cadenceSpm', 30, { sensors }), 180)).toBeCloseTo(0);
  });
});

describe('watch cadence', () => {
  test.each([
    [174, 174],
    [null, 180],
    [0, 180],
  ])('of %s, with the pedometer at 180, reads %d', (cadenceSpm, expectedCadenceSpm) => {
    const run = simulateRun({ sensors: [createWatch(() => ({ cadenceSpm })), pedometer] });
    expect(run.advance(30).workout.cadenceSpm).toBe(expectedCadenceSpm);
  });

  test('becomes unknown when the watch is lost and there is no pedometer', () => {
    const run = simulateRun({ sensors: [watch] }).advance(30);
    expect(run.advance(5, { sensors: [] }).workout.cadenceSpm).toBeNull();
  });
});

describe('getMatchingTargetBpm', () => {
  test.each([
    ['a watch', [watch]],
    ['the pedometer', [gps, pedometer]],
  ])('uses the last 30 s from %s', (_, sensors) => {
    const run = simulateRun({ sensors, cadenceSpm: 160 }).advance(120);
    expect(getMatchingTargetBpm(run.advance(30, { cadenceSpm: 180 }).workout)).toBe(180);
  });

  test.each([
    [171.6, 172],
    [215, 200],
    [112, 120],
  ])('maps cadence %d to %d', (cadenceSpm, expectedBpm) => {
    const { workout } = simulateRun({ sensors: [watch], cadenceSpm }).advance(30);
    expect(getMatchingTargetBpm(workout)).toBe(expectedBpm);
  });

  test('returns null after under 10 s of running', () => {
    expect(getMatchingTargetBpm(simulateRun({ sensors: [watch] }).advance(9).workout)).toBeNull();
  });

  test('returns null after 30 s of walking', () => {
    const run = simulateRun({ sensors: [watch] }).advance(60);
    const { workout } = run.advance(30, { speedMps: 1.3, cadenceSpm: 105 });
    expect(getMatchingTargetBpm(workout)).toBeNull();
  });
});
