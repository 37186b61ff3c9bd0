import { OfflineAudioContext } from 'node-web-audio-api';

import { createClickEngine } from '../../adapters/audio/clickEngine';
import { CLICK_SOUNDS } from '../../domain/audio';
import { renderClicks } from './renderClicks';

const FIRST_CLICK_S = 0.1;

const startAt = (bpm) => [0, (engine) => engine.start(bpm)];

/** Rounds to 0.1 ms. */
const roundToMs = (timesS) => timesS.map((timeS) => Math.round(timeS * 10_000) / 10);

const getIntervalsS = (onsetsS) => onsetsS.slice(1).map((onsetS, index) => onsetS - onsetsS[index]);

const getPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

describe.each([44_100, 48_000])('at %i Hz', (sampleRate) => {
  test.each([120, 175, 176, 193, 196, 200])(
    'places every click of one minute within 0.1 ms of its ideal time at %i BPM',
    async (bpm) => {
      const { onsetsS } = await renderClicks({
        sampleRate,
        durationS: 60,
        actions: [startAt(bpm)],
      });

      const errorsS = onsetsS.map((onsetS, beat) =>
        Math.abs(onsetS - (FIRST_CLICK_S + (beat * 60) / bpm)),
      );
      expect(onsetsS).toHaveLength(bpm);
      expect(Math.max(...errorsS)).toBeLessThan(0.0001);
    },
  );
});

describe('setBpm', () => {
  test.each([
    ['during a click', 0.61],
    ['between clicks', 0.85],
    ['1 ms before the beat', 1.099],
  ])('takes effect on the next beat when called %s', async (_, timeS) => {
    const { onsetsS } = await renderClicks({
      durationS: 1.9,
      actions: [startAt(120), [timeS, (engine) => engine.setBpm(200)]],
    });

    expect(roundToMs(onsetsS)).toEqual([100, 600, 1100, 1400, 1700]);
  });

  test('takes effect on the first beat when called before it', async () => {
    const { onsetsS } = await renderClicks({
      durationS: 0.9,
      actions: [startAt(120), [0, (engine) => engine.setBpm(200)]],
    });

    expect(roundToMs(onsetsS)).toEqual([100, 400, 700]);
  });

  test('drops and doubles no click while the slider is dragged from 120 to 200', async () => {
    const drag = Array.from({ length: 120 }, (_, index) => [
      1 + index / 60,
      (engine) => engine.setBpm(Math.round(120 + (80 * (index + 1)) / 120)),
    ]);

    const { onsetsS, samples } = await renderClicks({
      durationS: 5,
      actions: [startAt(120), ...drag],
    });

    const intervalsMs = roundToMs(getIntervalsS(onsetsS));
    expect(Math.max(...intervalsMs)).toBe(500);
    expect(Math.min(...intervalsMs)).toBe(300);
    expect(intervalsMs.slice(-4)).toEqual([300, 300, 300, 300]);
    expect(getPeak(samples)).toBeLessThan(1);
  });

  test('has no effect while stopped', async () => {
    const { onsetsS } = await renderClicks({
      durationS: 1,
      actions: [[0, (engine) => engine.setBpm(180)]],
    });

    expect(onsetsS).toEqual([]);
  });
});

describe('setSound', () => {
  const changeSound = [startAt(120), [0.3, (engine) => engine.setSound('beep')]];

  test('keeps the beat grid', async () => {
    const { onsetsS } = await renderClicks({ durationS: 2, actions: changeSound });

    expect(roundToMs(onsetsS)).toEqual([100, 600, 1100, 1600]);
  });

  test('plays the new sound after the next beat', async () => {
    const { samples } = await renderClicks({ durationS: 2, actions: changeSound });

    const getTailPeak = (onsetMs) =>
      getPeak(samples.slice((onsetMs + 35) * 48, (onsetMs + 50) * 48));
    expect(getTailPeak(600)).toBeLessThan(0.01);
    expect(getTailPeak(1100)).toBeGreaterThan(0.5);
  });

  test.each(CLICK_SOUNDS)(
    'renders %s on the beat, near full scale and unclipped',
    async (sound) => {
      const { onsetsS, samples } = await renderClicks({
        durationS: 1,
        actions: [[0, (engine) => engine.setSound(sound)], startAt(120)],
      });

      expect(roundToMs(onsetsS)).toEqual([100, 600]);
      expect(getPeak(samples)).toBeGreaterThan(0.75);
      expect(getPeak(samples)).toBeLessThan(1);
    },
  );
});

