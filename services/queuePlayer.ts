import type { Adapters } from '../domain/adapters';
import { createEmitter, type Subscribe, type Unsubscribe } from '../domain/emitter';
import type { Track, TrackPlayerEvent } from '../domain/music';
import { createPlayOrder, type Queue } from '../domain/queue';
import { createStallDetector } from './stallDetector';

/** `trackFailed` is followed by the next track, and `queueFailed` by silence. */
type PlaybackError = { type: 'trackFailed'; track: Track } | { type: 'queueFailed' };

/** Plays a queue on repeat. It alone decides which track comes next. */
export interface QueuePlayer {
  play: (queue: Pick<Queue, 'trackIds'>, index: number) => void;
  pause: () => void;
  resume: () => void;
  skipToNext: () => void;
  stop: () => void;
  /** The rate is kept, and applied again after every resume and track change. */
  setRate: (rate: number) => void;
  setVolume: (volume: number) => void;
  /** Returns null unless a track is playing. */
  getPositionS: () => number | null;
  /** Emits before the track starts, so that a listener can set its rate. */
  onTrackChange: Subscribe<{ track: Track; index: number } | null>;
  onError: Subscribe<PlaybackError>;
  onSystemControl: Subscribe<'paused' | 'resumed'>;
}

interface Dependencies {
  adapters: Pick<Adapters, 'clock' | 'player'>;
  getTrack: (trackId: string) => Promise<Track | null>;
  isShuffleOn: () => boolean;
}

/** One attempt to play one track. Results that arrive for an earlier attempt are ignored. */
interface Attempt {
  track: Track | null;
  status: 'loading' | 'paused' | 'starting' | 'playing';
}

export function createQueuePlayer({ adapters, getTrack, isShuffleOn }: Dependencies): QueuePlayer {
  const { clock, player } = adapters;
  const trackChanges = createEmitter<{ track: Track; index: number } | null>();
  const errors = createEmitter<PlaybackError>();
  const systemControls = createEmitter<'paused' | 'resumed'>();
  const stallDetector = createStallDetector(clock);
  /** The order indexes that have failed since a track last played. */
  const failedIndexes = new Set<number>();
  let subscriptions: Unsubscribe[] = [];
  let trackIds: readonly string[] = [];
  let playOrder: number[] = [];
  let orderIndex = 0;
  let attempt: Attempt | null = null;
  let shouldPlay = false;
  let rate = 1;
  let volume = 1;

  async function loadTrack(): Promise<void> {
    const ownAttempt: Attempt = { track: null, status: 'loading' };
    attempt = ownAttempt;
    const index = playOrder[orderIndex];
    const track = await getTrack(trackIds[index]);
    if (attempt !== ownAttempt) return;
    if (!track) return handleFailure();

    ownAttempt.track = track;
    stallDetector.reset();
    trackChanges.emit({ track, index });
    try {
      await player.load(track);
      ownAttempt.status = 'paused';
      if (attempt === ownAttempt && shouldPlay) await startTrack(ownAttempt);
    } catch {
      if (attempt === ownAttempt) handleFailure();
    }
  }

  async function startTrack(ownAttempt: Attempt): Promise<void> {
    ownAttempt.status = 'starting';
    try {
      player.setVolume(volume);
      await player.play();
      if (attempt !== ownAttempt) return;
      ownAttempt.status = shouldPlay ? 'playing' : 'paused';
      if (shouldPlay) player.setRate(rate);
      else player.pause();
    } catch {
      ownAttempt.status = 'paused';
      if (attempt === ownAttempt && shouldPlay) handleFailure();
    }
  }

  function skipToNext(): void {
    if (!attempt) return;
    orderIndex = (orderIndex + 1) % playOrder.length;
    void loadTrack();
  }

  function handleFailure(): void {
    failedIndexes.add(orderIndex);
    if (failedIndexes.size === trackIds.length) {
      stop();
      errors.emit({ type: 'queueFailed' });
      return;
    }
    if (attempt?.track) errors.emit({ type: 'trackFailed', track: attempt.track });
    skipToNext();
  }

  function handlePlayerEvent(event: TrackPlayerEvent): void {
    if (event === 'paused' || event === 'resumed') return systemControls.emit(event);
    // During a load, an end or a failure belongs to the previous track.
    if (attempt?.status === 'loading') return;
    if (event === 'ended') skipToNext();
    else handleFailure();
  }

  function getPositionS(): number | null {
    return attempt?.status === 'playing' ? player.getPositionS() : null;
  }

  function checkProgress(): void {
    if (!shouldPlay || !attempt?.track) return;
    const progress = stallDetector.checkPosition(getPositionS());
    if (progress === 'advanced') failedIndexes.clear();
    if (progress === 'stalled') handleFailure();
  }

  function stop(): void {
    if (!attempt) return;
    attempt = null;
    shouldPlay = false;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    player.stop();
    trackChanges.emit(null);
  }

  return {
    play(queue, index) {
      stop();
      trackIds = queue.trackIds;
      playOrder = createPlayOrder(trackIds.length, isShuffleOn());
      orderIndex = playOrder.indexOf(index);
      failedIndexes.clear();
      shouldPlay = true;
      subscriptions = [player.onEvent(handlePlayerEvent), clock.onTick(checkProgress)];
      void loadTrack();
    },
    pause() {
      shouldPlay = false;
      if (!attempt) return;
      if (attempt.status !== 'loading') attempt.status = 'paused';
      player.pause();
    },
    resume() {
      shouldPlay = true;
      stallDetector.reset();
      if (attempt?.status === 'paused') void startTrack(attempt);
    },
    skipToNext,
    stop,
    setRate(nextRate) {
      rate = nextRate;
      if (attempt?.status === 'playing') player.setRate(rate);
    },
    setVolume(nextVolume) {
      volume = nextVolume;
      if (attempt) player.setVolume(volume);
    },
    getPositionS,
    onTrackChange: trackChanges.subscribe,
    onError: errors.subscribe,
    onSystemControl: systemControls.subscribe,
  };
}
