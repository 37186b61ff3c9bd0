import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps } from 'react-native';
import { EmptyState } from '../base/EmptyState';
import { layout } from '../base/layout';
import { KEYBOARD_SCROLL_PROPS } from '../base/Screen';

/** Each keystroke replaces the mounted rows, so few are kept beyond the screen. */
const MOUNTED_SCREEN_COUNT = 5;

export function SearchResults<Item>(props: FlatListProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      {...KEYBOARD_SCROLL_PROPS}
      keyboardDismissMode="on-drag"
      windowSize={MOUNTED_SCREEN_COUNT}
      contentContainerStyle={layout.list}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('picker.noResults')} hint={t('picker.noResultsHint')} />
      }
      {...props}
    />
  );
}
