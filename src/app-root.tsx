import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/query-client';
import { useAppStartup } from '@/hooks/use-app-startup';
import { useActiveColorScheme } from '@/hooks/use-palette';
import { RootNavigation } from '@/navigation/root-navigation';
import { PaletteScope } from '@/providers/palette-scope';
import { ServicesContext } from '@/providers/services-context';
import { CrashScreen } from '@/screens/crash/crash-screen';
import type { Services } from '@/services/services';
import { usePreferencesStore } from '@/stores/preferences-store';

void SplashScreen.preventAutoHideAsync();

function StartupGate({ apiUrl }: { apiUrl: string }) {
  return useAppStartup(apiUrl) ? <RootNavigation onReady={SplashScreen.hide} /> : null;
}

export function AppRoot({ apiUrl, services }: { apiUrl: string; services: Services }) {
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const isDark = useActiveColorScheme() === 'dark';

  // Applies the setting to native views, such as the keyboard and dialogs.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <PaletteScope className="flex-1 bg-background">
                <StatusBar style={isDark ? 'light' : 'dark'} />
                <ErrorBoundary FallbackComponent={CrashScreen} onError={() => SplashScreen.hide()}>
                  <StartupGate apiUrl={apiUrl} />
                </ErrorBoundary>
              </PaletteScope>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
