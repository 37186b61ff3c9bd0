import type { Adapters } from '../domain/adapters';
import type { Unsubscribe } from '../domain/emitter';
import { subscribeToSelection } from '../domain/observable';
import type { WorkoutEvent } from '../domain/workout/reduceWorkout';
import type { Notices } from './notices';
import type { PermissionService } from './permissionService';

/** Location services can be switched off from the lock screen, with no foreground event. */
const PERMISSION_POLL_INTERVAL_MS = 10_000;

interface Dependencies {
  adapters: Adapters;
  notices: Notices;
  permissions: PermissionService;
}

/** Passes each fix, and each change in the availability of location, to `dispatch`. */
export function subscribeToLocationInput(
  { adapters, notices, permissions }: Dependencies,
  dispatch: (event: WorkoutEvent) => void,
): Unsubscribe {
  const { clock, location } = adapters;
  let unsubscribeFromUpdates: Unsubscribe | null = null;
  let didStartFail = false;
  let lastPollT = clock.getMonotonicMs();

  function dispatchAvailability(): void {
    const isLocationAvailable = permissions.get().location === 'granted' && !didStartFail;
    dispatch({
      type: 'locationAvailabilityChange',
      t: clock.getMonotonicMs(),
      isLocationAvailable,
    });
  }

  function handleStartFailure(): void {
    didStartFail = true;
    dispatchAvailability();
    notices.showNotice({ type: 'locationFailed' });
  }

  function stopUpdates(): void {
    unsubscribeFromUpdates?.();
    unsubscribeFromUpdates = null;
    didStartFail = false;
  }

  /**
   * Android starts updates only in the foreground. So they stay registered while location services
   * are off, and a failed start is retried when the app returns.
   */
  function applyPermission(): void {
    const status = permissions.get().location;
    if (didStartFail || (status !== 'granted' && status !== 'services off')) stopUpdates();
    if (status === 'granted') {
      unsubscribeFromUpdates ??= location.subscribe(
        (fix) => dispatch({ type: 'locationFix', t: clock.getMonotonicMs(), fix }),
        handleStartFailure,
      );
    }
    dispatchAvailability();
  }

  function pollPermission(): void {
    if (clock.getMonotonicMs() - lastPollT < PERMISSION_POLL_INTERVAL_MS) return;
    lastPollT = clock.getMonotonicMs();
    void permissions.refreshPermission('location');
  }

  applyPermission();
  const subscriptions = [
    subscribeToSelection(permissions, (state) => state.location, applyPermission),
    adapters.permissions.onForeground(applyPermission),
    clock.onTick(pollPermission),
    stopUpdates,
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
