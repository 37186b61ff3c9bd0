import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/base/Icon';
import { Screen, ScrollContent } from '../components/base/Screen';
import { RunReport } from '../components/runs/RunReport';
import { SaveOrDiscard } from '../components/runs/SaveOrDiscard';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/useStore';
import { isRunSavable } from '../domain/run';
import { summarizeWorkout } from '../domain/workout/summarizeWorkout';

export function RunSummaryScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { workoutController } = useServices();
  const workout = useStore(workoutController.workout);
  const summary = useMemo(() => workout && summarizeWorkout(workout), [workout]);
  if (!summary) return null;

  const { run, detail } = summary;
  const { saveRun, discardRun } = workoutController;
  return (
    <Screen
      kind="full"
      title={t('run.summaryTitle')}
      footer={<SaveOrDiscard run={run} onSave={saveRun} onDiscard={discardRun} />}
    >
      <ScrollContent>
        {isRunSavable(run) && (
          <View style={styles.completion}>
            <Icon name="checkmark-circle" size={80} color="success" />
          </View>
        )}
        <RunReport run={run} detail={isRunSavable(run) ? detail : null} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  completion: { alignItems: 'center' },
});
