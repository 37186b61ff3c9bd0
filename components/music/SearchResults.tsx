import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps } from 'react-native';
import { EmptyState } from '../base/EmptyState';
import { layout } from '../base/layout';
import { KEYBOARD_SCROLL_PROPS } from '../base/Screen';

/** Each keystroke replaces the mounted rows, so few are kept beyond the screen. */
const MOUNTED_SCREEN_COUNT = 5;
const VISIBLE_ROW_COUNT = 7;

/** Each new `query` starts a new list, which renders one screen of rows first and at the top. */
export function SearchResults<Item>({
  query,
  ...props
}: FlatListProps<Item> & { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      key={query}
      {...KEYBOARD_SCROLL_PROPS}
      initialNumToRender={VISIBLE_ROW_COUNT}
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
