/** The four most frequent jobs, each done from Home with button taps alone. */
import { expect, type Page } from '@playwright/test';

import { ADMIN, createApiClient, signInWithCredentials } from './support/accounts';
import { createBusinessUnit } from './support/administration';
import { test } from './support/installation';
import { getJson, OPEN_WORK_ORDER_NO, postJson, submitCatalogOrder } from './support/ordering';
import { scanCode } from './support/scanning';
import { createTechnician } from './support/users';

/** Creates a business unit whose only order is pending, so that no other test's order is the oldest. */
async function createPendingOrder() {
  const adminApi = await createApiClient(ADMIN);
  const { id: businessUnitId } = await createBusinessUnit(adminApi);
  const site = await postJson(adminApi, '/admin/sites', { businessUnitId, name: 'Annex' });
  const store = await postJson(adminApi, '/admin/stores', {
    siteId: site.id,
    name: 'Annex Crib',
    kind: 'crib',
  });
  const technician = await createTechnician({ businessUnitId, homeStoreId: store.id });
  const approver = await createTechnician({ businessUnitId, homeStoreId: store.id });
  await adminApi.patch(`/admin/users/${approver.id}`, { data: { role: 'approver' } });
  return { technician, approver, order: await submitCatalogOrder(technician.api, { 'BLT-A42': 2 }) };
}

async function tapButtons(page: Page, names: string[]) {
  for (const name of names) await page.getByRole('button', { name }).first().tap();
}

test.use({ hasTouch: true });

test('the oldest pending order is approved in 2 taps', async ({ page }) => {
  const { technician, approver, order: oldestOrder } = await createPendingOrder();
  await submitCatalogOrder(technician.api, { 'BLT-A42': 1 });
  await signInWithCredentials(page, approver);

  await tapButtons(page, ['Pending approvals', 'Approve']);

  await expect(page.getByText(`${oldestOrder.refOrderNo} approved`)).toBeVisible();
});

test('a favorite is reordered against a recent work order in 3 taps', async ({ page }) => {
  const { technician, order } = await createPendingOrder();
  await postJson(technician.api, '/favorites', { name: 'Belts', lines: [{ ...order.lines[0], qty: 7 }] });
  await signInWithCredentials(page, technician);

  await tapButtons(page, ['Reorder Belts', OPEN_WORK_ORDER_NO, 'Submit order']);

  await page.getByText('sent for approval').waitFor();
  const [newestOrder] = (await getJson(technician.api, '/orders')).items;
  expect(newestOrder).toMatchObject({ workOrderNo: OPEN_WORK_ORDER_NO, qty: 7 });
});

test('a complete delivery is received in 3 taps', async ({ page }) => {
  const { technician, approver, order } = await createPendingOrder();
  await postJson(approver.api, `/orders/${order.id}/approve`);
  await signInWithCredentials(page, technician);

  await tapButtons(page, [order.refOrderNo, 'Receive delivery', 'Receive everything']);

  await page.getByText('Everything has arrived').waitFor();
  expect((await getJson(technician.api, `/orders/${order.id}`)).status).toBe('delivered');
});

test('a scanned part is ordered against a recent work order in 5 taps', async ({ page }) => {
  const { technician } = await createPendingOrder();
  await signInWithCredentials(page, technician);

  await tapButtons(page, ['Scan']);
  await scanCode(page, 'BLT-A42');
  await tapButtons(page, ['Add to cart', 'View cart', OPEN_WORK_ORDER_NO, 'Submit order']);

  await page.getByText('sent for approval').waitFor();
  const [newestOrder] = (await getJson(technician.api, '/orders')).items;
  expect(newestOrder).toMatchObject({
    workOrderNo: OPEN_WORK_ORDER_NO,
    firstLineDescription: 'V-belt A42',
    qty: 1,
  });
});
