import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

interface BadgeProps {
  icon: IconName;
  label: string;
  isWarning?: boolean;
}

export function Badge({ icon, label, isWarning = false }: BadgeProps): ReactElement {
  const palette = usePalette();
  const contentColor = isWarning ? 'onError' : 'onPrimary';
  return (
    <View
      aria-live="polite"
      style={[styles.badge, { backgroundColor: isWarning ? palette.error : palette.primary }]}
    >
      <Icon name={icon} size={14} color={contentColor} />
      <AppText
        variant="badge"
        color={contentColor}
        maxFontSizeMultiplier={1.4}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 4,
    paddingHorizontal: 10,
    minHeight: 28,
    borderRadius: 15,
  },
});
