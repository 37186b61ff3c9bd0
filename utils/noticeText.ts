import type { TFunction } from 'i18next';
import type { Notice } from '../services/notices';

export function formatNotice(notice: Notice, t: TFunction): string {
  switch (notice.type) {
    case 'storageError':
      return t(`notice.storageError.${notice.error}`, {
        storeName: t(`notice.storeName.${notice.storeName}`),
      });
    case 'trackSkipped':
      return t('notice.trackSkipped', { title: notice.title });
    case 'bpmsImported':
      return t('notice.bpmsImported', { count: notice.count });
    case 'filesImported':
      return [
        notice.addedCount > 0 && t('notice.filesAdded', { count: notice.addedCount }),
        notice.duplicateCount > 0 && t('notice.filesDuplicate', { count: notice.duplicateCount }),
        ...notice.failures.map(({ fileName, reason }) =>
          t(`notice.importFailure.${reason}`, { fileName }),
        ),
      ]
        .filter(Boolean)
        .join('\n');
    case 'eraseFailed':
    case 'fileFailed':
    case 'locationFailed':
    case 'playlistFailed':
    case 'previewFailed':
    case 'queueFailed':
    case 'runDeleted':
    case 'speechFailed':
      return t(`notice.${notice.type}`);
  }
}
