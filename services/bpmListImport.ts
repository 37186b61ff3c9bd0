import type { Adapters } from '../domain/adapters';
import { matchBpmList } from '../domain/bpmList/matchBpmList';
import { MAX_BPM_LIST_BYTES, parseBpmList } from '../domain/bpmList/parseBpmList';
import { createBpmListReview, type BpmListReview } from '../domain/bpmListReview';
import type { PickedFile } from '../domain/files';
import { runInTimeSlices } from '../domain/incrementalTask';
import { createObservable, type Observable } from '../domain/observable';
import type { AppStorage } from '../storage/appStorage';
import type { MusicLibrary } from './musicLibrary';
import type { Notices } from './notices';
import type { SongBpmService } from './songBpmService';

type BpmListError =
  'tooLarge' | 'unreadable' | 'empty' | 'notText' | 'missingColumns' | 'malformed';

type BpmListImportState =
  | { step: 'idle' }
  | { step: 'reading'; progress: number }
  | { step: 'failed'; fileName: string; error: BpmListError }
  | { step: 'review'; fileName: string; review: BpmListReview };

export interface BpmListImport {
  state: Observable<BpmListImportState>;
  /** Opens the file picker and matches the chosen list to the library. Stores nothing. */
  chooseList: () => Promise<void>;
  saveMatches: (shouldReplaceEnteredBpms: boolean) => Promise<void>;
  cancelImport: () => void;
}

interface Dependencies {
  adapters: Adapters;
  library: MusicLibrary;
  notices: Notices;
  songBpmService: SongBpmService;
  storage: AppStorage;
}

export function createBpmListImport(dependencies: Dependencies): BpmListImport {
  const { library, notices, songBpmService, storage } = dependencies;
  const { clock, filePicker, fileStore } = dependencies.adapters;
  const state = createObservable<BpmListImportState>({ step: 'idle' });
  let abortController = new AbortController();

  async function readList(file: PickedFile, signal: AbortSignal): Promise<BpmListImportState> {
    const fileName = file.name;
    if (file.sizeBytes > MAX_BPM_LIST_BYTES) return { step: 'failed', fileName, error: 'tooLarge' };
    try {
      const text = await fileStore.readText(file);
      const list = await runInTimeSlices(parseBpmList(text), clock, {
        signal,
        onProgress: (progress) => state.set({ step: 'reading', progress: progress / 2 }),
      });
      if ('error' in list) return { step: 'failed', fileName, error: list.error };

      if (library.contents.get().status !== 'ready') await library.refreshContents();
      const matches = await runInTimeSlices(matchBpmList(list.rows, library.listSongs('')), clock, {
        signal,
        onProgress: (progress) => state.set({ step: 'reading', progress: (1 + progress) / 2 }),
      });
      await storage.songBpms.load();
      const review = createBpmListReview(matches, list.invalidRows, storage.songBpms.get());
      return { step: 'review', fileName, review };
    } catch {
      return { step: 'failed', fileName, error: 'unreadable' };
    }
  }

  function cancelImport(): void {
    abortController.abort();
    abortController = new AbortController();
    state.set({ step: 'idle' });
  }

  return {
    state,
    async chooseList() {
      const file = await filePicker
        .pickTextFile()
        .catch(() => notices.showNotice({ type: 'fileFailed' }));
      if (!file) return;
      cancelImport();
      const { signal } = abortController;
      state.set({ step: 'reading', progress: 0 });
      const result = await readList(file, signal);
      await fileStore.releasePickedFile(file);
      if (!signal.aborted) state.set(result);
    },
    async saveMatches(shouldReplaceEnteredBpms) {
      const current = state.get();
      if (current.step !== 'review') return;
      // A BPM may have been entered or detected since the review was made.
      const { matched } = createBpmListReview(current.review, [], storage.songBpms.get());
      const { conflicting } = current.review;
      const matches = shouldReplaceEnteredBpms ? matched.concat(conflicting) : matched;
      state.set({ step: 'idle' });
      const assignments = matches.map(({ track, row }) => ({ track, bpm: row.bpm }));
      if (await songBpmService.saveBpms('list', assignments)) {
        notices.showNotice({ type: 'bpmsImported', count: assignments.length });
      }
    },
    cancelImport,
  };
}
