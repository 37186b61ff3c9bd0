import type { Adapters } from '../domain/adapters';
import { MAX_ANALYSIS_DURATION_S, type AnalysisResult } from '../domain/analysisResult';
import { runInTimeSlices } from '../domain/incrementalTask';
import type { Track } from '../domain/music';
import { createObservable, subscribeToSelection, type Observable } from '../domain/observable';
import type { Settings } from '../domain/settings';
import { ANALYSIS_SAMPLE_RATE, detectTempo, type TempoEstimate } from '../domain/tempo/detectTempo';
import { listQueuedTracksFirst } from '../domain/trackPriority';
import type { AppStorage } from '../storage/appStorage';
import type { MusicLibrary } from './musicLibrary';
import type { PlaybackController } from './playbackController';
import type { SongBpmService } from './songBpmService';
import type { NowPlaying } from './tempoController';
import { roundToDecimals } from '../domain/numbers';

interface AnalysisStatus {
  /** The track being analysed. Null when analysis is stopped or has nothing to do. */
  track: Track | null;
  trackProgress: number;
  /** The number of tracks that still need analysis, including `track`. */
  remainingCount: number;
}

/** Detects the tempo of audio files, one at a time, for as long as `Settings.analysisOn` is set. */
export interface TempoAnalysis {
  status: Observable<AnalysisStatus>;
}

interface Dependencies {
  adapters: Adapters;
  library: MusicLibrary;
  nowPlaying: Observable<NowPlaying | null>;
  playback: PlaybackController;
  songBpmService: SongBpmService;
  storage: AppStorage;
}

type AudioFileTrack = Track & { uri: string };

const isEnabled = (settings: Settings): boolean =>
  settings.analysisOn && settings.onboardingCompleted;

export function createTempoAnalysis(dependencies: Dependencies): TempoAnalysis {
  const { library, nowPlaying, playback, songBpmService, storage } = dependencies;
  const { audioDecoder, clock } = dependencies.adapters;
  const status = createObservable<AnalysisStatus>({
    track: null,
    trackProgress: 0,
    remainingCount: 0,
  });
  let pendingTracks: AudioFileTrack[] = [];
  let abortController: AbortController | null = null;

  /** A BPM from a list is a hint with no beat position, so a measurement replaces it. */
  function needsAnalysis(track: Track): track is AudioFileTrack {
    if (track.uri === null || storage.analysisResults.get().has(track.id)) return false;
    const entry = storage.songBpms.get().get(track.id);
    return entry === undefined || entry.origin === 'list';
  }

  async function measureTempo(
    track: AudioFileTrack,
    signal: AbortSignal,
  ): Promise<TempoEstimate | AnalysisResult['outcome']> {
    if ((track.durationS ?? 0) > MAX_ANALYSIS_DURATION_S) return 'tooLong';
    try {
      const channels = await audioDecoder.decodeFile(track.uri, ANALYSIS_SAMPLE_RATE);
      const estimate = await runInTimeSlices(detectTempo(channels), clock, {
        signal,
        onProgress: (trackProgress) => status.set({ ...status.get(), trackProgress }),
      });
      return estimate ?? 'noBeat';
    } catch {
      return 'undecodable';
    }
  }

  /** Resolves to false if the result could not be stored. */
  async function analyseTrack(track: AudioFileTrack, signal: AbortSignal): Promise<boolean> {
    status.set({ track, trackProgress: 0, remainingCount: pendingTracks.length });
    const result = await measureTempo(track, signal);
    await clock.yieldToEventLoop();
    // Meanwhile the runner may have entered a BPM, removed the file or erased all data.
    const isInLibrary = library.contents.get().tracksById.has(track.id);
    if (signal.aborted || !isInLibrary || !needsAnalysis(track)) return true;
    if (typeof result === 'string') {
      return storage.analysisResults.putRecords([{ trackId: track.id, outcome: result }]);
    }
    const bpm = roundToDecimals(result.bpm, 3);
    const firstBeatS = roundToDecimals(result.firstBeatS, 3);
    return songBpmService.saveBpms('analysis', [{ track, bpm, firstBeatS }]);
  }

  async function analysePendingTracks(): Promise<void> {
    let isStorageWorking = true;
    while (isStorageWorking && pendingTracks.length > 0 && isEnabled(storage.settings.get())) {
      const track = pendingTracks[0];
      abortController = new AbortController();
      const { signal } = abortController;
      if (needsAnalysis(track)) isStorageWorking = await analyseTrack(track, signal);
      if (!signal.aborted && pendingTracks[0] === track) pendingTracks.shift();
    }
    abortController = null;
    status.set({ track: null, trackProgress: 0, remainingCount: pendingTracks.length });
  }

  /** iOS ends a background app that keeps the CPU busy, so a run analyses only what it plays. */
  function listCandidateTracks(): Track[] {
    if (playback.purpose.get() !== 'workout') {
      return listQueuedTracksFirst(library.contents.get().tracksById, storage.queue.get());
    }
    const current = nowPlaying.get();
    return current ? [current.track] : [];
  }

  function planAnalysis(): void {
    if (!storage.songBpms.isLoaded.get() || !storage.analysisResults.isLoaded.get()) return;
    pendingTracks = listCandidateTracks().filter(needsAnalysis);
    if (!abortController) void analysePendingTracks();
    else if (!isEnabled(storage.settings.get())) abortController.abort();
  }

  library.contents.subscribe(planAnalysis);
  storage.songBpms.isLoaded.subscribe(planAnalysis);
  storage.analysisResults.isLoaded.subscribe(planAnalysis);
  subscribeToSelection(storage.queue, (queue) => queue?.trackIds, planAnalysis);
  subscribeToSelection(playback.purpose, (purpose) => purpose === 'workout', planAnalysis);
  subscribeToSelection(nowPlaying, (current) => current?.track, planAnalysis);
  subscribeToSelection(storage.settings, isEnabled, planAnalysis);

  return { status };
}
