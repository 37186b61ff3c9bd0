import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint: string;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} size={60} />
      </View>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={palette.text} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 10, padding: 20 },
  icon: { opacity: 0.5 },
});
