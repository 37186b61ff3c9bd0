import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, ScanMode } from 'react-native-ble-plx';

import { createWatchClient } from '../../../adapters/sensors/watchClient';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { flushPromises } from '../../support/flushPromises';
import { EXPECTED_SERVICE_UUID, mockAndroidPermissions, mockBluetooth } from './mockBluetooth';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

const listener = jest.fn();
const onError = jest.fn();
let bluetooth;
let client;

beforeEach(() => {
  jest.clearAllMocks();
  mockAndroidPermissions({ apiLevel: 31, result: 'granted' });
  bluetooth = mockBluetooth();
  client = createWatchClient(new FakeClock());
});

async function startScan(state = 'PoweredOn') {
  const stopScan = client.scanForDevices(listener, onError);
  await flushPromises();
  await bluetooth.emitState(state);
  return stopScan;
}

test('creates no BleManager before the first scan or subscription', () => {
  client.createPaceSource('watch-1');

  expect(BleManager).not.toHaveBeenCalled();
});

test('scans for the Running Speed and Cadence service', async () => {
  await startScan();

  expect(bluetooth.manager.onStateChange).toHaveBeenCalledWith(expect.any(Function), true);
  expect(bluetooth.manager.startDeviceScan.mock.calls).toEqual([
    [[EXPECTED_SERVICE_UUID], { scanMode: ScanMode.LowLatency }, expect.any(Function)],
  ]);
});

test.each(['Unknown', 'Resetting'])('waits without an error in state %s', async (state) => {
  await startScan(state);

  expect(bluetooth.manager.startDeviceScan).not.toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test('reports a device once, and again when its name becomes known', async () => {
  await startScan();

  for (const localName of [null, null, 'Stryd', null, 'Stryd']) {
    await bluetooth.emitAdvertisement({ id: 'pod-1', name: null, localName });
  }

  expect(listener.mock.calls.flat()).toEqual([
    { id: 'pod-1', name: null },
    { id: 'pod-1', name: 'Stryd' },
  ]);
});

test('reports a device that is already connected to the phone', async () => {
  bluetooth.manager.connectedDevices.mockResolvedValue([{ id: 'watch-1', name: 'Forerunner' }]);

  await startScan();

  expect(bluetooth.manager.connectedDevices).toHaveBeenCalledWith([EXPECTED_SERVICE_UUID]);
  expect(listener).toHaveBeenCalledWith({ id: 'watch-1', name: 'Forerunner' });
});

test.each([
  ['PoweredOff', 'bluetoothOff'],
  ['Unauthorized', 'denied'],
  ['Unsupported', 'unavailable'],
])('reports state %s as %s', async (state, expectedError) => {
  await startScan(state);

  expect(onError.mock.calls).toEqual([[expectedError]]);
});

test.each([
  ['BluetoothPoweredOff', 'bluetoothOff'],
  ['BluetoothUnauthorized', 'denied'],
  ['LocationServicesDisabled', 'unavailable'],
])('reports scan error %s as %s', async (codeName, expectedError) => {
  await startScan();

  await bluetooth.emitScanError(BleErrorCode[codeName]);

  expect(onError.mock.calls).toEqual([[expectedError]]);
});

test('reports a rejected startDeviceScan as unavailable', async () => {
  bluetooth.manager.startDeviceScan.mockRejectedValue(new Error('Scan failed'));

  await startScan();

  expect(onError.mock.calls).toEqual([['unavailable']]);
});

test('starts scanning when Bluetooth is switched on', async () => {
  await startScan('PoweredOff');

  await bluetooth.emitState('PoweredOn');

  expect(bluetooth.manager.startDeviceScan).toHaveBeenCalledTimes(1);
});

test('removes every listener when unsubscribed', async () => {
  const stopScan = await startScan();

  stopScan();

  expect(bluetooth.manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  expect(bluetooth.getListenerCount()).toBe(0);
});

test('keeps a newer scan running when an older one is stopped', async () => {
  const stopOlderScan = await startScan();
  await startScan();

  stopOlderScan();
  await bluetooth.emitAdvertisement({ id: 'watch-1', name: 'Forerunner' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('starts nothing if unsubscribed during the permission request', async () => {
  const stopScan = client.scanForDevices(listener, onError);

  stopScan();
  await flushPromises();

  expect(BleManager).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('requests the scan permissions of API level %i', async (apiLevel, expectedPermissions) => {
    mockAndroidPermissions({ apiLevel, result: 'granted' });

    await startScan();

    expect(PermissionsAndroid.requestMultiple.mock.calls).toEqual([[expectedPermissions]]);
  });

  test.each(['denied', 'never_ask_again'])('reports the result %s as denied', async (result) => {
    mockAndroidPermissions({ apiLevel: 31, result });

    await startScan();

    expect(onError.mock.calls).toEqual([['denied']]);
    expect(BleManager).not.toHaveBeenCalled();
  });
}
