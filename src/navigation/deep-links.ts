import { getStateFromPath } from '@react-navigation/native';

import { deferNavigation } from '@/lib/deferred-navigation';
import { useSessionStore } from '@/stores/session-store';

import { signedOutScreens } from './routes/account-screens';

/** Resolves a deep link for the current session. A link that requires sign-in is deferred until then. */
export const resolveDeepLink: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const route = state?.routes.at(-1);
  if (!state || !route) return undefined;

  const isSignedIn = useSessionStore.getState().token !== null;
  const requiresSignIn = !(route.name in signedOutScreens);

  if (requiresSignIn) {
    if (isSignedIn) return state;
    deferNavigation(state);
    return undefined;
  }
  if (!isSignedIn) {
    return { routes: route.name === 'SignIn' ? [route] : [{ name: 'SignIn' }, route] };
  }
  if (route.name === 'SetPassword') {
    return { routes: [{ name: 'Tabs' }, { name: 'AlreadySignedIn', params: route.params }] };
  }
  return undefined;
};
