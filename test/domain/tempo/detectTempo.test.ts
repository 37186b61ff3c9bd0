import * as fc from 'fast-check';
import { mixSound, synthesizeDrums } from '../../../dev/audioSynthesis';
import { runToCompletion } from '../../../domain/incrementalTask';
import { foldToNearestOctave } from '../../../domain/playbackRate';
import { ANALYSIS_SAMPLE_RATE, detectTempo } from '../../../domain/tempo/detectTempo';
import {
  synthesizeChord,
  synthesizeImpulses,
  synthesizeNoise,
  synthesizePads,
  synthesizeSilence,
  synthesizeSpeech,
} from './beatlessAudio';

/** Within 0.05 BPM and 5 ms of the default drums. */
const EXPECTED_ESTIMATE = { bpm: expect.closeTo(151.3, 1), firstBeatS: expect.closeTo(0.25, 2) };

const detect = (...channels) => runToCompletion(detectTempo(channels));
const toSampleIndex = (timeS) => timeS * ANALYSIS_SAMPLE_RATE;

function createDrums(options = {}) {
  const defaults = { durationS: 30, getBpm: () => 151.3, firstBeatS: 0.25 };
  return synthesizeDrums({ ...defaults, ...options, sampleRate: ANALYSIS_SAMPLE_RATE });
}

