import type { Clock } from '../../domain/clock';
import { createEmitter } from '../../domain/emitter';

const READING_INTERVAL_MS = 1000;

/** The simulated runner whom every fake sensor measures. */
export class FakeRunner {
  speedMps = 3;
  cadenceSpm = 174;
  distanceM = 0;
  stepCount = 0;
  private readonly readings = createEmitter<number>();
  /** Emits the monotonic time once a second, when the sensors take a reading. */
  readonly onReading = this.readings.subscribe;

  constructor(clock: Clock) {
    let previousT = clock.getMonotonicMs();
    clock.onTick(() => {
      const t = clock.getMonotonicMs();
      const elapsedS = (t - previousT) / 1000;
      const isReadingDue =
        Math.floor(t / READING_INTERVAL_MS) > Math.floor(previousT / READING_INTERVAL_MS);
      previousT = t;
      this.distanceM += this.speedMps * elapsedS;
      this.stepCount += (this.getCadenceSpm() * elapsedS) / 60;
      if (isReadingDue) this.readings.emit(t);
    });
  }

  getCadenceSpm(): number {
    return this.speedMps > 0 ? this.cadenceSpm : 0;
  }
}
