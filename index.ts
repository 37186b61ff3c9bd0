import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createAudioAdapters } from './adapters/audio/createAudioAdapters';
import { createFilePicker } from './adapters/files/filePicker';
import { createFileStore } from './adapters/files/fileStore';
import { createMusicAdapters } from './adapters/music/createMusicAdapters';
import { createLocationSource } from './adapters/sensors/locationSource';
import { createPedometerSource } from './adapters/sensors/pedometerSource';
import { createWatchClient } from './adapters/sensors/watchClient';
import { createClock } from './adapters/system/clock';
import { createKeyValueStore } from './adapters/system/keyValueStore';
import { hideSplashScreen, retainSplashScreen } from './adapters/system/splashScreen';
import { createSystemAdapter } from './adapters/system/systemAdapter';
import { createSystemPermissions } from './adapters/system/systemPermissions';
import { App } from './App';
import { createServices, type Services } from './services/services';

retainSplashScreen();

const clock = createClock();
const services: Services = createServices({
  ...createAudioAdapters(clock),
  ...createMusicAdapters(clock),
  clock,
  filePicker: createFilePicker(),
  fileStore: createFileStore(),
  keyValueStore: createKeyValueStore(),
  location: createLocationSource(clock, () => ({
    title: services.localization.t('appName'),
    body: services.localization.t('workout.trackingNotification'),
  })),
  pedometer: createPedometerSource(clock),
  permissions: createSystemPermissions(),
  system: createSystemAdapter(),
  watchClient: createWatchClient(clock),
});
void services.lifecycle.launchApp();

registerRootComponent(() => createElement(App, { services, onReady: hideSplashScreen }));
