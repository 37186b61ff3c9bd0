import { createClock } from '../../../adapters/system/clock';
import { loadMonotonicClockModule } from '../../../modules/monotonic-clock/monotonicClockModule';

jest.mock('../../../modules/monotonic-clock/monotonicClockModule');

let nativeClock;
let clock;

beforeEach(() => {
  nativeClock = {
    addListener: jest.fn(),
    getMonotonicMs: () => 1234.5,
    startTicks: jest.fn(),
    stopTicks: jest.fn(),
  };
  loadMonotonicClockModule.mockReturnValue(nativeClock);
  clock = createClock();
});

test('reads monotonic time from the native module', () => {
  expect(clock.getMonotonicMs()).toBe(1234.5);
});

test('reads epoch time from the system clock', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1_767_254_400_000);

  expect(clock.getEpochMs()).toBe(1_767_254_400_000);
});

test('starts one native timer, at the first subscription', () => {
  expect(nativeClock.startTicks).not.toHaveBeenCalled();

  clock.onTick(jest.fn());
  clock.onTick(jest.fn());

  expect(nativeClock.startTicks.mock.calls).toEqual([[250]]);
});

test('forwards each native tick', () => {
  const listener = jest.fn();
  clock.onTick(listener);
  const { onClockTick } = Object.fromEntries(nativeClock.addListener.mock.calls);

  onClockTick({});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops the native timer when the last listener unsubscribes', () => {
  const unsubscribeFirst = clock.onTick(jest.fn());
  const unsubscribeSecond = clock.onTick(jest.fn());
  unsubscribeFirst();
  expect(nativeClock.stopTicks).not.toHaveBeenCalled();

  unsubscribeSecond();

  expect(nativeClock.stopTicks).toHaveBeenCalledTimes(1);
});

test('yields to the event loop with an idle callback', async () => {
  globalThis.requestIdleCallback = jest.fn((callback) => callback({ didTimeout: false }));

  await clock.yieldToEventLoop();

  expect(requestIdleCallback).toHaveBeenCalledTimes(1);
});
