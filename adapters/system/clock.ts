import { type Clock, TICK_INTERVAL_MS } from '../../domain/clock';
import { createEmitter } from '../../domain/emitter';
import { loadMonotonicClockModule } from '../../modules/monotonic-clock/monotonicClockModule';

/** The native timer, which keeps an Android CPU awake, runs only while `onTick` has a listener. */
export function createClock(): Clock {
  const nativeClock = loadMonotonicClockModule();
  const ticks = createEmitter();
  nativeClock.addListener('onClockTick', () => ticks.emit());

  return {
    getMonotonicMs: () => nativeClock.getMonotonicMs(),
    getEpochMs: () => Date.now(),
    onTick(listener) {
      if (ticks.getListenerCount() === 0) nativeClock.startTicks(TICK_INTERVAL_MS);
      const unsubscribe = ticks.subscribe(listener);
      return () => {
        unsubscribe();
        if (ticks.getListenerCount() === 0) nativeClock.stopTicks();
      };
    },
    // Idle callbacks run on React Native's scheduler, which is not suspended as timers are.
    yieldToEventLoop: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
  };
}
