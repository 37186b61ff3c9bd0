import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText } from '../components/base/AppText';
import { EmptyState, LoadingState } from '../components/base/EmptyState';
import { layout } from '../components/base/layout';
import { Screen } from '../components/base/Screen';
import type { ScreenProps } from '../components/navigation/screenParams';
import { RunRow } from '../components/runs/RunRow';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/useStore';
import { sortRunsNewestFirst } from '../domain/run';

export function RunHistoryScreen({ navigation }: ScreenProps<'RunHistory'>): ReactElement {
  const { t } = useTranslation();
  const { storage } = useServices();
  const runsById = useStore(storage.runs);
  const isLoaded = useStore(storage.runs.isLoaded);
  const runs = useMemo(() => sortRunsNewestFirst(runsById.values()), [runsById]);
  const openRun = useCallback(
    (runId: string) => navigation.navigate('RunDetail', { runId }),
    [navigation],
  );

  const emptyState = (
    <EmptyState icon="footsteps" title={t('history.empty')} hint={t('history.emptyHint')} />
  );
  const swipeHint = (
    <AppText variant="caption" color="secondaryText" isCentered>
      {t('history.swipeHint')}
    </AppText>
  );
  return (
    <Screen kind="tab" title={t('tabs.history')}>
      <FlatList
        data={runs}
        keyExtractor={(run) => run.id}
        renderItem={({ item }) => <RunRow run={item} onOpen={openRun} />}
        contentContainerStyle={layout.list}
        ListEmptyComponent={isLoaded ? emptyState : <LoadingState />}
        ListHeaderComponent={runs.length > 0 ? swipeHint : null}
      />
    </Screen>
  );
}
