import { createSeededRandom } from './seededRandom';

export function getSineSample(frequencyHz: number, timeS: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeS);
}

export function renderSignal(
  durationS: number,
  sampleRate: number,
  getSample: (timeS: number) => number,
): Float32Array {
  const samples = new Float32Array(Math.round(durationS * sampleRate));
  return samples.map((_, index) => getSample(index / sampleRate));
}

/** Mixes `sound` into `samples` from `startIndex`, cutting it off at the end of `samples`. */
export function mixSound(samples: Float32Array, sound: Float32Array, startIndex: number): void {
  const target = samples.subarray(Math.round(startIndex)).subarray(0, sound.length);
  for (let index = 0; index < target.length; index++) target[index] += sound[index];
}

interface DrumOptions {
  durationS: number;
  sampleRate: number;
  getBpm: (timeS: number) => number;
  firstBeatS?: number;
  beatsPerBar?: number;
  /** The position of the off-beat within a beat: 1/2 is straight and 2/3 is swung. */
  offBeatPhase?: number;
}

/** Synthesizes a kick on each beat, a snare on each bar's last beat and a hi-hat off the beat. */
export function synthesizeDrums(options: DrumOptions): Float32Array {
  const { durationS, sampleRate, getBpm } = options;
  const { firstBeatS = 0, beatsPerBar = 2, offBeatPhase = 1 / 2 } = options;
  const getRandom = createSeededRandom(1);
  const renderHit = (decayS: number, getSample: (timeS: number) => number): Float32Array =>
    renderSignal(6 * decayS, sampleRate, (timeS) => getSample(timeS) * Math.exp(-timeS / decayS));
  const kick = renderHit(0.04, (timeS) => 0.5 * getSineSample(140 - 250 * timeS, timeS));
  const snare = renderHit(0.03, () => 0.6 * (getRandom() - 0.5));
  const hiHat = renderHit(0.01, (timeS) => 0.2 * getRandom() * getSineSample(4500, timeS));

  const samples = new Float32Array(Math.round(durationS * sampleRate));
  for (let beat = 1, timeS = firstBeatS; timeS < durationS; beat++) {
    const periodS = 60 / getBpm(timeS);
    mixSound(samples, kick, timeS * sampleRate);
    if (beat % beatsPerBar === 0) mixSound(samples, snare, timeS * sampleRate);
    mixSound(samples, hiHat, (timeS + offBeatPhase * periodS) * sampleRate);
    timeS += periodS;
  }
  return samples;
}
