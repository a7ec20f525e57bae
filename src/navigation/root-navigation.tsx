import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useMemo } from 'react';

import { PALETTES } from '@/constants/palettes';
import { useActiveColorScheme } from '@/hooks/use-palette';
import { applyDeferredNavigation, navigationRef } from '@/lib/deferred-navigation';

import { resolveDeepLink } from './deep-links';
import { RootStack } from './root-stack';

const Navigation = createStaticNavigation(RootStack);

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.background } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.background } },
};

export function RootNavigation({ onReady }: { onReady: () => void }) {
  const linking = useMemo(
    () => ({
      prefixes: [Linking.createURL('/')],
      config: { initialRouteName: 'Tabs' },
      getStateFromPath: resolveDeepLink,
    }),
    [],
  );
  return (
    <Navigation
      ref={navigationRef}
      theme={NAVIGATION_THEMES[useActiveColorScheme()]}
      linking={linking}
      onReady={onReady}
      onStateChange={applyDeferredNavigation}
    />
  );
}
