import { TICK_INTERVAL_MS } from '../../../domain/clock';
import { createEmitter } from '../../../domain/emitter';
import { flushPromises } from './flushPromises';

export function createManualClock() {
  const ticks = createEmitter();
  let monotonicMs = 0;
  return {
    getMonotonicMs: () => monotonicMs,
    onTick: ticks.subscribe,
    getListenerCount: ticks.getListenerCount,
    async advanceTime(durationMs = TICK_INTERVAL_MS) {
      await flushPromises();
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_INTERVAL_MS) {
        monotonicMs += TICK_INTERVAL_MS;
        ticks.emit();
        await flushPromises();
      }
    },
  };
}
