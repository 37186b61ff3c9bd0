import { State } from 'react-native-ble-plx';

import type { Unsubscribe } from '../../domain/emitter';
import type { SensorSample } from '../../domain/sensors';
import {
  openWatchConnection,
  type WatchConnection,
  type WatchDependencies,
} from './watchConnection';

/** Android withholds scan results from an app that starts more than five scans in 30 s. */
const MIN_ATTEMPT_INTERVAL_MS = 7000;
/** A connection can stall with no error, so one that delivers no sample for this long is closed. */
const INACTIVITY_TIMEOUT_MS = 30_000;

/** Keeps connecting to `deviceId` while Bluetooth is on. Retries are timed by clock ticks. */
export function maintainWatchConnection(
  dependencies: WatchDependencies,
  deviceId: string,
  listener: (sample: SensorSample) => void,
): Unsubscribe {
  const { clock, manager } = dependencies;
  /** Null while Bluetooth is not on. */
  let connection: WatchConnection | null = null;
  let lastAttemptMs = 0;
  let lastActivityMs = 0;

  function startAttempt(): WatchConnection {
    lastAttemptMs = clock.getMonotonicMs();
    lastActivityMs = lastAttemptMs;
    return openWatchConnection(dependencies, deviceId, (sample) => {
      lastActivityMs = sample.t;
      listener(sample);
    });
  }

  const stateSubscription = manager.onStateChange((state) => {
    if (state === State.PoweredOn) {
      connection ??= startAttempt();
    } else {
      connection?.close();
      connection = null;
    }
  }, true);

  const unsubscribeFromTicks = clock.onTick(() => {
    if (connection === null) return;
    const nowMs = clock.getMonotonicMs();
    if (connection.isClosed()) {
      if (nowMs - lastAttemptMs >= MIN_ATTEMPT_INTERVAL_MS) connection = startAttempt();
    } else if (nowMs - lastActivityMs >= INACTIVITY_TIMEOUT_MS) {
      connection.close();
    }
  });

  return () => {
    stateSubscription.remove();
    unsubscribeFromTicks();
    connection?.close();
  };
}
