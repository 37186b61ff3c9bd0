import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredSetting } from '../../context/useStore';
import { APPEARANCES, LANGUAGES } from '../../domain/settings';
import { LANGUAGE_NAMES } from '../../utils/localization';
import { Section } from '../base/Section';
import { SegmentedControl } from '../base/SegmentedControl';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;

export function GeneralSettings(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useStoredSetting('language');
  const [appearance, setAppearance] = useStoredSetting('appearance');
  return (
    <Section title={t('settings.general')}>
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        getOptionLabel={(option) =>
          option === 'system' ? t('settings.system') : LANGUAGE_NAMES[option]
        }
        onChange={setLanguage}
      />
      <SegmentedControl
        label={t('settings.appearance')}
        options={APPEARANCES}
        value={appearance}
        getOptionLabel={(option) => t(`settings.${option}`)}
        onChange={setAppearance}
      />
    </Section>
  );
}
