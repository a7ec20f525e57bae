import type { APIRequestContext, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes } from './scene';
import type { AdminOverview, FailedEmail } from '../../src/api/generated';
import { ADMIN } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { inviteTechnician } from '../support/administration';
import { getJson } from '../support/ordering';

const NEW_INSTALLATION_OVERVIEW: AdminOverview = {
  pendingAccessRequestCount: 0,
  failedEmailCount: 0,
  checklist: {
    hasSite: true,
    hasStore: true,
    hasSupplier: false,
    hasItem: false,
    hasStock: false,
    hasOtherUser: false,
  },
};

const FAILED_EMAILS: FailedEmail[] = [
  {
    id: 'email-1',
    email: 'sam.keller@example.com',
    subject: 'RIV-20270110-0004 needs your approval',
    status: 'queued',
    attempts: 3,
    lastError: 'SMTPConnectError: Error connecting to mail.example.com on port 587',
    nextAttemptAt: new Date().toISOString(),
    createdAt: new Date().toISOString(),
  },
  {
    id: 'email-2',
    email: 'r.colburn@example.com',
    subject: 'You are invited to Partrun',
    status: 'failed',
    attempts: 1,
    lastError: 'SMTPRecipientsRefused: 550 No such user',
    nextAttemptAt: null,
    createdAt: new Date().toISOString(),
  },
];

/** Shows a state that the seeded database lacks. */
async function reloadWithResponse(page: Page, path: string, json: object) {
  await page.route(`${API_URL}${path}*`, (route) => route.fulfill({ json }));
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

async function getBusinessUnitPath(api: APIRequestContext) {
  const { items } = await getJson(api, '/admin/business-units');
  return `/admin/business-units/${items.find(({ code }: { code: string }) => code === 'MTL').id}`;
}

async function getFirstRecordPath(api: APIRequestContext, listPath: string, searchText: string) {
  return `${listPath}/${(await getJson(api, `${listPath}?q=${searchText}`)).items[0].id}`;
}

async function getHomeSitePath(api: APIRequestContext) {
  return `/admin/sites/${(await getJson(api, '/me')).homeStore.site.id}`;
}

async function createAuditEntries(api: APIRequestContext) {
  await inviteTechnician(api, { fullName: 'Bea Whitlock' });
  await api.patch(await getBusinessUnitPath(api), {
    data: { autoApproveLimit: '250', serviceLevelPercent: 97 },
  });
  return '/admin/audit';
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function leaveEditedForm(page: Page, t: TFunction) {
  await page.getByRole('textbox', { name: t('admin.name') }).fill('South Plant');
  await clickButton(page, t('common.back'));
}

const showNewInstallation = (page: Page) =>
  reloadWithResponse(page, '/admin/overview', NEW_INSTALLATION_OVERVIEW);

defineScenes('admin', [
  { name: 'hub', account: ADMIN, path: '/admin', states: ['loading', 'error', 'offline'] },
  { name: 'setup', account: ADMIN, path: '/admin', prepare: showNewInstallation },
  { name: 'setup-home', account: ADMIN, path: '/home', prepare: showNewInstallation },
  { name: 'units', account: ADMIN, path: '/admin/business-units', states: ['loading', 'error', 'offline'] },
  { name: 'unit', account: ADMIN, path: getBusinessUnitPath, states: ['loading', 'error', 'offline'] },
  {
    name: 'unit-deactivation',
    account: ADMIN,
    path: getBusinessUnitPath,
    prepare: (page, t) => clickButton(page, t('admin.deactivate')),
  },
  {
    name: 'unit-invalid',
    account: ADMIN,
    path: '/admin/business-units/new',
    prepare: (page, t) => clickButton(page, t('common.save')),
  },
  { name: 'sites', account: ADMIN, path: '/admin/sites', states: ['loading', 'empty', 'error', 'offline'] },
  { name: 'site', account: ADMIN, path: getHomeSitePath, states: ['loading', 'empty', 'error', 'offline'] },
  {
    name: 'site-form',
    account: ADMIN,
    path: async (api) => `${await getHomeSitePath(api)}/edit`,
    states: ['loading', 'error', 'offline'],
  },
  { name: 'site-unsaved', account: ADMIN, path: '/admin/sites/new', prepare: leaveEditedForm },
  {
    name: 'store',
    account: ADMIN,
    path: (api) => getFirstRecordPath(api, '/admin/stores', 'Van'),
    states: ['loading', 'error', 'offline'],
  },
  { name: 'users', account: ADMIN, path: '/admin/users', states: ['loading', 'empty', 'error', 'offline'] },
  { name: 'user-invitation', account: ADMIN, path: '/admin/users/new' },
  {
    name: 'user',
    account: ADMIN,
    path: async (api) => `/admin/users/${(await inviteTechnician(api, { fullName: 'Ada Brandt' })).id}`,
    states: ['loading', 'error', 'offline'],
  },
  {
    name: 'requests',
    account: ADMIN,
    path: '/access-requests',
    states: ['loading', 'empty', 'error', 'offline'],
  },
  {
    name: 'users-business-unit-menu',
    account: ADMIN,
    path: '/admin/users',
    prepare: (page, t) => clickButton(page, t('admin.units.unit')),
  },
  {
    name: 'request-approval',
    account: ADMIN,
    path: '/access-requests',
    prepare: (page, t) => clickButton(page, t('approvals.approve')),
  },
  {
    name: 'request-rejection',
    account: ADMIN,
    path: '/access-requests',
    prepare: (page, t) => clickButton(page, t('approvals.reject')),
  },
  {
    name: 'failed-emails',
    account: ADMIN,
    path: '/admin/failed-emails',
    prepare: (page) =>
      reloadWithResponse(page, '/admin/failed-emails', { items: FAILED_EMAILS, nextCursor: null }),
    states: ['loading', 'empty', 'error', 'offline'],
  },
  {
    name: 'audit',
    account: ADMIN,
    path: createAuditEntries,
    states: ['loading', 'empty', 'error', 'offline'],
  },
]);
