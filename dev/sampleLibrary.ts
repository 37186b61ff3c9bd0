import type { Track } from '../domain/music';

export interface SampleTrack extends Track {
  /** The tempo of the synthesized audio. The app is never told it. */
  bpm: number;
  rootFrequencyHz: number;
}

export interface SamplePlaylist {
  id: string;
  title: string;
  trackIds: string[];
}

/** A `file` can be analysed. The other two act as subscription tracks, whose audio is protected. */
type Availability = 'file' | 'downloaded' | 'streaming';

function createSampleTrack(
  title: string,
  artist: string,
  availability: Availability,
  bpm: number,
  rootFrequencyHz: number,
): SampleTrack {
  const id = title.toLowerCase().replaceAll(' ', '-');
  const uri = availability === 'file' ? `sample://${id}` : null;
  const isDownloaded = availability !== 'streaming';
  return { id, title, artist, durationS: 240, isDownloaded, uri, bpm, rootFrequencyHz };
}

export const SAMPLE_TRACKS: readonly SampleTrack[] = [
  createSampleTrack('First Light', 'The Early Risers', 'file', 160, 110),
  createSampleTrack('Negative Split', 'Marta Kessel', 'file', 172, 98),
  createSampleTrack('Towpath', 'Low Orbit', 'file', 87.5, 82.4),
  createSampleTrack('Second Wind', 'Zoé Marchand', 'downloaded', 150, 123.5),
  createSampleTrack('Long Way Home', 'Low Orbit', 'downloaded', 80, 87.3),
  createSampleTrack('Out of Range', 'Signal Hill', 'streaming', 165, 104),
];

export const SAMPLE_PLAYLISTS: readonly SamplePlaylist[] = [
  {
    id: 'tempo-tuesday',
    title: 'Tempo Tuesday',
    trackIds: ['first-light', 'negative-split', 'second-wind'],
  },
  {
    id: 'sunday-long-run',
    title: 'Sunday Long Run',
    trackIds: ['towpath', 'long-way-home', 'out-of-range'],
  },
];
