import { sample, uint8Array } from 'fast-check';

import { parseRscMeasurement } from '../../domain/rscMeasurement';

const parseHex = (hex) => parseRscMeasurement(Buffer.from(hex.replaceAll(' ', ''), 'hex'), 1000);

describe('fields', () => {
  test('parses a Stryd packet with stride length and distance', () => {
    expect(parseHex('07 e7 01 56 92 00 d6 06 00 00')).toEqual({
      t: 1000,
      speedMps: 1.90234375,
      cadenceSpm: 172,
      distanceM: 175,
      origin: 'watch',
    });
  });

  test('parses a Stryd packet recorded at a walk', () => {
    expect(parseHex('03 e0 00 2f 6d 00 8c 0a 00 00')).toMatchObject({
      speedMps: 0.875,
      cadenceSpm: 94,
      distanceM: 270,
    });
  });

  test.each([
    ['no optional field', '00 00 03 ae', null],
    ['only stride length', '01 00 03 ae 92 00', null],
    ['only distance', '02 00 03 ae a5 68 06 00', 42_000.5],
    ['the maximum distance', '02 00 03 ae ff ff ff ff', 429_496_729.5],
    ['reserved flags and trailing bytes', 'f8 00 03 ae 01 02 03 04', null],
  ])('reads distanceM from a packet with %s', (_description, hex, expectedDistanceM) => {
    expect(parseHex(hex)).toMatchObject({ speedMps: 3, distanceM: expectedDistanceM });
  });

  test('reads from the byte offset of a subarray', () => {
    const bytes = Uint8Array.of(0xff, 0xff, 0x00, 0x00, 0x03, 0xae).subarray(2);

    expect(parseRscMeasurement(bytes, 0)).toMatchObject({ speedMps: 3, cadenceSpm: 174 });
  });
});

describe('cadence', () => {
  test.each([
    ['87 strides at 3.3 m/s', '00 4d 03 57', 174],
    ['174 steps at 3.3 m/s', '00 4d 03 ae', 174],
    ['105 steps at 1.3 m/s', '00 4d 01 69', 105],
    ['52 strides at 1.3 m/s', '00 4d 01 34', 104],
    ['80 strides at 1.5 m/s', '00 80 01 50', 160],
    ['0 at rest', '00 00 00 00', 0],
    ['0 at 3.3 m/s', '00 4d 03 00', null],
  ])('converts %s to steps per minute', (_description, hex, expectedCadenceSpm) => {
    expect(parseHex(hex).cadenceSpm).toBe(expectedCadenceSpm);
  });
});

describe('invalid packets', () => {
  test.each([
    ['an empty packet', ''],
    ['a packet without cadence', '00 00 03'],
    ['a truncated stride length', '01 00 03 ae 92'],
    ['a truncated distance', '02 00 03 ae d6 06 00'],
    ['a truncated distance after a stride length', '03 00 03 ae 92 00 d6 06 00'],
    ['a speed just over 10 m/s', '00 01 0a ae'],
  ])('rejects %s', (_description, hex) => {
    expect(parseHex(hex)).toBeNull();
  });

  test('accepts a speed of exactly 10 m/s', () => {
    expect(parseHex('00 00 0a ae').speedMps).toBe(10);
  });

  test('returns null or values in range for random bytes', () => {
    const isNullOrInRange = (value, max) => value === null || (value >= 0 && value <= max);
    const byteArrays = sample(uint8Array({ maxLength: 12 }), { seed: 1, numRuns: 20_000 });

    const invalidSamples = byteArrays
      .map((bytes) => parseRscMeasurement(bytes, 0))
      .filter((result) => result !== null)
      .filter(
        ({ speedMps, cadenceSpm, distanceM }) =>
          !isNullOrInRange(speedMps, 10) ||
          !isNullOrInRange(cadenceSpm, 255) ||
          !isNullOrInRange(distanceM, 429_496_729.5),
      );

    expect(invalidSamples).toEqual([]);
  });
});
