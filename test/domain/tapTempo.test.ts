import { addTap, calculateTappedBpm } from '../../domain/tapTempo';

const calculateBpm = (timesMs, rate = 1) =>
  calculateTappedBpm(
    timesMs.reduce((taps, t) => addTap(taps, t), []),
    rate,
  );

test('gives no BPM for one tap', () => {
  expect(calculateBpm([0])).toBeNull();
});

test('averages only the last 8 taps', () => {
  expect(calculateBpm([0, 1000, 1390, 1810, 2200, 2600, 3000, 3400, 3800])).toBe(150);
});

test('starts a new series after a gap of over 2 s', () => {
  expect(calculateBpm([0, 400, 2401, 2901])).toBe(120);
});

test('divides by the playback rate', () => {
  expect(calculateBpm([0, 300], 1.25)).toBe(160);
});
