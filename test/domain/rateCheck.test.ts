import { isRateIgnored } from '../../domain/rateCheck';

test.each([
  ['advances at rate 1', 4000, 4.02, 1.1, true],
  ['advances at the requested rate', 4000, 4.38, 1.1, false],
  ['stalls for a second', 4000, 3.3, 1.1, false],
  ['has been observed for under 4 s', 3000, 3, 1.5, null],
  ['cannot yet differ by more than jitter', 10_000, 10, 1.01, null],
])('judges a position that %s', (_name, t, positionS, rate, expectedResult) => {
  expect(isRateIgnored({ t: 0, positionS: 0 }, { t, positionS }, rate)).toBe(expectedResult);
});
