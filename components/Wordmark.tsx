import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import mark from '../assets/mark.png';
import { usePalette } from '../context/PaletteContext';
import { AppText } from './base/AppText';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <Image
        source={mark}
        tintColor={palette.text}
        resizeMode="contain"
        aria-hidden
        style={styles.mark}
      />
      <AppText role="heading" variant="wordmark">
        {t('appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingTop: 12,
  },
  mark: { width: 36, height: 36 },
});
