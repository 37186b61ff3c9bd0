import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/base/AppText';
import { LoadingState } from '../components/base/EmptyState';
import { IconButton } from '../components/base/IconButton';
import { Screen, ScrollContent } from '../components/base/Screen';
import type { ScreenProps } from '../components/navigation/screenParams';
import { RunReport } from '../components/runs/RunReport';
import { useServices } from '../context/ServicesContext';
import { useStore, useStoreSelection } from '../context/useStore';

export function RunDetailScreen({
  navigation,
  route,
}: ScreenProps<'RunDetail'>): ReactElement | null {
  const { runId } = route.params;
  const { t } = useTranslation();
  const { history, storage } = useServices();
  const run = useStoreSelection(storage.runs, (runs) => runs.get(runId));
  const detailStore = storage.getRunDetailStore(runId);
  const detail = useStore(detailStore);
  const isDetailLoaded = useStore(detailStore.isLoaded);

  useEffect(() => void detailStore.load(), [detailStore]);

  if (!run) return null;
  const deleteButton = (
    <IconButton
      icon="trash-outline"
      label={t('common.delete')}
      onPress={() => {
        navigation.goBack();
        void history.deleteRun(run);
      }}
    />
  );
  return (
    <Screen kind="pushed" title={t('run.detailTitle')} headerAction={deleteButton}>
      <ScrollContent>
        <RunReport run={run} detail={detail} />
        {!isDetailLoaded && <LoadingState />}
        {isDetailLoaded && !detail && (
          <AppText variant="caption" color="secondaryText" isCentered>
            {t('run.noDetail')}
          </AppText>
        )}
      </ScrollContent>
    </Screen>
  );
}
