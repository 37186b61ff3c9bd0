import type { BleError, BleManager, Device, ScanMode } from 'react-native-ble-plx';

import type { Unsubscribe } from '../../domain/emitter';
import { RSC_SERVICE_UUID } from '../../domain/rscMeasurement';
import { ignoreRejection } from '../ignoreRejection';

/** Scans for devices that advertise the Running Speed and Cadence service. */
export type StartRscScan = (
  scanMode: ScanMode,
  onDevice: (device: Device) => void,
  onError: (error: BleError) => void,
) => Unsubscribe;

/**
 * A BleManager tracks one scan and leaks the first if a second starts. Here a new scan replaces the
 * active one, and stopping a replaced scan has no effect.
 */
export function createRscScanner(manager: BleManager): StartRscScan {
  let stopActiveScan: Unsubscribe | null = null;

  return (scanMode, onDevice, onError) => {
    function stopScan(): void {
      if (stopActiveScan !== stopScan) return;
      stopActiveScan = null;
      ignoreRejection(manager.stopDeviceScan());
    }

    stopActiveScan?.();
    stopActiveScan = stopScan;
    // Without the service filter, neither platform scans while the screen is off.
    manager
      .startDeviceScan([RSC_SERVICE_UUID], { scanMode }, (error, device) => {
        if (error) onError(error);
        else if (device) onDevice(device);
      })
      .catch(onError);
    return stopScan;
  };
}
