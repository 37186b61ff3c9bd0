import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout, MIN_TARGET_SIZE, SCREEN_PADDING } from './layout';
import { NoticeBar } from './NoticeBar';

/** Below this width, a title between two buttons needs a smaller size to stay on one line. */
const NARROW_SCREEN_WIDTH = 375;

interface ScreenLayoutProps {
  /** `tab` and `pushed` screens lie above the tab bar. `sheet` and `full` reach the bottom edge. */
  kind: 'tab' | 'pushed' | 'sheet' | 'full';
  title?: string;
  /** An IconButton at the end of the title row. */
  headerAction?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

function ScreenHeader({
  kind,
  title,
  headerAction,
}: Omit<ScreenLayoutProps, 'children'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const hasButtons = kind === 'pushed' || kind === 'sheet';
  return (
    <View style={styles.header}>
      {hasButtons && (
        <IconButton
          icon={kind === 'sheet' ? 'close' : 'arrow-back'}
          label={t(kind === 'sheet' ? 'common.close' : 'common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <AppText
        role="heading"
        variant={hasButtons && isNarrow ? 'section' : 'title'}
        isCentered
        style={layout.fill}
      >
        {title}
      </AppText>
      {hasButtons && <View style={styles.headerAction}>{headerAction}</View>}
    </View>
  );
}

export function Screen({
  kind,
  title,
  headerAction,
  footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const { border } = usePalette();
  const isFocused = useIsFocused();
  const hasTabBar = kind === 'tab' || kind === 'pushed';
  return (
    // iOS scroll views make room for the keyboard themselves.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={layout.fill}
    >
      <SafeAreaView edges={hasTabBar ? ['top', 'left', 'right'] : undefined} style={layout.fill}>
        {title !== undefined && (
          <ScreenHeader kind={kind} title={title} headerAction={headerAction} />
        )}
        <View style={layout.fill}>{children}</View>
        {isFocused && <NoticeBar />}
        {footer && <View style={[styles.footer, { borderColor: border }]}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** Props that keep a scroll view or a list usable while the keyboard is open. */
export const KEYBOARD_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
} as const;

export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      {...KEYBOARD_SCROLL_PROPS}
      contentContainerStyle={[layout.list, styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 72, padding: 8 },
  headerAction: { width: MIN_TARGET_SIZE },
  content: { gap: 15 },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
