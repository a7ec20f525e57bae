import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/api/generated';
import { resources } from '@/locales';

const LANGUAGE_BY_CODE: Record<string, Language> = { en: 'en', fr: 'fr-CA', es: 'es' };

function getDeviceLanguage(): Language {
  const languages = getLocales().map(({ languageCode }) => LANGUAGE_BY_CODE[languageCode ?? '']);
  return languages.find(Boolean) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
});
