import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { configureClient } from '@/api/client';
import { endSession, restoreSession } from '@/api/session';
import { useServices } from '@/providers/services-context';
import { usePreferencesStore } from '@/stores/preferences-store';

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
