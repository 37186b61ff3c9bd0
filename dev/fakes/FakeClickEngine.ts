import type { ClickEngine, ClickSound } from '../../domain/audio';
import type { Clock } from '../../domain/clock';

/** Counts the beats that would be heard. */
export class FakeClickEngine implements ClickEngine {
  /** Null while stopped. */
  bpm: number | null = null;
  volume = 1;
  sound: ClickSound = 'click';
  private audibleBeatCount = 0;
  private previousBeatMs = 0;
  private nextBeatMs = 0;

  constructor(private readonly clock: Clock) {}

  start(bpm: number): void {
    this.bpm = bpm;
    this.nextBeatMs = this.clock.getMonotonicMs();
  }

  setBpm(bpm: number): void {
    this.playDueBeats();
    if (this.bpm !== null) this.bpm = bpm;
  }

  setVolume(volume: number): void {
    this.playDueBeats();
    this.volume = volume;
  }

  setSound(sound: ClickSound): void {
    this.sound = sound;
  }

  stop(): void {
    this.playDueBeats();
    this.bpm = null;
  }

  getBeatPhase(): number | null {
    if (this.bpm === null) return null;
    this.playDueBeats();
    const elapsedMs = this.clock.getMonotonicMs() - this.previousBeatMs;
    return elapsedMs / (this.nextBeatMs - this.previousBeatMs);
  }

  getAudibleBeatCount(): number {
    this.playDueBeats();
    return this.audibleBeatCount;
  }

  private playDueBeats(): void {
    while (this.bpm !== null && this.nextBeatMs <= this.clock.getMonotonicMs()) {
      if (this.volume > 0) this.audibleBeatCount += 1;
      this.previousBeatMs = this.nextBeatMs;
      this.nextBeatMs += 60_000 / this.bpm;
    }
  }
}
