import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createMusicAdapters } from '../../../adapters/music/createMusicAdapters';
import { FakeClock } from '../../../dev/fakes/FakeClock';

// These mocks have no methods, so a call that could prompt or play at launch throws.
jest.mock('expo', () => ({ requireNativeModule: jest.fn(() => ({})) }));
jest.mock('expo-audio', () => ({}));

test("loads only the platform's own library module", () => {
  const { catalog } = createMusicAdapters(new FakeClock());

  expect(catalog.kind).toBe(Platform.select({ ios: 'subscription', android: 'device' }));
  expect(requireNativeModule.mock.calls).toEqual([
    [Platform.select({ ios: 'AppleMusic', android: 'MediaStore' })],
  ]);
});
