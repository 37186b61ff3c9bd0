import type { Adapters } from '../domain/adapters';
import type { Unsubscribe } from '../domain/emitter';
import type { Track } from '../domain/music';
import { createObservable, subscribeToSelection, type Observable } from '../domain/observable';
import { createPhaseSync, updatePhaseSync, type PhaseSync } from '../domain/phaseSync';
import { calculatePlaybackRate, selectSongBpm } from '../domain/playbackRate';
import { isRateIgnored, type PositionSample } from '../domain/rateCheck';
import type { SongBpm } from '../domain/songBpm';
import type { AppStorage } from '../storage/appStorage';
import type { MusicLibrary } from './musicLibrary';
import type { PlaybackController } from './playbackController';

export interface NowPlaying {
  track: Track;
  entry: SongBpm | undefined;
  /** `entry.bpm` in the octave chosen when the track started. Null when the BPM is unknown. */
  songBpm: number | null;
  /** The rate that matches the target. Phase corrections are not included. */
  rate: number;
  isRateIgnored: boolean;
}

interface Dependencies {
  adapters: Adapters;
  library: MusicLibrary;
  playback: PlaybackController;
  storage: AppStorage;
}

/** Keeps the click at the target, and the current track at the click's tempo and phase. */
export function createTempoController(dependencies: Dependencies): Observable<NowPlaying | null> {
  const { library, playback } = dependencies;
  const { clickEngine, clock } = dependencies.adapters;
  const { settings, songBpms } = dependencies.storage;
  const nowPlaying = createObservable<NowPlaying | null>(null);
  let unsubscribeFromClock: Unsubscribe | null = null;
  let rateCheckStart: PositionSample | null = null;
  let phaseSync: PhaseSync | null = null;

  /** Sets the rate for the target, and discards the measurements made at the previous rate. */
  function applyRate(current: Omit<NowPlaying, 'rate'> | null): void {
    rateCheckStart = null;
    phaseSync = null;
    if (!current) return nowPlaying.set(null);
    const { songBpm } = current;
    const { targetBpm } = settings.get();
    const isStretched = songBpm !== null && playback.purpose.get() !== 'songPreview';
    const rate = isStretched ? calculatePlaybackRate({ targetBpm, songBpm }) : 1;
    library.setRate(rate);
    nowPlaying.set({ ...current, rate });
  }

  function readSongBpm(track: Track): Pick<NowPlaying, 'entry' | 'songBpm'> {
    const entry = songBpms.get().get(track.id);
    return { entry, songBpm: entry ? selectSongBpm(entry, settings.get().targetBpm) : null };
  }

  function checkRate(current: NowPlaying, sample: PositionSample): void {
    // A phase correction changes the rate on purpose, so the check restarts after it.
    if (!rateCheckStart || (phaseSync && phaseSync.rateFactor !== 1)) rateCheckStart = sample;
    const isIgnored = isRateIgnored(rateCheckStart, sample, current.rate);
    if (isIgnored === null) return;
    rateCheckStart = sample;
    if (isIgnored !== current.isRateIgnored) {
      nowPlaying.set({ ...current, isRateIgnored: isIgnored });
    }
  }

  function correctPhase({ entry, rate }: NowPlaying, sample: PositionSample): void {
    const firstBeatS = entry?.firstBeatS ?? null;
    const clickPhase = clickEngine.getBeatPhase();
    if (firstBeatS === null || clickPhase === null) return;
    const { targetBpm, clickOffsetMs } = settings.get();
    const previousSync = phaseSync ?? createPhaseSync(sample.t);
    const reading = { ...sample, firstBeatS, clickPhase, clickOffsetMs, targetBpm, rate };
    phaseSync = updatePhaseSync(previousSync, reading);
    if (phaseSync.rateFactor !== previousSync.rateFactor) {
      library.setRate(rate * phaseSync.rateFactor);
    }
  }

  function handleTick(): void {
    const current = nowPlaying.get();
    const positionS = library.getPositionS();
    if (!current || positionS === null || playback.purpose.get() === 'songPreview') return;
    const sample = { t: clock.getMonotonicMs(), positionS };
    checkRate(current, sample);
    correctPhase(current, sample);
  }

  library.onTrackChange((change) => {
    unsubscribeFromClock?.();
    unsubscribeFromClock = change && clock.onTick(handleTick);
    applyRate(
      change && { track: change.track, ...readSongBpm(change.track), isRateIgnored: false },
    );
  });
  subscribeToSelection(
    settings,
    ({ targetBpm }) => targetBpm,
    (targetBpm) => {
      clickEngine.setBpm(targetBpm);
      applyRate(nowPlaying.get());
    },
  );
  subscribeToSelection(
    settings,
    ({ clickOffsetMs }) => clickOffsetMs,
    () => applyRate(nowPlaying.get()),
  );
  playback.audioState.subscribe(() => applyRate(nowPlaying.get()));
  songBpms.subscribe(() => {
    const current = nowPlaying.get();
    if (current && current.entry !== songBpms.get().get(current.track.id)) {
      applyRate({ ...current, ...readSongBpm(current.track), isRateIgnored: false });
    }
  });

  return nowPlaying;
}
