import type { APIRequestContext, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes, pressButton } from './scene';
import { ADMIN, APPROVER, TECHNICIAN } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { getItem, getJson } from '../support/ordering';

const OTHER_FIGURES = [
  'savings',
  'approval_time',
  'on_time',
  'late_orders',
  'stock_value',
  'idle_stock',
] as const;

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

/** Moves the overview's request to a period before the seeded history. */
function requestEmptyPeriod(page: Page) {
  const url = `${API_URL}/reports/overview?dateFrom=2020-01-01&dateTo=2020-06-30`;
  return page.route(
    ({ pathname }) => pathname === '/reports/overview',
    (route) => route.continue({ url }),
  );
}

async function openUsage(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('item.tabs.inventory') }).click();
  await scrollToHeading(page, t('item.usage.title'));
}

async function getSuggestedItemPath(api: APIRequestContext) {
  const { homeStoreId } = await getJson(api, '/me');
  return `/items/${(await getJson(api, `/stores/${homeStoreId}/suggestions`)).items[0].item.id}`;
}

async function getUnforecastItemPath(api: APIRequestContext) {
  const { homeStoreId } = await getJson(api, '/me');
  const { items } = await getJson(api, `/stores/${homeStoreId}/stock`);
  return `/items/${items.find((level: { weeklyForecast: number | null }) => level.weeklyForecast === null).itemId}`;
}

async function selectFirstOrder(page: Page, t: TFunction) {
  await pressButton(page, t('approvals.bulk.select'));
  await page.getByRole('checkbox', { name: 'Marcus Bell' }).click();
}

/** The response is replaced, so that the seeded orders stay pending. */
async function approveWithConflict(page: Page, t: TFunction) {
  await page.route(`${API_URL}/approvals/approve`, (route) => {
    const [firstId, secondId] = route.request().postDataJSON().orderIds;
    const results = [
      { orderId: firstId, outcome: 'approved' },
      { orderId: secondId, outcome: 'order_status_conflict', status: 'cancelled', actorName: 'Mia Chen' },
    ];
    return route.fulfill({ json: { results } });
  });
  await selectFirstOrder(page, t);
  await page.getByRole('checkbox', { name: 'Mia Chen' }).click();
  await pressButton(page, t('approvals.bulk.approve', { count: 2 }));
}

defineScenes('reports', [
  { name: 'overview', account: ADMIN, path: '/reports', states: ['loading', 'error', 'offline'] },
  { name: 'overview-without-spend', account: ADMIN, path: '/reports', registerRoutes: requestEmptyPeriod },
  {
    name: 'overview-breakdowns',
    account: APPROVER,
    path: '/reports',
    prepare: (page, t) => scrollToHeading(page, t('reports.breakdowns.work_order.title')),
  },
  {
    name: 'overview-deliveries',
    account: ADMIN,
    path: '/reports',
    prepare: (page, t) => scrollToHeading(page, t('reports.stockToday')),
  },
  {
    name: 'overview-year',
    account: APPROVER,
    path: '/reports',
    prepare: async (page, t) => {
      await pressButton(page, t('reports.period'));
      await page.getByRole('radio', { name: t('reports.periods.last12Months') }).click();
    },
  },
  {
    name: 'custom-period',
    account: ADMIN,
    path: '/reports',
    prepare: async (page, t) => {
      await pressButton(page, t('reports.period'));
      await page.getByRole('radio', { name: t('reports.periods.custom') }).click();
    },
  },
  {
    name: 'currency',
    account: ADMIN,
    path: '/reports',
    prepare: (page, t) => pressButton(page, t('reports.currency')),
  },
  {
    name: 'breakdown',
    account: ADMIN,
    path: '/reports',
    prepare: (page, t) => pressButton(page, t('common.seeAll')),
    states: ['loading', 'empty', 'error', 'offline'],
    interceptedPaths: '/reports/spend/**',
  },
  {
    name: 'rows-spend',
    account: ADMIN,
    path: '/reports',
    prepare: (page, t) => pressButton(page, t('reports.figures.spend.title')),
    states: ['loading', 'empty', 'error', 'offline'],
    interceptedPaths: '/reports/figures/**',
  },
  ...OTHER_FIGURES.map((figure) => ({
    name: `rows-${figure}`,
    account: ADMIN,
    path: '/reports',
    prepare: (page: Page, t: TFunction) => pressButton(page, t(`reports.figures.${figure}.title`)),
  })),
  {
    name: 'employees-site',
    account: ADMIN,
    path: '/reports',
    prepare: (page, t) => page.getByRole('tab', { name: t('reports.tabs.site') }).click(),
    states: ['loading', 'error', 'offline'],
    interceptedPaths: '/reports/site/**',
  },
  {
    name: 'employees-no-results',
    account: ADMIN,
    path: '/reports',
    prepare: async (page, t) => {
      await page.getByRole('tab', { name: t('reports.tabs.site') }).click();
      await page.getByRole('searchbox').fill('Zelda');
      await page.getByText(t('common.noResults'), { exact: true }).waitFor();
    },
  },
  {
    name: 'employees-consolidated',
    account: ADMIN,
    path: '/reports',
    prepare: (page, t) => page.getByRole('tab', { name: t('reports.tabs.consolidated') }).click(),
  },
  {
    name: 'export',
    account: ADMIN,
    path: '/reports',
    prepare: (page, t) => pressButton(page, t('documents.export')),
    states: ['offline'],
  },
  {
    name: 'usage',
    account: TECHNICIAN,
    path: async (api) => `/items/${(await getItem(api, 'FLT-20252-M13')).id}`,
    prepare: openUsage,
  },
  { name: 'usage-suggestion', account: APPROVER, path: getSuggestedItemPath, prepare: openUsage },
  { name: 'usage-without-forecast', account: TECHNICIAN, path: getUnforecastItemPath, prepare: openUsage },
  {
    name: 'bulk-approval',
    account: APPROVER,
    path: '/approvals',
    prepare: selectFirstOrder,
    states: ['offline'],
  },
  { name: 'bulk-approval-result', account: APPROVER, path: '/approvals', prepare: approveWithConflict },
]);
