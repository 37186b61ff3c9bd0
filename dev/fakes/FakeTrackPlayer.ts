import type { Clock } from '../../domain/clock';
import { createEmitter } from '../../domain/emitter';
import type { Track, TrackPlayer, TrackPlayerEvent } from '../../domain/music';

interface PlayerState {
  track: Track | null;
  isPlaying: boolean;
  /** The rate that was requested. A streaming-only track accepts it and plays at 1 anyway. */
  rate: number;
  volume: number;
}

/** Has the faults of real players: `play` resets the rate, and `setRate` starts a paused track. */
export class FakeTrackPlayer implements TrackPlayer {
  state: PlayerState = { track: null, isPlaying: false, rate: 1, volume: 1 };
  readonly failingTrackIds = new Set<string>();
  readonly stateChanges = createEmitter();
  readonly events = createEmitter<TrackPlayerEvent>();
  readonly onEvent = this.events.subscribe;
  private lastChange = { t: 0, positionS: 0 };

  constructor(private readonly clock: Clock) {
    clock.onTick(() => {
      const durationS = this.state.track?.durationS ?? Infinity;
      if (this.state.isPlaying && this.getPositionS() >= durationS) this.emitSystemEvent('ended');
    });
  }

  load(track: Track): Promise<void> {
    this.stop();
    if (this.failingTrackIds.has(track.id)) {
      return Promise.reject(new Error(`track ${track.id} is in failingTrackIds`));
    }
    this.updateState({ track });
    return Promise.resolve();
  }

  play(): Promise<void> {
    this.updateState({ isPlaying: this.state.track !== null, rate: 1 });
    return Promise.resolve();
  }

  pause(): void {
    this.updateState({ isPlaying: false });
  }

  stop(): void {
    this.updateState({ track: null, isPlaying: false, rate: 1 }, 0);
  }

  setRate(rate: number): void {
    this.updateState({ rate, isPlaying: this.state.track !== null });
  }

  setVolume(volume: number): void {
    this.updateState({ volume });
  }

  getAudibleRate(): number {
    if (!this.state.isPlaying) return 0;
    return this.state.track?.isDownloaded ? this.state.rate : 1;
  }

  getPositionS(): number {
    return this.calculatePositionS();
  }

  emitSystemEvent(event: TrackPlayerEvent): void {
    if (!this.state.track) return;
    this.updateState({ isPlaying: event === 'resumed' });
    this.events.emit(event);
  }

  private calculatePositionS(): number {
    const elapsedS = (this.clock.getMonotonicMs() - this.lastChange.t) / 1000;
    return this.lastChange.positionS + elapsedS * this.getAudibleRate();
  }

  private updateState(changes: Partial<PlayerState>, positionS = this.calculatePositionS()): void {
    this.lastChange = { t: this.clock.getMonotonicMs(), positionS };
    this.state = { ...this.state, ...changes };
    this.stateChanges.emit();
  }
}
