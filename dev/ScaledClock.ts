import { TICK_INTERVAL_MS, type Clock } from '../domain/clock';
import { createEmitter } from '../domain/emitter';

/** A real-time clock whose monotonic time can run faster. */
export class ScaledClock implements Clock {
  private readonly ticks = createEmitter();
  readonly onTick = this.ticks.subscribe;
  speedFactor = 1;
  private scaledOriginMs = 0;
  private realOriginMs = performance.now();
  private timer = setInterval(() => this.ticks.emit(), TICK_INTERVAL_MS);

  getMonotonicMs = (): number =>
    this.scaledOriginMs + (performance.now() - this.realOriginMs) * this.speedFactor;
  getEpochMs = (): number => Date.now();
  yieldToEventLoop = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));

  setSpeedFactor(speedFactor: number): void {
    this.scaledOriginMs = this.getMonotonicMs();
    this.realOriginMs = performance.now();
    this.speedFactor = speedFactor;
    clearInterval(this.timer);
    this.timer = setInterval(() => this.ticks.emit(), TICK_INTERVAL_MS / speedFactor);
  }
}
