import * as Location from 'expo-location';
import { Pedometer } from 'expo-sensors';
import { AppState, Linking, Platform } from 'react-native';

import { createSystemPermissions } from '../../../adapters/system/systemPermissions';
import { createEmitter } from '../../../domain/emitter';

jest.mock('expo-location');
jest.mock('expo-sensors', () => ({
  Pedometer: { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() },
}));

const permissions = createSystemPermissions();

beforeEach(() => jest.resetAllMocks());

describe.each([
  ['getLocationPermission', Location.getForegroundPermissionsAsync],
  ['requestLocationPermission', Location.requestForegroundPermissionsAsync],
])('%s', (methodName, libraryFunction) => {
  test.each([
    [{ status: 'undetermined' }, 'undetermined'],
    [{ status: 'denied', ios: { accuracy: 'reduced' } }, 'denied'],
    [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted'],
    [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
    [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
    [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
  ])('maps %j to "%s"', async (response, expectedPermission) => {
    libraryFunction.mockResolvedValue(response);
    Location.hasServicesEnabledAsync.mockResolvedValue(true);

    expect(await permissions[methodName]()).toBe(expectedPermission);
  });

  test.each([
    ['undetermined', 'undetermined'],
    ['denied', 'services off'],
    ['granted', 'services off'],
  ])('maps status %s to "%s" while location services are off', async (status, expected) => {
    libraryFunction.mockResolvedValue({ status });
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await permissions[methodName]()).toBe(expected);
  });
});

describe.each([
  ['getMotionPermission', Pedometer.getPermissionsAsync],
  ['requestMotionPermission', Pedometer.requestPermissionsAsync],
])('%s', (methodName, libraryFunction) => {
  test.each(['undetermined', 'granted', 'denied'])('returns status %s', async (status) => {
    libraryFunction.mockResolvedValue({ status });

    expect(await permissions[methodName]()).toBe(status);
  });
});

test('opens the system settings of the app', async () => {
  await permissions.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('opens the page with the location switch on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await permissions.openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  platform.restore();
});

describe('onForeground', () => {
  const listener = jest.fn();
  let events;
  let unsubscribe;

  beforeEach(() => {
    events = { change: createEmitter(), focus: createEmitter() };
    AppState.addEventListener.mockImplementation((name, callback) => ({
      remove: events[name].subscribe(callback),
    }));
    unsubscribe = permissions.onForeground(listener);
  });

  test('emits only when the app state becomes active', () => {
    ['inactive', 'background', 'active'].forEach(events.change.emit);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('emits on window focus only on Android', () => {
    events.focus.emit();

    expect(listener).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  });

  test('removes its listeners when unsubscribed', () => {
    unsubscribe();

    expect([events.change.getListenerCount(), events.focus.getListenerCount()]).toEqual([0, 0]);
  });
});
