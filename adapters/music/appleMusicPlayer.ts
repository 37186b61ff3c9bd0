import type { Clock } from '../../domain/clock';
import { createEmitter, type Unsubscribe } from '../../domain/emitter';
import type { TrackPlayer, TrackPlayerEvent } from '../../domain/music';
import type { AppleMusicModule, PlayerState } from '../../modules/apple-music/appleMusicModule';
import { ignoreRejection } from '../ignoreRejection';
import { createPlayStateTracker } from './playStateTracker';

/** A track ends this early, so its repeat in the native queue is not heard: one tick at rate 2. */
const END_MARGIN_S = 0.5;

/** MusicKit's play() can resolve without starting playback. The track fails after this long. */
const START_TIMEOUT_MS = 10_000;

interface Playback {
  endPositionS: number;
  /** True from the end of `load` to the final event. Earlier, MusicKit reports the previous queue. */
  isActive: boolean;
  /** False while the position can still be that of the previous track. */
  isPositionValid: boolean;
  lastPlayMs: number;
  unsubscribeTick: Unsubscribe;
}

export function createAppleMusicPlayer(appleMusic: AppleMusicModule, clock: Clock): TrackPlayer {
  const events = createEmitter<TrackPlayerEvent>();
  const playState = createPlayStateTracker(events.emit);
  // MusicKit's player is left untouched while this is null, because any use can prompt for access.
  let playback: Playback | null = null;

  function releasePlayback(): void {
    playback?.unsubscribeTick();
    playback = null;
    playState.recordCommand(false);
  }

  function pausePlayback(): void {
    playState.recordCommand(false);
    if (playback !== null) ignoreRejection(appleMusic.pause());
  }

  function getFinalEvent(current: Playback, state: PlayerState): TrackPlayerEvent | null {
    const isAtEnd = current.isPositionValid && state.positionS >= current.endPositionS;
    if (isAtEnd || state.entryIndex > 0) return 'ended';
    if (!playState.isPlayingExpected() || state.status === 'playing') return null;
    const hasFailed = playState.isCommandPending()
      ? clock.getMonotonicMs() - current.lastPlayMs >= START_TIMEOUT_MS
      : state.status === 'stopped';
    return hasFailed ? 'failed' : null;
  }

  async function pollState(): Promise<void> {
    const current = playback;
    if (!current?.isActive) return;
    const state = await appleMusic.getPlayerState();
    if (current !== playback || !current.isActive) return;

    current.isPositionValid ||= state.positionS < current.endPositionS;
    const finalEvent = getFinalEvent(current, state);
    if (finalEvent === null) {
      playState.recordState(state.status === 'playing');
      return;
    }
    current.isActive = false;
    pausePlayback();
    events.emit(finalEvent);
  }

  return {
    async load({ id, durationS }) {
      releasePlayback();
      const current: Playback = {
        endPositionS: (durationS ?? Infinity) - END_MARGIN_S,
        isActive: false,
        isPositionValid: false,
        lastPlayMs: 0,
        unsubscribeTick: clock.onTick(() => ignoreRejection(pollState())),
      };
      playback = current;
      await appleMusic.loadSong(id);
      current.isActive = true;
    },
    async play() {
      if (playback === null) return;
      playState.recordCommand(true);
      playback.lastPlayMs = clock.getMonotonicMs();
      await appleMusic.play();
      // A pause or stop that arrives while MusicKit is starting does not cancel the start.
      if (!playState.isPlayingExpected()) await appleMusic.pause();
    },
    pause: pausePlayback,
    stop() {
      if (playback !== null) ignoreRejection(appleMusic.stop());
      releasePlayback();
    },
    setRate(rate) {
      if (playState.isPlayingExpected()) ignoreRejection(appleMusic.setRate(rate));
    },
    // MusicKit has no volume control. AudioSession.setOthersDucked lowers it for a callout.
    setVolume: () => undefined,
    getPositionS: () => (playback?.isActive ? appleMusic.getPositionS() : 0),
    onEvent: events.subscribe,
  };
}
