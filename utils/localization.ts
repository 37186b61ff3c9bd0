// Hermes has no Intl.PluralRules, which i18next needs to choose plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { LANGUAGES, type Language, type Settings } from '../domain/settings';
import de from '../locales/de/translation.json';
import en from '../locales/en/translation.json';
import es from '../locales/es/translation.json';
import fr from '../locales/fr/translation.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const DEFAULT_LANGUAGE = 'en';

/** Each language is named in itself, so that a runner can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
};

export function createLocalization(): i18n {
  const localization = createInstance();
  void localization.init({
    resources: {
      en: { translation: en },
      de: { translation: de },
      es: { translation: es },
      fr: { translation: fr },
    },
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return localization;
}

/** Prefers one of `phoneTags`, whose region selects the date format and the voice's accent. */
export function selectLanguageTag(language: Settings['language'], phoneTags: string[]): string {
  const acceptedLanguages: readonly string[] = language === 'system' ? LANGUAGES : [language];
  const phoneTag = phoneTags.find((tag) => acceptedLanguages.includes(tag.split('-')[0]));
  return phoneTag ?? (language === 'system' ? DEFAULT_LANGUAGE : language);
}
