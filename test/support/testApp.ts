import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { ALL_GRANTED } from '../../dev/fakes/FakePermissions';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createServices } from '../../services/services';
import { advanceClock } from './advanceClock';
import { flushPromises } from './flushPromises';

export const encodeStoredValue = (data, version = 1) => JSON.stringify({ version, data });

const getSettingsEntry = (settings) => [
  'footfall.settings',
  encodeStoredValue({ ...DEFAULT_SETTINGS, onboardingCompleted: true, ...settings }),
];

/**
 * Launches the services with a stand-in for every adapter. Unless `isFreshInstall` is set,
 * onboarding is complete and every permission is granted.
 */
export async function launchTestApp({
  isFreshInstall = false,
  settings = {},
  permissions = {},
  storedValues = {},
  configureFakes = (_fakes) => {},
} = {}) {
  const clock = new FakeClock();
  const fakes = { ...createFakeAdapters(clock), clock };
  const { values } = fakes.keyValueStore;
  if (!isFreshInstall) {
    values.set(...getSettingsEntry(settings));
    fakes.permissions.statuses = { ...ALL_GRANTED, ...permissions };
  }
  Object.entries(storedValues).forEach(([key, value]) => values.set(key, value));
  configureFakes(fakes);

  const services = createServices(fakes);
  await services.lifecycle.launchApp();
  await flushPromises();
  const idleTickListenerCount = clock.ticks.getListenerCount();

  return {
    ...fakes,
    services,
    getWorkout: () => services.workoutController.workout.get(),
    getSpokenTexts: () => fakes.speechEngine.utterances.map(({ text }) => text),
    readStoredData: (name) => JSON.parse(values.get(`footfall.${name}`) ?? '{}').data,
    advanceSeconds: (durationS) => advanceClock(clock, durationS * 1000),

    async queueTracks(trackIds) {
      const queue = { sourceType: 'songs', sourceId: '', title: 'Test queue', trackIds, index: 0 };
      await services.storage.queue.update(() => queue);
    },

    async saveBpm(trackId, bpm, { origin = 'manual', firstBeatS = undefined } = {}) {
      const track = await services.library.getTrack(trackId);
      await services.songBpmService.saveBpms(origin, [{ track, bpm, firstBeatS }]);
    },

    /** Starts a workout with `trackIds` queued, or else with the stored queue. */
    async beginWorkout(trackIds = undefined) {
      if (trackIds) await this.queueTracks(trackIds);
      services.workoutController.beginWorkout(services.storage.queue.get());
      await flushPromises();
    },

    async recordRun(durationS) {
      await this.beginWorkout();
      await this.advanceSeconds(durationS);
      services.workoutController.endWorkout();
      await services.workoutController.saveRun();
    },

    /** Simulates a killed process: only what reached storage survives. */
    relaunch: () => launchTestApp({ permissions, storedValues: Object.fromEntries(values) }),

    /** Names every device resource that the app holds. */
    listHeldResources: () =>
      Object.entries({
        audioSession: fakes.audioSession.mode !== null,
        audioSessionEvents: fakes.audioSession.events.getListenerCount() > 0,
        click: fakes.clickEngine.bpm !== null,
        clockTicks: clock.ticks.getListenerCount() > idleTickListenerCount,
        ducking: fakes.audioSession.areOthersDucked,
        keepAwake: fakes.system.isKeptAwake,
        location: fakes.location.readings.getListenerCount() > 0,
        notification: fakes.audioSession.lockScreenInfo !== null,
        pedometer: fakes.pedometer.readings.getListenerCount() > 0,
        player: fakes.player.state.track !== null,
        playerEvents: fakes.player.events.getListenerCount() > 0,
        speech: fakes.speechEngine.getActiveCount() > 0,
        watch: fakes.watchClient.broadcast.readings.getListenerCount() > 0,
      }).flatMap(([name, isHeld]) => (isHeld ? [name] : [])),
  };
}
