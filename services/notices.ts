import type { ImportFailureReason } from '../domain/importedTrack';
import { createObservable, type Observable } from '../domain/observable';
import type { StoreName } from '../storage/appStorage';
import type { StorageError } from '../storage/persistentStore';

export interface ImportFailure {
  fileName: string;
  reason: ImportFailureReason;
}

export type Notice =
  | { type: 'storageError'; storeName: StoreName; error: StorageError }
  | { type: 'trackSkipped'; title: string }
  | { type: 'filesImported'; addedCount: number; duplicateCount: number; failures: ImportFailure[] }
  | { type: 'bpmsImported'; count: number }
  | { type: 'runDeleted'; undo: () => void }
  | { type: 'queueFailed' | 'previewFailed' | 'playlistFailed' }
  | { type: 'locationFailed' | 'speechFailed' | 'fileFailed' | 'eraseFailed' };

/** Messages for the runner, oldest first. */
export interface Notices extends Observable<readonly Notice[]> {
  showNotice: (notice: Notice) => void;
  dismissNotice: (notice: Notice) => void;
}

/** A notice replaces the earlier one on the same topic. */
function getTopic(notice: Notice): string {
  if (notice.type === 'storageError') return `storage.${notice.storeName}`;
  return ['trackSkipped', 'queueFailed', 'previewFailed'].includes(notice.type)
    ? 'playback'
    : notice.type;
}

export function createNotices(): Notices {
  const notices = createObservable<readonly Notice[]>([]);
  return {
    get: notices.get,
    subscribe: notices.subscribe,
    showNotice(notice) {
      const otherNotices = notices.get().filter((other) => getTopic(other) !== getTopic(notice));
      notices.set([...otherNotices, notice]);
    },
    dismissNotice(notice) {
      notices.set(notices.get().filter((other) => other !== notice));
    },
  };
}
