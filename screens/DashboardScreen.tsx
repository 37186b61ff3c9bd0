import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/base/Button';
import { FeatureCard } from '../components/base/Card';
import { layout } from '../components/base/layout';
import { Screen, ScrollContent } from '../components/base/Screen';
import { BpmSlider } from '../components/BpmSlider';
import { QueueCard } from '../components/music/QueueCard';
import type { ScreenProps } from '../components/navigation/screenParams';
import { PermissionBanner } from '../components/PermissionBanner';
import { RecentCadence } from '../components/RecentCadence';
import { MetronomeToggle } from '../components/settings/MetronomeSettings';
import { VoiceIntervalSelector } from '../components/settings/VoiceSettings';
import { Wordmark } from '../components/Wordmark';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/useStore';
import { canStartWithMusic } from '../domain/queue';

function StartButtons(): ReactElement {
  const { t } = useTranslation();
  const { permissions, storage, workoutController } = useServices();
  const queue = useStore(storage.queue);
  const { music } = useStore(permissions);
  const startWithQueue = (): void => workoutController.beginWorkout(queue);
  if (canStartWithMusic(music, queue)) {
    return <Button label={t('dashboard.start')} icon="play" onPress={startWithQueue} />;
  }
  return (
    <>
      <PermissionBanner name="music" />
      <View style={layout.buttonRow}>
        <Button
          label={t('dashboard.start')}
          isCompact
          isDisabled
          onPress={startWithQueue}
          style={layout.fill}
        />
        <Button
          label={t('dashboard.startMetronomeOnly')}
          isCompact
          onPress={() => workoutController.beginWorkout(null)}
          style={styles.metronomeOnly}
        />
      </View>
    </>
  );
}

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>): ReactElement {
  return (
    <Screen kind="tab" footer={<StartButtons />}>
      <ScrollContent>
        <Wordmark />
        <FeatureCard style={styles.target}>
          <BpmSlider />
          <RecentCadence />
        </FeatureCard>
        <QueueCard onChooseMusic={() => navigation.navigate('MusicPicker')} />
        <MetronomeToggle />
        <VoiceIntervalSelector />
        <PermissionBanner name="location" />
        <PermissionBanner name="motion" />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, justifyContent: 'center', gap: 0, padding: 14 },
  metronomeOnly: { flex: 1.5 },
});
