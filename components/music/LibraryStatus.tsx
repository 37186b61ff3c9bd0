import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useStore, useStoreSelection } from '../../context/useStore';
import { AppText } from '../base/AppText';
import { Banner } from '../base/Banner';
import { Button } from '../base/Button';
import { layout } from '../base/layout';
import { ProgressBar } from '../base/ProgressBar';
import { PermissionBanner } from '../PermissionBanner';
import { AnalysisStatus } from './AnalysisStatus';

/** What limits the library, and the work in progress on it. */
export function LibraryStatus(): ReactElement {
  const { t } = useTranslation();
  const { fileImport, library, permissions, workoutController } = useServices();
  const isGranted = useStoreSelection(permissions, ({ music }) => music === 'granted');
  const hasFailed = useStoreSelection(library.contents, ({ status }) => status === 'failed');
  const importProgress = useStore(fileImport.progress);
  return (
    <View style={layout.column}>
      <PermissionBanner name="music" />
      {!isGranted && (
        <Button
          label={t('dashboard.startMetronomeOnly')}
          variant="secondary"
          isCompact
          onPress={() => workoutController.beginWorkout(null)}
        />
      )}
      {hasFailed && (
        <Banner
          message={t('picker.loadFailed')}
          action={{ label: t('common.tryAgain'), onPress: () => void library.refreshContents() }}
        />
      )}
      {importProgress !== null && (
        <>
          <AppText variant="label">{t('picker.importing')}</AppText>
          <ProgressBar label={t('picker.importing')} progress={importProgress} />
        </>
      )}
      <AnalysisStatus />
    </View>
  );
}
