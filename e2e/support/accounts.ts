import { expect, type Page, request } from '@playwright/test';

import type { SessionResponse } from '@/api/generated';

import { API_URL, APP_URL } from './addresses';
import { postJson } from './ordering';
import accounts from '../../dev/accounts.json';

interface Credentials {
  email: string;
  password: string;
}

export const TECHNICIAN = 'Dana Ortiz';
export const APPROVER = 'Sam Keller';
export const ADMIN = 'Priya Nair';

export function getAccount(fullName: string) {
  return accounts.find((account) => account.fullName === fullName)!;
}

export async function submitCredentials(page: Page, { email, password }: Credentials) {
  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Signs in through the form. */
export async function signInWithCredentials(page: Page, credentials: Credentials) {
  await page.goto('/');
  await submitCredentials(page, credentials);
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** Stores the session as the app does after sign-in, so that the next page load restores it. */
export async function storeSession(page: Page, { token, user }: SessionResponse) {
  const localStorage = [
    { name: 'partrun.token', value: token },
    { name: 'partrun:session', value: JSON.stringify({ state: { user }, version: 1 }) },
  ];
  await page.context().setStorageState({ cookies: [], origins: [{ origin: APP_URL, localStorage }] });
}

/** Starts the app at `path` with a stored session of the account. */
export async function signIn(page: Page, fullName: string, path = '/') {
  await storeSession(page, await createSession(fullName));
  await page.goto(path);
}

export async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

/** Returns an HTTP client that throws on an error status. Without `token`, it is signed out. */
export function createTokenClient(token?: string) {
  return request.newContext({
    baseURL: API_URL,
    failOnStatusCode: true,
    extraHTTPHeaders: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

export async function createSession(fullName: string) {
  return postJson(await createTokenClient(), '/auth/login', getAccount(fullName));
}

/** Returns an HTTP client that is signed in as the account, for arranging and checking server state. */
export async function createApiClient(fullName: string) {
  return createTokenClient((await createSession(fullName)).token);
}
