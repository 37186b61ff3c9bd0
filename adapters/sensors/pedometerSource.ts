import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Clock } from '../../domain/clock';
import type { PaceSource, StepReading } from '../../domain/sensors';
import { loadStepCounterModule } from '../../modules/step-counter/stepCounterModule';

const POLL_INTERVAL_MS = 1000;

/** Neither platform uses `Pedometer.watchStepCount`, which stops in the background. */
export function createPedometerSource(clock: Clock): PaceSource<StepReading> {
  return Platform.OS === 'android' ? createStepCounterSource(clock) : createPollingSource(clock);
}

/** The sensor emits only when the count changes. */
function createStepCounterSource(clock: Clock): PaceSource<StepReading> {
  const stepCounter = loadStepCounterModule();
  return {
    subscribe(listener, onError) {
      const startMs = clock.getMonotonicMs();
      const subscription = stepCounter.addListener('onStepCount', ({ monotonicMs, stepCount }) => {
        // The first event holds the current count with the time of a step that can be hours old.
        listener({ t: Math.max(monotonicMs, startMs), stepCount });
      });
      if (!stepCounter.startUpdates()) onError();

      return () => {
        subscription.remove();
        stepCounter.stopUpdates();
      };
    },
  };
}

/** iOS adds steps to its history in batches, so a count can repeat while the runner is moving. */
function createPollingSource(clock: Clock): PaceSource<StepReading> {
  return {
    subscribe(listener, onError) {
      let isSubscribed = true;
      let startEpochMs = clock.getEpochMs();
      let nextPollMs = clock.getMonotonicMs();
      let hasReading = false;
      let isQueryPending = false;

      async function pollStepCount(t: number): Promise<void> {
        const endEpochMs = clock.getEpochMs();
        // The query is rejected if the system clock has been set back to before its start.
        startEpochMs = Math.min(startEpochMs, endEpochMs);
        nextPollMs = t + POLL_INTERVAL_MS;

        isQueryPending = true;
        const stepCount = await queryStepCount(startEpochMs, endEpochMs);
        isQueryPending = false;
        if (!isSubscribed) return;

        if (stepCount !== null) {
          hasReading = true;
          listener({ t, stepCount });
        } else if (!hasReading) {
          unsubscribeFromTicks();
          onError();
        }
      }

      const unsubscribeFromTicks = clock.onTick(() => {
        const t = clock.getMonotonicMs();
        if (t >= nextPollMs && !isQueryPending) void pollStepCount(t);
      });

      return () => {
        isSubscribed = false;
        unsubscribeFromTicks();
      };
    },
  };
}

/** Resolves to null if the query fails. */
async function queryStepCount(startEpochMs: number, endEpochMs: number): Promise<number | null> {
  try {
    const result = await Pedometer.getStepCountAsync(new Date(startEpochMs), new Date(endEpochMs));
    return result.steps;
  } catch {
    return null;
  }
}
