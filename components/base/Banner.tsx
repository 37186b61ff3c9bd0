import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';

export interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  action?: BannerAction;
}

/** States a problem that lasts, with the action that solves it. */
export function Banner({ message, action }: BannerProps): ReactElement {
  const { surface, outline } = usePalette();
  return (
    <View
      aria-live="polite"
      style={[layout.row, styles.banner, { backgroundColor: surface, borderColor: outline }]}
    >
      {!action && <Icon name="alert-circle" color="errorText" />}
      <AppText variant="caption" maxFontSizeMultiplier={1.4} style={layout.fill}>
        {message}
      </AppText>
      {action && <Button {...action} isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 8, paddingLeft: 12, borderRadius: 15, borderWidth: 1 },
  action: { maxWidth: '46%', paddingHorizontal: 8, borderRadius: 10 },
});
