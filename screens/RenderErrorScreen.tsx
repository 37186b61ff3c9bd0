import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/base/Button';
import { EmptyState } from '../components/base/EmptyState';
import { layout } from '../components/base/layout';
import { ScrollContent } from '../components/base/Screen';
import { usePalette } from '../context/PaletteContext';
import { useServices } from '../context/ServicesContext';
import { useStoreSelection } from '../context/useStore';

/** Replaces the navigator after a rendering error, so it must not depend on the navigator. */
export function RenderErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { background } = usePalette();
  const { workoutController } = useServices();
  const hasWorkout = useStoreSelection(workoutController.workout, (workout) => workout !== null);

  function stopAndSaveRun(): void {
    workoutController.endWorkout();
    void workoutController.saveRun();
    onRetry();
  }

  return (
    <SafeAreaView style={[layout.fill, { backgroundColor: background }]}>
      <ScrollContent>
        <EmptyState
          icon="construct"
          title={t('renderError.title')}
          hint={t(hasWorkout ? 'renderError.runMessage' : 'renderError.message')}
        />
        <Button label={t('common.tryAgain')} onPress={onRetry} />
        {hasWorkout && (
          <Button
            label={t('renderError.stopAndSave')}
            variant="secondary"
            onPress={stopAndSaveRun}
          />
        )}
      </ScrollContent>
    </SafeAreaView>
  );
}
