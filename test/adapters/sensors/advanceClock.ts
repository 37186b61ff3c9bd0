import { TICK_INTERVAL_MS } from '../../../domain/clock';
import { flushPromises } from '../audio/flushPromises';

/** Advances `clock` one tick at a time, and lets promises settle after each. */
export async function advanceClock(clock, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_INTERVAL_MS) {
    clock.advance(TICK_INTERVAL_MS);
    await flushPromises();
  }
}
