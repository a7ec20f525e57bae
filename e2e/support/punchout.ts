import type { Page } from '@playwright/test';

export const CXML_SUPPLIER = 'Northfield Supply';
export const OCI_SUPPLIER = 'Harbor Electric';
export const FILTER = 'Pleated filter 20x25x2 MERV 13';
export const PUMP = 'Condensate pump 120 V';

export function getShop(page: Page) {
  return page.frameLocator('iframe');
}

/** Opens a shop from the supplier list. */
export async function openShop(page: Page, supplierName: string) {
  await page.getByText(supplierName, { exact: true }).click();
  await getShop(page).getByRole('button', { name: 'Check out' }).waitFor();
}

export async function checkOutCart(page: Page, qtyByProduct: Record<string, number>) {
  for (const [name, qty] of Object.entries(qtyByProduct)) {
    await getShop(page)
      .getByRole('spinbutton', { name: `Quantity of ${name}` })
      .fill(String(qty));
  }
  await getShop(page).getByRole('button', { name: 'Check out' }).click();
}
