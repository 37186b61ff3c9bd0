import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import appConfig from '../app.json';
import { AppText } from '../components/base/AppText';
import { Button } from '../components/base/Button';
import { ConfirmDialog } from '../components/base/ConfirmDialog';
import { ListRow } from '../components/base/ListRow';
import { Screen, ScrollContent } from '../components/base/Screen';
import { Section } from '../components/base/Section';
import type { ScreenProps } from '../components/navigation/screenParams';
import { GeneralSettings } from '../components/settings/GeneralSettings';
import { MetronomeSettings } from '../components/settings/MetronomeSettings';
import { VoiceSettings } from '../components/settings/VoiceSettings';
import { useServices } from '../context/ServicesContext';
import { useStoredSetting, useStoreSelection } from '../context/useStore';

function EraseAllButton(): ReactElement {
  const { t } = useTranslation();
  const { lifecycle } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('settings.eraseAll')}
        icon="trash-outline"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.eraseTitle')}
          message={t('settings.eraseMessage')}
          confirmLabel={t('settings.erase')}
          onConfirm={() => void lifecycle.eraseAllData()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const songBpmCount = useStoreSelection(useServices().storage.songBpms, ({ size }) => size);
  const [pairedWatchId] = useStoredSetting('pairedWatchId');
  const [pairedWatchName] = useStoredSetting('pairedWatchName');
  return (
    <Screen kind="tab" title={t('tabs.settings')}>
      <ScrollContent>
        <VoiceSettings />
        <MetronomeSettings />
        <Section title={t('settings.watchAndSongs')}>
          <ListRow
            icon="watch"
            title={t('watch.title')}
            subtitle={pairedWatchName ?? t(pairedWatchId ? 'watch.unnamed' : 'watch.notPaired')}
            onPress={() => navigation.navigate('WatchPairing')}
          />
          <ListRow
            icon="musical-notes"
            title={t('bpmList.title')}
            subtitle={t('picker.songCount', { count: songBpmCount })}
            onPress={() => navigation.navigate('SongBpmList')}
          />
          <ListRow
            icon="document-text"
            title={t('bpmImport.title')}
            subtitle={t('bpmImport.rowHint')}
            onPress={() => navigation.navigate('BpmImport')}
          />
        </Section>
        <GeneralSettings />
        <Section title={t('about.title')}>
          <ListRow
            icon="shield-checkmark"
            title={t('about.privacyTitle')}
            subtitle={t('onboarding.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="code-slash"
            title={t('about.licencesTitle')}
            subtitle={t('about.licencesHint')}
            onPress={() => navigation.navigate('Licences')}
          />
          <AppText variant="caption" color="secondaryText" isCentered>
            {t('about.version', { version: appConfig.expo.version })}
          </AppText>
        </Section>
        <EraseAllButton />
      </ScrollContent>
    </Screen>
  );
}
