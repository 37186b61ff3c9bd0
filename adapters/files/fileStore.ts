import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileStore } from '../../domain/files';
import { loadAudioFilesModule } from '../../modules/audio-files/audioFilesModule';

const STORE_DIRECTORY_NAME = 'imported-audio';

/** The subdirectory of the cache in which expo-document-picker puts its copies. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** `delete` is synchronous and throws for a missing path. This function rejects on other errors. */
function deleteIfExists(path: File | Directory): Promise<void> {
  return new Promise((resolve) => {
    if (path.exists) path.delete();
    resolve();
  });
}

export function createFileStore(): FileStore {
  const audioFiles = loadAudioFilesModule();
  const storeDirectory = new Directory(Paths.document, STORE_DIRECTORY_NAME);
  const pickerDirectory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);

  return {
    readText: ({ uri }) => new File(uri).text(),
    async readAudioInfo({ name, uri }) {
      const { title, artist, durationS, isPlayable, isProtected } =
        await audioFiles.readMetadata(uri);
      if (!isProtected && !(isPlayable && durationS > 0)) {
        throw new Error(`File ${name} contains no playable audio`);
      }
      return {
        contentHash: await audioFiles.calculateSha256(uri),
        title: title?.trim() || null,
        artist: artist?.trim() || null,
        durationS,
        isProtected,
      };
    },
    async storeFile({ uri }, fileName) {
      storeDirectory.create({ idempotent: true });
      // On Android, backup is disabled for the whole app.
      if (Platform.OS === 'ios') await audioFiles.excludeFromBackup(storeDirectory.uri);
      const storedFile = new File(storeDirectory, fileName);
      try {
        await new File(uri).copy(storedFile, { overwrite: true });
      } catch (error) {
        await deleteIfExists(storedFile);
        throw error;
      }
    },
    async releasePickedFile({ uri }) {
      // On Android `uri` is the runner's original, so only a file in pickerDirectory is deleted.
      try {
        await deleteIfExists(new File(pickerDirectory, Paths.basename(uri)));
      } catch {
        // The system or deleteAllFiles removes a copy that remains in the cache.
      }
    },
    getFileUri: (fileName) => new File(storeDirectory, fileName).uri,
    deleteFile: (fileName) => deleteIfExists(new File(storeDirectory, fileName)),
    async deleteAllFiles() {
      await Promise.all([storeDirectory, pickerDirectory].map(deleteIfExists));
    },
  };
}
