/** The ordering screens with 120-character names, 200 lines and seven-digit prices. */
import { type APIRequestContext, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes } from './scene';
import { MAX_LINE_COUNT } from '../../src/constants/limits';
import { APPROVER, TECHNICIAN } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { getItem, getOrderPath } from '../support/ordering';

const LONGEST_NAME =
  'Semi-hermetic screw compressor assembly with oil separator, economizer and suction service valve, 460 V 3-phase, R1234ze';
const SEVEN_DIGIT_AMOUNT = '1234567.89';
const AMOUNT_KEYS = ['poUnitPrice', 'unitCost', 'lineTotal', 'total'];
const ORDERING_URL_PATTERN = new RegExp(
  `^${API_URL}/(approvals|dashboard|favorites|items|me/recent-items|orders)`,
);

function repeatLines(lines: object[]) {
  return Array.from({ length: MAX_LINE_COUNT }, (_, index) => ({
    ...lines[index % lines.length],
    id: `line-${index}`,
    refLineNo: index + 1,
    description: LONGEST_NAME,
  }));
}

/** A JSON.parse reviver. */
function replaceWithLimit(key: string, value: unknown) {
  if (AMOUNT_KEYS.includes(key)) return SEVEN_DIGIT_AMOUNT;
  if (key === 'firstLineDescription') return LONGEST_NAME;
  if (key === 'lineCount') return MAX_LINE_COUNT;
  if (key === 'lines' && Array.isArray(value)) return repeatLines(value);
  if (value instanceof Object && 'sku' in value) return { ...value, name: LONGEST_NAME };
  return value;
}

/** Rewrites responses instead of creating records, which would appear in the other areas' scenes. */
function registerRoutes(page: Page) {
  return page.route(ORDERING_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: JSON.parse(await response.text(), replaceWithLimit) });
  });
}

async function reorderIntoCart(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('favorites.reorder') }).click();
  await page.getByRole('button', { name: t('cart.submit') }).waitFor();
}

async function submitWithoutWorkOrder(page: Page, t: TFunction) {
  await reorderIntoCart(page, t);
  await page.getByRole('button', { name: t('cart.submit') }).click();
  await expect(page.getByText(t('cart.workOrder.invalid'))).toBeInViewport();
}

const getDeliveredOrderPath = (api: APIRequestContext) => getOrderPath(api, 'delivered');

const scenes = [
  { name: 'favorites', path: '/favorites' },
  { name: 'catalog', path: '/catalog' },
  {
    name: 'item',
    path: async (api: APIRequestContext) => `/items/${(await getItem(api, 'FLT-20252-M13')).id}`,
  },
  { name: 'cart', path: getDeliveredOrderPath, prepare: reorderIntoCart },
  { name: 'cart-end', path: getDeliveredOrderPath, prepare: submitWithoutWorkOrder },
  { name: 'orders', path: '/orders' },
  { name: 'order', path: (api: APIRequestContext) => getOrderPath(api, 'partially_delivered') },
  {
    name: 'receive',
    path: async (api: APIRequestContext) => `${await getOrderPath(api, 'ordered')}/receive`,
  },
  { name: 'approvals', account: APPROVER, path: '/approvals' },
];

defineScenes(
  'limits',
  scenes.map((scene) => ({ account: TECHNICIAN, registerRoutes, ...scene })),
);
