import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/generated';
import { LANGUAGE_OPTIONS } from '@/locales';

export function useDisplayLanguage(): Language {
  const { i18n } = useTranslation();
  return LANGUAGE_OPTIONS.find(({ value }) => value === i18n.language)?.value ?? 'en';
}
