import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { CONTROL_HEIGHT } from './ControlButton';

const THUMB_SIZE = 62;
/** Further than a pocket or a raindrop drags, and within reach on the narrowest phone. */
const UNLOCK_DISTANCE = 160;

/** Releases the touch lock with a slide, because a pocket can produce a long press. */
export function UnlockSlider({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  const { primary, surface, outline } = usePalette();
  const [maxOffset, setMaxOffset] = useState(UNLOCK_DISTANCE);
  const offset = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const slide = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, 0, maxOffset)))
    .onEnd(({ translationX }) => {
      if (translationX >= UNLOCK_DISTANCE) onUnlock();
      else offset.set(withTiming(0));
    });

  return (
    <View
      accessible
      role="button"
      aria-label={t('workout.unlock')}
      accessibilityActions={[{ name: 'activate', label: t('workout.unlock') }]}
      onAccessibilityTap={onUnlock}
      onAccessibilityAction={onUnlock}
      onLayout={({ nativeEvent }) => setMaxOffset(nativeEvent.layout.width - CONTROL_HEIGHT)}
      style={[styles.track, { backgroundColor: surface, borderColor: outline }]}
    >
      <AppText variant="strong" isCentered maxFontSizeMultiplier={1.4} style={styles.label}>
        {t('workout.unlock')}
      </AppText>
      <GestureDetector gesture={slide}>
        <Animated.View style={[styles.thumb, { backgroundColor: primary }, thumbStyle]}>
          <Icon name="lock-closed" color="onPrimary" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: CONTROL_HEIGHT,
    justifyContent: 'center',
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1,
  },
  label: { marginLeft: CONTROL_HEIGHT, marginRight: 20 },
  thumb: {
    position: 'absolute',
    left: 4,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: THUMB_SIZE / 2,
  },
});
