import { findNextTrackWithoutBpm, listQueuedTracksFirst } from '../../domain/trackPriority';

const TRACKS = ['a', 'b', 'c', 'd'].map((id) => ({ id }));

const createEntries = (trackIds) => new Map(trackIds.map((id) => [id, { bpm: 150 }]));

test('lists the queue from its index, and then the other tracks', () => {
  const tracksById = new Map(TRACKS.map((track) => [track.id, track]));
  const queue = { trackIds: ['b', 'removed', 'd'], index: 2 };
  expect(listQueuedTracksFirst(tracksById, queue).map(({ id }) => id)).toEqual([
    'd',
    'b',
    'a',
    'c',
  ]);
});

test('wraps around to find a track without a BPM', () => {
  expect(findNextTrackWithoutBpm(TRACKS, createEntries(['a', 'd']), 'c')).toEqual({ id: 'b' });
});

test('finds no track when only the current one has no BPM', () => {
  expect(findNextTrackWithoutBpm(TRACKS, createEntries(['a', 'b', 'd']), 'c')).toBeNull();
});
