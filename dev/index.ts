import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { AudioContext } from 'react-native-audio-api';
import { createClickEngine } from '../adapters/audio/clickEngine';
import { createSpeechEngine } from '../adapters/audio/speechEngine';
import { createFilePicker } from '../adapters/files/filePicker';
import { createKeyValueStore } from '../adapters/system/keyValueStore';
import { createSystemAdapter } from '../adapters/system/systemAdapter';
import { App } from '../App';
import { createServices } from '../services/services';
import { ControlPanelLayout } from './ControlPanel';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { InMemoryFileStore } from './fakes/fakeFiles';
import { ALL_GRANTED } from './fakes/FakePermissions';
import { listPanelControls, type PanelControl } from './panelControls';
import { pickedFileReader } from './pickedFileReader';
import { connectPlayerOutput } from './playerOutput';
import { sampleDecoder } from './sampleDecoder';
import { ScaledClock } from './ScaledClock';

const clock = new ScaledClock();
const audioContext = new AudioContext();
const fakes = createFakeAdapters(clock);
fakes.catalog.kind = Platform.OS === 'android' ? 'device' : 'subscription';
connectPlayerOutput(fakes.player, audioContext);

const services = createServices({
  ...fakes,
  audioDecoder: sampleDecoder,
  clickEngine: createClickEngine(audioContext),
  filePicker: createFilePicker(),
  fileStore: new InMemoryFileStore(pickedFileReader),
  keyValueStore: createKeyValueStore(),
  speechEngine: createSpeechEngine(),
  system: createSystemAdapter(),
});

// The real audio session resumes the context. Its stand-in knows no context.
services.playback.purpose.subscribe(() => void audioContext.resume());

// A phone remembers what the runner granted during onboarding. The stand-in starts afresh.
void services.storage.settings.load().then(() => {
  if (services.storage.settings.get().onboardingCompleted) fakes.permissions.statuses = ALL_GRANTED;
  return services.lifecycle.launchApp();
});

const listControls = (): PanelControl[] => listPanelControls(fakes, clock);

registerRootComponent(() =>
  createElement(ControlPanelLayout, { listControls }, createElement(App, { services })),
);
