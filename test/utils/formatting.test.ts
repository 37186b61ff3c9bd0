import * as fc from 'fast-check';
import { calculateAxisRange } from '../../utils/chartAxis';
import {
  formatBpm,
  formatDistanceKm,
  formatDuration,
  formatPace,
  formatRate,
} from '../../utils/formatting';
import { createLocalization } from '../../utils/localization';

const english = createLocalization().getFixedT('en');
const german = createLocalization().getFixedT('de');

test.each([
  [320, '5:20'],
  [305, '5:05'],
  [359.6, '6:00'],
  [null, '--:--'],
])('formats a pace of %s as %s', (paceSPerKm, expectedText) => {
  expect(formatPace(paceSPerKm)).toBe(expectedText);
});

test('never formats a pace with 60 seconds', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 20_000 }), (tenths) => {
      expect(formatPace(tenths / 10)).toMatch(/^\d+:[0-5]\d$/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  [59.9, '0:59'],
  [3599, '59:59'],
  [36_061, '10:01:01'],
])('formats a duration of %d s as %s', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});

test('rounds a distance down', () => {
  expect(formatDistanceKm(999.9, english)).toBe('0.99');
});

test('shows a BPM with at most one decimal', () => {
  expect([159.998, 87.513].map((bpm) => formatBpm(bpm, english))).toEqual(['160 BPM', '87.5 BPM']);
});

test('uses the decimal mark of the language', () => {
  expect(formatRate(1.0938, german)).toBe('×1,09');
});

test.each([
  [[170], [160, 180]],
  [
    [151, 178],
    [145, 185],
  ],
])('gives the values %j the axis range %j', (values, expectedRange) => {
  expect(calculateAxisRange(values, 5)).toEqual(expectedRange);
});
