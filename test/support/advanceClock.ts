import { TICK_INTERVAL_MS } from '../../domain/clock';
import { flushPromises } from './flushPromises';

/** Advances a FakeClock one tick at a time, and lets promises settle before and after each. */
export async function advanceClock(clock, durationMs = TICK_INTERVAL_MS) {
  await flushPromises();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_INTERVAL_MS) {
    clock.advance(TICK_INTERVAL_MS);
    await flushPromises();
  }
}
