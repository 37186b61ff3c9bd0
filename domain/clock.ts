import type { Subscribe } from './emitter';

export const TICK_INTERVAL_MS = 250;

export interface Clock {
  /** Time since an arbitrary origin, unaffected by changes to the system clock. Every `t` uses it. */
  getMonotonicMs: () => number;
  /** Time since the Unix epoch. Used for stored dates, never for durations. */
  getEpochMs: () => number;
  /** Emits every TICK_INTERVAL_MS while subscribed, also when JavaScript timers are suspended. */
  onTick: Subscribe;
  /** Resolves after pending input and rendering work has run. */
  yieldToEventLoop: () => Promise<void>;
}
