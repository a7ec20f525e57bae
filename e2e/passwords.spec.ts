import { expect, type Page } from '@playwright/test';

import { getAccount, signIn, signInWithCredentials, TECHNICIAN } from './support/accounts';
import { API_URL } from './support/addresses';
import { test } from './support/installation';
import { extractAppLink, extractPasswordCode, listEmails, waitForEmail } from './support/mailbox';
import { createInvitedTechnician, createTechnician } from './support/users';

const NEUTRAL_REPLY = 'If the account exists, an email was sent.';
const NEW_PASSWORD = 'replacement-password';

/** Submits Forgot password, and returns the response's status and body. */
async function requestResetCode(page: Page, email: string) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('textbox', { name: 'Work email' }).fill(email);
  const responsePromise = page.waitForResponse(`${API_URL}/auth/forgot`);
  await page.getByRole('button', { name: 'Send code' }).click();
  const response = await responsePromise;
  return { status: response.status(), body: await response.json() };
}

async function submitNewPassword(page: Page) {
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
}

async function expectPasswordToWork(page: Page, email: string, password: string) {
  await expect(await page.request.post(`${API_URL}/auth/login`, { data: { email, password } })).toBeOK();
}

test('acceptance 3: an unknown email gets the same neutral reply as a known one', async ({ page }) => {
  const unknownEmail = 'no.account@example.com';
  const knownEmail = getAccount(TECHNICIAN).email;

  const unknownResponse = await requestResetCode(page, unknownEmail);
  await expect(page.getByText(NEUTRAL_REPLY)).toBeVisible();
  const knownResponse = await requestResetCode(page, knownEmail);
  await expect(page.getByText(NEUTRAL_REPLY)).toBeVisible();

  expect(unknownResponse).toEqual(knownResponse);
  await waitForEmail(knownEmail, /Reset your/);
  expect(await listEmails(unknownEmail)).toEqual([]);
});

test('the code in a reset email sets a new password and signs in', async ({ page }) => {
  const { email } = await createTechnician();
  await requestResetCode(page, email);
  const resetEmail = await waitForEmail(email, /Reset your/);

  await page.getByRole('button', { name: 'Enter your code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(extractPasswordCode(resetEmail));
  await submitNewPassword(page);

  await expect(page.getByText('Hello, Robin')).toBeVisible();
  await expectPasswordToWork(page, email, NEW_PASSWORD);
});

test("an invitation link opened in another user's session continues after sign-out", async ({ page }) => {
  const { invitation } = await createInvitedTechnician();

  await signIn(page, TECHNICIAN, extractAppLink(invitation));
  await expect(page.getByText(`You're signed in as ${TECHNICIAN}`)).toBeVisible();
  await page.getByRole('button', { name: 'Sign out and continue' }).click();
  await submitNewPassword(page);

  await expect(page.getByText('Hello, Robin')).toBeVisible();
});

test('Profile changes the password', async ({ page }) => {
  const technician = await createTechnician();
  await signInWithCredentials(page, technician);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();

  await page.getByLabel('Current password').fill(technician.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await expectPasswordToWork(page, technician.email, NEW_PASSWORD);
});
