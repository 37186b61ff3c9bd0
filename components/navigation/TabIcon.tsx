import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { Icon, type IconName } from '../base/Icon';

export function TabIcon({ name, isFocused }: { name: IconName; isFocused: boolean }): ReactElement {
  const { text } = usePalette();
  return (
    <View style={styles.container}>
      <Icon name={name} />
      <View style={[styles.underline, isFocused && { backgroundColor: text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 5 },
  underline: { width: 32, height: 2, borderRadius: 1 },
});
