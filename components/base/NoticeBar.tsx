import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { darkPalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useStoreSelection } from '../../context/useStore';
import type { Notice } from '../../services/notices';
import { formatNotice } from '../../utils/noticeText';
import { AppText } from './AppText';
import { Button } from './Button';
import { FeatureCard } from './Card';
import { IconButton } from './IconButton';
import { SCREEN_PADDING } from './layout';

const AUTO_DISMISS_TIMEOUT_MS = 8000;

/** A notice about the runner's data stays until it is dismissed. */
function isPersistent(notice: Notice): boolean {
  if (notice.type === 'filesImported') return notice.failures.length > 0;
  return notice.type === 'storageError' || notice.type === 'eraseFailed';
}

/** Shows the newest notice. */
export function NoticeBar(): ReactElement | null {
  const { t } = useTranslation();
  const { notices } = useServices();
  const notice = useStoreSelection(notices, (list) => list.at(-1));

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(formatNotice(notice, t));
    if (isPersistent(notice)) return;
    const timer = setTimeout(() => notices.dismissNotice(notice), AUTO_DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [notice, notices, t]);

  if (!notice) return null;
  return (
    <FeatureCard role="alert" style={styles.bar}>
      <ScrollView style={styles.message}>
        <AppText variant="label">{formatNotice(notice, t)}</AppText>
      </ScrollView>
      {notice.type === 'runDeleted' && (
        <Button
          label={t('common.undo')}
          isCompact
          onPress={() => {
            notices.dismissNotice(notice);
            notice.undo();
          }}
        />
      )}
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        onPress={() => notices.dismissNotice(notice)}
      />
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginHorizontal: SCREEN_PADDING,
    marginVertical: 4,
    padding: 6,
    paddingLeft: 16,
    borderRadius: 15,
    borderColor: darkPalette.outline,
  },
  message: { maxHeight: 150, marginVertical: 6 },
});
