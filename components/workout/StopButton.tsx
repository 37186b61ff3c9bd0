import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext';
import { ControlButton } from './ControlButton';

const LONG_PRESS_MS = 1000;

/** The fill reports progress, so it runs even when the system reduces motion. */
const FILL_TIMING = {
  duration: LONG_PRESS_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

export function StopButton({ onStop }: { onStop: () => void }): ReactElement {
  const { t } = useTranslation();
  const { error } = usePalette();
  const [isPressed, setIsPressed] = useState(false);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ height: `${progress.get() * 100}%` }));

  // Pressable's own long press is cancelled by 10 points of movement, which a running hand exceeds.
  useEffect(() => {
    if (!isPressed) return;
    progress.set(withTiming(1, FILL_TIMING));
    const timer = setTimeout(onStop, LONG_PRESS_MS);
    return () => {
      clearTimeout(timer);
      progress.set(withTiming(0));
    };
  }, [isPressed, onStop, progress]);

  return (
    <ControlButton
      icon="stop"
      label={t('workout.holdToStop')}
      accessibilityActions={[{ name: 'activate', label: t('workout.stop') }]}
      onAccessibilityAction={onStop}
      onAccessibilityTap={onStop}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      background={<Animated.View style={[styles.fill, { backgroundColor: error }, fillStyle]} />}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
