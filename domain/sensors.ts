import type { Unsubscribe } from './emitter';

export interface SensorSample {
  /** Monotonic time of the measurement, in milliseconds. */
  t: number;
  speedMps: number;
  cadenceSpm: number | null;
  /** The sensor's cumulative distance. Its origin is arbitrary and it can reset. */
  distanceM: number | null;
  origin: 'watch' | 'gps';
}

export interface LocationFix {
  /** Monotonic time of the fix, in milliseconds. It can be well before the time of delivery. */
  t: number;
  latitude: number;
  longitude: number;
  accuracyM: number | null;
  speedMps: number | null;
}

export interface StepReading {
  /** Monotonic time of the reading, in milliseconds. */
  t: number;
  /** The cumulative step count. Its origin is arbitrary and it can reset. */
  stepCount: number;
}

export interface PaceSource<Reading = SensorSample> {
  /** Starts the sensor; unsubscribing releases it. `onError` is called if it cannot start. */
  subscribe: (listener: (reading: Reading) => void, onError: () => void) => Unsubscribe;
}

export interface WatchDevice {
  id: string;
  name: string | null;
}

export type WatchScanError = 'denied' | 'bluetoothOff' | 'unavailable';

export interface WatchClient {
  /** Requests Bluetooth permission, then reports each broadcasting device until unsubscribed. */
  scanForDevices: (
    listener: (device: WatchDevice) => void,
    onError: (error: WatchScanError) => void,
  ) => Unsubscribe;
  /** The source never prompts for permission, and reconnects for as long as it is subscribed. */
  createPaceSource: (deviceId: string) => PaceSource;
}
