import { expect, type Page } from '@playwright/test';

import { APPROVER, signIn, TECHNICIAN } from './support/accounts';
import { SUPPLIER_URL } from './support/addresses';
import { test } from './support/installation';
import { OPEN_WORK_ORDER_NO } from './support/ordering';
import {
  checkOutCart,
  CXML_SUPPLIER,
  FILTER,
  getShop,
  OCI_SUPPLIER,
  openShop,
  PUMP,
} from './support/punchout';

async function returnSupplierCart(page: Page, supplierName: string, qtyByProduct: Record<string, number>) {
  await signIn(page, TECHNICIAN);
  await page.getByRole('tab', { name: 'Catalog' }).click();
  await page.getByRole('button', { name: /^Suppliers/ }).click();
  await openShop(page, supplierName);
  await checkOutCart(page, qtyByProduct);
}

async function discardSupplierCart(page: Page) {
  await page.getByRole('button', { name: 'Discard cart' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard cart' }).click();
  await expect(page.getByText('Supplier cart discarded')).toBeVisible();
}

test('acceptance 5: stock at 10.50 is listed before the catalog at 12.00, and is preselected', async ({
  page,
}) => {
  await returnSupplierCart(page, CXML_SUPPLIER, { [FILTER]: 2 });

  const options = page.getByRole('radiogroup', { name: FILTER }).getByRole('radio');
  await expect(options.first()).toHaveText(/From stock.*\$10\.50/);
  await expect(options.first()).toBeChecked();
  await expect(options.filter({ hasText: 'From catalog' })).toContainText('$12.00');
  await expect(options.last()).toHaveText(/Keep supplier line.*\$14\.25/);
  await expect(page.getByText('Save $7.50 from stock')).toBeVisible();
  await discardSupplierCart(page);
});

test('acceptance 6: a punchout cart saved as "Filters" is reordered with the same lines and quantities', async ({
  page,
}) => {
  await returnSupplierCart(page, CXML_SUPPLIER, { [FILTER]: 3, [PUMP]: 2 });
  await page.getByRole('button', { name: 'Save favorite' }).click();
  await page.getByRole('textbox', { name: 'Favorite name' }).fill('Filters');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await discardSupplierCart(page);

  await page.goto('/favorites');
  await page.getByRole('group', { name: 'Filters' }).getByRole('button', { name: 'Reorder' }).click();

  await expect(page.getByRole('textbox', { name: /^Quantity of/ })).toHaveCount(2);
  await expect(page.getByRole('textbox', { name: `Quantity of ${FILTER}` })).toHaveValue('3');
  await expect(page.getByRole('textbox', { name: `Quantity of ${PUMP}` })).toHaveValue('2');
});

test('a pack in an OCI cart reaches the cart as single units from stock', async ({ page }) => {
  await returnSupplierCart(page, OCI_SUPPLIER, { 'Alkaline battery AA': 1 });

  await page.getByRole('button', { name: 'Send to cart' }).click();

  await expect(page.getByRole('textbox', { name: /^Quantity of Alkaline battery AA/ })).toHaveValue('12');
});

test('a returned cart is offered on Home after the app is restarted', async ({ page }) => {
  await returnSupplierCart(page, OCI_SUPPLIER, { 'Occupancy sensor wall switch': 3 });
  await expect(page.getByRole('heading', { name: 'Review supplier cart' })).toBeVisible();

  await page.goto('/');
  await page.getByRole('button', { name: /Supplier cart to review.*\$115\.50/ }).click();

  await expect(page.getByText('Supplier part HE-7730 · Qty 3')).toBeVisible();
  await discardSupplierCart(page);
});

test('an empty cart offers a new visit to the shop', async ({ page }) => {
  await returnSupplierCart(page, CXML_SUPPLIER, {});
  await expect(page.getByRole('heading', { name: 'The cart came back empty' })).toBeVisible();

  await page.getByRole('button', { name: 'Shop again' }).click();

  await expect(getShop(page).getByRole('button', { name: 'Check out' })).toBeVisible();
});

test('a punchout order goes through approval and a ship notice to delivery', async ({
  page,
  browser,
  request,
}) => {
  await returnSupplierCart(page, CXML_SUPPLIER, { [FILTER]: 1, [PUMP]: 3 });
  await page.getByRole('radio', { name: /Keep supplier line/ }).click();
  await page.getByRole('button', { name: 'Send to cart' }).click();
  await page.getByLabel('Work order', { exact: true }).fill(OPEN_WORK_ORDER_NO);
  await page.getByRole('button', { name: 'Submit order' }).click();
  const [refOrderNo] = (await page.getByText(/ sent for approval$/).innerText()).split(' ');
  const poNumber = `${refOrderNo}-1`;

  await test.step('the approver sees that stock could fill a line, and approves', async () => {
    const approverPage = await browser.newPage();
    await signIn(approverPage, APPROVER, '/approvals');
    const approval = approverPage.getByRole('group', { name: refOrderNo });
    // The list is virtualized, and the newest order is last.
    await expect(async () => {
      await approverPage.getByRole('group').last().scrollIntoViewIfNeeded();
      await expect(approval).toBeVisible({ timeout: 500 });
    }).toPass();
    await expect(approval).toContainText(/in stock at North Plant Crib for \$10\.50/);
    await expect(approval).toContainText('Price quoted');
    await approval.getByRole('button', { name: 'Approve' }).click();
    await expect(approval).toBeHidden();
    await approverPage.close();
  });

  await test.step('the supplier receives the purchase order and ships it', async () => {
    await page.getByRole('button', { name: refOrderNo }).click();
    await expect(page.getByRole('group', { name: poNumber })).toContainText('Sent · Today');
    await request.post(`${SUPPLIER_URL}/orders/${poNumber}/ship-notice`, { failOnStatusCode: true });
    await expect(page.getByText('3 shipped · UPS')).toBeVisible();
    await expect(page.getByText('1Z999AA10123456784')).toHaveCount(2);
  });

  await page.getByRole('button', { name: 'Receive delivery' }).click();
  await page.getByRole('button', { name: 'Receive everything' }).click();
  await expect(page.getByText(`4 received by ${TECHNICIAN}, completing the order`)).toBeVisible();
});
