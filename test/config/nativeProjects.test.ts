import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { runAutolinking, runPrebuild } from './expoTools';

const PREBUILD_TIMEOUT_MS = 300_000;
const EXPECTED_USAGE_KEYS = [
  'NSAppleMusicUsageDescription',
  'NSBluetoothAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

let directory;

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'footfall-prebuild-'));
  runPrebuild(directory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(directory, { recursive: true, force: true }));

const readText = (filePath) => readFileSync(path.resolve(directory, filePath), 'utf8');
const readXml = (filePath) => XML.parseXMLAsync(readText(filePath));
const listAttributes = (elements = []) => elements.map((element) => element.$);

async function readPermissions(manifestPath) {
  const { manifest } = await readXml(manifestPath);
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap((tagName) => listAttributes(manifest[tagName]))
    .map((attributes) => ({
      name: attributes['android:name'].replace('android.permission.', ''),
      isRemoved: attributes['tools:node'] === 'remove',
      maxSdkVersion: attributes['android:maxSdkVersion'],
      flags: attributes['android:usesPermissionFlags'],
    }));
}

describe('Android', () => {
  const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
  const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
  const readApplication = async () => (await readXml(MAIN_MANIFEST)).manifest.application[0];

  function listLibraryManifests() {
    const { modules } = runAutolinking(directory, 'resolve', 'android');
    const { dependencies } = runAutolinking(directory, 'react-native-config', 'android');
    return [
      ...modules.flatMap((expoModule) => expoModule.projects),
      ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
    ]
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync);
  }

  test('the app and its linked packages give a release build only these permissions', async () => {
    const manifestPaths = [MAIN_MANIFEST, RELEASE_MANIFEST, ...listLibraryManifests()];
    const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();

    const names = new Set(permissions.map(({ name }) => name));
    permissions.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => names.delete(name));

    expect([...names].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      // expo-task-manager delivers fixes in persisted jobs, and crashes without this permission.
      'RECEIVE_BOOT_COMPLETED',
      'WAKE_LOCK',
    ]);
  });

  test('debug builds keep INTERNET', async () => {
    expect(await readPermissions(MAIN_MANIFEST)).toContainEqual({
      name: 'INTERNET',
      isRemoved: false,
    });
  });

  test('only legacy permissions have a maximum API level', async () => {
    const permissions = await readPermissions(MAIN_MANIFEST);

    expect(permissions.filter(({ maxSdkVersion }) => maxSdkVersion)).toMatchObject([
      { name: 'BLUETOOTH', maxSdkVersion: '30' },
      { name: 'BLUETOOTH_ADMIN', maxSdkVersion: '30' },
      { name: 'READ_EXTERNAL_STORAGE', maxSdkVersion: '32' },
    ]);
  });

  test('Bluetooth scans need no location permission', async () => {
    expect(await readPermissions(MAIN_MANIFEST)).toContainEqual(
      expect.objectContaining({ name: 'BLUETOOTH_SCAN', flags: 'neverForLocation' }),
    );
  });

  test('backup is off and the extraction rules are applied', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all storage', async (mode) => {
    const rules = await readXml('android/app/src/main/res/xml/data_extraction_rules.xml');

    expect(listAttributes(rules['data-extraction-rules'][mode][0].exclude)).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        domain,
        path: '.',
      })),
    );
  });

  test('the playback foreground service is declared and outlives the task', async () => {
    expect(listAttributes((await readApplication()).service)).toMatchObject([
      { 'android:foregroundServiceType': 'mediaPlayback', 'android:stopWithTask': 'false' },
    ]);
  });

  test.each([
    ['location.foreground_service_icon', 'resource', '@drawable/location_foreground_service_icon'],
    ['updates.ENABLED', 'value', 'false'],
  ])('expo.modules.%s has the %s %s', async (name, attribute, expectedValue) => {
    expect(listAttributes((await readApplication())['meta-data'])).toContainEqual({
      'android:name': `expo.modules.${name}`,
      [`android:${attribute}`]: expectedValue,
    });
  });

  test('async-storage holds 100 MB', () => {
    expect(readText('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=100$/m);
  });
});

describe('iOS', () => {
  const INFO_PLIST = 'ios/Footfall/Info.plist';
  const readUsageKeys = (filePath) => readText(filePath).match(/NS\w+UsageDescription/g);

  test.each([
    ['UIBackgroundModes', ['audio', 'bluetooth-central', 'location']],
    ['CFBundleLocalizations', ['de', 'en', 'es', 'fr']],
  ])('%s is %j', async (key, expectedValues) => {
    const [, arrayXml] = readText(INFO_PLIST).match(new RegExp(`${key}</key>(.*?</array>)`, 's'));
    const { array } = await XML.parseXMLAsync(arrayXml);

    expect(array.string.sort()).toEqual(expectedValues);
  });

  test('only the permissions in use have a usage description', () => {
    // A build phase of expo-dev-client removes its local network key from release builds.
    const expectedKeys = [...EXPECTED_USAGE_KEYS, 'NSLocalNetworkUsageDescription'];

    expect(readUsageKeys(INFO_PLIST).sort()).toEqual(expectedKeys.sort());
  });

  test('no usage description is a library default', () => {
    expect(readText(INFO_PLIST)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test.each(['de', 'es', 'fr'])('every usage description is translated to %s', (language) => {
    const stringsPath = `ios/Footfall/Supporting/${language}.lproj/InfoPlist.strings`;

    expect(readUsageKeys(stringsPath)).toEqual(EXPECTED_USAGE_KEYS);
  });

  test('updates are disabled', () => {
    expect(readText('ios/Footfall/Supporting/Expo.plist')).toMatch(
      /EXUpdatesEnabled<\/key>\s*<false/,
    );
  });
});
