import type { i18n } from 'i18next';
import type { Adapters } from '../domain/adapters';
import { createObservable, subscribeToSelection, type Observable } from '../domain/observable';
import type { AppStorage } from '../storage/appStorage';
import { selectLanguageTag } from '../utils/localization';
import type { FileImport } from './fileImport';
import type { MusicLibrary } from './musicLibrary';
import type { Notices } from './notices';
import type { PermissionService } from './permissionService';
import type { RunRecovery } from './runRecovery';

export interface AppLifecycle {
  /** True once everything that the first screen needs is loaded. */
  isReady: Observable<boolean>;
  /** Resolves when the larger stores and the library have loaded too. */
  launchApp: () => Promise<void>;
  eraseAllData: () => Promise<void>;
}

interface Dependencies {
  adapters: Adapters;
  fileImport: FileImport;
  library: MusicLibrary;
  localization: i18n;
  notices: Notices;
  permissions: PermissionService;
  recovery: RunRecovery;
  storage: AppStorage;
}

export function createAppLifecycle(dependencies: Dependencies): AppLifecycle {
  const { adapters, fileImport, library, localization, notices, permissions, recovery, storage } =
    dependencies;
  const isReady = createObservable(false);

  function applyLanguage(): void {
    const phoneTags = adapters.system.getLanguageTags();
    const languageTag = selectLanguageTag(storage.settings.get().language, phoneTags);
    if (languageTag !== localization.language) void localization.changeLanguage(languageTag);
  }

  subscribeToSelection(storage.settings, ({ language }) => language, applyLanguage);
  adapters.permissions.onForeground(() => {
    applyLanguage();
    void permissions.refreshAllPermissions();
    void storage.retryFailedWrites();
  });

  return {
    isReady,
    async launchApp() {
      await Promise.all([
        storage.settings.load(),
        storage.queue.load(),
        recovery.loadCheckpoints(),
        permissions.refreshAllPermissions(),
      ]);
      applyLanguage();
      isReady.set(true);

      await adapters.clock.yieldToEventLoop();
      await storage.songBpms.load();
      await storage.runs.load();
      await storage.analysisResults.load();
      await library.refreshContents();
    },
    async eraseAllData() {
      try {
        await fileImport.cancelImport();
        await Promise.all([storage.clearAll(), adapters.fileStore.deleteAllFiles()]);
        // A remaining notice could restore a deleted run.
        notices.get().forEach(notices.dismissNotice);
      } catch {
        notices.showNotice({ type: 'eraseFailed' });
      }
    },
  };
}
