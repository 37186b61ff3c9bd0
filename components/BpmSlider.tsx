import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useStoredSetting } from '../context/useStore';
import { clampTargetBpm, MAX_TARGET_BPM, MIN_TARGET_BPM } from '../domain/settings';
import { formatBpm } from '../utils/formatting';
import { AppText } from './base/AppText';
import { IconButton } from './base/IconButton';
import { layout } from './base/layout';
import { MainReadout } from './base/MainReadout';
import { RangeSlider } from './base/RangeSlider';

const PULSE_SCALE = 1.06;

interface BpmSliderProps {
  isDisabled?: boolean;
  /** A control at the end of the slider's row. */
  sliderAccessory?: ReactNode;
}

/** The target BPM: its readout, its step buttons and its slider. */
export function BpmSlider({ isDisabled = false, sliderAccessory }: BpmSliderProps): ReactElement {
  const { t } = useTranslation();
  const [targetBpm, setTargetBpm] = useStoredSetting('targetBpm');
  const scale = useSharedValue(1);
  const readoutStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      withSequence(withTiming(PULSE_SCALE, { duration: 60 }), withTiming(1, { duration: 160 })),
    );
  }, [scale, targetBpm]);

  return (
    <View>
      <View style={styles.readoutRow}>
        <IconButton
          icon="remove"
          label={t('target.decrease')}
          hasOutline
          isDisabled={isDisabled || targetBpm === MIN_TARGET_BPM}
          onPress={() => setTargetBpm(clampTargetBpm(targetBpm - 1))}
        />
        <View
          accessible
          aria-label={`${t('target.title')}: ${formatBpm(targetBpm, t)}`}
          style={layout.fill}
        >
          <Animated.View style={readoutStyle}>
            <MainReadout text={String(targetBpm)} />
          </Animated.View>
          <AppText variant="label" color="secondaryText" isCentered maxFontSizeMultiplier={1.4}>
            {t('target.slider')}
          </AppText>
        </View>
        <IconButton
          icon="add"
          label={t('target.increase')}
          hasOutline
          isDisabled={isDisabled || targetBpm === MAX_TARGET_BPM}
          onPress={() => setTargetBpm(clampTargetBpm(targetBpm + 1))}
        />
      </View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <RangeSlider
            label={t('target.slider')}
            value={targetBpm}
            valueText={formatBpm(targetBpm, t)}
            minimum={MIN_TARGET_BPM}
            maximum={MAX_TARGET_BPM}
            step={1}
            isDisabled={isDisabled}
            onChange={setTargetBpm}
          />
        </View>
        {sliderAccessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readoutRow: { flexDirection: 'row', alignItems: 'center' },
});
