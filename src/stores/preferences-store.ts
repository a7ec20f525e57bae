import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '@/api/generated';
import type { ColorScheme } from '@/constants/palettes';
import { i18n } from '@/lib/i18n';

import { createPersistOptions } from './device-storage';

export type AppearanceSetting = ColorScheme | 'system';

interface Preferences {
  appearance: AppearanceSetting;
  /** The last user's language. Null selects the device's. */
  language: Language | null;
}

/** Settings of the device, which also apply before sign-in. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system', language: null }), createPersistOptions('preferences')),
);

usePreferencesStore.subscribe(({ language }) => {
  if (language && language !== i18n.language) void i18n.changeLanguage(language);
});