describe('setVolume', () => {
  test('scales the output when set before start', async () => {
    const full = await renderClicks({ durationS: 0.5, actions: [startAt(120)] });
    const scaled = await renderClicks({
      durationS: 0.5,
      actions: [[0, (engine) => engine.setVolume(0.15)], startAt(120)],
    });

    expect(getPeak(scaled.samples) / getPeak(full.samples)).toBeCloseTo(0.15, 5);
  });

  test('silences the click at 0 and keeps the beat grid', async () => {
    const { onsetsS } = await renderClicks({
      durationS: 2.5,
      actions: [
        startAt(120),
        [0.3, (engine) => engine.setVolume(0)],
        [1.3, (engine) => engine.setVolume(0.8)],
      ],
    });

    expect(roundToMs(onsetsS)).toEqual([100, 1600, 2100]);
  });
});

describe('start and stop', () => {
  test('stop silences the click while a BPM change is pending', async () => {
    const { onsetsS } = await renderClicks({
      durationS: 2,
      actions: [
        startAt(120),
        [0.7, (engine) => engine.setBpm(200)],
        [0.8, (engine) => engine.stop()],
      ],
    });

    expect(roundToMs(onsetsS)).toEqual([100, 600]);
  });

  test('stop can be called before start and repeatedly', async () => {
    const stopAt = (timeS) => [timeS, (engine) => engine.stop()];

    const { onsetsS } = await renderClicks({
      durationS: 1,
      actions: [stopAt(0), startAt(120), stopAt(0.3), stopAt(0.4)],
    });

    expect(roundToMs(onsetsS)).toEqual([100]);
  });

  test('start replaces a running metronome', async () => {
    const { onsetsS } = await renderClicks({
      durationS: 1.7,
      actions: [startAt(120), [0.8, (engine) => engine.start(200)]],
    });

    expect(roundToMs(onsetsS)).toEqual([100, 600, 900, 1200, 1500]);
  });
});

describe('getBeatPhase', () => {
  test('agrees with the rendered clicks before, during and after pending changes', async () => {
    const readings = [];
    const readPhase = (engine, timeS) => readings.push({ timeS, phase: engine.getBeatPhase() });

    const { onsetsS } = await renderClicks({
      durationS: 4,
      actions: [
        startAt(120),
        [0.7, (engine) => engine.setBpm(150)],
        [0.9, (engine) => engine.setBpm(193)],
        [1.25, (engine) => engine.setBpm(175)],
        ...[0.2, 0.65, 0.8, 1.05, 1.2, 1.35, 1.5, 3].map((timeS) => [timeS, readPhase]),
      ],
    });

    expect(readings).toHaveLength(8);
    for (const { timeS, phase } of readings) {
      const previousOnsetS = onsetsS.findLast((onsetS) => onsetS <= timeS);
      const nextOnsetS = onsetsS.find((onsetS) => onsetS > timeS);
      expect(phase).toBeCloseTo((timeS - previousOnsetS) / (nextOnsetS - previousOnsetS), 3);
    }
  });

  test('counts toward the first click after start, and is null while stopped', async () => {
    const phases = [];
    const readPhase = [0, (engine) => phases.push(engine.getBeatPhase())];

    await renderClicks({
      durationS: 0.1,
      actions: [readPhase, startAt(120), readPhase, [0, (engine) => engine.stop()], readPhase],
    });

    expect(phases).toEqual([null, 0.8, null]);
  });
});

test('resets loopEnd after setting the buffer, which react-native-audio-api needs for an exact loop', () => {
  const context = new OfflineAudioContext(1, 128, 48_000);
  const source = context.createBufferSource();
  Object.defineProperty(source, 'buffer', { set: ({ duration }) => (source.loopEnd = duration) });
  jest.spyOn(context, 'createBufferSource').mockReturnValue(source);

  createClickEngine(context).start(176);

  expect(source.loopEnd).toBe(0);
});
