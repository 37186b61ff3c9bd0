import { computeDestinationPoint } from 'geolib';
import { createEmitter, type Unsubscribe } from '../../domain/emitter';
import type {
  LocationFix,
  PaceSource,
  SensorSample,
  StepReading,
  WatchClient,
  WatchDevice,
  WatchScanError,
} from '../../domain/sensors';
import type { FakeRunner } from './FakeRunner';

const ROUTE_START = { latitude: 10, longitude: -30 };
const ROUTE_BEARING_DEGREES = 0;
const FIX_ACCURACY_M = 5;

export class FakePaceSource<Reading> implements PaceSource<Reading> {
  readonly readings = createEmitter<Reading>();
  isEmitting = true;
  shouldFailToStart = false;

  constructor(runner: FakeRunner, createReading: (t: number) => Reading) {
    runner.onReading((t) => {
      if (this.isEmitting) this.readings.emit(createReading(t));
    });
  }

  subscribe(listener: (reading: Reading) => void, onError: () => void): Unsubscribe {
    if (!this.shouldFailToStart) return this.readings.subscribe(listener);
    onError();
    return () => {};
  }
}

export function createFakeLocation(runner: FakeRunner): FakePaceSource<LocationFix> {
  return new FakePaceSource<LocationFix>(runner, (t) => ({
    t,
    ...computeDestinationPoint(ROUTE_START, runner.distanceM, ROUTE_BEARING_DEGREES),
    accuracyM: FIX_ACCURACY_M,
    speedMps: runner.speedMps,
  }));
}

export function createFakePedometer(runner: FakeRunner): FakePaceSource<StepReading> {
  return new FakePaceSource(runner, (t) => ({ t, stepCount: Math.floor(runner.stepCount) }));
}

export class FakeWatchClient implements WatchClient {
  readonly device: WatchDevice = { id: 'stand-in-watch', name: 'Stand-in watch' };
  /** Silent until `isEmitting` is set. */
  readonly broadcast: FakePaceSource<SensorSample>;
  scanError: WatchScanError | null = null;

  constructor(runner: FakeRunner) {
    this.broadcast = new FakePaceSource<SensorSample>(runner, (t) => ({
      t,
      speedMps: runner.speedMps,
      cadenceSpm: runner.getCadenceSpm(),
      distanceM: runner.distanceM,
      origin: 'watch',
    }));
    this.broadcast.isEmitting = false;
  }

  scanForDevices(
    listener: (device: WatchDevice) => void,
    onError: (error: WatchScanError) => void,
  ): Unsubscribe {
    if (this.scanError) onError(this.scanError);
    return this.broadcast.readings.subscribe(() => listener(this.device));
  }

  createPaceSource(deviceId: string): PaceSource {
    return deviceId === this.device.id ? this.broadcast : { subscribe: () => () => {} };
  }
}
