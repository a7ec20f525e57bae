import { type APIRequestContext, expect } from '@playwright/test';

import { ADMIN, createApiClient, getAccount, signIn, TECHNICIAN } from './support/accounts';
import {
  approveAccessRequest,
  createBusinessUnit,
  createPerson,
  createUniqueCode,
  inviteTechnician,
} from './support/administration';
import { test } from './support/installation';
import { waitForEmail } from './support/mailbox';
import { getJson } from './support/ordering';

let api: APIRequestContext;

async function requestAccess(person: { fullName: string; email: string }) {
  const { businessUnitId } = await getJson(api, '/me');
  await api.post('/access-requests', { data: { ...person, businessUnitId, reason: 'New electrician' } });
}

test.beforeAll(async () => {
  api = await createApiClient(ADMIN);
});

test("acceptance 2: an existing user's email is read-only", async ({ page }) => {
  await signIn(page, ADMIN);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Admin/ }).click();
  await page.getByRole('button', { name: 'Users', exact: true }).click();
  await page.getByRole('searchbox').fill('dana.ortiz');

  await page.getByRole('button', { name: TECHNICIAN }).click();

  await expect(page.getByText("An email can't be changed.")).toBeVisible();
  await expect(
    page.getByText('dana.ortiz@example.com', { exact: true }).filter({ visible: true }),
  ).toHaveCount(1);
  await expect(page.getByRole('textbox', { name: 'Work email' })).toHaveCount(0);
});

test('a list fills the screen when its rows replace the skeleton', async ({ page }) => {
  await signIn(page, ADMIN, '/admin/users');

  await expect(page.getByRole('button', { name: /@example\.com/ }).nth(5)).toBeInViewport();
});

test('a list that a search has emptied shows its message in view', async ({ page }) => {
  await signIn(page, ADMIN, '/admin/users');
  await page.getByRole('button', { name: 'Aisha Rahman' }).waitFor();

  await page.getByRole('searchbox').fill('no such user');

  await expect(page.getByRole('heading', { name: 'No results' })).toBeInViewport();
});

test("clearing a search without results restores the list's rows", async ({ page }) => {
  await signIn(page, ADMIN, '/admin/users');
  await page.getByRole('button', { name: 'Aisha Rahman' }).waitFor();
  await page.getByRole('searchbox').fill('no such user');

  await page.getByRole('button', { name: 'Clear search and filters' }).click();

  await expect(page.getByRole('button', { name: /@example\.com/ }).nth(5)).toBeInViewport();
});

test('acceptance 2: creating a second user with the same email fails', async ({ page }) => {
  await signIn(page, ADMIN, '/admin/users/new');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Dana Second');
  await page.getByRole('textbox', { name: 'Work email' }).fill('Dana.Ortiz@example.com');
  await page.getByRole('textbox', { name: 'Employee ID' }).fill('99001');

  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByRole('alert')).toContainText('Account already exists');
  expect((await getJson(api, '/admin/users?q=dana.ortiz@')).items).toHaveLength(1);
});

test("a role change appears in the user's change history", async ({ page }) => {
  const user = await inviteTechnician(api);
  await signIn(page, ADMIN, '/admin/users');
  await page.getByRole('searchbox').fill(user.email);
  await page.getByRole('button', { name: user.fullName }).click();

  await page.getByRole('radio', { name: /^Approver/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: user.fullName }).click();
  await page.getByRole('button', { name: 'Change history' }).click();
  await expect(page.getByRole('group').filter({ hasText: 'Technician → Approver' })).toContainText(
    `By ${ADMIN}`,
  );
});

test("a new business unit takes its country's currency", async ({ page }) => {
  const code = createUniqueCode();
  await signIn(page, ADMIN, '/admin/business-units');
  await page.getByRole('button', { name: 'Add business unit' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(`Halifax ${code}`);
  await page.getByRole('textbox', { name: 'Code' }).fill(code.toLowerCase());

  await page.getByRole('button', { name: 'Country, United States' }).click();
  await page.getByRole('searchbox').fill('canada');
  await page.getByRole('radio', { name: 'Canada' }).click();
  await page.getByRole('button', { name: 'Time zone, Choose' }).click();
  await page.getByRole('searchbox').fill('halifax');
  await page.getByRole('radio', { name: 'Halifax' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: `Halifax ${code}` })).toContainText(`${code} · CAD`);
});

test('a business unit is deactivated after a confirmation that states the user count', async ({ page }) => {
  const businessUnit = await createBusinessUnit(api);
  await inviteTechnician(api, { businessUnitId: businessUnit.id });
  await signIn(page, ADMIN, `/admin/business-units/${businessUnit.id}`);

  await page.getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByRole('dialog')).toContainText('1 user loses access');
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();

  await expect(page.getByText('This unit is inactive')).toBeVisible();
});

test('approving a request for an existing email is refused', async ({ page }) => {
  const person = { ...createPerson(), email: getAccount('Mia Chen').email };
  await requestAccess(person);
  await signIn(page, ADMIN, '/access-requests');

  await approveAccessRequest(page, person.fullName, '99002', /^Technician/);

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Account already exists');
});

test('a rejected requester is emailed the reason', async ({ page }) => {
  const person = createPerson();
  await requestAccess(person);
  await signIn(page, ADMIN, '/access-requests');

  await page.getByRole('group', { name: person.fullName }).getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('button', { name: 'Wrong business unit' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();

  expect((await waitForEmail(person.email, /request/i)).text).toContain('Wrong business unit');
});
