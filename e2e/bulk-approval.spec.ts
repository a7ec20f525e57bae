import { expect } from '@playwright/test';

import { APPROVER, createApiClient, signIn, TECHNICIAN } from './support/accounts';
import { test } from './support/installation';
import { getJson, submitCatalogOrder } from './support/ordering';

// The list is virtualized and the new orders are its last rows.
test.use({ viewport: { width: 390, height: 4000 } });

test('an approver approves two orders at once', async ({ page }) => {
  const api = await createApiClient(TECHNICIAN);
  const orders = [
    await submitCatalogOrder(api, { 'TIE-8': 1 }),
    await submitCatalogOrder(api, { 'TIE-8': 2 }),
  ];
  await signIn(page, APPROVER);
  await page.getByRole('button', { name: /Pending approvals/ }).click();

  await page.getByRole('button', { name: 'Select orders', exact: true }).click();
  for (const { refOrderNo } of orders) await page.getByRole('checkbox', { name: refOrderNo }).click();
  await page.getByRole('button', { name: 'Approve 2 orders' }).click();

  await expect(page.getByText('2 orders approved')).toBeVisible();
  for (const { id } of orders) expect((await getJson(api, `/orders/${id}`)).status).toBe('approved');
});
