import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called after either choice. The dialog is visible for as long as it is mounted. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { scrim } = usePalette();
  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={onClose}>
      <ScrollView style={{ backgroundColor: scrim }} contentContainerStyle={styles.backdrop}>
        <Card>
          <AppText role="heading" variant="section" isCentered>
            {title}
          </AppText>
          <AppText isCentered style={styles.message}>
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant="destructivePrimary"
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
          <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 24, paddingVertical: 60 },
  message: { marginBottom: 8 },
});
