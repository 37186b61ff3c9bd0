import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '../components/base/IconButton';
import { layout, SCREEN_PADDING } from '../components/base/layout';
import { Screen, ScrollContent } from '../components/base/Screen';
import type { ScreenProps } from '../components/navigation/screenParams';
import { NowPlayingRow } from '../components/workout/NowPlayingRow';
import {
  AveragePaceReadout,
  CadenceReadout,
  CurrentPaceReadout,
  DistanceReadout,
  ElapsedTimeReadout,
} from '../components/workout/Readouts';
import { SourceBadge } from '../components/workout/SourceBadge';
import { TargetCard } from '../components/workout/TargetCard';
import { UnlockSlider } from '../components/workout/UnlockSlider';
import { WorkoutBanner } from '../components/workout/WorkoutBanner';
import { WorkoutControls } from '../components/workout/WorkoutControls';

/** Keeps Android's back button from closing the app during a run. */
function blockBackButton(): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => subscription.remove();
}

export function ActiveWorkoutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ActiveWorkout'>['navigation']>();
  const [isLocked, setIsLocked] = useState(false);
  useFocusEffect(blockBackButton);

  const footer = isLocked ? (
    <UnlockSlider onUnlock={() => setIsLocked(false)} />
  ) : (
    <WorkoutControls />
  );

  return (
    <Screen kind="full" footer={footer}>
      <View style={[layout.fill, isLocked && styles.locked]}>
        <View style={styles.header}>
          <SourceBadge />
          <ElapsedTimeReadout />
          <View style={styles.headerButtons}>
            <IconButton
              icon="options"
              label={t('workout.sound')}
              isDisabled={isLocked}
              onPress={() => navigation.navigate('WorkoutSound')}
            />
            <IconButton
              icon="lock-open"
              label={t('workout.lock')}
              isDisabled={isLocked}
              onPress={() => setIsLocked(true)}
            />
          </View>
        </View>
        <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <WorkoutBanner />
          <View style={styles.readouts}>
            <CurrentPaceReadout />
            <View style={styles.statistics}>
              <DistanceReadout />
              <AveragePaceReadout />
              <CadenceReadout />
            </View>
          </View>
          <TargetCard isLocked={isLocked} />
          <NowPlayingRow onEditBpm={(track) => navigation.navigate('SongBpmEditor', { track })} />
        </ScrollContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'box-only' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SCREEN_PADDING,
    paddingRight: 8,
  },
  headerButtons: { flexDirection: 'row' },
  content: { gap: 6, paddingBottom: 6 },
  readouts: { flexGrow: 1, justifyContent: 'space-evenly', gap: 4 },
  statistics: { flexDirection: 'row' },
});
