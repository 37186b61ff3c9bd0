import * as fc from 'fast-check';
import { createPlayOrder, removeTrackFromQueue } from '../../domain/queue';

test('orders an unshuffled queue by index', () => {
  expect(createPlayOrder(3, false)).toEqual([0, 1, 2]);
});

test('changes the order of a shuffled queue', () => {
  expect(createPlayOrder(50, true)).not.toEqual(createPlayOrder(50, false));
});

test('keeps every index once in a shuffled queue', () => {
  fc.assert(
    fc.property(fc.nat(60), (trackCount) => {
      const sortedOrder = createPlayOrder(trackCount, true).sort((first, second) => first - second);
      expect(sortedOrder).toEqual(createPlayOrder(trackCount, false));
    }),
    { seed: 1 },
  );
});

test.each([
  ['an earlier track', 1, 'a', 'b'],
  ['the current track', 1, 'b', 'c'],
  ['the current and last track', 2, 'c', 'a'],
])('keeps the position after removing %s', (_name, index, removedId, expectedId) => {
  const queue = removeTrackFromQueue({ trackIds: ['a', 'b', 'c'], index }, removedId);
  expect(queue.trackIds[queue.index]).toBe(expectedId);
});

test('gives no queue after removing the only track', () => {
  expect(removeTrackFromQueue({ trackIds: ['a'], index: 0 }, 'a')).toBeNull();
});
