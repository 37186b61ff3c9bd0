import type { i18n } from 'i18next';
import type { Adapters } from '../domain/adapters';
import type { Clock } from '../domain/clock';
import { subscribeToSelection, type Observable } from '../domain/observable';
import type { WatchClient } from '../domain/sensors';
import type { Settings } from '../domain/settings';
import { createAppStorage, type AppStorage } from '../storage/appStorage';
import { createLocalization } from '../utils/localization';
import { createAppLifecycle, type AppLifecycle } from './appLifecycle';
import { createBpmListImport, type BpmListImport } from './bpmListImport';
import { createDucker } from './ducker';
import { createFileImport, type FileImport } from './fileImport';
import { connectLockScreen } from './lockScreen';
import { createMusicLibrary, type MusicLibrary } from './musicLibrary';
import { createNotices, type Notices } from './notices';
import { createPermissionService, type PermissionService } from './permissionService';
import { createPlaybackController, type PlaybackController } from './playbackController';
import { createQueueService, type QueueService } from './queueService';
import { createRunHistory, type RunHistory } from './runHistory';
import { createRunRecovery, type RunRecovery } from './runRecovery';
import { createSongBpmService, type SongBpmService } from './songBpmService';
import { createTempoAnalysis, type TempoAnalysis } from './tempoAnalysis';
import { createTempoController, type NowPlaying } from './tempoController';
import { createVoiceCoach, type VoiceCoach } from './voiceCoach';
import { createWorkoutController, type WorkoutController } from './workoutController';

export interface Services {
  analysis: TempoAnalysis;
  bpmListImport: BpmListImport;
  clock: Clock;
  fileImport: FileImport;
  getWeekStartDay: () => 0 | 1;
  history: RunHistory;
  library: MusicLibrary;
  lifecycle: AppLifecycle;
  localization: i18n;
  notices: Notices;
  nowPlaying: Observable<NowPlaying | null>;
  permissions: PermissionService;
  playback: PlaybackController;
  queueService: QueueService;
  recovery: RunRecovery;
  songBpmService: SongBpmService;
  storage: AppStorage;
  /** Reaches the audio synchronously. Rendering and the storage write come afterwards. */
  updateSettings: (changes: Partial<Settings>) => void;
  voiceCoach: VoiceCoach;
  watchClient: WatchClient;
  workoutController: WorkoutController;
}

/**
 * Wires the app together. Call it once per process and outside React: Android can destroy and
 * recreate the whole component tree while a run goes on.
 */
export function createServices(adapters: Adapters): Services {
  const { audioSession, clickEngine, clock, watchClient } = adapters;
  const localization = createLocalization();
  const notices = createNotices();
  const storage = createAppStorage(adapters, (storeName, error) =>
    notices.showNotice({ type: 'storageError', storeName, error }),
  );
  const permissions = createPermissionService(adapters);
  const library = createMusicLibrary({ adapters, permissions, storage });
  const playback = createPlaybackController({ adapters, library, notices, storage });
  const core = { adapters, library, localization, notices, permissions, playback, storage };

  const nowPlaying = createTempoController(core);
  const voiceCoach = createVoiceCoach({ ...core, ducker: createDucker(core) });
  connectLockScreen({ ...core, audioSession, nowPlaying });
  subscribeToSelection(
    storage.settings,
    ({ metronomeSound }) => metronomeSound,
    (sound) => clickEngine.setSound(sound),
  );

  const history = createRunHistory(storage, notices);
  const workoutController = createWorkoutController({ ...core, history, voiceCoach });
  const recovery = createRunRecovery({ ...core, history, workoutController });
  const songBpmService = createSongBpmService(storage, clock);
  const fileImport = createFileImport(core);

  return {
    analysis: createTempoAnalysis({ ...core, nowPlaying, songBpmService }),
    bpmListImport: createBpmListImport({ ...core, songBpmService }),
    clock,
    fileImport,
    getWeekStartDay: () => adapters.system.getWeekStartDay(),
    history,
    library,
    lifecycle: createAppLifecycle({ ...core, fileImport, recovery }),
    localization,
    notices,
    nowPlaying,
    permissions,
    playback,
    queueService: createQueueService(core),
    recovery,
    songBpmService,
    storage,
    updateSettings: (changes) =>
      void storage.settings.update((settings) => ({ ...settings, ...changes })),
    voiceCoach,
    watchClient,
    workoutController,
  };
}
