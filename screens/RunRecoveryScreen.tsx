import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/base/AppText';
import { Button } from '../components/base/Button';
import { Screen, ScrollContent } from '../components/base/Screen';
import { RunReport } from '../components/runs/RunReport';
import { SaveOrDiscard } from '../components/runs/SaveOrDiscard';
import { useServices } from '../context/ServicesContext';
import { useStoreSelection } from '../context/useStore';
import { restoreWorkout } from '../domain/workout/checkpoint';
import { summarizeWorkout } from '../domain/workout/summarizeWorkout';

export function RunRecoveryScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { recovery } = useServices();
  const checkpoint = useStoreSelection(recovery.checkpoints, (list) => list.at(0));
  if (!checkpoint) return null;

  const { run } = summarizeWorkout(restoreWorkout(checkpoint, 0));
  const footer = (
    <>
      <Button label={t('workout.resume')} icon="play" onPress={recovery.resumeRun} />
      <SaveOrDiscard run={run} onSave={recovery.saveRun} onDiscard={recovery.discardRun} />
    </>
  );
  return (
    <Screen kind="full" title={t('recovery.title')} footer={footer}>
      <ScrollContent>
        <AppText isCentered>{t('recovery.message')}</AppText>
        <RunReport run={run} detail={null} />
      </ScrollContent>
    </Screen>
  );
}
