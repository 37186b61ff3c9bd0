import { runToCompletion } from '../../../domain/incrementalTask';
import { calculateBandEnergies } from '../../../domain/tempo/bandEnergies';
import { calculateSum, findMaxIndex } from '../../../domain/numbers';
import { synthesizeChord, synthesizeSilence } from './beatlessAudio';

const calculateBands = (samples) => runToCompletion(calculateBandEnergies([samples])).bands;

test.each([
  [4000, 0],
  [2000, 1],
  [1000, 2],
  [500, 3],
  [250, 4],
  [125, 5],
  [40, 6],
])('puts a %s Hz tone in band %s', (frequencyHz, expectedBandIndex) => {
  const bands = calculateBands(synthesizeChord(1, [frequencyHz]));
  expect(findMaxIndex(bands.map(calculateSum))).toBe(expectedBandIndex);
});

test('adds no transient at the boundaries between steps', () => {
  const [topBand] = calculateBands(synthesizeSilence(5).fill(0.5));
  expect(Math.max(...topBand.subarray(1))).toBe(0);
});
