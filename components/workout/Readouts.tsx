// Each readout selects its value at display precision, so it renders only when its text changes.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWorkoutSelection } from '../../context/useStore';
import { getCadenceStatus } from '../../domain/cadence';
import {
  formatCadence,
  formatDistanceKm,
  formatDuration,
  formatPace,
} from '../../utils/formatting';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { layout } from '../base/layout';
import { MainReadout } from '../base/MainReadout';
import { Statistic } from '../base/Statistic';
import { useScreenHeightClass } from '../base/useScreenHeightClass';

const CADENCE_ICONS = { on: 'checkmark-circle', under: 'arrow-down', over: 'arrow-up' } as const;

const roundValue = (value: number | null): number | null => value && Math.round(value);

export function ElapsedTimeReadout(): ReactElement {
  const { t } = useTranslation();
  const text = formatDuration(useWorkoutSelection(({ elapsedS }) => Math.floor(elapsedS)) ?? 0);
  return (
    <AppText
      variant="statistic"
      style={styles.elapsedTime}
      aria-label={`${t('workout.elapsedTime')}: ${text}`}
    >
      {text}
    </AppText>
  );
}

export function CurrentPaceReadout(): ReactElement {
  const { t } = useTranslation();
  const isShort = useScreenHeightClass() === 'short';
  const isPaused = useWorkoutSelection(({ state }) => state === 'paused');
  const text = formatPace(useWorkoutSelection((workout) => roundValue(workout.currentPaceSPerKm)));
  return (
    <View accessible aria-label={`${t('workout.currentPace')}: ${text} ${t('units.minPerKm')}`}>
      <MainReadout text={text} />
      <AppText
        variant={isShort ? 'label' : 'unit'}
        color={isPaused ? 'errorText' : 'secondaryText'}
        isCentered
      >
        {isPaused ? t('workout.paused') : t('units.minPerKm')}
      </AppText>
    </View>
  );
}

export function DistanceReadout(): ReactElement {
  const { t } = useTranslation();
  const distanceM = useWorkoutSelection((workout) => Math.floor(workout.distanceM / 10) * 10);
  return (
    <Statistic
      label={t('run.distance')}
      value={formatDistanceKm(distanceM ?? 0, t)}
      unit={t('units.km')}
      style={styles.distance}
    />
  );
}

export function AveragePaceReadout(): ReactElement {
  const { t } = useTranslation();
  const paceSPerKm = useWorkoutSelection(({ avgPaceSPerKm }) => roundValue(avgPaceSPerKm));
  return (
    <Statistic label={t('workout.avgPace')} value={formatPace(paceSPerKm)} style={layout.fill} />
  );
}

export function CadenceReadout(): ReactElement {
  const { t } = useTranslation();
  const roundedSpm = useWorkoutSelection(({ cadenceSpm }) => roundValue(cadenceSpm));
  const status = useWorkoutSelection(({ cadenceSpm, targetBpm }) =>
    cadenceSpm === null ? null : getCadenceStatus(cadenceSpm, targetBpm),
  );
  return (
    <View style={layout.fill}>
      <Statistic label={t('workout.stepsPerMinute')} value={formatCadence(roundedSpm)} />
      <View style={styles.cadenceStatus}>
        {status && (
          <>
            <Icon
              name={CADENCE_ICONS[status]}
              size={18}
              color={status === 'on' ? 'success' : 'errorText'}
            />
            <AppText variant="label" maxFontSizeMultiplier={1.2}>
              {t(`workout.cadenceStatus.${status}`)}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  elapsedTime: { marginLeft: 6 },
  distance: { flex: 1.15 },
  cadenceStatus: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 20,
  },
});
