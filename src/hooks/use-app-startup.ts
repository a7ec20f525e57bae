import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { configureClient } from '@/api/client';
import { endSession, restoreSession } from '@/api/session';
import { useServices } from '@/providers/services-context';
import { usePreferencesStore } from '@/stores/preferences-store';

import Inter_400Regular from '../../assets/fonts/Inter_400Regular.ttf';
import Inter_600SemiBold from '../../assets/fonts/Inter_600SemiBold.ttf';
import Inter_700Bold from '../../assets/fonts/Inter_700Bold.ttf';

/** Loads fonts and stored state, without a request, and returns whether the first screen can render. */
export function useAppStartup(apiUrl: string): boolean {
  const { tokenStorage } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    configureClient(apiUrl, (error) => endSession(tokenStorage, error));
    Promise.resolve(usePreferencesStore.persist.rehydrate())
      .then(() => restoreSession(tokenStorage))
      .then(() => setIsRestored(true), showBoundary);
  }, [apiUrl, showBoundary, tokenStorage]);

  return isRestored && (areFontsLoaded || fontError !== null);
}
