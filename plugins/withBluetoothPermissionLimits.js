const { withAndroidManifest } = require('expo/config-plugins');

const ATTRIBUTES_BY_PERMISSION = {
  'android.permission.BLUETOOTH': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH_ADMIN': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH_SCAN': { 'android:usesPermissionFlags': 'neverForLocation' },
};

/**
 * On Android 12 (API level 31) and later, drops the legacy Bluetooth permissions and lets scans run
 * with location denied. The `neverForLocation` option of react-native-ble-plx is unusable here: it
 * also limits the location permissions to API level 30.
 *
 * Mods run in reverse order, so app.json must list this plugin before react-native-ble-plx.
 */
module.exports = function withBluetoothPermissionLimits(config) {
  return withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission']) {
      Object.assign(attributes, ATTRIBUTES_BY_PERMISSION[attributes['android:name']]);
    }
    return modConfig;
  });
};
