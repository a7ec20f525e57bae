import type { APIRequestContext } from '@playwright/test';

import { defineScenes, pressButton } from './scene';
import { ADMIN } from '../support/accounts';
import { getItem, getJson } from '../support/ordering';

async function getEditorPath(api: APIRequestContext) {
  return `/admin/catalog/${(await getItem(api, 'FLT-20252-M13')).id}`;
}

async function getStoresPath(api: APIRequestContext) {
  return `${await getEditorPath(api)}/stores`;
}

defineScenes('catalog-admin', [
  { name: 'list', account: ADMIN, path: '/admin/catalog', states: ['loading', 'empty', 'error', 'offline'] },
  { name: 'catalog-tab', account: ADMIN, path: '/catalog', states: ['empty'] },
  { name: 'new-item', account: ADMIN, path: '/admin/catalog/new', states: ['offline'] },
  {
    name: 'new-item-invalid',
    account: ADMIN,
    path: '/admin/catalog/new',
    prepare: async (page, t) => {
      await pressButton(page, t('common.save'));
      await page.getByRole('textbox', { name: t('item.unitOfMeasure') }).focus();
    },
  },
  { name: 'editor', account: ADMIN, path: getEditorPath, states: ['loading', 'error', 'offline'] },
  {
    name: 'photo-source',
    account: ADMIN,
    path: getEditorPath,
    prepare: (page, t) => pressButton(page, t('itemEditor.photo.change')),
  },
  {
    name: 'archive',
    account: ADMIN,
    path: getEditorPath,
    prepare: (page, t) => pressButton(page, t('itemEditor.archive.open')),
  },
  { name: 'stores', account: ADMIN, path: getStoresPath, states: ['loading', 'empty', 'error', 'offline'] },
  {
    name: 'stock-settings',
    account: ADMIN,
    path: async (api) => `${await getStoresPath(api)}/${(await getJson(api, '/me')).homeStore.id}`,
    states: ['loading', 'error', 'offline'],
  },
  {
    name: 'opening-stock',
    account: ADMIN,
    path: getStoresPath,
    prepare: (page, t) => pressButton(page, t('itemEditor.stock.notStocked')),
  },
  { name: 'exports', account: ADMIN, path: '/exports' },
  {
    name: 'export-order-lines',
    account: ADMIN,
    path: '/exports',
    prepare: (page, t) => pressButton(page, t('dataExport.orderLines')),
    states: ['offline'],
  },
]);
