import type { Adapters } from '../domain/adapters';
import type { Unsubscribe } from '../domain/emitter';
import { subscribeToSelection } from '../domain/observable';
import type { WorkoutEvent } from '../domain/workout/reduceWorkout';
import type { AppStorage } from '../storage/appStorage';
import type { Notices } from './notices';
import type { PermissionName, PermissionService } from './permissionService';

/** Location services can be switched off from the lock screen, with no foreground event. */
const PERMISSION_POLL_INTERVAL_MS = 10_000;

interface Dependencies {
  adapters: Adapters;
  notices: Notices;
  permissions: PermissionService;
  storage: AppStorage;
}

/** The workout goes on without a watch or a pedometer that fails, and its readouts show that. */
function ignoreSensorError(): void {}

/** Starts the clock and every permitted sensor, and passes their events to `dispatch`. */
export function subscribeToWorkoutInputs(
  { adapters, notices, permissions, storage }: Dependencies,
  dispatch: (event: WorkoutEvent) => void,
): Unsubscribe {
  const { clock, location, pedometer, watchClient } = adapters;
  const getTime = (): number => clock.getMonotonicMs();

  function subscribeWhileGranted(name: PermissionName, subscribe: () => Unsubscribe): Unsubscribe {
    const isGranted = (): boolean => permissions.get()[name] === 'granted';
    let unsubscribeFromSensor = isGranted() ? subscribe() : null;
    const unsubscribeFromPermissions = subscribeToSelection(permissions, isGranted, () => {
      unsubscribeFromSensor?.();
      unsubscribeFromSensor = isGranted() ? subscribe() : null;
    });
    return () => {
      unsubscribeFromPermissions();
      unsubscribeFromSensor?.();
    };
  }

  function subscribeToClock(): Unsubscribe {
    let lastPollT = getTime();
    return clock.onTick(() => {
      const t = getTime();
      dispatch({ type: 'tick', t });
      if (t - lastPollT < PERMISSION_POLL_INTERVAL_MS) return;
      lastPollT = t;
      void permissions.refreshPermission('location');
    });
  }

  function subscribeToLocation(): Unsubscribe {
    let isAvailable = false;
    const setAvailability = (isLocationAvailable: boolean): void => {
      isAvailable = isLocationAvailable;
      dispatch({ type: 'locationAvailabilityChange', t: getTime(), isLocationAvailable });
    };
    const startUpdates = (): Unsubscribe => {
      setAvailability(true);
      return location.subscribe(
        (fix) => dispatch({ type: 'locationFix', t: getTime(), fix }),
        () => {
          setAvailability(false);
          notices.showNotice({ type: 'locationFailed' });
        },
      );
    };
    let stopUpdates = startUpdates();
    // Android starts location updates only in the foreground, so a failed start is retried there.
    const unsubscribeFromForeground = adapters.permissions.onForeground(() => {
      if (isAvailable) return;
      stopUpdates();
      stopUpdates = startUpdates();
    });
    return () => {
      unsubscribeFromForeground();
      stopUpdates();
      setAvailability(false);
    };
  }

  function subscribeToPedometer(): Unsubscribe {
    return pedometer.subscribe(
      (reading) => dispatch({ type: 'stepReading', t: getTime(), reading }),
      ignoreSensorError,
    );
  }

  function subscribeToWatch(deviceId: string): Unsubscribe {
    return watchClient
      .createPaceSource(deviceId)
      .subscribe(
        (sample) => dispatch({ type: 'watchSample', t: getTime(), sample }),
        ignoreSensorError,
      );
  }

  const subscriptions = [
    subscribeToClock(),
    subscribeWhileGranted('location', subscribeToLocation),
    subscribeWhileGranted('motion', subscribeToPedometer),
    subscribeToSelection(
      storage.settings,
      ({ targetBpm }) => targetBpm,
      (targetBpm) => dispatch({ type: 'targetBpmChange', t: getTime(), targetBpm }),
    ),
    subscribeToSelection(
      storage.settings,
      ({ voiceIntervalM }) => voiceIntervalM,
      (voiceIntervalM) => dispatch({ type: 'voiceIntervalChange', t: getTime(), voiceIntervalM }),
    ),
  ];
  const { pairedWatchId } = storage.settings.get();
  if (pairedWatchId !== null) subscriptions.push(subscribeToWatch(pairedWatchId));

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
