import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import { getJson, postJson } from './ordering';

export function createUniqueCode() {
  return randomUUID().slice(0, 8).toUpperCase();
}

export function createPerson() {
  const code = createUniqueCode();
  return { fullName: `Robin ${code}`, email: `robin.${code.toLowerCase()}@example.com` };
}

/** Invites a technician through the API, by default to the caller's business unit, and returns the user. */
export async function inviteTechnician(api: APIRequestContext, overrides = {}) {
  const { businessUnitId } = await getJson(api, '/me');
  const data = { ...createPerson(), employeeId: createUniqueCode(), role: 'technician', businessUnitId };
  return postJson(api, '/admin/users', { ...data, ...overrides });
}

/** Creates a business unit below the caller's through the API, and returns it. */
export async function createBusinessUnit(api: APIRequestContext) {
  const { id, country, currency, timeZone } = (await getJson(api, '/me')).businessUnit;
  const code = createUniqueCode();
  const data = { parentId: id, code, name: `Unit ${code}`, country, currency, timeZone };
  return postJson(api, '/admin/business-units', data);
}

/** Creates an item through the API, and returns it. `fields` has its SKU, name and price. */
export function createItem(api: APIRequestContext, fields: object) {
  const defaults = { category: 'Plumbing', itemType: 'Spare part', unitOfMeasure: 'each' };
  return postJson(api, '/admin/items', { ...defaults, ...fields });
}

/** Approves a request from the Access requests screen. */
export async function approveAccessRequest(page: Page, fullName: string, employeeId: string, role: RegExp) {
  await page.getByRole('group', { name: fullName }).getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('textbox', { name: 'Employee ID' }).fill(employeeId);
  await page.getByRole('radio', { name: role }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
}
