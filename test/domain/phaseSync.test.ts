import * as fc from 'fast-check';
import { createPhaseSync, updatePhaseSync } from '../../domain/phaseSync';

/** Feeds 2.5 s of readings in which the track leads the click by `leadsBeats`, in rotation. */
function measureRateFactor(leadsBeats, rate = 1) {
  let sync = createPhaseSync(0);
  for (let tickIndex = 0; tickIndex <= 10; tickIndex++) {
    const positionS = leadsBeats[tickIndex % leadsBeats.length] * 0.5 * rate;
    sync = updatePhaseSync(sync, {
      t: tickIndex * 250,
      positionS,
      firstBeatS: 0,
      clickPhase: 0,
      clickOffsetMs: 0,
      targetBpm: 120,
      rate,
    });
  }
  return sync.rateFactor;
}

test('does not correct a lead of 10 ms', () => {
  expect(measureRateFactor([0.02])).toBe(1);
});

test('slows a track that leads by 20 ms by 2%', () => {
  expect(measureRateFactor([0.04])).toBeCloseTo(0.98, 6);
});

test('speeds up a track that lags by 20 ms by 2%', () => {
  expect(measureRateFactor([0.96])).toBeCloseTo(1.02, 6);
});

test('corrects an error that jitters around half a beat', () => {
  expect(measureRateFactor([0.47, 0.51])).toBeCloseTo(0.97, 2);
});

test('never corrects to an unsupported rate', () => {
  fc.assert(
    fc.property(fc.nat(100), fc.constantFrom(0.5, 0.51, 1, 1.96, 2), (leadPercent, rate) => {
      const correctedRate = rate * measureRateFactor([leadPercent / 100], rate);
      expect(Math.abs(Math.log2(correctedRate))).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});
