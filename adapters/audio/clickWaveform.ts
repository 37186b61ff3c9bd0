import type { ClickSound } from '../../domain/audio';

export const CLICK_DURATION_S = 0.05;

/** Leaves headroom for the overshoot of the output device's resampler. */
const PEAK_AMPLITUDE = 0.95;

/** The linear fade that ends each click without a discontinuity. */
const RELEASE_S = 0.005;

interface Timbre {
  frequenciesHz: number[];
  /** The time constant of the exponential decay. */
  decayS: number;
}

/** The partials lie at 1–5 kHz, above most of a song's energy and where hearing is most acute. */
const TIMBRES: Record<ClickSound, Timbre> = {
  click: { frequenciesHz: [2300, 3400, 4900], decayS: 0.006 },
  woodblock: { frequenciesHz: [1150, 2650], decayS: 0.012 },
  beep: { frequenciesHz: [1976], decayS: 0.1 },
};

/** Returns the samples of one click, which starts at frame 0 and lasts CLICK_DURATION_S. */
export function synthesizeClick(sound: ClickSound, sampleRate: number): Float32Array<ArrayBuffer> {
  const { frequenciesHz, decayS } = TIMBRES[sound];
  const partialAmplitude = PEAK_AMPLITUDE / frequenciesHz.length;
  return Float32Array.from({ length: Math.floor(CLICK_DURATION_S * sampleRate) }, (_, frame) => {
    const timeS = frame / sampleRate;
    const releaseGain = Math.min(1, (CLICK_DURATION_S - timeS) / RELEASE_S);
    const partialSum = frequenciesHz.reduce(
      (sum, frequencyHz) => sum + Math.sin(2 * Math.PI * frequencyHz * timeS),
      0,
    );
    return partialSum * partialAmplitude * Math.exp(-timeS / decayS) * releaseGain;
  });
}
