import type { Adapters } from '../domain/adapters';
import type { PickedFile } from '../domain/files';
import {
  checkAudioFileName,
  createImportedTrack,
  type ImportFailureReason,
} from '../domain/importedTrack';
import { createObservable, type Observable } from '../domain/observable';
import { removeTrackFromQueue } from '../domain/queue';
import type { AppStorage } from '../storage/appStorage';
import type { ImportFailure, Notices } from './notices';

export interface FileImport {
  /** The completed fraction of the import in progress, or null. */
  progress: Observable<number | null>;
  /** Opens the file picker, and imports each chosen file that is playable audio. */
  importAudioFiles: () => Promise<void>;
  /** Resolves once the file in progress is done. The remaining files are not imported. */
  cancelImport: () => Promise<void>;
  /** Deletes the app's copy of the file and everything stored about it. */
  removeImportedTrack: (trackId: string) => Promise<void>;
}

interface Dependencies {
  adapters: Adapters;
  notices: Notices;
  storage: AppStorage;
}

type ImportOutcome = 'added' | 'duplicate' | ImportFailureReason;

export function createFileImport({ adapters, notices, storage }: Dependencies): FileImport {
  const { filePicker, fileStore } = adapters;
  const progress = createObservable<number | null>(null);
  let activeImport: Promise<void> | null = null;
  let isCancelled = false;

  async function importFile(file: PickedFile): Promise<ImportOutcome> {
    const rejectionReason = checkAudioFileName(file.name);
    if (rejectionReason) return rejectionReason;
    const info = await fileStore.readAudioInfo(file).catch(() => null);
    if (info?.isProtected) return 'protected';
    if (!info || !(info.durationS > 0)) return file.sizeBytes === 0 ? 'empty' : 'corrupt';

    const track = createImportedTrack(file.name, info);
    if (storage.importedTracks.get().has(track.id)) return 'duplicate';
    try {
      await fileStore.storeFile(file, track.fileName);
    } catch {
      return 'notStored';
    }
    await storage.importedTracks.putRecords([track]);
    return 'added';
  }

  async function importFiles(files: readonly PickedFile[]): Promise<void> {
    const failures: ImportFailure[] = [];
    let addedCount = 0;
    let duplicateCount = 0;
    await storage.importedTracks.load();
    for (const [index, file] of files.entries()) {
      if (isCancelled) return;
      const outcome = await importFile(file);
      await fileStore.releasePickedFile(file);
      if (outcome === 'added') addedCount += 1;
      else if (outcome === 'duplicate') duplicateCount += 1;
      else failures.push({ fileName: file.name, reason: outcome });
      progress.set((index + 1) / files.length);
    }
    notices.showNotice({ type: 'filesImported', addedCount, duplicateCount, failures });
  }

  return {
    progress,
    async importAudioFiles() {
      if (progress.get() !== null) return;
      progress.set(0);
      isCancelled = false;
      try {
        const files = await filePicker.pickAudioFiles();
        activeImport = files.length > 0 ? importFiles(files) : null;
        await activeImport;
      } catch {
        notices.showNotice({ type: 'fileFailed' });
      }
      progress.set(null);
    },
    async cancelImport() {
      isCancelled = true;
      await activeImport;
    },
    async removeImportedTrack(trackId) {
      const track = storage.importedTracks.get().get(trackId);
      if (!track) return;
      try {
        await fileStore.deleteFile(track.fileName);
      } catch {
        return notices.showNotice({ type: 'fileFailed' });
      }
      await Promise.all([
        storage.importedTracks.deleteRecord(trackId),
        storage.songBpms.deleteRecord(trackId),
        storage.analysisResults.deleteRecord(trackId),
        storage.queue.update((queue) => queue && removeTrackFromQueue(queue, trackId)),
      ]);
    },
  };
}
