import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { type BleManager, ScanMode } from 'react-native-ble-plx';

import type { Clock } from '../../domain/clock';
import type { Unsubscribe } from '../../domain/emitter';
import {
  parseRscMeasurement,
  RSC_MEASUREMENT_UUID,
  RSC_SERVICE_UUID,
} from '../../domain/rscMeasurement';
import type { SensorSample } from '../../domain/sensors';
import { ignoreRejection } from '../ignoreRejection';
import { hasConnectPermission } from './bluetoothPermission';
import type { StartRscScan } from './rscScanner';

export interface WatchDependencies {
  clock: Clock;
  manager: BleManager;
  startScan: StartRscScan;
}

export interface WatchConnection {
  /** True after `close`, a failure at any step, or a disconnection. */
  isClosed: () => boolean;
  close: () => void;
}

/** Makes one attempt to connect to `deviceId`, and reports its valid packets until closed. */
export function openWatchConnection(
  { clock, manager, startScan }: WatchDependencies,
  deviceId: string,
  listener: (sample: SensorSample) => void,
): WatchConnection {
  const cleanupCallbacks: Unsubscribe[] = [];
  let isClosed = false;

  function closeConnection(): void {
    isClosed = true;
    for (const cleanUp of cleanupCallbacks.splice(0).reverse()) cleanUp();
  }

  function disconnectDevice(): void {
    ignoreRejection(manager.cancelDeviceConnection(deviceId));
  }

  /** Also resolves if the scan fails, as it does without location before Android 12. */
  function waitForAdvertisement(): Promise<void> {
    return new Promise((resolve) => {
      function finishScan(): void {
        stopScan();
        resolve();
      }
      const stopScan = startScan(
        ScanMode.Balanced,
        (device) => {
          if (device.id === deviceId) finishScan();
        },
        finishScan,
      );
      cleanupCallbacks.push(finishScan);
    });
  }

  function monitorMeasurements(): void {
    const disconnection = manager.onDeviceDisconnected(deviceId, closeConnection);
    const measurements = manager.monitorCharacteristicForDevice(
      deviceId,
      RSC_SERVICE_UUID,
      RSC_MEASUREMENT_UUID,
      (error, characteristic) => {
        if (error) closeConnection();
        if (isClosed || !characteristic?.value) return;
        const bytes = toByteArray(characteristic.value);
        const sample = parseRscMeasurement(bytes, clock.getMonotonicMs());
        if (sample) listener(sample);
      },
    );
    cleanupCallbacks.push(() => {
      disconnection.remove();
      measurements.remove();
    });
  }

  async function connectDevice(): Promise<void> {
    if (!(await hasConnectPermission())) closeConnection();
    if (isClosed) return;

    // Android needs a scan result to learn the type of an address, and discards it when Bluetooth
    // restarts. iOS keeps a connection request pending until the device appears.
    if (Platform.OS === 'android') await waitForAdvertisement();
    if (isClosed) return;

    cleanupCallbacks.push(disconnectDevice);
    await manager.connectToDevice(deviceId);
    if (isClosed) {
      // On Android, the cancellation can reach the native module before the connection request.
      disconnectDevice();
      return;
    }

    await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    if (!isClosed) monitorMeasurements();
  }

  connectDevice().catch(closeConnection);
  return { isClosed: () => isClosed, close: closeConnection };
}
