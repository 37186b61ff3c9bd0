import type { AudioFileInfo, FilePicker, FileStore, PickedFile } from '../../domain/files';

export type FileReader = Pick<FileStore, 'readText' | 'readAudioInfo'>;

export interface FakeFile extends PickedFile {
  text?: string;
  /** Without it, the file is not audio. */
  audioInfo?: AudioFileInfo;
}

/** Picks the files in `selection`, and reads the content that they declare. */
export class FakeFilePicker implements FilePicker, FileReader {
  selection: FakeFile[] = [];

  pickAudioFiles = (): Promise<PickedFile[]> => Promise.resolve(this.selection);
  pickTextFile = (): Promise<PickedFile | null> => Promise.resolve(this.selection[0] ?? null);
  readText = ({ text = '' }: FakeFile): Promise<string> => Promise.resolve(text);

  readAudioInfo({ name, audioInfo }: FakeFile): Promise<AudioFileInfo> {
    return audioInfo
      ? Promise.resolve(audioInfo)
      : Promise.reject(new Error(`${name} has no audioInfo`));
  }
}

/** Keeps a reference to each stored file in memory, so nothing outlives the process. */
export class InMemoryFileStore implements FileStore {
  readonly files = new Map<string, PickedFile>();

  constructor(private readonly reader: FileReader) {}

  readText = (file: PickedFile): Promise<string> => this.reader.readText(file);
  readAudioInfo = (file: PickedFile): Promise<AudioFileInfo> => this.reader.readAudioInfo(file);
  releasePickedFile = (): Promise<void> => Promise.resolve();
  getFileUri = (fileName: string): string => this.files.get(fileName)?.uri ?? `missing:${fileName}`;

  storeFile(file: PickedFile, fileName: string): Promise<void> {
    this.files.set(fileName, file);
    return Promise.resolve();
  }

  deleteFile(fileName: string): Promise<void> {
    this.files.delete(fileName);
    return Promise.resolve();
  }

  deleteAllFiles(): Promise<void> {
    this.files.clear();
    return Promise.resolve();
  }
}
