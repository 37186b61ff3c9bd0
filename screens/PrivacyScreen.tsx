import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/base/AppText';
import { Card } from '../components/base/Card';
import { Screen, ScrollContent } from '../components/base/Screen';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="pushed" title={t('about.privacyTitle')}>
      <ScrollContent>
        <Card>
          <AppText variant="heading">{t('onboarding.privacy')}</AppText>
          <AppText>{t('about.privacy')}</AppText>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
