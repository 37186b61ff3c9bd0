import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRunSavable, type Run } from '../../domain/run';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { ConfirmDialog } from '../base/ConfirmDialog';
import { layout } from '../base/layout';

interface SaveOrDiscardProps {
  run: Run;
  onSave: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function SaveOrDiscard({ run, onSave, onDiscard }: SaveOrDiscardProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isRunSavable(run)) {
    return (
      <>
        <AppText variant="caption" color="secondaryText" isCentered>
          {t('run.tooShort')}
        </AppText>
        <Button label={t('common.discard')} variant="secondary" onPress={() => void onDiscard()} />
      </>
    );
  }
  return (
    <View style={layout.buttonRow}>
      <Button
        label={t('common.discard')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
        style={layout.grow}
      />
      <Button label={t('common.save')} onPress={() => void onSave()} style={layout.grow} />
      {isConfirming && (
        <ConfirmDialog
          title={t('run.discardTitle')}
          message={t('run.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={() => void onDiscard()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
