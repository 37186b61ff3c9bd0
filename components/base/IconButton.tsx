import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { Icon, type IconName } from './Icon';
import { MIN_TARGET_SIZE } from './layout';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  hasOutline?: boolean;
  isDisabled?: boolean;
  /** When given, the button is a switch, and it is inverted while on. */
  isOn?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  hasOutline = false,
  isDisabled = false,
  isOn,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        hasOutline && { borderWidth: 1, borderColor: palette.outline },
        isOn && { backgroundColor: palette.primary },
      ]}
    >
      <Icon name={icon} color={isOn ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: MIN_TARGET_SIZE / 2 },
});
