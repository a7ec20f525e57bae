import type { Language } from '@/api/generated';

import { en } from './en';
import { es } from './es';
import { frCA } from './fr-CA';

/** The annotation makes a key that is missing in French or Spanish a type error. */
export const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  'fr-CA': { translation: frCA },
  es: { translation: es },
};

/** Each language is named in that language. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'fr-CA', label: 'Français (Canada)' },
  { value: 'es', label: 'Español' },
];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
