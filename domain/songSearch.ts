import type { IncrementalTask } from './incrementalTask';
import { normalizeText } from './text';

const SONGS_PER_STEP = 200;

interface Song {
  title: string;
  artist: string;
}

export interface SearchEntry<Item> {
  song: Item;
  /** The normalized title and artist. It is both the sort key and the text that is searched. */
  text: string;
}

export function createSearchEntry<Item extends Song>(song: Item): SearchEntry<Item> {
  return { song, text: `${normalizeText(song.title)}\n${normalizeText(song.artist)}` };
}

/** Returns an entry for each song, sorted by title. */
export function* createSearchIndex<Item extends Song>(
  songs: readonly Item[],
): IncrementalTask<SearchEntry<Item>[]> {
  const entries: SearchEntry<Item>[] = [];
  for (let index = 0; index < songs.length; index += SONGS_PER_STEP) {
    entries.push(...songs.slice(index, index + SONGS_PER_STEP).map(createSearchEntry));
    yield entries.length / songs.length;
  }
  return entries.sort(compareSearchEntries);
}

export function compareSearchEntries(
  first: SearchEntry<unknown>,
  second: SearchEntry<unknown>,
): number {
  if (first.text === second.text) return 0;
  return first.text < second.text ? -1 : 1;
}

/** Returns the songs whose title or artist contains every word of `query`. */
export function searchSongs<Item>(entries: readonly SearchEntry<Item>[], query: string): Item[] {
  let matches = entries;
  for (const word of normalizeText(query).split(' ')) {
    matches = matches.filter((entry) => entry.text.includes(word));
  }
  return matches.map((entry) => entry.song);
}
