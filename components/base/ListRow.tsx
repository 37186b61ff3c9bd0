import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function useRowStyle(): StyleProp<ViewStyle> {
  const { surface, border } = usePalette();
  return [styles.row, { backgroundColor: surface, borderColor: border }];
}

export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const rowStyle = useRowStyle();
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <View style={layout.fill}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={20} color="secondaryText" />)}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={rowStyle} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderRadius: 10,
    borderWidth: 1,
  },
});
