import { AudioContext } from 'react-native-audio-api';

import { createAudioAdapters } from '../../../adapters/audio/createAudioAdapters';
import { FakeClock } from '../../../dev/fakes/FakeClock';

// These mocks have no method that starts or configures audio, so any such call throws.
jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [] }));
jest.mock('react-native-audio-api', () => ({ AudioContext: jest.fn() }));

test('creates no context and starts nothing', () => {
  const clock = new FakeClock();

  const { clickEngine } = createAudioAdapters(clock);
  clickEngine.setVolume(0.8);
  clickEngine.setSound('beep');

  expect(AudioContext).not.toHaveBeenCalled();
  expect(clock.ticks.getListenerCount()).toBe(0);
});
