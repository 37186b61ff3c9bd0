import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { darkPalette, PaletteContext, usePalette } from '../../context/PaletteContext';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { surface, border } = usePalette();
  return (
    <View
      style={[styles.card, { backgroundColor: surface, borderColor: border }, style]}
      {...props}
    />
  );
}

/** A large card that is dark in both appearances. Its children use the dark palette. */
export function FeatureCard({ style, ...props }: ViewProps): ReactElement {
  const { featureCard } = usePalette();
  return (
    <PaletteContext value={darkPalette}>
      <Card style={[styles.feature, { backgroundColor: featureCard }, style]} {...props} />
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: 20,
    borderRadius: 15,
    borderWidth: 1,
    boxShadow: '0 2px 4px rgba(0,0,0,0.1)',
  },
  feature: { borderRadius: 20 },
});
