import { requireNativeModule } from 'expo';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { AudioManager, PlaybackNotificationManager } from 'react-native-audio-api';

import { createAudioSession } from '../../../adapters/audio/audioSession';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { flushPromises } from '../../support/flushPromises';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('react-native-audio-api', () => ({ AudioManager: {}, PlaybackNotificationManager: {} }));

export const TRACK_INFO = { title: 'Tempo', artist: 'Ada', isPlaying: true, canSkip: true };

/** Creates the session on mocks that record every native call, in order, as `[name, ...arguments]`. */
export function createSessionFixture() {
  const calls = [];
  const subscriptions = new Set();
  const androidState = { audioMode: 0, outputDeviceTypes: [2] };

  const mockCall = (name) => jest.fn(async (...args) => void calls.push([name, ...args]));
  function addListener(eventName, listener) {
    const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  }

  Object.assign(AudioManager, {
    setAudioSessionOptions: mockCall('setAudioSessionOptions'),
    setAudioSessionActivity: mockCall('setAudioSessionActivity'),
    observeAudioInterruptions: mockCall('observeAudioInterruptions'),
    addSystemEventListener: addListener,
  });
  Object.assign(PlaybackNotificationManager, {
    show: mockCall('show'),
    hide: mockCall('hide'),
    enableControl: mockCall('enableControl'),
    addEventListener: addListener,
  });
  setAudioModeAsync.mockImplementation(mockCall('setAudioModeAsync'));
  setIsAudioActiveAsync.mockImplementation(mockCall('setIsAudioActiveAsync'));
  requireNativeModule.mockReturnValue({
    getAudioMode: () => androidState.audioMode,
    getOutputDeviceTypes: () => androidState.outputDeviceTypes,
    addListener,
  });

  const clock = new FakeClock();
  const output = { open: mockCall('open'), close: mockCall('close') };
  const session = createAudioSession(output, clock);
  const events = [];
  session.onEvent((event) => events.push(event));

  return {
    session,
    output,
    clock,
    events,
    androidState,
    getListenerCount: () => subscriptions.size + clock.ticks.getListenerCount(),
    emitNativeEvent(eventName, payload = {}) {
      for (const subscription of subscriptions) {
        if (subscription.eventName === eventName) subscription.listener(payload);
      }
    },
    /** Returns the native calls that `action` causes. */
    async recordCalls(action) {
      await flushPromises();
      calls.length = 0;
      action();
      await flushPromises();
      return [...calls];
    },
  };
}
