import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { queryClient } from '@/api/query-client';
import { startSession } from '@/api/session';
import { AppRoot } from '@/app-root';
import { deviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';
import { dismissToast } from '@/stores/active-toast';
import { usePreferencesStore } from '@/stores/preferences-store';
import { useSessionStore } from '@/stores/session-store';

import { type InMemoryServer, startInMemoryServer } from '../../dev/in-memory-server';

configure({ asyncUtilTimeout: 20_000 });
// Cache expiry timers must not keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

/** The current test's server. */
export let server: InMemoryServer;
let storedToken: string | null;

const tokenStorage = {
  readToken: async () => storedToken,
  writeToken: async (token: string) => void (storedToken = token),
  deleteToken: async () => void (storedToken = null),
};

beforeEach(async () => {
  // Real timers and HTTP responses update the app at any time, which act() cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startInMemoryServer();
  storedToken = null;
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState({ appearance: 'system', language: 'en' });
  onlineManager.setOnline(true);
  dismissToast();
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
  server.stop();
});

/** Starts the app at the deep link `path`, with whatever the device has stored. */
export async function launchApp(path = '', services: Partial<Services> = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`partrun://${path}`);
  render(<AppRoot apiUrl={server.url} services={{ ...deviceServices, tokenStorage, ...services }} />);
  await screen.findAllByRole('heading');
}

/** Starts the app signed in as `server.state.profile`. */
export async function launchSignedInApp(path = 'home', services: Partial<Services> = {}) {
  await startSession(tokenStorage, { token: 'test-token', user: server.state.profile });
  await launchApp(path, services);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

export async function restartApp(path?: string) {
  await cleanupAsync();
  await launchApp(path);
}

export function setOnline(isOnline: boolean) {
  act(() => onlineManager.setOnline(isOnline));
}

/** Presses the last control with that role and name, which is the one in an open sheet. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
