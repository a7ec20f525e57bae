import {
  createNavigationContainerRef,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let deferredState: PartialState<NavigationState> | undefined;

/** Opens `state` once, after the sign-in or sign-out that registers its first route. */
export function deferNavigation(state: PartialState<NavigationState>): void {
  deferredState = state;
}

/** The container's `onStateChange`. It drops a deferred state with a screen that the user's role lacks. */
export function applyDeferredNavigation(currentState: NavigationState | undefined): void {
  const isRegistered = ({ name }: { name: string }) => currentState?.routeNames.includes(name);
  const state = deferredState;
  if (!state?.routes.some(isRegistered)) return;

  deferredState = undefined;
  if (state.routes.every(isRegistered)) navigationRef.resetRoot(state);
}
