import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';

interface StatisticProps {
  label: string;
  value: string;
  unit?: string;
  style?: StyleProp<ViewStyle>;
}

export function Statistic({ label, value, unit, style }: StatisticProps): ReactElement {
  const unitSuffix = unit ? ` ${unit}` : '';
  return (
    <View accessible aria-label={`${label}: ${value}${unitSuffix}`} style={style}>
      <AppText variant="statistic" isCentered>
        {value}
        <AppText variant="caption" maxFontSizeMultiplier={1.2}>
          {unitSuffix}
        </AppText>
      </AppText>
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4} isCentered>
        {label}
      </AppText>
    </View>
  );
}
