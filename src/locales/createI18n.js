// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { LOCALES } from '../api/generated/limits';
import { resources } from './resources';

export function getDeviceLocale() {
  return getLocales().find(({ languageCode }) => LOCALES.includes(languageCode))?.languageCode ?? 'en';
}

export function createI18n(locale) {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    resources,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
