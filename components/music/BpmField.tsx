import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoredSetting } from '../../context/useStore';
import { calculateInitialRate, calculatePlaybackRate } from '../../domain/playbackRate';
import {
  MAX_SONG_BPM,
  MIN_SONG_BPM,
  parseSongBpm,
  suggestOctaveBpm,
  type SongBpm,
} from '../../domain/songBpm';
import { formatBpm, formatDecimal, formatRate } from '../../utils/formatting';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { FONT_FAMILIES } from '../base/fonts';
import { layout } from '../base/layout';
import { TextField } from '../base/TextField';

interface BpmFieldProps {
  text: string;
  /** The stored entry, for as long as `text` still holds its value. */
  storedEntry: SongBpm | undefined;
  hasError: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** A song's BPM, with the rate that it gives and a better octave if there is one. */
export function BpmField({
  text,
  storedEntry,
  hasError,
  onChangeText,
  onSubmit,
}: BpmFieldProps): ReactElement {
  const { t } = useTranslation();
  const [targetBpm] = useStoredSetting('targetBpm');
  const bpm = parseSongBpm(text);
  const origin = storedEntry?.origin ?? 'manual';
  const suggestedBpm =
    bpm !== null && origin === 'manual' ? suggestOctaveBpm(bpm, targetBpm) : null;
  return (
    <View style={styles.container}>
      <View style={layout.row}>
        <AppText variant="strong" style={layout.fill}>
          {t('editor.field')}
        </AppText>
        {storedEntry && (
          <AppText variant="caption" color="secondaryText">
            {t(`songBpm.origin.${origin}`)}
          </AppText>
        )}
      </View>
      <TextField
        label={t('editor.field')}
        value={text}
        placeholder={`${MIN_SONG_BPM}–${MAX_SONG_BPM}`}
        hasError={hasError}
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      <AppText
        variant="caption"
        color={hasError ? 'errorText' : 'secondaryText'}
        style={styles.message}
      >
        {hasError && t('editor.invalid')}
        {bpm !== null &&
          t('editor.rate', {
            rate: formatRate(calculateInitialRate({ bpm, origin }, targetBpm), t),
            target: targetBpm,
          })}
      </AppText>
      {bpm !== null && suggestedBpm !== null && (
        <Button
          label={t(suggestedBpm > bpm ? 'editor.suggestDouble' : 'editor.suggestHalf', {
            bpm: formatBpm(suggestedBpm, t),
            rate: formatRate(calculatePlaybackRate({ targetBpm, songBpm: suggestedBpm }), t),
          })}
          variant="secondary"
          icon="footsteps"
          isCompact
          onPress={() => onChangeText(formatDecimal(suggestedBpm, t))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for the suggestion is reserved, so the tap pad below does not move between taps.
  container: { gap: 6, minHeight: 156 },
  input: { fontFamily: FONT_FAMILIES.bold, fontSize: 24 },
  message: { minHeight: 18 },
});
