import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createPedometerSource } from '../../../adapters/sensors/pedometerSource';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createEmitter } from '../../../domain/emitter';
import { loadStepCounterModule } from '../../../modules/step-counter/stepCounterModule';
import { advanceClock } from '../../support/advanceClock';
import { deferNextCall } from '../../support/deferNextCall';

jest.mock('expo-sensors', () => ({ Pedometer: { getStepCountAsync: jest.fn() } }));
jest.mock('../../../modules/step-counter/stepCounterModule');

const listener = jest.fn();
const onError = jest.fn();
let clock;

beforeEach(() => {
  jest.resetAllMocks();
  clock = new FakeClock();
  clock.epochOffsetMs = Date.parse('2026-01-01T08:00:00Z');
});

const subscribeToSteps = () => createPedometerSource(clock).subscribe(listener, onError);

if (Platform.OS === 'android') {
  let stepEvents;
  let stepCounter;

  beforeEach(() => {
    stepEvents = createEmitter();
    stepCounter = {
      addListener: jest.fn((_name, callback) => ({ remove: stepEvents.subscribe(callback) })),
      startUpdates: jest.fn(() => true),
      stopUpdates: jest.fn(),
    };
    loadStepCounterModule.mockReturnValue(stepCounter);
  });

  test('reports a late event at its own time', async () => {
    subscribeToSteps();
    await advanceClock(clock, 10_000);

    stepEvents.emit({ monotonicMs: 4000, stepCount: 1720 });

    expect(stepCounter.addListener).toHaveBeenCalledWith('onStepCount', expect.any(Function));
    expect(listener.mock.calls).toEqual([[{ t: 4000, stepCount: 1720 }]]);
    expect(onError).not.toHaveBeenCalled();
  });

  test('dates the initial count at the start of the subscription', async () => {
    await advanceClock(clock, 10_000);
    subscribeToSteps();

    stepEvents.emit({ monotonicMs: 500, stepCount: 9000 });

    expect(listener.mock.calls).toEqual([[{ t: 10_000, stepCount: 9000 }]]);
  });

  test('calls onError if the sensor cannot start', () => {
    stepCounter.startUpdates.mockReturnValue(false);

    subscribeToSteps();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('releases the sensor when unsubscribed', () => {
    const unsubscribe = subscribeToSteps();

    unsubscribe();

    expect(stepCounter.stopUpdates).toHaveBeenCalledTimes(1);
    expect(stepEvents.getListenerCount()).toBe(0);
  });
}

if (Platform.OS === 'ios') {
  beforeEach(() => {
    Pedometer.getStepCountAsync.mockResolvedValue({ steps: 8 });
  });

  test('queries the steps since the subscription once a second', async () => {
    subscribeToSteps();

    await advanceClock(clock, 2000);

    expect(Pedometer.getStepCountAsync.mock.calls).toEqual([
      [new Date('2026-01-01T08:00:00Z'), new Date('2026-01-01T08:00:00.250Z')],
      [new Date('2026-01-01T08:00:00Z'), new Date('2026-01-01T08:00:01.250Z')],
    ]);
  });

  test('reports each count at the time of its query', async () => {
    Pedometer.getStepCountAsync.mockResolvedValueOnce({ steps: 0 });
    subscribeToSteps();

    await advanceClock(clock, 3000);

    expect(listener.mock.calls.flat()).toEqual([
      { t: 250, stepCount: 0 },
      { t: 1250, stepCount: 8 },
      { t: 2250, stepCount: 8 },
    ]);
  });

  test('starts no query while one is pending', async () => {
    deferNextCall(Pedometer.getStepCountAsync);
    subscribeToSteps();

    await advanceClock(clock, 5000);

    expect(Pedometer.getStepCountAsync).toHaveBeenCalledTimes(1);
  });

  test('keeps the query range valid when the system clock is set back', async () => {
    subscribeToSteps();

    clock.epochOffsetMs -= 3_600_000;
    await advanceClock(clock, 2000);

    expect(Pedometer.getStepCountAsync).toHaveBeenLastCalledWith(
      new Date('2026-01-01T07:00:00.250Z'),
      new Date('2026-01-01T07:00:01.250Z'),
    );
  });

  test('calls onError once and stops polling if the first query fails', async () => {
    Pedometer.getStepCountAsync.mockRejectedValue(new Error('Not authorized'));
    subscribeToSteps();

    await advanceClock(clock, 5000);

    expect(onError).toHaveBeenCalledTimes(1);
    expect(clock.ticks.getListenerCount()).toBe(0);
  });

  test('goes on polling after a later query fails', async () => {
    Pedometer.getStepCountAsync.mockResolvedValueOnce({ steps: 0 });
    Pedometer.getStepCountAsync.mockRejectedValueOnce(new Error('Query failed'));
    subscribeToSteps();

    await advanceClock(clock, 3000);

    expect(listener).toHaveBeenLastCalledWith({ t: 2250, stepCount: 8 });
    expect(onError).not.toHaveBeenCalled();
  });

  test('stops polling and drops a pending result when unsubscribed', async () => {
    const resolveQuery = deferNextCall(Pedometer.getStepCountAsync);
    const unsubscribe = subscribeToSteps();
    await advanceClock(clock, 250);

    unsubscribe();
    await resolveQuery({ steps: 3 });

    expect(listener).not.toHaveBeenCalled();
    expect(clock.ticks.getListenerCount()).toBe(0);
  });
}
