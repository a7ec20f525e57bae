import { type APIRequestContext, expect, type Page } from '@playwright/test';

import {
  ADMIN,
  APPROVER,
  createApiClient,
  signInWithCredentials,
  submitCredentials,
} from './support/accounts';
import { test } from './support/installation';
import { extractAppLink, listEmails, waitForEmail } from './support/mailbox';
import { getJson, submitCatalogOrder } from './support/ordering';
import { createTechnician } from './support/users';

// The total exceeds the business unit's auto-approve limit.
const QTY_BY_SKU = { 'FLT-20252-M13': 60, 'FLT-20251-M8': 1 };
const PARTIAL_DELIVERY_SUBJECT = /partially delivered/;

async function approveOrder(orderId: string) {
  await (await createApiClient(APPROVER)).post(`/orders/${orderId}/approve`);
}

async function createApprovedOrder(api: APIRequestContext) {
  const order = await submitCatalogOrder(api, QTY_BY_SKU);
  await approveOrder(order.id);
  return order;
}

async function receiveFirstLine(page: Page, orderId: string) {
  await page.goto(`/orders/${orderId}`);
  await page.getByRole('button', { name: 'Receive delivery' }).click();
  await page.getByRole('button', { name: /^(Decrease|Remove) Pleated filter 20x25x1/ }).click();
  await page.getByRole('button', { name: 'Receive 60 items' }).click();
  await expect(page.getByText('Partially delivered').filter({ visible: true })).toBeVisible();
}

async function setPartialEmailSwitch(page: Page, api: APIRequestContext, isOn: boolean) {
  await page.goto('/profile');
  await page.getByRole('switch', { name: 'Partial delivery emails', checked: !isOn }).click();
  await expect.poll(() => getJson(api, '/me')).toMatchObject({ notifyPartialEmail: isOn });
}

/** Opens `path` and waits for the refetch that follows the socket's `ready`, so that only an event can refresh it. */
async function openWithLiveUpdates(page: Page, path: string) {
  // Unloads the current document, whose socket would otherwise match.
  await page.goto('about:blank');
  const readyPromise = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  const refetchPromise = readyPromise.then(() => page.waitForResponse('**/inbox/unread-count'));
  await page.goto(path);
  await refetchPromise;
}

test('acceptance 9: a partial delivery is emailed only while the preference is on', async ({ page }) => {
  const technician = await createTechnician();
  const unemailedOrder = await createApprovedOrder(technician.api);
  const emailedOrder = await createApprovedOrder(technician.api);
  await signInWithCredentials(page, technician);

  await setPartialEmailSwitch(page, technician.api, false);
  await receiveFirstLine(page, unemailedOrder.id);
  await setPartialEmailSwitch(page, technician.api, true);
  await receiveFirstLine(page, emailedOrder.id);

  const expectedSubject = `Order ${emailedOrder.refOrderNo} was partially delivered`;
  await waitForEmail(technician.email, new RegExp(expectedSubject));
  const subjects = (await listEmails(technician.email)).map(({ subject }) => subject);
  expect(subjects.filter((subject) => PARTIAL_DELIVERY_SUBJECT.test(subject))).toEqual([expectedSubject]);
});

test("an approval appears on the technician's open order without a pull", async ({ page }) => {
  const technician = await createTechnician();
  const order = await submitCatalogOrder(technician.api, QTY_BY_SKU);
  await signInWithCredentials(page, technician);
  await openWithLiveUpdates(page, `/orders/${order.id}`);

  await approveOrder(order.id);

  await expect(page.getByRole('status')).toContainText('Your order was approved');
  await expect(page.getByRole('button', { name: 'Receive delivery' })).toBeVisible();
});

test('an approval appears in the open inbox, and its entry opens the order', async ({ page }) => {
  const technician = await createTechnician();
  const order = await submitCatalogOrder(technician.api, QTY_BY_SKU);
  await signInWithCredentials(page, technician);
  await technician.api.patch('/me', { data: { notifyPush: false } });
  await openWithLiveUpdates(page, '/inbox');
  await expect(page.getByText('No notifications yet')).toBeVisible();

  await approveOrder(order.id);

  await expect(page.getByText('1 unread')).toBeVisible();
  await page.getByRole('button', { name: 'Unread · Your order was approved' }).click();
  await expect(page.getByRole('heading', { name: order.refOrderNo })).toBeVisible();
  await expect.poll(() => getJson(technician.api, '/inbox/unread-count')).toEqual({ unreadCount: 0 });
});

test("an order email's link opens the order after sign-in", async ({ page }) => {
  const technician = await createTechnician();
  const order = await createApprovedOrder(technician.api);

  await page.goto(extractAppLink(await waitForEmail(technician.email, /was approved/)));
  await submitCredentials(page, technician);

  await expect(page.getByRole('heading', { name: order.refOrderNo })).toBeVisible();
});

test('deactivating a user ends their idle session', async ({ page }) => {
  const technician = await createTechnician();
  await signInWithCredentials(page, technician);
  await openWithLiveUpdates(page, '/home');

  await (await createApiClient(ADMIN)).patch(`/admin/users/${technician.id}`, { data: { active: false } });

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByRole('alert')).toBeVisible();
});
