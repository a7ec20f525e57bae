import { useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/palettes';
import { usePreferencesStore } from '@/stores/preferences-store';

export function useActiveColorScheme(): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  return appearance === 'system' ? systemScheme : appearance;
}

/** Color values for props that take no class name. */
export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}
