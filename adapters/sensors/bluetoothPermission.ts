import { type Permission, PermissionsAndroid, Platform } from 'react-native';

/** From Android 12, scanning needs the Bluetooth permissions instead of location. */
const ANDROID_12_API_LEVEL = 31;

/** On iOS this resolves to true: the system prompts when the BleManager is created. */
export async function requestScanPermission(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;

  const permissions: Permission[] =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === 'granted');
}

/** Never prompts. On iOS, a refusal appears as the BleManager's `Unauthorized` state instead. */
export async function hasConnectPermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return true;
  return PermissionsAndroid.check('android.permission.BLUETOOTH_CONNECT');
}
