import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, ScanMode } from 'react-native-ble-plx';

import { createWatchClient } from '../../../adapters/sensors/watchClient';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { flushPromises } from '../../support/flushPromises';
import { advanceClock } from '../../support/advanceClock';
import { deferNextCall } from '../../support/deferNextCall';
import { EXPECTED_SERVICE_UUID, mockAndroidPermissions, mockBluetooth } from './mockBluetooth';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

/** The bytes 00 00 03 ae in base64: 3 m/s at 174 steps per minute. */
const PACKET = 'AAADrg==';

const listener = jest.fn();
let bluetooth;
let manager;
let clock;
let unsubscribe;

beforeEach(() => {
  jest.clearAllMocks();
  mockAndroidPermissions({ apiLevel: 31, result: 'granted' });
  bluetooth = mockBluetooth();
  manager = bluetooth.manager;
  clock = new FakeClock();
  unsubscribe = createWatchClient(clock).createPaceSource('watch-1').subscribe(listener, jest.fn());
});

const advertiseWatch = () => bluetooth.emitAdvertisement({ id: 'watch-1' });

async function connectWatch() {
  await bluetooth.emitState('PoweredOn');
  await advertiseWatch();
}

test('monitors the measurement characteristic of the paired device', async () => {
  await connectWatch();

  expect(manager.onStateChange).toHaveBeenCalledWith(expect.any(Function), true);
  expect(manager.connectToDevice.mock.calls).toEqual([['watch-1']]);
  expect(manager.discoverAllServicesAndCharacteristicsForDevice).toHaveBeenCalledWith('watch-1');
  expect(manager.monitorCharacteristicForDevice).toHaveBeenCalledWith(
    'watch-1',
    EXPECTED_SERVICE_UUID,
    '00002a53-0000-1000-8000-00805f9b34fb',
    expect.any(Function),
  );
});

test('reports a packet as a sample at its time of arrival', async () => {
  await connectWatch();
  await advanceClock(clock, 1500);

  await bluetooth.emitNotification(PACKET);

  expect(listener.mock.calls).toEqual([
    [{ t: 1500, speedMps: 3, cadenceSpm: 174, distanceM: null, origin: 'watch' }],
  ]);
});

test.each([null, '', 'AAA='])('skips the value %p and stays connected', async (value) => {
  await connectWatch();

  await bluetooth.emitNotification(value);
  await bluetooth.emitNotification(PACKET);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('connects to a watch that starts broadcasting after 3 minutes', async () => {
  manager.connectToDevice.mockRejectedValue(new Error('Device not found'));
  await bluetooth.emitState('PoweredOn');
  await advanceClock(clock, 180_000);

  manager.connectToDevice.mockResolvedValue({});
  await advanceClock(clock, 7000);
  await advertiseWatch();
  await bluetooth.emitNotification(PACKET);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each(['emitDisconnection', 'emitNotificationError'])(
  'reconnects on the next tick after %s',
  async (methodName) => {
    await connectWatch();
    await advanceClock(clock, 10_000);

    await bluetooth[methodName]();
    await advanceClock(clock, 250);
    await advertiseWatch();

    expect(manager.monitorCharacteristicForDevice).toHaveBeenCalledTimes(2);
  },
);

test.each([
  [6750, 1],
  [7000, 2],
])('%i ms after a failed attempt, the attempt count is %i', async (elapsedMs, expectedCount) => {
  manager.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(new Error('GATT 133'));
  await connectWatch();

  await advanceClock(clock, elapsedMs);
  await advertiseWatch();

  expect(manager.connectToDevice).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [29_750, []],
  [30_000, [['watch-1']]],
])('%i ms after the last sample, the disconnections are %j', async (elapsedMs, expectedCalls) => {
  await connectWatch();
  await advanceClock(clock, 20_000);
  await bluetooth.emitNotification(PACKET);

  await advanceClock(clock, elapsedMs);

  expect(manager.cancelDeviceConnection.mock.calls).toEqual(expectedCalls);
});

test('makes no attempt while Bluetooth is off, and one when it is switched on', async () => {
  await connectWatch();
  await bluetooth.emitState('PoweredOff');
  await advanceClock(clock, 60_000);
  await advertiseWatch();
  expect(manager.connectToDevice).toHaveBeenCalledTimes(1);

  await connectWatch();

  expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
});

test('disconnects and removes every listener when unsubscribed', async () => {
  await connectWatch();

  unsubscribe();

  expect(manager.cancelDeviceConnection.mock.calls).toEqual([['watch-1']]);
  expect(bluetooth.getListenerCount()).toBe(0);
  expect(clock.ticks.getListenerCount()).toBe(0);
});

test('closes a connection that completes after unsubscribing', async () => {
  const resolveConnection = deferNextCall(manager.connectToDevice);
  await connectWatch();
  unsubscribe();
  manager.cancelDeviceConnection.mockClear();

  await resolveConnection({});

  expect(manager.cancelDeviceConnection.mock.calls).toEqual([['watch-1']]);
  expect(bluetooth.getListenerCount()).toBe(0);
});

if (Platform.OS === 'android') {
  test('scans first, and ignores a device that is not the paired one', async () => {
    await bluetooth.emitState('PoweredOn');

    await bluetooth.emitAdvertisement({ id: 'watch-2' });

    expect(manager.startDeviceScan.mock.calls).toEqual([
      [[EXPECTED_SERVICE_UUID], { scanMode: ScanMode.Balanced }, expect.any(Function)],
    ]);
    expect(manager.connectToDevice).not.toHaveBeenCalled();
  });

  test('connects directly if the scan fails', async () => {
    await bluetooth.emitState('PoweredOn');

    await bluetooth.emitScanError(BleErrorCode.LocationServicesDisabled);

    expect(manager.connectToDevice.mock.calls).toEqual([['watch-1']]);
  });

  test('stops the scan without connecting when unsubscribed', async () => {
    await bluetooth.emitState('PoweredOn');

    unsubscribe();
    await flushPromises();

    expect(bluetooth.getListenerCount()).toBe(0);
    expect(manager.connectToDevice).not.toHaveBeenCalled();
  });

  test('neither prompts nor connects without the Bluetooth permission', async () => {
    mockAndroidPermissions({ apiLevel: 31, result: 'denied' });

    await connectWatch();

    expect(PermissionsAndroid.check).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    expect(manager.connectToDevice).not.toHaveBeenCalled();
  });
}
