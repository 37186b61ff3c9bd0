import * as Location from 'expo-location';
import { Pedometer } from 'expo-sensors';
import { AppState, Linking, Platform } from 'react-native';

import type { Unsubscribe } from '../../domain/emitter';
import type {
  LocationPermission,
  PermissionStatus,
  SystemPermissions,
} from '../../domain/permissions';

export function createSystemPermissions(): SystemPermissions {
  return {
    getLocationPermission: async () =>
      resolveLocationPermission(await Location.getForegroundPermissionsAsync()),
    requestLocationPermission: async () =>
      resolveLocationPermission(await Location.requestForegroundPermissionsAsync()),
    getMotionPermission: async () => (await Pedometer.getPermissionsAsync()).status,
    requestMotionPermission: async () => (await Pedometer.requestPermissionsAsync()).status,
    openSystemSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    onForeground: subscribeToForeground,
  };
}

async function resolveLocationPermission(
  response: Location.LocationPermissionResponse,
): Promise<LocationPermission> {
  const status: PermissionStatus = response.status;
  if (status === 'undetermined') return status;
  // iOS reports `denied` to every app while location services are off, so this check comes first.
  if (!(await Location.hasServicesEnabledAsync())) return 'services off';
  if (status === 'denied') return status;

  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  ];
  // Android's quick settings panel can switch location services without a change of app state.
  if (Platform.OS === 'android') {
    subscriptions.push(AppState.addEventListener('focus', () => listener()));
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
