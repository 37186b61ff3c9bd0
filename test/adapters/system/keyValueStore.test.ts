import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStore } from '../../../adapters/system/keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const store = createKeyValueStore();

beforeEach(() => AsyncStorage.clear());

test('reads back a written value', async () => {
  await store.setItem('settings', '{"targetBpm":175}');

  expect(await store.getItem('settings')).toBe('{"targetBpm":175}');
});

test('removes only the given keys', async () => {
  await store.setItem('settings', '{}');
  await store.setItem('runs', '[]');

  await store.multiRemove(['runs']);

  expect(await store.getAllKeys()).toEqual(['settings']);
});

test('rejects when a write fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(store.setItem('runs', '[]')).rejects.toThrow('SQLITE_FULL');
});
