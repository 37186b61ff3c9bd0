import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useStore, useStoredSetting } from '../context/useStore';
import { calculateRecentAverageCadence, isTargetAboveGuideline } from '../domain/cadence';
import { formatCadence } from '../utils/formatting';
import { AppText } from './base/AppText';
import { Icon } from './base/Icon';
import { layout } from './base/layout';

/** Shows the runner's own cadence, and marks a target that is far above it. */
export function RecentCadence(): ReactElement | null {
  const { t } = useTranslation();
  const runs = useStore(useServices().storage.runs);
  const [targetBpm] = useStoredSetting('targetBpm');
  const cadenceSpm = useMemo(() => calculateRecentAverageCadence([...runs.values()]), [runs]);
  if (cadenceSpm === null) return null;

  const isAboveGuideline = isTargetAboveGuideline(targetBpm, cadenceSpm);
  return (
    <View style={styles.row}>
      <Icon name={isAboveGuideline ? 'warning' : 'footsteps'} size={16} />
      <AppText variant={isAboveGuideline ? 'label' : 'caption'} style={layout.shrink}>
        {t(isAboveGuideline ? 'target.aboveGuideline' : 'target.recentCadence', {
          cadence: formatCadence(cadenceSpm),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines are reserved, so the slider does not move when the text changes during a drag.
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
