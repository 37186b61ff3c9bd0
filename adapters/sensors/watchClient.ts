import { BleManager } from 'react-native-ble-plx';

import type { Clock } from '../../domain/clock';
import type { Unsubscribe } from '../../domain/emitter';
import type { WatchClient } from '../../domain/sensors';
import { requestScanPermission } from './bluetoothPermission';
import { createRscScanner } from './rscScanner';
import type { WatchDependencies } from './watchConnection';
import { discoverWatches } from './watchDiscovery';
import { maintainWatchConnection } from './watchReconnection';

export function createWatchClient(clock: Clock): WatchClient {
  let dependencies: WatchDependencies | null = null;

  // Creating a BleManager shows the permission prompt on iOS, so it is deferred until first use.
  function getDependencies(): WatchDependencies {
    if (dependencies === null) {
      const manager = new BleManager();
      dependencies = { clock, manager, startScan: createRscScanner(manager) };
    }
    return dependencies;
  }

  return {
    scanForDevices(listener, onError) {
      let isSubscribed = true;
      let stopDiscovery: Unsubscribe | undefined;

      async function startDiscovery(): Promise<void> {
        const isGranted = await requestScanPermission();
        if (!isSubscribed) return;
        if (isGranted) stopDiscovery = discoverWatches(getDependencies(), listener, onError);
        else onError('denied');
      }

      startDiscovery().catch(() => {
        if (isSubscribed) onError('unavailable');
      });
      return () => {
        isSubscribed = false;
        stopDiscovery?.();
      };
    },
    createPaceSource: (deviceId) => ({
      subscribe: (listener) => maintainWatchConnection(getDependencies(), deviceId, listener),
    }),
  };
}