describe('a steady beat', () => {
  test.each([87.5, 120, 174.3, 198])('is measured at %s BPM', (bpm) => {
    expect(detect(createDrums({ getBpm: () => bpm })).bpm).toBeCloseTo(bpm, 1);
  });

  test.each([
    [60, 120],
    [77.6, 155.2],
    [206, 103],
    [250, 125],
  ])('at %s BPM is reported as %s', (bpm, expectedBpm) => {
    expect(detect(createDrums({ getBpm: () => bpm })).bpm).toBeCloseTo(expectedBpm, 1);
  });

  test('is measured to 0.005 BPM in a full-length track', () => {
    expect(detect(createDrums({ durationS: 180 })).bpm).toBeCloseTo(151.3, 2);
  });

  test('of any tempo and phase stays within 15 ms of the estimated grid', () => {
    const bpmArbitrary = fc.integer({ min: 4000, max: 25_000 }).map((value) => value / 100);
    const firstBeatArbitrary = fc.nat(1000).map((timeMs) => timeMs / 1000);
    fc.assert(
      fc.property(bpmArbitrary, firstBeatArbitrary, (bpm, firstBeatS) => {
        const estimate = detect(createDrums({ getBpm: () => bpm, firstBeatS }));
        const periodS = 60 / Math.max(estimate.bpm, foldToNearestOctave(estimate.bpm, bpm));
        const lastBeatS = 30 - ((30 - firstBeatS) % (60 / bpm));
        for (const beatS of [firstBeatS, lastBeatS]) {
          const beatCount = (beatS - estimate.firstBeatS) / periodS;
          expect(Math.abs(beatCount - Math.round(beatCount)) * periodS).toBeLessThan(0.015);
        }
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test.each([
    ['three beats to the bar', { beatsPerBar: 3 }],
    ['swung off-beats', { offBeatPhase: 2 / 3 }],
    ['only 10 s of audio', { durationS: 10 }],
  ])('is found with %s', (_description, options) => {
    expect(detect(createDrums(options))).toEqual(EXPECTED_ESTIMATE);
  });

  test('is told from a swung off-beat that is louder', () => {
    const samples = synthesizeSilence(30);
    const click = synthesizeNoise(0.02, 1);
    const louderClick = click.map((sample) => 1.5 * sample);
    for (let timeS = 0.25; timeS < 30; timeS += 0.48) {
      mixSound(samples, click, toSampleIndex(timeS));
      mixSound(samples, louderClick, toSampleIndex(timeS + 0.32));
    }
    expect(detect(samples).firstBeatS).toBeCloseTo(0.25, 1);
  });

  test('is found 40 dB quieter', () => {
    expect(detect(createDrums().map((sample) => sample / 100))).toEqual(EXPECTED_ESTIMATE);
  });

  test.each([
    ['noise', synthesizeNoise],
    ['speech', synthesizeSpeech],
    ['pads', synthesizePads],
  ])('is found under %s', (_description, synthesize) => {
    const samples = createDrums();
    mixSound(samples, synthesize(30, 1), 0);
    expect(detect(samples).bpm).toBeCloseTo(151.3, 1);
  });

  test('is found in the second channel', () => {
    expect(detect(synthesizeSilence(30), createDrums())).toEqual(EXPECTED_ESTIMATE);
  });

  test('is found around a spoken intro, an ambient break and a silent ending', () => {
    const samples = createDrums({ durationS: 120 });
    samples.set(synthesizeSpeech(15, 1));
    samples.set(synthesizePads(20, 1), toSampleIndex(50));
    samples.fill(0, toSampleIndex(110));
    expect(detect(samples)).toEqual(EXPECTED_ESTIMATE);
  });

  test('that drifts by 1% is measured near its mean', () => {
    const getBpm = (timeS) => 150 + 1.5 * Math.sin((2 * Math.PI * timeS) / 60);
    const { bpm } = detect(createDrums({ durationS: 120, getBpm }));
    expect(Math.abs(bpm - 150)).toBeLessThan(1);
  });
});

describe('the tempo is unknown', () => {
  describe.each([
    ['noise', synthesizeNoise],
    ['speech', synthesizeSpeech],
    ['ambient pads', synthesizePads],
    ['random impulses', synthesizeImpulses],
  ])('for %s', (_description, synthesize) => {
    test.each([
      [10, 1],
      [30, 2],
      [60, 3],
    ])('of %s s, with seed %s', (durationS, seed) => {
      expect(detect(synthesize(durationS, seed))).toBeNull();
    });
  });

  test.each([
    ['a steady tone', [440]],
    ['mains hum', [50, 100, 150]],
    ['a held chord', [130.8, 164.8, 196]],
  ])('for %s', (_description, frequenciesHz) => {
    expect(detect(synthesizeChord(20, frequenciesHz))).toBeNull();
  });

  test.each([
    ['silence', 0],
    ['a constant offset', 0.5],
    ['samples that are not numbers', NaN],
  ])('for %s', (_description, sample) => {
    expect(detect(synthesizeSilence(20).fill(sample))).toBeNull();
  });

  test.each([0, 0.001, 9.9])('for %s s of audio', (durationS) => {
    expect(detect(createDrums({ durationS }))).toBeNull();
  });

  test('for no channels', () => {
    expect(detect()).toBeNull();
  });

  test.each([
    ['changes for the last third', (timeS) => (timeS < 60 ? 140 : 155)],
    ['rises throughout', (timeS) => 120 + timeS / 3],
  ])('when it %s', (_description, getBpm) => {
    expect(detect(createDrums({ durationS: 90, getBpm }))).toBeNull();
  });

  test('for speech that opens with a jingle', () => {
    const samples = synthesizeSpeech(90, 1);
    samples.set(createDrums({ durationS: 15 }));
    expect(detect(samples)).toBeNull();
  });
});

describe('the task', () => {
  test('reports progress that never falls, within 0 to 1', () => {
    const progressValues = [0, ...detectTempo([createDrums()]), 1];
    expect(progressValues).toEqual(progressValues.toSorted((a, b) => a - b));
  });

  test('yields more than once per second of audio', () => {
    expect([...detectTempo([synthesizeSilence(60)])].length).toBeGreaterThan(60);
  });

  test('leaves its input unchanged', () => {
    const channels = [createDrums({ durationS: 10 }), synthesizeNoise(10, 1)];
    const bytesBefore = Buffer.from(channels[0].slice().buffer);
    detect(...channels);
    expect(Buffer.from(channels[0].buffer).equals(bytesBefore)).toBe(true);
  });
});
