import { normalizeText } from '../text';

// The patterns apply to normalized text, which is lower case and has single spaces.

/** "(feat. B)", "[with B]", or "feat. B" up to the next suffix. Captures the artists. */
const FEATURED_CREDIT =
  / [([](?:feat|ft|featuring|with)\.? ([^()[\]]+)[)\]]| (?:feat\.?|ft\.|featuring) (.+?)(?= [([-]|$)/;
/** One suffix of a title: text in brackets, or text after " - ". */
const TITLE_SUFFIX = / [([][^()[\]]*[)\]]| - .+?(?= [([-]|$)/g;
/** A suffix that holds nothing but "Remastered", "2011 Remaster" or a similar note. */
const REMASTER_NOTE = /^\W*(\d{4} )?(digital(ly)? )?re-?master(ed)?( version| \d{4})*\W*$/;
const ARTIST_SEPARATOR = /[,;&/+|]| \(?(?:and|x|with|vs|feat|ft|featuring)\.? /;
const LEADING_ARTICLE = /^ ?the(?: |$)/;
const ASCII_PUNCTUATION_AND_SPACES = /[ -/:-@[-`{-~]+/g;

/** Lookup keys of one song, from the most to the least specific. */
export interface SongKeys {
  /** The title and artist as written, after normalizeText. */
  exact: string;
  /** The base title and every credited artist, in any order and with any separator. */
  allArtists: string;
  /** The base title and the first artist. Equals `allArtists` when there is only one. */
  leadArtist: string;
}

/** Keeps a name that is all punctuation, such as "!!!", so that it stays distinct. */
function removePunctuation(text: string): string {
  return text.replace(ASCII_PUNCTUATION_AND_SPACES, '') || text.trim();
}

function splitArtists(credit: string): string[] {
  return credit
    .split(ARTIST_SEPARATOR)
    .map((name) => removePunctuation(name.replace(LEADING_ARTICLE, '')))
    .filter((name) => name !== '');
}

/** Removes what does not change the tempo. Suffixes such as "Live" and "Remix" stay. */
function getBaseTitle(title: string): string {
  const baseTitle = title
    .replace(FEATURED_CREDIT, '')
    .replace(TITLE_SUFFIX, (suffix) => (REMASTER_NOTE.test(suffix) ? '' : suffix));
  return removePunctuation(baseTitle.replace(/&/g, 'and'));
}

export function createSongKeys(song: { title: string; artist: string }): SongKeys {
  const title = normalizeText(song.title);
  const artist = normalizeText(song.artist);
  const baseTitle = getBaseTitle(title);
  const artists = splitArtists(artist);
  const leadArtist = artists[0] ?? '';
  const featuredCredit = FEATURED_CREDIT.exec(title);
  if (featuredCredit) artists.push(...splitArtists(featuredCredit[1] ?? featuredCredit[2]));
  return {
    exact: `${title}\n${artist}`,
    allArtists: `${baseTitle}\n${[...new Set(artists)].sort().join('\n')}`,
    leadArtist: `${baseTitle}\n${leadArtist}`,
  };
}
