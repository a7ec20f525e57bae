import type { Page } from '@playwright/test';

import { ADMIN, createApiClient, createSession, TECHNICIAN } from './accounts';
import { createItem, createUniqueCode } from './administration';
import { getJson } from './ordering';

/** Presents `code` to the open scanner's camera once. */
export async function scanCode(page: Page, code: string) {
  await page.getByTestId('camera-preview').waitFor();
  await page.evaluate((detail) => window.dispatchEvent(new CustomEvent('partrun:barcode', { detail })), code);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Creates an item that costs 2.50, with `onHand` units at the technician's home store. */
export async function createHomeStoreItem(onHand: number) {
  const api = await createApiClient(ADMIN);
  const storeId = (await createSession(TECHNICIAN)).user.homeStoreId;
  const suffix = createUniqueCode();
  const bin = `Z-${suffix}`;
  const fields = { sku: `GSK-${suffix}`, name: `Gasket ${suffix}`, unitPrice: '2.50' };
  const { id } = await createItem(api, fields);
  await api.put(`/admin/items/${id}/stores/${storeId}`, {
    data: { bin, openingQty: onHand, unitCost: '2.50' },
  });

  return {
    ...fields,
    id,
    bin,
    labelCode: `partrun://items/${id}`,
    getOnHand: async () => (await getJson(api, `/stores/${storeId}/stock/${id}`)).onHand,
    listMovements: async (): Promise<{ kind: string }[]> =>
      (await getJson(api, `/stores/${storeId}/movements?itemId=${id}&limit=100`)).items,
  };
}
