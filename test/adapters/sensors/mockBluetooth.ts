import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createEmitter } from '../../../domain/emitter';
import { flushPromises } from '../../support/flushPromises';

export const EXPECTED_SERVICE_UUID = '00001814-0000-1000-8000-00805f9b34fb';

export function mockAndroidPermissions({ apiLevel, result }) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(result === 'granted');
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])));
}

/** Makes the mocked BleManager constructor return `manager`. Its events are emitted by the test. */
export function mockBluetooth() {
  const states = createEmitter();
  const scanResults = createEmitter();
  const notifications = createEmitter();
  const disconnections = createEmitter();
  const emitters = [states, scanResults, notifications, disconnections];

  const addListener = (emitter, listener) => ({
    remove: emitter.subscribe((values) => listener(...values)),
  });
  const emitEvent = (emitter, ...values) => {
    emitter.emit(values);
    return flushPromises();
  };

  let scanSubscription;
  const manager = {
    onStateChange: jest.fn((listener) => addListener(states, listener)),
    startDeviceScan: jest.fn(async (_uuids, _options, listener) => {
      scanSubscription = addListener(scanResults, listener);
    }),
    stopDeviceScan: jest.fn(async () => scanSubscription.remove()),
    connectedDevices: jest.fn().mockResolvedValue([]),
    connectToDevice: jest.fn().mockResolvedValue({}),
    cancelDeviceConnection: jest.fn().mockResolvedValue({}),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn().mockResolvedValue({}),
    onDeviceDisconnected: jest.fn((_id, listener) => addListener(disconnections, listener)),
    monitorCharacteristicForDevice: jest.fn((_id, _serviceUuid, _characteristicUuid, listener) =>
      addListener(notifications, listener),
    ),
  };
  BleManager.mockImplementation(() => manager);

  return {
    manager,
    emitState: (state) => emitEvent(states, state),
    emitAdvertisement: (device) => emitEvent(scanResults, null, device),
    emitScanError: (errorCode) => emitEvent(scanResults, { errorCode }, null),
    emitNotification: (value) => emitEvent(notifications, null, { value }),
    emitNotificationError: () => emitEvent(notifications, new Error('Notify failed'), null),
    emitDisconnection: () => emitEvent(disconnections, null, {}),
    getListenerCount: () => emitters.reduce((sum, emitter) => sum + emitter.getListenerCount(), 0),
  };
}
