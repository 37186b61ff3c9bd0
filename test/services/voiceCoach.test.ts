import { flushPromises } from '../support/flushPromises';
import { launchTestApp } from '../support/testApp';

const FULL_VOLUMES = { music: 1, click: 0.5 };
const DUCKED_VOLUMES = { music: 0.3, click: 0.15 };

const getVolumes = (app) => ({ music: app.player.state.volume, click: app.clickEngine.volume });

async function launchSpeakingApp(outcome = 'done') {
  const app = await launchTestApp({ settings: { metronomeVolume: 0.5 } });
  await app.beginWorkout(['second-wind']);
  app.speechEngine.outcome = outcome;
  app.services.voiceCoach.speak('first');
  return app;
}

test('multiplies each volume by duckLevel during speech', async () => {
  const app = await launchSpeakingApp();
  expect(getVolumes(app)).toEqual(DUCKED_VOLUMES);
});

test.each(['done', 'error'])('restores the volumes when speech ends with %s', async (outcome) => {
  const app = await launchSpeakingApp(outcome);
  await app.advanceSeconds(4);
  expect(getVolumes(app)).toEqual(FULL_VOLUMES);
});

test('restores the volumes when the system stops the speech', async () => {
  const app = await launchSpeakingApp();
  app.speechEngine.stop();
  await flushPromises();
  expect(getVolumes(app)).toEqual(FULL_VOLUMES);
});

test('restores the volumes after 15 s when speech never reports back', async () => {
  const app = await launchSpeakingApp('neverSettles');
  await app.advanceSeconds(14.75);
  expect(getVolumes(app)).toEqual(DUCKED_VOLUMES);
  await app.advanceSeconds(0.25);
  expect(getVolumes(app)).toEqual(FULL_VOLUMES);
});

test('speaks a second utterance only after the first', async () => {
  const app = await launchSpeakingApp();
  app.services.voiceCoach.speak('second');
  await app.advanceSeconds(3);
  expect(app.getSpokenTexts()).toEqual(['first']);
  await app.advanceSeconds(1);
  expect(app.getSpokenTexts()).toEqual(['first', 'second']);
});

test('restores the volume once, after the last of two utterances', async () => {
  const app = await launchSpeakingApp();
  const setVolume = jest.spyOn(app.player, 'setVolume');
  app.services.voiceCoach.speak('second');
  await app.advanceSeconds(7);
  expect(setVolume).not.toHaveBeenCalled();
  await app.advanceSeconds(1);
  expect(setVolume.mock.calls).toEqual([[1]]);
});

test.each(['pauseWorkout', 'endWorkout'])('%s stops the speech', async (action) => {
  const app = await launchSpeakingApp();
  app.services.workoutController[action]();
  expect(app.speechEngine.getActiveCount()).toBe(0);
});

test('resumes at full volume after a pause during a callout', async () => {
  const app = await launchSpeakingApp('neverSettles');
  app.services.workoutController.pauseWorkout();
  app.services.workoutController.resumeWorkout();
  await flushPromises();
  expect(getVolumes(app)).toEqual(FULL_VOLUMES);
});

test('restores a click volume that was changed during speech', async () => {
  const app = await launchSpeakingApp();
  app.services.updateSettings({ metronomeVolume: 0.9 });
  await app.advanceSeconds(4);
  expect(app.clickEngine.volume).toBe(0.9);
});

test('ducks a track that starts during speech', async () => {
  const app = await launchSpeakingApp();
  app.services.library.skipToNext();
  await flushPromises();
  expect(getVolumes(app)).toEqual(DUCKED_VOLUMES);
});

test('reports speech that fails', async () => {
  const app = await launchSpeakingApp('error');
  await app.advanceSeconds(4);
  expect(app.services.notices.get()).toEqual([{ type: 'speechFailed' }]);
});

test('does not report an error that results from stopping the speech', async () => {
  const app = await launchSpeakingApp('error');
  app.services.workoutController.pauseWorkout();
  await flushPromises();
  expect(app.services.notices.get()).toEqual([]);
});
