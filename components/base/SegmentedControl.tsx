import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { AppText } from './AppText';
import { layout } from './layout';
import { Touchable } from './Touchable';

const MAX_ROW_LENGTH = 4;

interface SegmentedControlProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  isLabelHidden = false,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { primary, outline } = usePalette();
  return (
    <View style={layout.column}>
      {!isLabelHidden && <AppText variant="strong">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[
              styles.segment,
              options.length > MAX_ROW_LENGTH && styles.gridSegment,
              option === value
                ? { backgroundColor: primary, borderColor: primary }
                : { borderColor: outline },
            ]}
          >
            <AppText variant="choice" color={option === value ? 'onPrimary' : 'text'} isCentered>
              {getOptionLabel(option)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gridSegment: { minWidth: '30%' },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: {
    flexGrow: 1,
    paddingVertical: 10,
    paddingHorizontal: 6,
    borderRadius: 8,
    borderWidth: 1,
  },
});
