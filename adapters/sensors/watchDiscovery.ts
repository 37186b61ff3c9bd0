import { type BleError, BleErrorCode, type Device, ScanMode, State } from 'react-native-ble-plx';

import type { Unsubscribe } from '../../domain/emitter';
import { RSC_SERVICE_UUID } from '../../domain/rscMeasurement';
import type { WatchDevice, WatchScanError } from '../../domain/sensors';
import { ignoreRejection } from '../ignoreRejection';
import type { WatchDependencies } from './watchConnection';

/** `Unknown` and `Resetting` are transient and are not errors. */
const ERRORS_BY_STATE: Partial<Record<State, WatchScanError>> = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unavailable',
};

const ERRORS_BY_CODE: Partial<Record<BleErrorCode, WatchScanError>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
};

/**
 * Scans whenever Bluetooth is on. Reports each device once, and again if a later advertisement
 * supplies its name.
 */
export function discoverWatches(
  { manager, startScan }: WatchDependencies,
  listener: (device: WatchDevice) => void,
  onError: (error: WatchScanError) => void,
): Unsubscribe {
  const reportedNamesById = new Map<string, string | null>();
  let isSubscribed = true;
  let stopScan: Unsubscribe | undefined;

  function reportDevice(device: Device): void {
    const reportedName = reportedNamesById.get(device.id);
    const name = reportedName ?? device.name ?? device.localName ?? null;
    if (!isSubscribed || name === reportedName) return;
    reportedNamesById.set(device.id, name);
    listener({ id: device.id, name });
  }

  function reportScanError({ errorCode }: BleError): void {
    if (isSubscribed) onError(ERRORS_BY_CODE[errorCode] ?? 'unavailable');
  }

  // A watch that is already connected to the phone, by its own app, may not advertise.
  async function reportConnectedDevices(): Promise<void> {
    const devices = await manager.connectedDevices([RSC_SERVICE_UUID]);
    devices.forEach(reportDevice);
  }

  const stateSubscription = manager.onStateChange((state) => {
    stopScan?.();
    const error = ERRORS_BY_STATE[state];
    if (error) {
      onError(error);
    } else if (state === State.PoweredOn) {
      stopScan = startScan(ScanMode.LowLatency, reportDevice, reportScanError);
      ignoreRejection(reportConnectedDevices());
    }
  }, true);

  return () => {
    isSubscribed = false;
    stateSubscription.remove();
    stopScan?.();
  };
}
