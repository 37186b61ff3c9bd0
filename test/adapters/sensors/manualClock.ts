import { TICK_INTERVAL_MS } from '../../../domain/clock';
import { createEmitter } from '../../../domain/emitter';
import { flushPromises } from '../audio/flushPromises';

/** Starts at monotonic time 0 and at 08:00 UTC on 1 January 2026. */
export function createManualClock() {
  const ticks = createEmitter();
  let monotonicMs = 0;
  let epochOffsetMs = Date.parse('2026-01-01T08:00:00Z');

  return {
    getMonotonicMs: () => monotonicMs,
    getEpochMs: () => epochOffsetMs + monotonicMs,
    onTick: ticks.subscribe,
    getListenerCount: ticks.getListenerCount,
    shiftEpoch(offsetMs) {
      epochOffsetMs += offsetMs;
    },
    /** Emits every tick in `durationMs`, and lets promises settle after each. */
    async advanceTime(durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_INTERVAL_MS) {
        monotonicMs += TICK_INTERVAL_MS;
        ticks.emit();
        await flushPromises();
      }
    },
  };
}
