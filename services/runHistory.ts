import { isRunSavable, type Run } from '../domain/run';
import type { RunDetail } from '../domain/runDetail';
import { summarizeWorkout } from '../domain/workout/summarizeWorkout';
import type { Workout } from '../domain/workout/workout';
import type { AppStorage } from '../storage/appStorage';
import type { Notices } from './notices';

export interface RunHistory {
  /** Keeps the workout's checkpoint until the run and its detail are both stored. */
  saveRun: (workout: Workout) => Promise<void>;
  /** Deletes the run and its detail, and shows a notice that can restore both. */
  deleteRun: (run: Run) => Promise<void>;
}

export function createRunHistory(storage: AppStorage, notices: Notices): RunHistory {
  /** The run is written first, because it matters more if there is space for only one of the two. */
  async function storeRun(run: Run, detail: RunDetail | null): Promise<boolean> {
    const isRunStored = await storage.runs.putRecords([run]);
    const isDetailStored = await storage.getRunDetailStore(run.id).update(() => detail);
    return isRunStored && isDetailStored;
  }

  return {
    async saveRun(workout) {
      const { run, detail } = summarizeWorkout(workout);
      if (!isRunSavable(run) || (await storeRun(run, detail))) {
        await storage.checkpoints.deleteRecord(run.id);
      }
    },
    async deleteRun(run) {
      if (!storage.runs.get().has(run.id)) return;
      const detailStore = storage.getRunDetailStore(run.id);
      await Promise.all([
        storage.runs.deleteRecord(run.id),
        storage.checkpoints.deleteRecord(run.id),
        detailStore.load(),
      ]);
      const detail = detailStore.get();
      await detailStore.update(() => null);
      notices.showNotice({ type: 'runDeleted', undo: () => void storeRun(run, detail) });
    },
  };
}
