import { type APIRequestContext, expect, type Page } from '@playwright/test';

import { ADMIN, APPROVER, createApiClient, signIn, TECHNICIAN } from './support/accounts';
import { SUPPLIER_URL } from './support/addresses';
import { downloadFile } from './support/files';
import { test } from './support/installation';
import { submitCatalogOrder } from './support/ordering';

function setSupplierAvailability(request: APIRequestContext, available: boolean) {
  return request.put(`${SUPPLIER_URL}/availability`, { data: { available }, failOnStatusCode: true });
}

/** Opens an order whose supplier is down, and returns its purchase order's card. */
async function openFailedPurchaseOrder(page: Page, request: APIRequestContext) {
  await setSupplierAvailability(request, false);
  const order = await submitCatalogOrder(await createApiClient(TECHNICIAN), { 'FLT-20252-M13': 1 });
  await (await createApiClient(APPROVER)).post(`/orders/${order.id}/approve`);
  await signIn(page, APPROVER, `/orders/${order.id}`);
  const purchaseOrder = page.getByRole('group', { name: `${order.refOrderNo}-1` });
  await expect(purchaseOrder).toContainText("The supplier isn't answering.");
  return purchaseOrder;
}

test.afterEach(({ request }) => setSupplierAvailability(request, true));

test('an approver retries a failed purchase order', async ({ page, request }) => {
  const purchaseOrder = await openFailedPurchaseOrder(page, request);
  await setSupplierAvailability(request, true);

  await purchaseOrder.getByRole('button', { name: 'Retry' }).click();

  await expect(purchaseOrder).toContainText('Sent · Today');
});

test('an approver shares the PDF of a failed purchase order and marks it as ordered', async ({
  page,
  request,
}) => {
  const purchaseOrder = await openFailedPurchaseOrder(page, request);
  await purchaseOrder.getByRole('button', { name: 'Purchase order PDF' }).click();
  const { filename } = await downloadFile(page, 'Share PDF');
  expect(filename).toMatch(/-1\.pdf$/);

  await purchaseOrder.getByRole('button', { name: 'Mark as ordered' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as ordered' }).click();

  await expect(purchaseOrder).toContainText('Ordered another way');
});

test('"Test connection" fails for a wrong secret, and passes once it is corrected', async ({ page }) => {
  const valuesByLabel = {
    'Supplier name': 'Lakeside Industrial',
    'Shop address': `${SUPPLIER_URL}/cxml`,
    'Your domain': 'NetworkID',
    'Your identity': 'partrun-dev',
    'Supplier domain': 'DUNS',
    'Supplier identity': '100200300',
    'Shared secret': 'wrong-secret',
  };
  await signIn(page, ADMIN, '/admin');
  await page.getByRole('button', { name: /^Suppliers/ }).click();
  await page.getByRole('button', { name: 'Add supplier' }).click();
  await page.getByRole('radio', { name: /cXML punchout/ }).click();
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Test connection' }).click();
  await expect(page.getByText("The shop didn't open. The supplier refused the request.")).toBeVisible();

  await page.getByRole('button', { name: 'Edit supplier' }).click();
  await page.getByRole('textbox', { name: 'Shared secret' }).fill('dev-supplier-secret');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Test connection' }).click();

  await expect(page.getByText('The shop opens.')).toBeVisible();
});
