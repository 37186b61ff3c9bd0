import { execFileSync } from 'node:child_process';
import { createCalendarMonth, summarizeProgress } from '../../domain/progress';
import { createRunFixture } from '../support/fixtures';

// A date and time without an offset is local, so these tests hold in any time zone.
const NOW_MS = Date.parse('2026-05-20T12:00');

const createRunAt = (time, overrides = {}) =>
  createRunFixture({ startedAt: new Date(time).toISOString(), ...overrides });

const getRunCounts = ({ buckets }) => buckets.map(({ runCount }) => runCount);

/** Jest cannot change the time zone of its own process. */
function summarizeInTimeZone(timeZone, ...parameters) {
  const script = `JSON.stringify(require('./domain/progress').summarizeProgress(...${JSON.stringify(parameters)}))`;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, ['-r', 'tsx/cjs', '-p', script], options));
}

describe('summarizeProgress', () => {
  test.each([
    ['week', 7, 'day', '2026-05-14T00:00'],
    ['month', 30, 'day', '2026-04-21T00:00'],
    ['year', 12, 'month', '2025-06-01T00:00'],
    ['all', 6, 'month', '2025-12-01T00:00'],
  ])('divides %s into %d buckets of a %s from %s', (range, count, unit, startTime) => {
    const { buckets, bucketUnit } = summarizeProgress([], range, NOW_MS);
    expect(buckets).toHaveLength(count);
    expect(bucketUnit).toBe(unit);
    expect(buckets[0].startMs).toBe(Date.parse(startTime));
  });

  test.each([
    ['2024-06-30T08:00', 24, 'month'],
    ['2024-05-31T08:00', 3, 'year'],
    ['1970-01-02T08:00', 24, 'year'],
  ])('divides all runs since %s into %d buckets of a %s', (time, count, unit) => {
    const summary = summarizeProgress([createRunAt(time)], 'all', NOW_MS);
    expect(summary.buckets).toHaveLength(count);
    expect(summary).toMatchObject({ bucketUnit: unit, totals: { runCount: 1 } });
  });

  test('groups by local date and omits runs outside the range', () => {
    const runs = ['05-21T00:00', '05-20T23:59', '05-14T00:00', '05-13T23:59'].map((time) =>
      createRunAt(`2026-${time}`),
    );
    const summary = summarizeProgress(runs, 'week', NOW_MS);
    expect(getRunCounts(summary)).toEqual([1, 0, 0, 0, 0, 0, 1]);
    expect(summary.totals.runCount).toBe(2);
  });

  test.each([
    ['Europe/Berlin', '2026-10-25T00:10+02:00', '2026-10-25T23:50+01:00', '2026-10-26T00:10+01:00'],
    [
      'America/Santiago',
      '2024-09-08T01:10-03:00',
      '2024-09-08T23:50-03:00',
      '2024-09-09T00:10-03:00',
    ],
  ])('keeps the day of a clock change whole in %s', (timeZone, ...times) => {
    const runs = times.map((time) => createRunAt(time));
    const summary = summarizeInTimeZone(timeZone, runs, 'week', Date.parse(times[2]));
    expect(getRunCounts(summary)).toEqual([0, 0, 0, 0, 0, 2, 1]);
  });

  test('weights pace by distance, and cadence and time on beat by moving time', () => {
    const runs = [
      createRunAt(NOW_MS, {
        distanceM: 5000,
        movingTimeS: 1500,
        avgPaceSPerKm: 300,
        avgCadenceSpm: 170,
        cadenceInRangeRatio: 0.5,
      }),
      createRunAt(NOW_MS, {
        distanceM: 10_000,
        movingTimeS: 4500,
        avgPaceSPerKm: 450,
        avgCadenceSpm: 150,
        cadenceInRangeRatio: 0.9,
      }),
    ];
    expect(summarizeProgress(runs, 'month', NOW_MS).totals).toEqual({
      runCount: 2,
      distanceM: 15_000,
      avgPaceSPerKm: 400,
      avgCadenceSpm: 155,
      cadenceInRangeRatio: 0.8,
    });
  });

  test('does not average an unknown cadence as 0', () => {
    const runs = [170, null].map((avgCadenceSpm) => createRunAt(NOW_MS, { avgCadenceSpm }));
    expect(summarizeProgress(runs, 'month', NOW_MS).totals.avgCadenceSpm).toBe(170);
  });

  test('has null averages without runs', () => {
    expect(summarizeProgress([], 'week', NOW_MS).totals).toEqual({
      runCount: 0,
      distanceM: 0,
      avgPaceSPerKm: null,
      avgCadenceSpm: null,
      cadenceInRangeRatio: null,
    });
  });
});

describe('createCalendarMonth', () => {
  test.each([
    [0, '2026-04-26T00:00'],
    [1, '2026-04-27T00:00'],
  ])('with weekStartsOn %d has 42 cells from %s', (weekStartsOn, startTime) => {
    const cells = createCalendarMonth([], NOW_MS, weekStartsOn);
    expect(cells).toHaveLength(42);
    expect(cells[0].dateMs).toBe(Date.parse(startTime));
  });

  test('marks the 31 days of May as in the month', () => {
    expect(createCalendarMonth([], NOW_MS, 1).filter((cell) => cell.isInMonth)).toHaveLength(31);
  });

  test('marks the local dates that have a run', () => {
    const times = ['2026-04-30T23:59', '2026-05-09T00:00', '2026-05-09T18:00', '2025-05-12T08:00'];
    const cells = createCalendarMonth(
      times.map((time) => createRunAt(time)),
      NOW_MS,
      1,
    );
    expect(cells.filter((cell) => cell.hasRun).map((cell) => cell.dayOfMonth)).toEqual([30, 9]);
  });
});
