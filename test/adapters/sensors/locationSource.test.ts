import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createLocationSource } from '../../../adapters/sensors/locationSource';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { flushPromises } from '../../support/flushPromises';
import { advanceClock } from '../../support/advanceClock';
import { deferNextCall } from '../../support/deferNextCall';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const [[definedTaskName, executeTask]] = defineTask.mock.calls;
const listener = jest.fn();
const onError = jest.fn();
let clock;
let unsubscribe;

beforeEach(() => {
  jest.resetAllMocks();
  clock = new FakeClock();
  Location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(false).mockResolvedValue(true);
});

afterEach(async () => {
  unsubscribe?.();
  await flushPromises();
});

const createSource = () => createLocationSource(clock, () => ({ title: 'Title', body: 'Body' }));

const createLocation = (ageMs, coords = {}) => ({
  timestamp: clock.getEpochMs() - ageMs,
  coords: { latitude: 52.5, longitude: 13.4, accuracy: 5, speed: 3, ...coords },
});

const deliverLocations = (...locations) => executeTask({ data: { locations }, error: null });

describe('lifecycle', () => {
  test('defines the task when the module loads', () => {
    expect(definedTaskName).toBe('workout-location');
  });

  test.each([
    ['stops a leftover task', true, [['workout-location']]],
    ['stops nothing if no task is registered', false, []],
  ])('at launch, %s', async (_description, hasStarted, expectedCalls) => {
    Location.hasStartedLocationUpdatesAsync.mockReset().mockResolvedValue(hasStarted);

    createSource();
    await flushPromises();

    expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual(expectedCalls);
  });

  test('starts background updates with a foreground service', async () => {
    unsubscribe = createSource().subscribe(listener, onError);
    await flushPromises();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('workout-location', {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.Fitness,
      timeInterval: 1000,
      distanceInterval: 0,
      deferredUpdatesInterval: Number.MIN_SAFE_INTEGER,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Title',
        notificationBody: 'Body',
        killServiceOnDestroy: false,
      },
    });
  });

  test('stops the updates only after a pending start has finished', async () => {
    const resolveStart = deferNextCall(Location.startLocationUpdatesAsync);
    unsubscribe = createSource().subscribe(listener, onError);
    unsubscribe();
    await flushPromises();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();

    await resolveStart();

    expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual([['workout-location']]);
  });

  test('restarts the updates only after a pending stop has finished', async () => {
    const resolveStop = deferNextCall(Location.stopLocationUpdatesAsync);
    const source = createSource();
    unsubscribe = source.subscribe(listener, onError);
    unsubscribe();
    unsubscribe = source.subscribe(listener, onError);
    await flushPromises();
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);

    await resolveStop();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });

  test('starts after a failed stop', async () => {
    Location.stopLocationUpdatesAsync.mockRejectedValue(new Error('Task not found'));
    const source = createSource();
    unsubscribe = source.subscribe(listener, onError);
    unsubscribe();

    unsubscribe = source.subscribe(listener, onError);
    await flushPromises();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
    expect(onError).not.toHaveBeenCalled();
  });

  test('calls onError if the updates cannot start', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValue(new Error('Not authorized'));

    unsubscribe = createSource().subscribe(listener, onError);
    await flushPromises();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('does not call onError after unsubscribing', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValue(new Error('Not authorized'));

    unsubscribe = createSource().subscribe(listener, onError);
    unsubscribe();
    await flushPromises();

    expect(onError).not.toHaveBeenCalled();
  });
});

describe('fixes', () => {
  beforeEach(async () => {
    unsubscribe = createSource().subscribe(listener, onError);
    await advanceClock(clock, 3000);
  });

  test('reports each fix of a batch at its own monotonic time', async () => {
    await deliverLocations(createLocation(1200), createLocation(200, { latitude: 52.6 }));

    expect(listener.mock.calls.flat()).toEqual([
      { t: 1800, latitude: 52.5, longitude: 13.4, accuracyM: 5, speedMps: 3 },
      { t: 2800, latitude: 52.6, longitude: 13.4, accuracyM: 5, speedMps: 3 },
    ]);
  });

  test.each([
    [{ speed: null }, { speedMps: null }],
    [{ speed: -1 }, { speedMps: null }],
    [{ speed: 0 }, { speedMps: Platform.OS === 'android' ? null : 0 }],
    [{ accuracy: null }, { accuracyM: null }],
    [{ accuracy: 0 }, { accuracyM: null }],
    [{ accuracy: -1 }, { accuracyM: -1 }],
  ])('maps %j to %j', async (coords, expectedFields) => {
    await deliverLocations(createLocation(0, coords));

    expect(listener).toHaveBeenCalledWith(expect.objectContaining(expectedFields));
  });

  test.each([
    { data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } },
    { data: {}, error: null },
    { data: { locations: [] }, error: null },
  ])('skips the task body %j and goes on', async (body) => {
    await executeTask(body);
    await deliverLocations(createLocation(0));

    expect(listener.mock.calls).toEqual([[expect.objectContaining({ t: 3000 })]]);
    expect(onError).not.toHaveBeenCalled();
  });

  test('drops the rest of a batch when the listener unsubscribes', async () => {
    listener.mockImplementation(() => unsubscribe());

    await deliverLocations(createLocation(1000), createLocation(0));

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
