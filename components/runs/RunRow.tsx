import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import type { Run } from '../../domain/run';
import { formatRunDate } from '../../utils/dateFormatting';
import { formatDistanceKm, formatPace } from '../../utils/formatting';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { ListRow } from '../base/ListRow';

const DELETE_SWIPE_DISTANCE = 110;

function DeleteBackground(): ReactElement {
  const { t } = useTranslation();
  const { error } = usePalette();
  return (
    <View aria-hidden style={[styles.deleteBackground, { backgroundColor: error }]}>
      <Icon name="trash" color="onError" />
      <AppText variant="label" color="onError">
        {t('common.delete')}
      </AppText>
    </View>
  );
}

interface RunRowProps {
  run: Run;
  onOpen: (runId: string) => void;
}

export const RunRow = memo(function RunRow({ run, onOpen }: RunRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { history } = useServices();
  const isSwiping = useRef(false);
  const deleteRun = (): void => void history.deleteRun(run);
  return (
    <Swipeable
      rightThreshold={DELETE_SWIPE_DISTANCE}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={deleteRun}
    >
      <ListRow
        title={t('units.kmValue', { value: formatDistanceKm(run.distanceM, t) })}
        subtitle={formatRunDate(run.startedAt, i18n.language)}
        trailing={
          <AppText variant="figure">
            {formatPace(run.avgPaceSPerKm)} {t('units.perKm')}
          </AppText>
        }
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={deleteRun}
        onPress={() => {
          if (!isSwiping.current) onOpen(run.id);
        }}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  deleteBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    padding: 16,
    borderRadius: 10,
  },
});
