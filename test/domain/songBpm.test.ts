import * as fc from 'fast-check';
import { getCompatibleFirstBeatS, parseSongBpm, suggestOctaveBpm } from '../../domain/songBpm';

test.each([
  ['150', 150],
  [' 150 ', 150],
  ['87.5', 87.5],
  ['87,5', 87.5],
  ['40', 40],
  ['250', 250],
])('parses "%s" as %d', (text, expectedBpm) => {
  expect(parseSongBpm(text)).toBe(expectedBpm);
});

test.each(['', 'abc', '300', '39.9', '-150', '1e2', '0x64', '1 50', '87.5.1', '150abc'])(
  'rejects "%s"',
  (text) => {
    expect(parseSongBpm(text)).toBeNull();
  },
);

test('parses any text as null or as a BPM in range', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[\d., ]{1,6}$/)), (text) => {
      const bpm = parseSongBpm(text);
      expect(bpm === null || (bpm >= 40 && bpm <= 250)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  [88, 175, 176],
  [240, 125, 120],
  [160, 175, null],
  [130, 200, null],
])('for %d BPM at a target of %d, suggests %s', (bpm, targetBpm, expectedBpm) => {
  expect(suggestOctaveBpm(bpm, targetBpm)).toBe(expectedBpm);
});

test.each([
  [175, 0.2],
  [174, null],
])('entering %d over a detected 87.501 leaves firstBeatS at %s', (bpm, expectedFirstBeatS) => {
  expect(getCompatibleFirstBeatS({ bpm: 87.501, firstBeatS: 0.2 }, bpm)).toBe(expectedFirstBeatS);
});
