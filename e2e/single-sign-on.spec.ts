import { expect, type Page } from '@playwright/test';

import { signOut, TECHNICIAN } from './support/accounts';
import { API_URL } from './support/addresses';
import { test } from './support/installation';

const EXCHANGE_URL = `${API_URL}/auth/sso`;

const REFUSALS = [
  { cause: 'cancelling', providerButton: 'Cancel', message: 'Single sign-on was cancelled.' },
  { cause: 'an unknown email', providerButton: 'Uma Novak', message: 'no Partrun account for that email' },
  { cause: 'an unverified email', providerButton: 'Victor Lane', message: 'email isn’t verified' },
  { cause: 'an inactive unit', providerButton: 'Walt Greer', message: 'Your business unit is inactive' },
];

async function openProviderPage(page: Page) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Use single sign-on' }).click();
  return popupPromise;
}

async function completeSingleSignOn(page: Page, providerButton: string) {
  const providerPage = await openProviderPage(page);
  await providerPage.getByRole('button', { name: providerButton }).click();
}

test.beforeEach(({ page }) => page.goto('/'));

test('single sign-on signs in an existing user', async ({ page }) => {
  await completeSingleSignOn(page, TECHNICIAN);

  await expect(page.getByText('Hello, Dana')).toBeVisible();
});

for (const { cause, providerButton, message } of REFUSALS) {
  test(`single sign-on explains ${cause}`, async ({ page }) => {
    await completeSingleSignOn(page, providerButton);

    await expect(page.getByRole('alert')).toContainText(message);
  });
}

test('closing the browser cancels single sign-on', async ({ page }) => {
  const providerPage = await openProviderPage(page);

  await providerPage.close();

  await expect(page.getByRole('alert')).toContainText('Single sign-on was cancelled.');
});

test('single sign-on refuses a replayed code', async ({ page }) => {
  const exchangePromise = page.waitForRequest(EXCHANGE_URL);
  await completeSingleSignOn(page, TECHNICIAN);
  const usedCodeBody = (await exchangePromise).postData();
  await signOut(page);

  await page.route(EXCHANGE_URL, (route) => route.continue({ postData: usedCodeBody }));
  await completeSingleSignOn(page, TECHNICIAN);

  await expect(page.getByRole('alert')).toContainText('expired or was already used');
});
