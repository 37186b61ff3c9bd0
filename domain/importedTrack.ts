import { z } from 'zod';
import type { AudioFileInfo } from './files';

const ID_PREFIX = 'imported:';
const AUDIO_EXTENSION_PATTERN = /\.(mp3|m4a|flac|wav)$/i;
/** iTunes and Audible use these extensions only for copy-protected audio. */
const PROTECTED_EXTENSION_PATTERN = /\.(m4p|aax?)$/i;

export const importedTrackSchema = z.object({
  id: z.string().startsWith(ID_PREFIX),
  title: z.string(),
  artist: z.string(),
  durationS: z.number().positive(),
  /** The name in the FileStore. The URI is not stored because iOS changes it on app updates. */
  fileName: z.string().min(1),
});

export type ImportedTrack = z.infer<typeof importedTrackSchema>;

export type ImportFailureReason = 'empty' | 'unsupported' | 'protected' | 'corrupt' | 'notStored';

export function isImportedTrackId(trackId: string): boolean {
  return trackId.startsWith(ID_PREFIX);
}

/** Returns the reason to reject a file without reading it, or null if there is none. */
export function checkAudioFileName(name: string): ImportFailureReason | null {
  if (PROTECTED_EXTENSION_PATTERN.test(name)) return 'protected';
  return AUDIO_EXTENSION_PATTERN.test(name) ? null : 'unsupported';
}

/** Reads "Title", "Artist - Title", and either after a track number such as "07 - ". */
function parseFileName(name: string): { title: string; artist: string } {
  const baseName = name.replace(AUDIO_EXTENSION_PATTERN, '').replace(/^\d{1,2}( - |\. )/, '');
  const [firstPart, ...otherParts] = baseName.split(' - ').map((part) => part.trim());
  return otherParts.length === 0
    ? { title: firstPart || name, artist: '' }
    : { title: otherParts.join(' - '), artist: firstPart };
}

/** The id derives from the content, so importing a file twice gives one track. */
export function createImportedTrack(name: string, info: AudioFileInfo): ImportedTrack {
  const parsedName = parseFileName(name);
  return {
    id: `${ID_PREFIX}${info.contentHash}`,
    title: info.title?.trim() || parsedName.title,
    artist: info.artist?.trim() || parsedName.artist,
    durationS: info.durationS,
    fileName: `${info.contentHash}${name.slice(name.lastIndexOf('.')).toLowerCase()}`,
  };
}
