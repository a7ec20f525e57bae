import { execFileSync } from 'node:child_process';

import { expect, type Page } from '@playwright/test';

import { signOut, submitCredentials } from './support/accounts';
import { API_URL } from './support/addresses';
import { approveAccessRequest } from './support/administration';
import { getDatabaseUrl, test } from './support/installation';
import { extractPasswordCode, waitForEmail } from './support/mailbox';

const ADMIN = { fullName: 'Alex Moss', email: 'alex.moss@example.com', password: 'harbor-admin-password' };
const REQUESTER = { fullName: 'Jo Park', email: 'jo.park@example.com', password: 'harbor-user-password' };

test.use({ isSeeded: false });

function runCreateAdmin() {
  const options = [
    `--email=${ADMIN.email}`,
    `--full-name=${ADMIN.fullName}`,
    '--employee-id=1',
    '--business-unit-name=Harbor Works',
    '--business-unit-code=HAR',
    '--country=US',
    '--currency=USD',
    '--time-zone=America/Chicago',
  ];
  const env = {
    ...process.env,
    PARTRUN_ADMIN_PASSWORD: ADMIN.password,
    PARTRUN_DATABASE_URL: getDatabaseUrl(),
    // The command validates the settings below, and does not use them.
    PARTRUN_REDIS_URL: 'redis://127.0.0.1',
    PARTRUN_SECRET_KEY: 'end-to-end-secret-key-of-32-characters',
    PARTRUN_PUBLIC_URL: API_URL,
    PARTRUN_DATA_DIRECTORY: '.data',
    PARTRUN_SMTP_HOST: '127.0.0.1',
    PARTRUN_EMAIL_FROM: 'partrun@example.com',
    PARTRUN_WORK_ORDER_SYSTEM: 'none',
  };
  execFileSync('poetry', ['-C', 'server', 'run', 'partrun', 'create-admin', ...options], { env });
}

async function addSiteAndStore(page: Page) {
  await page.getByRole('button', { name: 'Continue set-up' }).click();
  await page.getByRole('button', { name: 'Add a site' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Pier 4');
  await page.getByRole('textbox', { name: 'Delivery address' }).fill('4 Harbor Road');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Add store' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Pier Crib');
  await page.getByRole('radio', { name: /^Crib/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Pier Crib' })).toBeVisible();
}

async function requestAccess(page: Page) {
  await page.getByRole('button', { name: 'Request access' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill(REQUESTER.fullName);
  await page.getByRole('textbox', { name: 'Work email' }).fill(REQUESTER.email);
  await page.getByRole('button', { name: /^Business unit, / }).click();
  await page.getByRole('radio', { name: 'Harbor Works' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('I run the crib at Pier 4');
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('button', { name: 'Back to sign in' }).click();
}

async function setPassword(page: Page, code: string) {
  await page.getByRole('button', { name: 'Enter your code' }).click();
  await page.getByRole('textbox', { name: 'Work email' }).fill(REQUESTER.email);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill(REQUESTER.password);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
}

test('an empty database becomes a team whose new member signs in', async ({ page: adminPage, browser }) => {
  runCreateAdmin();
  await adminPage.goto('/');
  await submitCredentials(adminPage, ADMIN);
  await addSiteAndStore(adminPage);

  const requesterPage = await browser.newPage();
  await requesterPage.goto('/');
  await requestAccess(requesterPage);

  await adminPage.goto('/access-requests');
  await approveAccessRequest(adminPage, REQUESTER.fullName, '2041', /^Approver/);

  const invitation = await waitForEmail(REQUESTER.email, /invit/i);
  await setPassword(requesterPage, extractPasswordCode(invitation));
  await signOut(requesterPage);
  await submitCredentials(requesterPage, REQUESTER);

  await requesterPage.getByRole('tab', { name: 'Profile' }).click();
  await expect(requesterPage.getByText('Approver · ID 2041')).toBeVisible();
  await requesterPage.close();
});
