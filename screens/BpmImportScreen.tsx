import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/base/AppText';
import { Banner } from '../components/base/Banner';
import { Button } from '../components/base/Button';
import { Card } from '../components/base/Card';
import { EmptyState } from '../components/base/EmptyState';
import { layout } from '../components/base/layout';
import { ProgressBar } from '../components/base/ProgressBar';
import { Screen, ScrollContent } from '../components/base/Screen';
import { ToggleRow } from '../components/base/ToggleRow';
import { BpmListReviewList } from '../components/music/BpmListReviewList';
import type { ScreenProps } from '../components/navigation/screenParams';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/useStore';
import type { BpmListReview } from '../domain/bpmListReview';

function ReviewActions({
  review,
  onSaved,
}: {
  review: BpmListReview;
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { bpmListImport } = useServices();
  const [shouldReplace, setShouldReplace] = useState(false);
  const count = review.matched.length + (shouldReplace ? review.conflicting.length : 0);

  function saveMatches(): void {
    void bpmListImport.saveMatches(shouldReplace);
    onSaved();
  }

  return (
    <>
      {review.conflicting.length > 0 && (
        <ToggleRow
          label={t('bpmImport.replaceEntered')}
          isOn={shouldReplace}
          onChange={setShouldReplace}
        />
      )}
      <View style={layout.buttonRow}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={bpmListImport.cancelImport}
          style={layout.grow}
        />
        <Button
          label={t('bpmImport.save', { count })}
          isDisabled={count === 0}
          onPress={saveMatches}
          style={layout.grow}
        />
      </View>
    </>
  );
}

export function BpmImportScreen({ navigation }: ScreenProps<'BpmImport'>): ReactElement {
  const { t } = useTranslation();
  const { bpmListImport } = useServices();
  const state = useStore(bpmListImport.state);

  useEffect(() => bpmListImport.cancelImport, [bpmListImport]);

  if (state.step === 'review') {
    const actions = (
      <ReviewActions review={state.review} onSaved={() => navigation.replace('SongBpmList')} />
    );
    return (
      <Screen kind="pushed" title={t('bpmImport.title')} footer={actions}>
        <BpmListReviewList fileName={state.fileName} review={state.review} />
      </Screen>
    );
  }

  const chooseButton = (
    <Button
      label={t('bpmImport.choose')}
      isDisabled={state.step === 'reading'}
      onPress={() => void bpmListImport.chooseList()}
    />
  );
  return (
    <Screen kind="pushed" title={t('bpmImport.title')} footer={chooseButton}>
      <ScrollContent>
        {state.step === 'failed' && (
          <Banner message={t(`bpmImport.error.${state.error}`, { fileName: state.fileName })} />
        )}
        {state.step === 'reading' && (
          <Card>
            <AppText variant="strong">{t('bpmImport.reading')}</AppText>
            <ProgressBar label={t('bpmImport.reading')} progress={state.progress} />
          </Card>
        )}
        <EmptyState icon="document-text" title={t('bpmImport.intro')} hint={t('bpmImport.help')} />
      </ScrollContent>
    </Screen>
  );
}
