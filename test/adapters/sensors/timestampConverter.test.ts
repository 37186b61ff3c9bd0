import { createTimestampConverter } from '../../../adapters/sensors/timestampConverter';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { advanceClock } from '../../support/advanceClock';

const HOUR_MS = 3_600_000;

let clock;
let convertTimestamps;
let getSatelliteMs;

beforeEach(() => {
  clock = new FakeClock();
  convertTimestamps = createTimestampConverter(clock);
  const initialEpochMs = clock.getEpochMs();
  getSatelliteMs = () => initialEpochMs + clock.getMonotonicMs();
});

/** Delivers one fix a second and returns their monotonic times. */
async function deliverFixes(fixCount, getTimestampMs) {
  const monotonicTimesMs = [];
  for (let index = 0; index < fixCount; index += 1) {
    await advanceClock(clock, 1000);
    monotonicTimesMs.push(...convertTimestamps([getTimestampMs()]));
  }
  return monotonicTimesMs;
}

test('keeps the age of each fix in a batch', async () => {
  await advanceClock(clock, 60_000);
  const timestampsMs = [50_000, 20_000, 300].map((ageMs) => clock.getEpochMs() - ageMs);

  expect(convertTimestamps(timestampsMs)).toEqual([10_000, 40_000, 59_700]);
});

test('dates a cached first fix before the start, without shifting later fixes', async () => {
  expect(convertTimestamps([clock.getEpochMs() - HOUR_MS])).toEqual([-3_600_000]);
  expect(await deliverFixes(4, clock.getEpochMs)).toEqual([1000, 2000, 3000, 4000]);
});

test('keeps the ages in a backlog of batches that are delivered at once', async () => {
  await advanceClock(clock, 60_000);

  const monotonicTimesMs = [30_000, 20_000, 10_000].flatMap((ageMs) =>
    convertTimestamps([clock.getEpochMs() - ageMs]),
  );

  expect(monotonicTimesMs).toEqual([30_000, 40_000, 50_000]);
});

test.each([HOUR_MS, -HOUR_MS])('is unaffected by a clock change of %i ms', async (offsetMs) => {
  await deliverFixes(2, clock.getEpochMs);

  clock.epochOffsetMs += offsetMs;

  expect(await deliverFixes(2, clock.getEpochMs)).toEqual([3000, 4000]);
});

test('corrects at once for a system clock that is behind satellite time', async () => {
  clock.epochOffsetMs -= HOUR_MS;

  expect(await deliverFixes(3, getSatelliteMs)).toEqual([1000, 2000, 3000]);
});

test('corrects after 3 s for a system clock that is ahead of satellite time', async () => {
  clock.epochOffsetMs += HOUR_MS;
  await deliverFixes(3, getSatelliteMs);

  expect(await deliverFixes(3, getSatelliteMs)).toEqual([4000, 5000, 6000]);
});
