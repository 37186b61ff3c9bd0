import type { Track } from '../domain/music';
import type { Run } from '../domain/run';
import type { SongBpm } from '../domain/songBpm';
import { createSeededRandom } from './seededRandom';
import { roundToDecimals } from '../domain/numbers';

const MS_PER_DAY = 86_400_000;
const WORDS =
  'after alone café cold corazón dancing déjà electric every fire forever golden größer heart highway light lonely midnight morning niño ocean paper river running shadow silver summer thunder tonight wild'.split(
    ' ',
  );

/** Generates subscription tracks with distinct titles of two to five words, some accented. */
export function generateTracks(count: number): Track[] {
  const getRandom = createSeededRandom(count);
  const generateWords = (wordCount: number): string =>
    Array.from({ length: wordCount }, () => WORDS[Math.floor(getRandom() * WORDS.length)])
      .map((word) => word[0].toUpperCase() + word.slice(1))
      .join(' ');
  return Array.from({ length: count }, (_, index) => ({
    id: `-7${String(index).padStart(18, '0')}`,
    title: `${generateWords(1 + (index % 4))} ${index}`,
    artist: generateWords(2),
    durationS: 240,
    isDownloaded: true,
    uri: null,
  }));
}

export function generateSongBpms(tracks: readonly Track[]): SongBpm[] {
  const getRandom = createSeededRandom(tracks.length);
  return tracks.map(({ id, title, artist }) => ({
    trackId: id,
    title,
    artist,
    bpm: roundToDecimals(70 + getRandom() * 120, 3),
    origin: 'analysis',
    firstBeatS: roundToDecimals(getRandom() / 2, 3),
    updatedAt: '2027-01-04T07:30:00.000Z',
  }));
}

export function generateBpmList(tracks: readonly Track[]): string {
  const rows = generateSongBpms(tracks).map(
    ({ title, artist, bpm }) => `"${title}","${artist}",${bpm}`,
  );
  return ['Track Name,Artist Name(s),Tempo', ...rows].join('\r\n');
}

/** Generates a run about every two days up to `endMs`, oldest first, with a rising cadence. */
export function generateRuns(count: number, endMs: number): Run[] {
  const getRandom = createSeededRandom(count);
  return Array.from({ length: count }, (_, index) => {
    const progress = index / count;
    const ageDays = (count - index) * 2 - getRandom() * 1.9;
    const distanceM = roundToDecimals(4000 + getRandom() * 9000, 1);
    const avgPaceSPerKm = roundToDecimals(355 - progress * 30 + getRandom() * 20, 1);
    const movingTimeS = roundToDecimals((avgPaceSPerKm * distanceM) / 1000, 1);
    return {
      id: `11111111-1111-4111-8111-${String(index).padStart(12, '0')}`,
      startedAt: new Date(endMs - ageDays * MS_PER_DAY).toISOString(),
      durationS: Math.round(movingTimeS + getRandom() * 60),
      movingTimeS,
      distanceM,
      avgPaceSPerKm,
      avgCadenceSpm: roundToDecimals(160 + progress * 10 + getRandom() * 4, 1),
      cadenceInRangeRatio: roundToDecimals(0.4 + progress * 0.4 + getRandom() * 0.15, 3),
      targetBpm: Math.round(165 + progress * 10),
      source: index % 3 === 0 ? 'watch' : 'gps',
    };
  });
}
