import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext';
import { AppText } from './AppText';
import { layout } from './layout';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function ToggleRow({ label, hint, isOn, onChange }: ToggleRowProps): ReactElement {
  const { primary, onPrimary, outline } = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <AppText variant="strong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: isOn ? primary : outline }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: onPrimary }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 32 + THUMB_TRAVEL, padding: 3, borderRadius: 16 },
  thumb: { width: 26, height: 26, borderRadius: 13 },
});
