import { expect, type Page, request } from '@playwright/test';

import { API_URL } from './addresses';
import accounts from '../../dev/accounts.json';

export const TECHNICIAN = 'Dana Ortiz';
export const APPROVER = 'Sam Keller';
export const ADMIN = 'Priya Nair';

export function getAccount(fullName: string) {
  return accounts.find((account) => account.fullName === fullName)!;
}

export async function submitCredentials(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await page.getByLabel('Work email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signIn(page: Page, fullName: string) {
  await page.goto('/');
  await submitCredentials(page, getAccount(fullName));
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

export async function createSession(fullName: string) {
  const anonymousApi = await request.newContext({ baseURL: API_URL, failOnStatusCode: true });
  return (await anonymousApi.post('/auth/login', { data: getAccount(fullName) })).json();
}

/** Returns an HTTP client that is signed in as the account, for arranging and checking server state. */
export async function createApiClient(fullName: string) {
  const { token } = await createSession(fullName);
  return request.newContext({
    baseURL: API_URL,
    failOnStatusCode: true,
    extraHTTPHeaders: { Authorization: `Bearer ${token}` },
  });
}
