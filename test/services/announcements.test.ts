import { launchTestApp } from '../support/testApp';

async function runAtCadence(cadenceSpm, durationS, settings) {
  const app = await launchTestApp({ settings });
  app.runner.cadenceSpm = cadenceSpm;
  await app.beginWorkout();
  await app.advanceSeconds(durationS);
  return app;
}

test('speaks the distance and both paces at each interval', async () => {
  const app = await runAtCadence(175, 340, {});
  expect(app.getSpokenTexts()).toEqual([
    'Distance 1 kilometre. Current pace 5 minutes 33. Average pace 5 minutes 33.',
  ]);
});

test('speaks no callout while voiceOn is false', async () => {
  const app = await runAtCadence(175, 340, { voiceOn: false });
  expect(app.getSpokenTexts()).toEqual([]);
});

test('speaks with the voice of the chosen language', async () => {
  const app = await runAtCadence(175, 340, { language: 'de' });
  expect(app.speechEngine.utterances[0].languageTag).toBe('de');
});

test('speaks no cadence cue by default', async () => {
  const app = await runAtCadence(160, 90, {});
  expect(app.getSpokenTexts()).toEqual([]);
});

test('speaks one cadence cue in 90 s under the target when cadenceCueOn is true', async () => {
  const app = await runAtCadence(180, 90, { cadenceCueOn: true, targetBpm: 195 });
  expect(app.getSpokenTexts()).toEqual(['Cadence 180. Quicken your steps to 195.']);
});
