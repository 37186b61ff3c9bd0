import type { Adapters } from '../domain/adapters';
import type { AudioSessionEvent, AudioSessionMode } from '../domain/audio';
import {
  reduceSilenceCauses,
  type AudioEvent,
  type AudioState,
  type SilenceCause,
} from '../domain/audioState';
import type { Unsubscribe } from '../domain/emitter';
import { isImportedTrackId } from '../domain/importedTrack';
import { createObservable, type Observable } from '../domain/observable';
import type { Queue } from '../domain/queue';
import type { AppStorage } from '../storage/appStorage';
import type { MusicLibrary } from './musicLibrary';
import type { Notices } from './notices';

/**
 * `clickPreview` plays the click alone, `songPreview` one song at its own tempo with no click, and
 * `syncPreview` one song at the target with the click.
 */
export type PreviewPurpose = 'clickPreview' | 'songPreview' | 'syncPreview';

type PlaybackPurpose = 'workout' | PreviewPurpose;

type PlaybackQueue = Pick<Queue, 'trackIds' | 'index'>;

/** Decides when the music and the click sound, and holds the audio session for as long. */
export interface PlaybackController {
  purpose: Observable<PlaybackPurpose | null>;
  audioState: Observable<AudioState>;
  /** Replaces a preview, but never a workout. A null `queue` gives metronome-only mode. */
  startPlayback: (purpose: PlaybackPurpose, queue: PlaybackQueue | null) => void;
  /** Has no effect if playback was started for another purpose since. */
  stopPlayback: (purpose: PlaybackPurpose) => void;
  pausePlayback: () => void;
  /** Brings sound back, whatever silenced it. */
  resumePlayback: () => void;
}

interface Dependencies {
  adapters: Adapters;
  library: MusicLibrary;
  notices: Notices;
  storage: AppStorage;
}

export function createPlaybackController(dependencies: Dependencies): PlaybackController {
  const { library, notices, storage } = dependencies;
  const { audioSession, clickEngine } = dependencies.adapters;
  const purpose = createObservable<PlaybackPurpose | null>(null);
  const audioState = createObservable<AudioState>('stopped');
  let unsubscribeFromSession: Unsubscribe | null = null;
  let silenceCauses: SilenceCause[] = [];
  let sessionMode: AudioSessionMode = 'metronome';
  let latestRequestId = 0;

  function selectSessionMode(trackId: string | undefined): AudioSessionMode {
    if (trackId === undefined) return 'metronome';
    const isFile = library.catalogKind === 'device' || isImportedTrackId(trackId);
    return isFile ? 'files' : 'subscription';
  }

  async function startSound(): Promise<void> {
    const requestId = ++latestRequestId;
    try {
      await audioSession.activate(sessionMode);
    } catch {
      if (requestId === latestRequestId) handleAudioEvent('interruptionBegan');
      return;
    }
    if (requestId !== latestRequestId) return;
    library.resume();
    if (clickEngine.getBeatPhase() === null) clickEngine.start(storage.settings.get().targetBpm);
  }

  function stopSound(): void {
    latestRequestId += 1;
    clickEngine.stop();
    library.pause();
  }

  function handleAudioEvent(event: AudioEvent): void {
    if (purpose.get() === null) return;
    const wasPlaying = audioState.get() === 'playing';
    silenceCauses = reduceSilenceCauses(silenceCauses, event);
    audioState.set(silenceCauses[0] ?? 'playing');
    if (silenceCauses.length === 0) {
      if (!wasPlaying) void startSound();
    } else if (purpose.get() === 'workout') {
      stopSound();
    } else {
      releasePlayback();
    }
  }

  function handleSessionEvent(event: AudioSessionEvent): void {
    if (event === 'remoteSkip') library.skipToNext();
    else handleAudioEvent(event);
  }

  function releasePlayback(): void {
    if (purpose.get() === null) return;
    stopSound();
    audioState.set('stopped');
    purpose.set(null);
    library.stop();
    unsubscribeFromSession?.();
    audioSession.release();
  }

  library.onTrackChange((change) => {
    if (change && purpose.get() === 'workout') {
      // The stored queue is another one if a playlist finished loading after Start.
      const { index, track } = change;
      void storage.queue.update((queue) =>
        queue?.trackIds[index] === track.id && queue.index !== index ? { ...queue, index } : queue,
      );
    }
    const previousMode = sessionMode;
    sessionMode = selectSessionMode(change?.track.id);
    if (sessionMode !== previousMode && audioState.get() === 'playing') {
      // The track waits until the session is in the mode that it needs. The click goes on.
      library.pause();
      void startSound();
    }
  });
  library.onSystemControl((control) =>
    handleAudioEvent(control === 'paused' ? 'playerPaused' : 'remotePlay'),
  );
  library.onError((error) => {
    if (error.type === 'trackFailed') {
      notices.showNotice({ type: 'trackSkipped', title: error.track.title });
    } else if (purpose.get() === 'workout') {
      notices.showNotice({ type: 'queueFailed' });
    } else {
      notices.showNotice({ type: 'previewFailed' });
      releasePlayback();
    }
  });

  return {
    purpose,
    audioState,
    startPlayback(nextPurpose, queue) {
      if (purpose.get() === 'workout') return;
      releasePlayback();
      purpose.set(nextPurpose);
      sessionMode = selectSessionMode(queue?.trackIds[queue.index]);
      unsubscribeFromSession = audioSession.onEvent(handleSessionEvent);
      if (queue) {
        // The first track loads now, and starts once the session is active.
        library.play(queue, queue.index);
        library.pause();
      }
      handleAudioEvent('resume');
    },
    stopPlayback(expectedPurpose) {
      if (purpose.get() === expectedPurpose) releasePlayback();
    },
    pausePlayback: () => handleAudioEvent('pause'),
    resumePlayback: () => handleAudioEvent('resume'),
  };
}
