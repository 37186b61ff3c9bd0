import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette, type ColorRole } from '../../context/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: null, border: 'outline', content: 'text' },
  destructive: { fill: null, border: 'errorText', content: 'errorText' },
  destructivePrimary: { fill: 'error', border: 'error', content: 'onError' },
} satisfies Record<string, { fill: ColorRole | null; border: ColorRole; content: ColorRole }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, border, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { borderColor: palette[border] },
        fill && { backgroundColor: palette[fill] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color={content}
        isCentered
        maxFontSizeMultiplier={1.4}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 15,
    borderRadius: 15,
    borderWidth: 1,
  },
  compact: { paddingVertical: 6, paddingHorizontal: 12 },
});
