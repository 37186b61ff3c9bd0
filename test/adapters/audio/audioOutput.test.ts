import { AudioContext } from 'react-native-audio-api';

import { createAudioOutput } from '../../../adapters/audio/audioOutput';
import { createClickEngine } from '../../../adapters/audio/clickEngine';

jest.mock('react-native-audio-api', () => ({ AudioContext: jest.fn() }));
jest.mock('../../../adapters/audio/clickEngine');

function createContextMock() {
  const context = {
    state: 'suspended',
    resume: async () => void (context.state = 'running'),
    close: async () => void (context.state = 'closed'),
  };
  return context;
}

const createEngineMock = () => ({
  start: jest.fn(),
  setBpm: jest.fn(),
  setVolume: jest.fn(),
  setSound: jest.fn(),
  stop: jest.fn(),
  getBeatPhase: () => 0,
});

const listResults = (mockFunction) => mockFunction.mock.results.map(({ value }) => value);
const listContextStates = () => listResults(AudioContext).map(({ state }) => state);
const getEngine = () => listResults(createClickEngine).at(-1);
let output;

beforeEach(() => {
  AudioContext.mockReset().mockImplementation(createContextMock);
  createClickEngine.mockReset().mockImplementation(createEngineMock);
  output = createAudioOutput();
});

test('keeps one 48 kHz context while it is rendering', async () => {
  await output.open();
  await output.open();

  expect(AudioContext.mock.calls).toEqual([[{ sampleRate: 48_000 }]]);
  expect(listContextStates()).toEqual(['running']);
});

test('creates a new context after closing', async () => {
  await output.open();
  await output.close();
  await output.open();

  expect(listContextStates()).toEqual(['closed', 'running']);
  expect(createClickEngine.mock.calls.flat()).toEqual(listResults(AudioContext));
});

test('replaces a context that the system has stopped', async () => {
  await output.open();
  listResults(AudioContext)[0].state = 'suspended';

  await output.open();

  expect(listContextStates()).toEqual(['closed', 'running']);
});

test('replaces a context that failed to start', async () => {
  const resume = () => Promise.reject(new Error('Failed to resume audio context.'));
  AudioContext.mockImplementationOnce(() => Object.assign(createContextMock(), { resume }));
  await expect(output.open()).rejects.toThrow('Failed to resume');

  await output.open();

  expect(listContextStates()).toEqual(['closed', 'running']);
});

test('applies the volume and sound that were set before the context existed', async () => {
  output.clickEngine.setVolume(0);
  output.clickEngine.setSound('beep');

  await output.open();

  expect(getEngine().setVolume).toHaveBeenLastCalledWith(0);
  expect(getEngine().setSound).toHaveBeenLastCalledWith('beep');
});

test.each([
  ['start', [175]],
  ['setBpm', [180]],
  ['setVolume', [0.3]],
  ['setSound', ['woodblock']],
  ['stop', []],
])('forwards %s to the engine of the open context', async (methodName, args) => {
  await output.open();

  output.clickEngine[methodName](...args);

  expect(getEngine()[methodName]).toHaveBeenLastCalledWith(...args);
});

test('has no beat phase and starts no click after closing', async () => {
  await output.open();
  expect(output.clickEngine.getBeatPhase()).toBe(0);

  await output.close();
  output.clickEngine.start(175);

  expect(output.clickEngine.getBeatPhase()).toBeNull();
  expect(getEngine().start).not.toHaveBeenCalled();
});
