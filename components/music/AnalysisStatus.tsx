import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useStore, useStoredSetting } from '../../context/useStore';
import { AppText } from '../base/AppText';
import { IconButton } from '../base/IconButton';
import { layout } from '../base/layout';
import { ProgressBar } from '../base/ProgressBar';

export function AnalysisStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { track, trackProgress, remainingCount } = useStore(useServices().analysis.status);
  const [analysisOn, setAnalysisOn] = useStoredSetting('analysisOn');
  if (remainingCount === 0) return null;
  return (
    <View style={layout.row}>
      <View style={styles.status}>
        <AppText variant="label">
          {t(track ? 'analysis.running' : 'analysis.stopped', { count: remainingCount })}
        </AppText>
        {track && <ProgressBar label={track.title} progress={trackProgress} />}
      </View>
      <IconButton
        icon={analysisOn ? 'stop' : 'play'}
        label={t(analysisOn ? 'analysis.stop' : 'analysis.resume')}
        hasOutline
        onPress={() => setAnalysisOn(!analysisOn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, gap: 6 },
});
