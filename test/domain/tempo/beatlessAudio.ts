import { getSineSample, mixSound, renderSignal } from '../../../dev/audioSynthesis';
import { ANALYSIS_SAMPLE_RATE } from '../../../domain/tempo/detectTempo';
import { createSeededRandom } from '../../../dev/seededRandom';

const renderAudio = (durationS, getSample) =>
  renderSignal(durationS, ANALYSIS_SAMPLE_RATE, getSample);

const applyFade = (samples) =>
  samples.map((sample, index) => sample * Math.sin((Math.PI * index) / samples.length));

/** Mixes one sound after another, with `getIntervalS()` between their starts. */
function renderSequence(durationS, createSound, getIntervalS) {
  const samples = synthesizeSilence(durationS);
  for (let timeS = 0; timeS < durationS; timeS += getIntervalS()) {
    mixSound(samples, createSound(), timeS * ANALYSIS_SAMPLE_RATE);
  }
  return samples;
}

export function synthesizeSilence(durationS) {
  return new Float32Array(durationS * ANALYSIS_SAMPLE_RATE);
}

export function synthesizeNoise(durationS, seed) {
  const getRandom = createSeededRandom(seed);
  return renderAudio(durationS, () => getRandom() - 0.5);
}

export function synthesizeChord(durationS, frequenciesHz) {
  return renderAudio(durationS, (timeS) =>
    frequenciesHz.reduce((sum, frequencyHz) => sum + 0.1 * getSineSample(frequencyHz, timeS), 0),
  );
}

/** Pitched syllables at a speaking rate of about four a second, with pauses between phrases. */
export function synthesizeSpeech(durationS, seed) {
  const getRandom = createSeededRandom(seed);
  const createSyllable = () => {
    const pitchHz = 100 + 60 * getRandom();
    const harmonicsHz = [1, 4, 12].map((harmonic) => harmonic * pitchHz);
    return applyFade(synthesizeChord(0.08 + 0.1 * getRandom(), harmonicsHz));
  };
  const getPauseS = () => (getRandom() < 0.1 ? getRandom() : 0);
  return renderSequence(durationS, createSyllable, () => 0.14 + 0.2 * getRandom() + getPauseS());
}

/** Overlapping chords that swell and fade. */
export function synthesizePads(durationS, seed) {
  const getRandom = createSeededRandom(seed);
  const createPad = () => {
    const rootHz = 110 * 2 ** (Math.floor(24 * getRandom()) / 12);
    return applyFade(synthesizeChord(6, [rootHz, 1.26 * rootHz, 1.498 * rootHz]));
  };
  return renderSequence(durationS, createPad, () => 3 + 2 * getRandom());
}

/** Clicks from a Poisson process, three a second on average. */
export function synthesizeImpulses(durationS, seed) {
  const getRandom = createSeededRandom(seed);
  const createClick = () => synthesizeNoise(0.01, seed);
  return renderSequence(durationS, createClick, () => -Math.log(getRandom()) / 3);
}
