import { createObservable, type Observable } from '../domain/observable';
import { canStartWithMusic } from '../domain/queue';
import { restoreWorkout, type WorkoutCheckpoint } from '../domain/workout/checkpoint';
import type { AppStorage } from '../storage/appStorage';
import type { MusicLibrary } from './musicLibrary';
import type { RunHistory } from './runHistory';
import type { WorkoutController } from './workoutController';

/** Offers the runs that an earlier process left unsaved. Each action applies to the first one. */
export interface RunRecovery {
  checkpoints: Observable<readonly WorkoutCheckpoint[]>;
  loadCheckpoints: () => Promise<void>;
  resumeRun: () => void;
  saveRun: () => Promise<void>;
  discardRun: () => Promise<void>;
}

interface Dependencies {
  history: RunHistory;
  library: MusicLibrary;
  storage: AppStorage;
  workoutController: WorkoutController;
}

export function createRunRecovery(dependencies: Dependencies): RunRecovery {
  const { history, library, storage, workoutController } = dependencies;
  const checkpoints = createObservable<readonly WorkoutCheckpoint[]>([]);

  function takeCheckpoint(): WorkoutCheckpoint | undefined {
    const [first, ...others] = checkpoints.get();
    checkpoints.set(others);
    return first;
  }

  const saveCheckpoint = (checkpoint: WorkoutCheckpoint): Promise<void> =>
    history.saveRun(restoreWorkout(checkpoint, 0));

  return {
    checkpoints,
    async loadCheckpoints() {
      await storage.checkpoints.load();
      const unsavedCheckpoints: WorkoutCheckpoint[] = [];
      for (const checkpoint of storage.checkpoints.get().values()) {
        await storage.runs.load();
        // A stored run means that the runner chose Save and the process ended before it completed.
        if (storage.runs.get().has(checkpoint.id)) await saveCheckpoint(checkpoint);
        else unsavedCheckpoints.push(checkpoint);
      }
      checkpoints.set(unsavedCheckpoints.reverse());
    },
    resumeRun() {
      const checkpoint = takeCheckpoint();
      if (!checkpoint) return;
      const queue = storage.queue.get();
      const hasMusic = canStartWithMusic(library.getPermission(), queue);
      workoutController.continueFromCheckpoint(checkpoint, hasMusic ? queue : null);
    },
    async saveRun() {
      const checkpoint = takeCheckpoint();
      if (checkpoint) await saveCheckpoint(checkpoint);
    },
    async discardRun() {
      const checkpoint = takeCheckpoint();
      if (checkpoint) await storage.checkpoints.deleteRecord(checkpoint.id);
    },
  };
}
