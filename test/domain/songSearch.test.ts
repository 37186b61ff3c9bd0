import { runToCompletion } from '../../domain/incrementalTask';
import { createSearchIndex, searchSongs } from '../../domain/songSearch';

const INDEX = runToCompletion(
  createSearchIndex([
    { title: 'zenith', artist: 'Beyoncé' },
    { title: 'Écho (Live)', artist: 'Ana' },
    { title: 'Don’t Stop', artist: 'Ana' },
  ]),
);

test.each([
  ['', ['Don’t Stop', 'Écho (Live)', 'zenith']],
  ['BEYONCE', ['zenith']],
  ["don't", ['Don’t Stop']],
  [' ana  echo ', ['Écho (Live)']],
  ['(', ['Écho (Live)']],
  ['stopana', []],
])('finds the songs for "%s" in title order', (query, expectedTitles) => {
  expect(searchSongs(INDEX, query).map(({ title }) => title)).toEqual(expectedTitles);
});
