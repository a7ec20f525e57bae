import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

const STALE_TIME_MS = 10_000;

/** Nothing is retried, and no mutation is paused, without the user seeing it. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, staleTime: STALE_TIME_MS },
    mutations: { retry: false, networkMode: 'always' },
  },
});

/** invalidateQueries keeps a query's first fetch running, although its response may predate the change. */
async function invalidateResource(resource: string): Promise<void> {
  const queryKey = [resource];
  await queryClient.cancelQueries({ queryKey, type: 'active', predicate: ({ state }) => !state.data });
  await queryClient.invalidateQueries({ queryKey });
}

/** Marks every query whose key starts with one of `resources` as stale, and refetches those in use. */
export function invalidateResources(...resources: string[]): void {
  for (const resource of resources) {
    void invalidateResource(resource);
  }
}

// The API may be on a private network, so NetInfo's request to a public host is disabled.
NetInfo.configure({ reachabilityShouldRun: () => false });
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (appState) => setFocused(appState === 'active'));
  return () => subscription.remove();
});
