import type { Adapters, SystemAdapter } from '../../domain/adapters';
import type { AudioDecoder } from '../../domain/audio';
import type { Clock } from '../../domain/clock';
import { FakeAudioSession } from './FakeAudioSession';
import { FakeClickEngine } from './FakeClickEngine';
import { FakeFilePicker, InMemoryFileStore } from './fakeFiles';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakePermissions } from './FakePermissions';
import { FakeRunner } from './FakeRunner';
import { createFakeLocation, createFakePedometer, FakeWatchClient } from './fakeSensors';
import { FakeSpeechEngine } from './FakeSpeechEngine';
import { FakeTrackCatalog } from './FakeTrackCatalog';
import { FakeTrackPlayer } from './FakeTrackPlayer';

let uuidCount = 0;

class FakeSystem implements SystemAdapter {
  languageTags = ['en-US'];
  isKeptAwake = false;

  createUuid = (): string => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`;
  getLanguageTags = (): string[] => this.languageTags;
  getWeekStartDay = (): 0 | 1 => 1;

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }
}

/** Decodes any URI that is not in `samplesByUri` as a second of silence. */
class FakeAudioDecoder implements AudioDecoder {
  readonly samplesByUri = new Map<string, Float32Array>();
  readonly decodedUris: string[] = [];

  decodeFile(uri: string, sampleRate: number): Promise<Float32Array[]> {
    this.decodedUris.push(uri);
    return Promise.resolve([this.samplesByUri.get(uri) ?? new Float32Array(sampleRate)]);
  }
}

export interface FakeAdapters extends Adapters {
  audioDecoder: FakeAudioDecoder;
  audioSession: FakeAudioSession;
  catalog: FakeTrackCatalog;
  clickEngine: FakeClickEngine;
  filePicker: FakeFilePicker;
  fileStore: InMemoryFileStore;
  keyValueStore: FakeKeyValueStore;
  location: ReturnType<typeof createFakeLocation>;
  pedometer: ReturnType<typeof createFakePedometer>;
  permissions: FakePermissions;
  player: FakeTrackPlayer;
  runner: FakeRunner;
  speechEngine: FakeSpeechEngine;
  system: FakeSystem;
  watchClient: FakeWatchClient;
}

/** Creates a stand-in for every adapter, all driven by `clock`. */
export function createFakeAdapters(clock: Clock): FakeAdapters {
  const runner = new FakeRunner(clock);
  const permissions = new FakePermissions();
  const filePicker = new FakeFilePicker();
  return {
    audioDecoder: new FakeAudioDecoder(),
    audioSession: new FakeAudioSession(),
    catalog: new FakeTrackCatalog(permissions),
    clickEngine: new FakeClickEngine(clock),
    clock,
    filePicker,
    fileStore: new InMemoryFileStore(filePicker),
    keyValueStore: new FakeKeyValueStore(),
    location: createFakeLocation(runner),
    pedometer: createFakePedometer(runner),
    permissions,
    player: new FakeTrackPlayer(clock),
    runner,
    speechEngine: new FakeSpeechEngine(clock),
    system: new FakeSystem(),
    watchClient: new FakeWatchClient(runner),
  };
}
