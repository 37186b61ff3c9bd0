import { synthesizeLoop } from '../../dev/sampleAudio';
import { createTrackFixture } from '../support/fixtures';
import { flushPromises } from '../support/flushPromises';
import { launchTestApp } from '../support/testApp';

const LOOP_SAMPLES = synthesizeLoop({
  bpm: 160,
  rootFrequencyHz: 110,
  beatCount: 96,
  sampleRate: 11_025,
});

const createFileTrack = (id, overrides = {}) => createTrackFixture(id, { uri: id, ...overrides });

/** Launches with analysis stopped. Only the track `beat` has a steady beat. */
function launchWithTracks(tracks, storedValues = {}) {
  return launchTestApp({
    settings: { analysisOn: false },
    storedValues,
    configureFakes({ audioDecoder, catalog }) {
      catalog.tracks = tracks;
      audioDecoder.samplesByUri.set('beat', LOOP_SAMPLES);
    },
  });
}

async function runAnalysis(app) {
  app.services.updateSettings({ analysisOn: true });
  await app.services.library.refreshContents();
  await flushPromises();
}

const getEntry = (app, trackId) => app.services.storage.songBpms.get().get(trackId);
const getOutcome = (app, trackId) =>
  app.services.storage.analysisResults.get().get(trackId)?.outcome;

test('stores the detected BPM with its origin and a beat position', async () => {
  const app = await launchWithTracks([createFileTrack('beat')]);
  await runAnalysis(app);
  expect(getEntry(app, 'beat')).toMatchObject({
    bpm: expect.closeTo(160, 1),
    origin: 'analysis',
    firstBeatS: expect.any(Number),
  });
});

test('leaves audio with no beat unknown', async () => {
  const app = await launchWithTracks([createFileTrack('silence')]);
  await runAnalysis(app);
  expect([getEntry(app, 'silence'), getOutcome(app, 'silence')]).toEqual([undefined, 'noBeat']);
});

test('skips a track over 20 minutes without decoding it', async () => {
  const app = await launchWithTracks([createFileTrack('beat', { durationS: 1201 })]);
  await runAnalysis(app);
  expect([getOutcome(app, 'beat'), app.audioDecoder.decodedUris]).toEqual(['tooLong', []]);
});

test('goes on after a track that cannot be decoded', async () => {
  const app = await launchWithTracks([createFileTrack('a'), createFileTrack('b')]);
  jest.spyOn(app.audioDecoder, 'decodeFile').mockRejectedValueOnce(new Error('invalid data'));
  await runAnalysis(app);
  expect([getOutcome(app, 'a'), getOutcome(app, 'b')]).toEqual(['undecodable', 'noBeat']);
});

test('analyses queued tracks first', async () => {
  const app = await launchWithTracks(['a', 'b', 'c'].map((id) => createFileTrack(id)));
  await app.queueTracks(['c']);
  await runAnalysis(app);
  expect(app.audioDecoder.decodedUris).toEqual(['c', 'a', 'b']);
});

test('decodes one track at a time', async () => {
  const app = await launchWithTracks([createFileTrack('a'), createFileTrack('b')]);
  const decodeFile = jest
    .spyOn(app.audioDecoder, 'decodeFile')
    .mockReturnValue(new Promise(() => {}));
  await runAnalysis(app);
  expect(decodeFile).toHaveBeenCalledTimes(1);
});

test('keeps a BPM that was entered while its track was being analysed', async () => {
  const app = await launchWithTracks([createFileTrack('beat')]);
  jest.spyOn(app.audioDecoder, 'decodeFile').mockImplementation(async () => {
    await app.saveBpm('beat', 120);
    return [LOOP_SAMPLES];
  });
  await runAnalysis(app);
  expect(getEntry(app, 'beat')).toMatchObject({ bpm: 120, origin: 'manual' });
});

test('replaces a BPM from a list with the measured one', async () => {
  const app = await launchWithTracks([createFileTrack('beat')]);
  await app.saveBpm('beat', 158, { origin: 'list' });
  await runAnalysis(app);
  expect(getEntry(app, 'beat').origin).toBe('analysis');
});

test('does not undo the deletion of a BPM', async () => {
  const app = await launchWithTracks([createFileTrack('beat')]);
  await runAnalysis(app);
  await app.services.songBpmService.deleteBpm('beat');
  await runAnalysis(app);
  expect(getEntry(app, 'beat')).toBeUndefined();
});

describe('when stopped during the second of three tracks', () => {
  const tracks = ['a', 'b', 'c'].map((id) => createFileTrack(id));
  let app;

  beforeEach(async () => {
    app = await launchWithTracks(tracks);
    const { status } = app.services.analysis;
    status.subscribe(() => {
      if (status.get().track?.id === 'b') app.services.updateSettings({ analysisOn: false });
    });
    await runAnalysis(app);
  });

  test('reports the remaining tracks', () => {
    expect(app.services.analysis.status.get()).toMatchObject({ track: null, remainingCount: 2 });
  });

  test('carries on with that track after a restart', async () => {
    const nextApp = await launchWithTracks(tracks, Object.fromEntries(app.keyValueStore.values));
    await runAnalysis(nextApp);
    expect(nextApp.audioDecoder.decodedUris).toEqual(['b', 'c']);
  });
});

test('stops when a result cannot be stored', async () => {
  const app = await launchWithTracks([createFileTrack('a'), createFileTrack('b')]);
  app.keyValueStore.shouldFailWrites = true;
  app.services.updateSettings({ analysisOn: true });
  await flushPromises();
  expect(app.audioDecoder.decodedUris).toEqual(['a']);
});

test('analyses only the playing track until the workout ends', async () => {
  const app = await launchWithTracks(['a', 'b', 'c'].map((id) => createFileTrack(id)));
  await app.beginWorkout(['b', 'c']);
  await runAnalysis(app);
  expect(app.audioDecoder.decodedUris).toEqual(['b']);
  app.services.workoutController.endWorkout();
  await flushPromises();
  expect(app.audioDecoder.decodedUris).toEqual(['b', 'c', 'a']);
});
