import type { AudioDecoder, AudioSession, ClickEngine, SpeechEngine } from './audio';
import type { Clock } from './clock';
import type { FilePicker, FileStore } from './files';
import type { TrackCatalog, TrackPlayer } from './music';
import type { SystemPermissions } from './permissions';
import type { LocationFix, PaceSource, StepReading, WatchClient } from './sensors';

export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface SystemAdapter {
  createUuid: () => string;
  /** Returns the phone's preferred BCP 47 language tags, most preferred first. */
  getLanguageTags: () => string[];
  /** Returns 0 if the phone's calendar starts its weeks on Sunday, and otherwise 1 for Monday. */
  getWeekStartDay: () => 0 | 1;
  setKeepAwake: (isEnabled: boolean) => void;
}

/** Every device capability that the app uses. Each entry point hands one to createServices. */
export interface Adapters {
  audioDecoder: AudioDecoder;
  audioSession: AudioSession;
  catalog: TrackCatalog;
  clickEngine: ClickEngine;
  clock: Clock;
  filePicker: FilePicker;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  location: PaceSource<LocationFix>;
  pedometer: PaceSource<StepReading>;
  permissions: SystemPermissions;
  /** Plays the catalog's tracks and imported files. */
  player: TrackPlayer;
  speechEngine: SpeechEngine;
  system: SystemAdapter;
  watchClient: WatchClient;
}
