import { normalizeText } from '../text';

export interface ColumnIndexes {
  title: number;
  artist: number;
  bpm: number;
}

/** Keeps letters only, so that "Artist Name(s)" and "artist_names" are the same header. */
function normalizeHeader(header: string): string {
  return normalizeText(header).replace(/[^a-z]/g, '');
}

// Each list is in order of preference. Headers that can mean something else come last: "Track" can
// hold a track number, "Name" a playlist's name, and "Tempo" a duration or a word such as "fast".
const TITLE_HEADERS = [
  ['Track Name', 'Track Title', 'Song Name', 'Song Title', 'Title', 'Song'],
  ['Titel', 'Titelname', 'Songtitel', 'Tracktitel', 'Lied'],
  ['Título', 'Canción', 'Nombre de la canción', 'Nombre de la pista', 'Título de la pista'],
  ['Titre', 'Nom du titre', 'Nom du morceau', 'Titre du morceau', 'Morceau', 'Chanson'],
  ['Name', 'Nombre', 'Nom', 'Track', 'Pista', 'Piste'],
].flatMap((headers) => headers.map(normalizeHeader));

const ARTIST_HEADERS = [
  ['Artist Name(s)', 'Artist Name', 'Track Artist', 'Artist', 'Artists', 'Performer'],
  ['Interpret', 'Interpret:in', 'Künstler', 'Künstler:in', 'Künstlername', 'Künstlername(n)'],
  ['Artista', 'Artistas', 'Intérprete', 'Nombre del artista', 'Nombre(s) del artista'],
  ['Artiste', 'Artistes', "Nom de l'artiste", "Nom(s) de l'artiste"],
].flatMap((headers) => headers.map(normalizeHeader));

const BPM_HEADERS = [
  ['BPM', 'Beats Per Minute', 'Track BPM', 'Song BPM', 'Tempo (BPM)'],
  ['Schläge pro Minute', 'Pulsaciones por minuto', 'PPM', 'Battements par minute'],
  ['Tempo'],
].flatMap((headers) => headers.map(normalizeHeader));

/** Returns null unless `cells` is a header row that names a title, an artist and a BPM column. */
export function findColumnIndexes(cells: readonly string[]): ColumnIndexes | null {
  const headers = cells.map(normalizeHeader);
  const [title, artist, bpm] = [TITLE_HEADERS, ARTIST_HEADERS, BPM_HEADERS].map((knownHeaders) =>
    knownHeaders.map((header) => headers.indexOf(header)).find((index) => index >= 0),
  );
  if (title === undefined || artist === undefined || bpm === undefined) return null;
  return { title, artist, bpm };
}
