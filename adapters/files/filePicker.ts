import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '../../domain/files';

/** MP3, M4A, FLAC and WAV, with the aliases that document providers report for them. */
const AUDIO_MIME_TYPES = [
  'audio/mpeg',
  'audio/mp3',
  'audio/mp4',
  'audio/m4a',
  'audio/x-m4a',
  'audio/flac',
  'audio/x-flac',
  'audio/wav',
  'audio/x-wav',
  'audio/vnd.wave',
];

/**
 * Android reports a CSV file as text/csv, text/comma-separated-values or an Excel type, depending on
 * its origin, and a downloaded TSV file often as application/octet-stream.
 */
const TEXT_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

async function pickFiles(mimeTypes: string[], multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple,
    // Android would copy on the main thread and reject the whole selection for one unreadable file.
    // iOS needs the copy, because the system can delete the one that its picker makes at any time.
    copyToCacheDirectory: Platform.OS === 'ios',
    base64: false,
  });
  return (assets ?? []).map(({ name, uri, size }) => ({ name, uri, sizeBytes: size ?? 0 }));
}

export function createFilePicker(): FilePicker {
  return {
    pickAudioFiles: () => pickFiles(AUDIO_MIME_TYPES, true),
    async pickTextFile() {
      const files = await pickFiles(TEXT_MIME_TYPES, false);
      return files.at(0) ?? null;
    },
  };
}
