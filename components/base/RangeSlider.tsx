import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext';
import { AppText } from './AppText';
import { layout, MIN_TARGET_SIZE } from './layout';

const DRAGGING_SCALE = 1.04;

interface RangeSliderProps {
  label: string;
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  /** An integer, so that no floating-point error from the native slider reaches `onChange`. */
  step: number;
  isDisabled?: boolean;
  onChange: (value: number) => void;
}

export function RangeSlider({
  label,
  value,
  valueText,
  minimum,
  maximum,
  step,
  isDisabled = false,
  onChange,
}: RangeSliderProps): ReactElement {
  const { primary, outline } = usePalette();
  // A value that is passed back during a drag arrives late and pulls the thumb from the finger.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(dragStartValue === null ? 1 : DRAGGING_SCALE) }],
  }));

  function changeValue(nextValue: number): void {
    if (!isDisabled) onChange(Math.min(maximum, Math.max(minimum, Math.round(nextValue))));
  }

  // The native slider does not pass VoiceOver's adjustments on, so its container handles them.
  return (
    <Animated.View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={isDisabled}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step)
      }
      style={scaleStyle}
    >
      <Slider
        aria-hidden
        importantForAccessibility="no-hide-descendants"
        disabled={isDisabled}
        value={dragStartValue ?? value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        minimumTrackTintColor={primary}
        maximumTrackTintColor={outline}
        thumbTintColor={primary}
        onSlidingStart={() => setDragStartValue(value)}
        onSlidingComplete={() => setDragStartValue(null)}
        onValueChange={changeValue}
        style={styles.slider}
      />
    </Animated.View>
  );
}

export function SliderRow(props: RangeSliderProps): ReactElement {
  return (
    <View>
      <View aria-hidden style={layout.row}>
        <AppText variant="strong" style={layout.fill}>
          {props.label}
        </AppText>
        <AppText variant="figure" color="secondaryText">
          {props.valueText}
        </AppText>
      </View>
      <RangeSlider {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE },
});
