import type { Adapters } from '../domain/adapters';
import type { Unsubscribe } from '../domain/emitter';
import { subscribeToSelection } from '../domain/observable';
import type { WorkoutEvent } from '../domain/workout/reduceWorkout';
import type { AppStorage } from '../storage/appStorage';
import { subscribeToLocationInput } from './locationInput';
import type { Notices } from './notices';
import type { PermissionService } from './permissionService';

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
  dependencies: Dependencies,
  dispatch: (event: WorkoutEvent) => void,
): Unsubscribe {
  const { permissions, storage } = dependencies;
  const { clock, pedometer, watchClient } = dependencies.adapters;
  const getTime = (): number => clock.getMonotonicMs();

  function startPedometer(): Unsubscribe | null {
    if (permissions.get().motion !== 'granted') return null;
    return pedometer.subscribe(
      (reading) => dispatch({ type: 'stepReading', t: getTime(), reading }),
      ignoreSensorError,
    );
  }

  function startWatch(): Unsubscribe | null {
    const { pairedWatchId } = storage.settings.get();
    if (pairedWatchId === null) return null;
    return watchClient
      .createPaceSource(pairedWatchId)
      .subscribe(
        (sample) => dispatch({ type: 'watchSample', t: getTime(), sample }),
        ignoreSensorError,
      );
  }

  let stopPedometer = startPedometer();

  function restartPedometer(): void {
    stopPedometer?.();
    stopPedometer = startPedometer();
  }

  const subscriptions = [
    clock.onTick(() => dispatch({ type: 'tick', t: getTime() })),
    subscribeToLocationInput(dependencies, dispatch),
    startWatch(),
    subscribeToSelection(permissions, ({ motion }) => motion, restartPedometer),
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
  return () => [...subscriptions, stopPedometer].forEach((unsubscribe) => unsubscribe?.());
}
