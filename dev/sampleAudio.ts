import { getSineSample } from './audioSynthesis';

const BASS_SEMITONES_BY_BEAT = [0, 0, 7, 5, 0, 0, 3, -2];

export const BEATS_PER_LOOP = BASS_SEMITONES_BY_BEAT.length;

/** A tone that starts at time 0 and decays by a factor of e every `decayS`. */
function getToneSample(timeS: number, frequencyHz: number, decayS: number): number {
  return timeS < 0 ? 0 : getSineSample(frequencyHz, timeS) * Math.exp(-timeS / decayS);
}

interface LoopOptions {
  bpm: number;
  rootFrequencyHz: number;
  beatCount: number;
  sampleRate: number;
}

/** Synthesizes a kick drum and a bass note on each beat, and a quiet high note between beats. */
export function synthesizeLoop({
  bpm,
  rootFrequencyHz,
  beatCount,
  sampleRate,
}: LoopOptions): Float32Array<ArrayBuffer> {
  const beatS = 60 / bpm;
  return new Float32Array(Math.round(beatCount * beatS * sampleRate)).map((_, frame) => {
    const beatIndex = Math.floor(frame / sampleRate / beatS);
    const timeS = frame / sampleRate - beatIndex * beatS;
    const bassHz = rootFrequencyHz * 2 ** (BASS_SEMITONES_BY_BEAT[beatIndex % BEATS_PER_LOOP] / 12);
    return (
      0.35 * getToneSample(timeS, 60, 0.05) +
      0.2 * getToneSample(timeS, bassHz, 0.09) +
      0.12 * getToneSample(timeS, bassHz * 4, 0.07) +
      0.05 * getToneSample(timeS - beatS / 2, bassHz * 6, 0.04)
    );
  });
}
