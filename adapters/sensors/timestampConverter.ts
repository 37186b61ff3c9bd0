import type { Clock } from '../../domain/clock';

/** A batch is late if its newest fix appears older than this on delivery. */
const MAX_DELIVERY_DELAY_MS = 5000;
/** If every batch is late for this long, the cause is clock skew and not a cache or a backlog. */
const SKEW_CONFIRMATION_MS = 3000;

/**
 * Returns a function that converts the epoch timestamps of one batch of fixes, at its delivery, to
 * monotonic time.
 *
 * A fix's age is measured on the system clock, so setting that clock has no effect while the
 * timestamps follow it. Android can use satellite time instead, which differs from a system clock
 * that was set by hand. That skew is detected and subtracted.
 */
export function createTimestampConverter(clock: Clock): (timestampsMs: number[]) => number[] {
  let skewMs = 0;
  let lateSinceMs: number | null = null;

  return (timestampsMs) => {
    const monotonicMs = clock.getMonotonicMs();
    const epochMs = clock.getEpochMs();
    const newestTimestampMs = Math.max(...timestampsMs);
    const calculateAgeMs = (timestampMs: number): number => epochMs - timestampMs - skewMs;

    const delayMs = calculateAgeMs(newestTimestampMs);
    lateSinceMs = delayMs > MAX_DELIVERY_DELAY_MS ? (lateSinceMs ?? monotonicMs) : null;
    const lateDurationMs = lateSinceMs === null ? 0 : monotonicMs - lateSinceMs;
    if (delayMs < 0 || lateDurationMs >= SKEW_CONFIRMATION_MS) {
      skewMs = epochMs - newestTimestampMs;
    }

    return timestampsMs.map((timestampMs) => monotonicMs - calculateAgeMs(timestampMs));
  };
}
