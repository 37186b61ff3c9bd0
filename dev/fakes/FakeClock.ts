import { TICK_INTERVAL_MS, type Clock } from '../../domain/clock';
import { createEmitter } from '../../domain/emitter';

/** A clock that moves only when it is advanced. It uses no JavaScript timer. */
export class FakeClock implements Clock {
  readonly ticks = createEmitter();
  readonly onTick = this.ticks.subscribe;
  /** Changing it simulates a change to the system clock. */
  epochOffsetMs = Date.UTC(2027, 0, 4, 7, 30);
  private monotonicMs = 0;
  private nextTickMs = TICK_INTERVAL_MS;

  getMonotonicMs = (): number => this.monotonicMs;
  getEpochMs = (): number => this.epochOffsetMs + this.monotonicMs;
  yieldToEventLoop = (): Promise<void> => Promise.resolve();

  advance(durationMs: number): void {
    const endMs = this.monotonicMs + durationMs;
    while (this.nextTickMs <= endMs) {
      this.monotonicMs = this.nextTickMs;
      this.nextTickMs += TICK_INTERVAL_MS;
      this.ticks.emit();
    }
    this.monotonicMs = endMs;
  }
}
