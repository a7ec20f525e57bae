import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes, pressButton } from './scene';
import type { InboxEntry } from '../../src/api/generated';
import { ADMIN, TECHNICIAN } from '../support/accounts';
import { API_URL } from '../support/addresses';

const ORDER = { orderId: 'order-1', refOrderNo: 'RIV-20270108-0014' };
const ENTRY_INTERVAL_MS = 50 * 60_000;
const UNREAD_COUNT = 4;
const USER_WITHOUT_NOTIFICATIONS = 'Noah Reed';
const PAYLOADS: InboxEntry['payload'][] = [
  {
    kind: 'order_submitted',
    ...ORDER,
    requesterName: 'Mia Chen',
    workOrderNo: 'WO-48204',
    firstLineDescription: 'LED tube T8 4 ft',
    lineCount: 3,
    total: '237.00',
    currency: 'USD',
    urgent: false,
  },
  {
    kind: 'order_shipped',
    ...ORDER,
    supplierName: 'Northline Supply',
    carrier: 'UPS',
    trackingNo: '1Z999AA10123456784',
  },
  { kind: 'order_rejected', ...ORDER, approverName: 'Sam Keller', reason: 'Use the stock at Central' },
  { kind: 'low_stock', itemCount: 7, storeId: 'store-1', storeName: 'North Plant Crib' },
  { kind: 'order_partially_delivered', ...ORDER, storeName: 'North Plant Crib', qty: 20, qtyDelivered: 14 },
  { kind: 'order_approved', ...ORDER, approverName: 'Sam Keller' },
];

async function openInboxWithEntries(page: Page) {
  const items = PAYLOADS.map((payload, index) => ({
    id: `entry-${index}`,
    payload,
    unread: index < UNREAD_COUNT,
    createdAt: new Date(Date.now() - index * ENTRY_INTERVAL_MS).toISOString(),
  }));
  await page.route(`${API_URL}/inbox`, (route) => route.fulfill({ json: { items, nextCursor: null } }));
  await page.route(`${API_URL}/inbox/unread-count`, (route) =>
    route.fulfill({ json: { unreadCount: UNREAD_COUNT } }),
  );
  await page.goto('/inbox');
  await page.getByText('Northline Supply').waitFor();
}

async function submitUnknownAccount(page: Page, t: TFunction) {
  await page.getByRole('textbox', { name: t('auth.email') }).fill('nobody@example.com');
  await page.getByLabel(t('auth.password'), { exact: true }).fill('wrong-password');
  await pressButton(page, t('auth.signIn'));
  await page.getByRole('alert').waitFor();
}

async function requestResetCode(page: Page, t: TFunction) {
  await pressButton(page, t('auth.forgot.submit'));
  await page.getByText(t('auth.forgot.neutralReply')).waitFor();
}

async function sendAccessRequest(page: Page, t: TFunction) {
  await page.getByRole('textbox', { name: t('auth.access.fullName') }).fill('Robin Hale');
  await page.getByRole('textbox', { name: t('auth.email') }).fill('robin.hale@example.com');
  await page.getByRole('textbox', { name: t('common.reason') }).fill('New on the HVAC crew');
  await pressButton(page, t('auth.access.businessUnit'));
  await page.getByRole('radio').first().click();
  await pressButton(page, t('auth.access.submit'));
  await page.getByText(t('auth.access.sentMessage')).waitFor();
}

const FORGOT_PATH = '/forgot-password?email=dana.ortiz@example.com';
const CODE_PATH = '/set-password?email=robin.hale@example.com&code=45C3-GW9N';

defineScenes('accounts', [
  { name: 'sign-in', path: '/' },
  { name: 'sign-in-refused', path: '/', prepare: submitUnknownAccount },
  { name: 'language', path: '/', prepare: (page, t) => pressButton(page, t('profile.language')) },
  { name: 'forgot-password', path: FORGOT_PATH },
  { name: 'forgot-password-sent', path: FORGOT_PATH, prepare: requestResetCode },
  { name: 'set-password', path: CODE_PATH },
  { name: 'set-password-signed-in', account: TECHNICIAN, path: CODE_PATH },
  { name: 'request-access', path: '/request-access', states: ['error'] },
  {
    name: 'request-access-invalid',
    path: '/request-access',
    prepare: (page, t) => pressButton(page, t('auth.access.submit')),
  },
  { name: 'request-access-sent', path: '/request-access', prepare: sendAccessRequest },
  { name: 'change-password', account: TECHNICIAN, path: '/change-password', states: ['offline'] },
  { name: 'profile', account: ADMIN, path: '/profile', states: ['offline'] },
  {
    name: 'sign-out',
    account: TECHNICIAN,
    path: '/profile',
    prepare: (page, t) => pressButton(page, t('profile.signOut')),
  },
  {
    name: 'crash',
    account: ADMIN,
    path: '/admin',
    // A response without its checklist makes the Admin screen throw.
    registerRoutes: (page) =>
      page.route(`${API_URL}/admin/overview`, (route) => route.fulfill({ json: { checklist: null } })),
  },
  {
    name: 'inbox',
    account: USER_WITHOUT_NOTIFICATIONS,
    path: '/inbox',
    prepare: openInboxWithEntries,
    states: ['loading', 'empty', 'error', 'offline'],
  },
  {
    name: 'push-toast',
    account: TECHNICIAN,
    path: '/home',
    prepare: (page) => page.evaluate(`fireTestPush(${JSON.stringify(PAYLOADS.at(-1))})`),
  },
]);
