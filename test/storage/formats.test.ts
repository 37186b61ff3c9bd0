import { launchTestApp } from '../support/testApp';
import version1 from './fixtures/version1.json';

describe('data stored by version 1', () => {
  let app;
  let storage;

  beforeEach(async () => {
    const entries = Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]);
    app = await launchTestApp({ storedValues: Object.fromEntries(entries) });
    storage = app.services.storage;
  });

  test('opens with no error', () => {
    expect(app.services.notices.get()).toEqual([]);
  });

  test.each(['settings', 'queue'])('keeps every field of %s', (storeName) => {
    expect(storage[storeName].get()).toEqual(version1[`footfall.${storeName}`].data);
  });

  test.each(['runs', 'importedTracks', 'analysisResults'])(
    'keeps every field of %s',
    (storeName) => {
      expect([...storage[storeName].get().values()]).toEqual(
        version1[`footfall.${storeName}`].data,
      );
    },
  );

  test('keeps every field of a song BPM', () => {
    expect(storage.songBpms.get().get('imported:9e10')).toEqual({
      trackId: 'imported:9e10',
      title: 'Hill Repeats',
      artist: '',
      bpm: 160.002,
      origin: 'analysis',
      firstBeatS: 0.213,
      updatedAt: '2027-01-02T08:01:00.000Z',
    });
  });

  test('keeps every field of a run detail', async () => {
    const store = storage.getRunDetailStore('saved');
    await store.load();
    expect(store.get()).toEqual({
      splits: [
        { distanceM: 1000, movingTimeS: 331, avgCadenceSpm: 171 },
        { distanceM: 200, movingTimeS: 65, avgCadenceSpm: null },
      ],
      series: version1['footfall.runDetail.saved'].data.series,
    });
  });

  test('recovers the run in a checkpoint', async () => {
    await app.services.recovery.saveRun();
    expect(storage.runs.get().get('unsaved')).toEqual({
      id: 'unsaved',
      startedAt: '2027-01-04T07:00:00.000Z',
      durationS: 400,
      movingTimeS: 390,
      distanceM: 1200,
      avgPaceSPerKm: 325,
      avgCadenceSpm: 177,
      cadenceInRangeRatio: 0.5,
      targetBpm: 180,
      source: 'watch',
    });
  });
});
