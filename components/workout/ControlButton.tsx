import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { AppText } from '../base/AppText';
import { Icon, type IconName } from '../base/Icon';
import { Touchable } from '../base/Touchable';

export const CONTROL_HEIGHT = 72;

interface ControlButtonProps extends Omit<ComponentProps<typeof Touchable>, 'children' | 'style'> {
  icon: IconName;
  label: string;
  isInverted?: boolean;
  /** Drawn behind the icon and the label. */
  background?: ReactNode;
}

export function ControlButton({
  icon,
  label,
  isInverted = false,
  background,
  ...props
}: ControlButtonProps): ReactElement {
  const { primary, surface, outline } = usePalette();
  const contentColor = isInverted ? 'onPrimary' : 'text';
  const colors = {
    backgroundColor: isInverted ? primary : surface,
    borderColor: isInverted ? primary : outline,
  };
  return (
    <Touchable aria-label={label} style={[styles.button, colors]} {...props}>
      {background}
      <Icon name={icon} size={28} color={contentColor} />
      <AppText variant="badge" color={contentColor} isCentered maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    minHeight: CONTROL_HEIGHT,
    paddingTop: 12,
    paddingBottom: 4,
    paddingHorizontal: 2,
    borderRadius: 15,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
