import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useServices } from '@/providers/services-context';
import { useCurrentUser } from '@/stores/session-store';

const INSTALLATION_ID_KEY = 'partrun:installation-id';

async function getInstallationId(): Promise<string> {
  const installationId = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

/** Registers once per session. As a query, a failed registration is repeated on resume and on reconnect. */
export function usePushRegistration(): void {
  const { push } = useServices();
  useQuery({
    queryKey: ['push-registration'],
    queryFn: async () => {
      const token = await getInstallationId();
      await push.register(token);
      return token;
    },
    enabled: useCurrentUser().notifyPush,
    staleTime: Infinity,
  });
}
