import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/base/AppText';
import { Button } from '../components/base/Button';
import { Card } from '../components/base/Card';
import { Icon } from '../components/base/Icon';
import { layout } from '../components/base/layout';
import { Screen, ScrollContent } from '../components/base/Screen';
import { PermissionBanner } from '../components/PermissionBanner';
import { Wordmark } from '../components/Wordmark';
import { useServices } from '../context/ServicesContext';
import { useStoreSelection } from '../context/useStore';
import { PERMISSION_NAMES, type PermissionName } from '../services/permissionService';

const PERMISSION_ICONS = {
  music: 'musical-notes',
  location: 'navigate',
  motion: 'footsteps',
} as const;

function PermissionCard({ name }: { name: PermissionName }): ReactElement {
  const { t } = useTranslation();
  const { library, permissions } = useServices();
  const status = useStoreSelection(permissions, (state) => state[name]);
  const isDeviceMusic = name === 'music' && library.catalogKind === 'device';
  return (
    <View style={styles.permission}>
      <Card style={styles.card}>
        <Icon name={PERMISSION_ICONS[name]} size={28} />
        <View style={layout.fill}>
          <AppText variant="heading">{t(`onboarding.${name}.title`)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t(isDeviceMusic ? 'onboarding.deviceMusicReason' : `onboarding.${name}.reason`)}
          </AppText>
        </View>
        {status === 'granted' && (
          <Icon name="checkmark-circle" color="success" label={t('onboarding.allowed')} />
        )}
      </Card>
      {status !== 'undetermined' && <PermissionBanner name={name} />}
    </View>
  );
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { permissions, updateSettings } = useServices();
  const [step, setStep] = useState<'explaining' | 'requesting' | 'answered'>('explaining');
  const completeOnboarding = (): void => updateSettings({ onboardingCompleted: true });

  async function requestPermissions(): Promise<void> {
    setStep('requesting');
    for (const name of PERMISSION_NAMES) await permissions.requestPermission(name);
    setStep('answered');
    if (PERMISSION_NAMES.every((name) => permissions.get()[name] === 'granted')) {
      completeOnboarding();
    }
  }

  const footer =
    step === 'answered' ? (
      <Button label={t('onboarding.finish')} onPress={completeOnboarding} />
    ) : (
      <Button
        label={t('onboarding.continue')}
        isDisabled={step === 'requesting'}
        onPress={() => void requestPermissions()}
      />
    );

  return (
    <Screen kind="full" footer={footer}>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Wordmark />
          <AppText isCentered>{t('onboarding.tagline')}</AppText>
        </View>
        {PERMISSION_NAMES.map((name) => (
          <PermissionCard key={name} name={name} />
        ))}
        <AppText variant="caption" color="secondaryText" isCentered>
          {t('onboarding.privacy')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  introduction: { gap: 6, marginBottom: 8 },
  permission: { gap: 6 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 16 },
});
