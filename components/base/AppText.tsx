import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette, type ColorRole } from '../../context/PaletteContext';
import { FONT_FAMILIES } from './fonts';

/** Text of this size or more is already large, so the system font size scales it less. */
const LARGE_FONT_SIZE = 22;

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={textStyles[variant].fontSize >= LARGE_FONT_SIZE ? 1.2 : 2}
      style={[textStyles[variant], { color: palette[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const { regular, semiBold, bold, black } = FONT_FAMILIES;

const textStyles = StyleSheet.create({
  wordmark: { fontFamily: black, fontSize: 36, letterSpacing: -1 },
  title: { fontFamily: black, fontSize: 32, letterSpacing: -1 },
  section: { fontFamily: black, fontSize: 22 },
  readout: {
    fontFamily: bold,
    fontSize: 70,
    lineHeight: 76,
    letterSpacing: -2,
    fontVariant: ['tabular-nums'],
  },
  largeReadout: {
    fontFamily: bold,
    fontSize: 94,
    lineHeight: 102,
    letterSpacing: -3,
    fontVariant: ['tabular-nums'],
  },
  unit: { fontFamily: regular, fontSize: 24 },
  statistic: { fontFamily: bold, fontSize: 24, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: bold, fontSize: 18 },
  choice: { fontFamily: semiBold, fontSize: 18 },
  strong: { fontFamily: semiBold, fontSize: 16 },
  figure: { fontFamily: semiBold, fontSize: 16, fontVariant: ['tabular-nums'] },
  body: { fontFamily: regular, fontSize: 16 },
  label: { fontFamily: semiBold, fontSize: 14 },
  caption: { fontFamily: regular, fontSize: 14 },
  badge: { fontFamily: semiBold, fontSize: 12 },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
