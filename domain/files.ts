/** A file that the runner chose in the system picker. `uri` can be a temporary copy. */
export interface PickedFile {
  name: string;
  uri: string;
  /** 0 also when the provider reports no size. */
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves to an empty array if the runner cancels. */
  pickAudioFiles: () => Promise<PickedFile[]>;
  /** Resolves to null if the runner cancels. */
  pickTextFile: () => Promise<PickedFile | null>;
}

export interface AudioFileInfo {
  contentHash: string;
  title: string | null;
  artist: string | null;
  durationS: number;
  isProtected: boolean;
}

export interface FileStore {
  readText: (file: PickedFile) => Promise<string>;
  /** Rejects if the file is neither playable nor protected audio. */
  readAudioInfo: (file: PickedFile) => Promise<AudioFileInfo>;
  /** Copies `file` into the app's private directory, which is excluded from backups. */
  storeFile: (file: PickedFile, fileName: string) => Promise<void>;
  /** Deletes the picker's temporary copy, never the runner's original. Does not reject. */
  releasePickedFile: (file: PickedFile) => Promise<void>;
  getFileUri: (fileName: string) => string;
  deleteFile: (fileName: string) => Promise<void>;
  /** Deletes every stored file and every temporary copy. */
  deleteAllFiles: () => Promise<void>;
}
