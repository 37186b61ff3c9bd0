import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { Clock } from '../../domain/clock';
import { createEmitter } from '../../domain/emitter';
import { createOperationQueue } from '../../domain/operationQueue';
import type { LocationFix, PaceSource } from '../../domain/sensors';
import { ignoreRejection } from '../ignoreRejection';
import { createTimestampConverter } from './timestampConverter';

/** The text of the notification that Android shows while location updates run. */
interface NotificationText {
  title: string;
  body: string;
}

const TASK_NAME = 'workout-location';

const locationBatches = createEmitter<Location.LocationObject[]>();

// The system can restore the task in a new process, so it is defined when this module loads.
// Task errors are ignored: iOS reports each temporary loss of signal as one, and goes on.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) => {
  if (data?.locations?.length) locationBatches.emit(data.locations);
  return Promise.resolve();
});

/** Also stops any updates that a killed process left registered. */
export function createLocationSource(
  clock: Clock,
  getNotificationText: () => NotificationText,
): PaceSource<LocationFix> {
  // Native calls run one at a time, so that a slow stop cannot cancel the start that follows it.
  const enqueueOperation = createOperationQueue();

  ignoreRejection(enqueueOperation(stopUpdates));

  return {
    subscribe(listener, onError) {
      let isSubscribed = true;
      const convertTimestamps = createTimestampConverter(clock);
      const unsubscribeFromBatches = locationBatches.subscribe((locations) => {
        const monotonicTimesMs = convertTimestamps(locations.map(({ timestamp }) => timestamp));
        locations.forEach(({ coords }, index) => {
          if (isSubscribed) listener(createFix(coords, monotonicTimesMs[index]));
        });
      });

      enqueueOperation(() => startUpdates(getNotificationText())).catch(() => {
        if (isSubscribed) onError();
      });

      return () => {
        isSubscribed = false;
        unsubscribeFromBatches();
        if (locationBatches.getListenerCount() === 0)
          ignoreRejection(enqueueOperation(stopUpdates));
      };
    },
  };
}

/** Rejects without permission, on iOS with location services off, and on Android in the background. */
function startUpdates({ title, body }: NotificationText): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    timeInterval: 1000,
    distanceInterval: 0,
    // In the background, a fix is withheld until its timestamp exceeds the last one by this much.
    // The default, 0, withholds fixes after the system clock is set back. Android has a second
    // timestamp filter, which no option disables.
    deferredUpdatesInterval: Number.MIN_SAFE_INTEGER,
    // The native default is true, which ends the updates when the runner stands still.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: title,
      notificationBody: body,
      // The workout outlives removal from the recent apps, and gets no fixes without this service.
      killServiceOnDestroy: false,
    },
  });
}

async function stopUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

/**
 * Android reports an unknown speed or accuracy as 0. iOS reports an unknown speed as negative. Its
 * negative accuracy marks an invalid position and is passed on, so that the fix is discarded.
 */
function createFix(coords: Location.LocationObjectCoords, t: number): LocationFix {
  const { latitude, longitude, accuracy, speed } = coords;
  const hasSpeed = speed !== null && (Platform.OS === 'android' ? speed > 0 : speed >= 0);
  return {
    t,
    latitude,
    longitude,
    accuracyM: accuracy === 0 ? null : accuracy,
    speedMps: hasSpeed ? speed : null,
  };
}
