import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useStoreSelection } from '../../context/useStore';
import { parseSongBpm, type SongBpm } from '../../domain/songBpm';
import type { TrackLabel } from '../../services/songBpmService';
import { formatDecimal } from '../../utils/formatting';

interface BpmDraft {
  entry: SongBpm | undefined;
  text: string;
  /** True while `text` differs from the stored value. */
  isEdited: boolean;
  hasError: boolean;
  setText: (text: string) => void;
  /** Returns false, and sets `hasError`, if `text` is not a valid BPM. */
  saveBpm: () => boolean;
  deleteBpm: () => void;
  /** True from a save or a delete on, even before the render that resets `isEdited`. */
  isCommitted: () => boolean;
}

/** Holds the text of a track's BPM between typing and saving. */
export function useBpmDraft(track: TrackLabel): BpmDraft {
  const { t } = useTranslation();
  const { songBpmService, storage } = useServices();
  const entry = useStoreSelection(storage.songBpms, (entries) => entries.get(track.id));
  const [draft, setDraft] = useState<{ trackId: string; text: string; hasError: boolean }>();
  const isCommitted = useRef(false);

  const storedText = entry ? formatDecimal(entry.bpm, t) : '';
  const { text, hasError } =
    draft?.trackId === track.id ? draft : { text: storedText, hasError: false };
  const isEdited = text !== storedText;

  function commitDraft(): void {
    isCommitted.current = true;
    setDraft(undefined);
  }

  return {
    entry,
    text,
    isEdited,
    hasError,
    setText(nextText) {
      isCommitted.current = false;
      setDraft({ trackId: track.id, text: nextText, hasError: false });
    },
    saveBpm() {
      const bpm = parseSongBpm(text);
      if (bpm === null) {
        setDraft({ trackId: track.id, text, hasError: true });
        AccessibilityInfo.announceForAccessibility(t('editor.invalid'));
        return false;
      }
      // An unedited value keeps its origin, and with it the automatic choice of octave.
      if (isEdited) void songBpmService.saveBpms('manual', [{ track, bpm }]);
      commitDraft();
      return true;
    },
    deleteBpm() {
      void songBpmService.deleteBpm(track.id);
      commitDraft();
    },
    isCommitted: () => isCommitted.current,
  };
}
