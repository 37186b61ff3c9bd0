import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { FONT_FAMILIES } from './fonts';
import { Icon } from './Icon';

interface TextFieldProps extends TextInputProps {
  label: string;
  hasError?: boolean;
}

export function TextField({
  label,
  hasError = false,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const colors = {
    color: palette.text,
    backgroundColor: palette.surface,
    borderColor: hasError ? palette.errorText : palette.outline,
  };
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.secondaryText}
      style={[styles.input, colors, style]}
      {...props}
    />
  );
}

export function SearchField(props: Pick<TextInputProps, 'value' | 'onChangeText'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.search}>
      <TextField
        label={t('picker.search')}
        placeholder={t('picker.search')}
        role="searchbox"
        autoCapitalize="none"
        clearButtonMode="while-editing"
        enterKeyHint="search"
        style={styles.searchInput}
        {...props}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={20} color="secondaryText" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: 16,
    borderRadius: 10,
    borderWidth: 1,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 44 },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
});
