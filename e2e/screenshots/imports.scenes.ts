import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { defineScenes } from './scene';
import type { ImportResponse } from '../../src/api/generated';
import { ADMIN } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { createCsvFile, pickFile } from '../support/files';

const START = { account: ADMIN, path: '/admin/imports' };
const WORKBOOK_COUNTS = { created: 3, updated: 1, refused: 2 };

async function uploadWorkbook(page: Page, t: TFunction) {
  await pickFile(page, t('imports.chooseFile'), 'e2e/fixtures/parts-list.xlsx');
  await page.getByText(t('imports.steps.mapping'), { exact: true }).waitFor();
}

async function openPreview(page: Page, t: TFunction, action: keyof typeof WORKBOOK_COUNTS) {
  await uploadWorkbook(page, t);
  await page.getByRole('button', { name: t('imports.mapping.submit') }).click();
  await page
    .getByRole('tab', { name: t(`imports.actions.${action}`, { count: WORKBOOK_COUNTS[action] }) })
    .click();
}

/** Overrides the import's responses, for a step that is brief or that would change the shared catalog. */
async function simulateStatus(page: Page, t: TFunction, overrides: Partial<ImportResponse>) {
  await page.route(`${API_URL}/admin/imports/*`, async (route) => {
    const job = await (await route.fetch()).json();
    await route.fulfill({ json: { ...job, ...overrides } });
  });
  await uploadWorkbook(page, t);
}

defineScenes('imports', [
  { ...START, name: 'columns', prepare: uploadWorkbook },
  {
    ...START,
    name: 'column-choice',
    prepare: async (page, t) => {
      await uploadWorkbook(page, t);
      await page.getByRole('button', { name: /^Checked by/ }).click();
    },
  },
  { ...START, name: 'preview-created', prepare: (page, t) => openPreview(page, t, 'created') },
  { ...START, name: 'preview-updated', prepare: (page, t) => openPreview(page, t, 'updated') },
  {
    ...START,
    name: 'preview-long-text',
    prepare: async (page, t) => {
      const lines = ['SKU;Name;Description;Price', 'BLT-A42;V-belt A42;Cogged belt for small pulleys.;9.10'];
      await pickFile(page, t('imports.chooseFile'), createCsvFile('belts.csv', lines));
      await page.getByRole('button', { name: t('imports.mapping.submit') }).click();
      await page.getByRole('tab', { name: t('imports.actions.updated', { count: 1 }) }).waitFor();
    },
  },
  { ...START, name: 'preview-refused', prepare: (page, t) => openPreview(page, t, 'refused') },
  {
    ...START,
    name: 'progress',
    prepare: (page, t) =>
      simulateStatus(page, t, { status: 'importing', processedRowCount: 6400, totalRowCount: 10_250 }),
    states: ['offline'],
  },
  {
    ...START,
    name: 'failed',
    prepare: (page, t) =>
      simulateStatus(page, t, {
        status: 'failed',
        error: { code: 'import_preview_outdated', message: '', details: {} },
      }),
  },
  {
    ...START,
    name: 'result',
    prepare: (page, t) =>
      simulateStatus(page, t, {
        status: 'completed',
        counts: { created: 9870, updated: 312, unchanged: 65, refused: 3, newSuppliers: 2 },
      }),
  },
  {
    ...START,
    name: 'result-users',
    prepare: (page, t) =>
      simulateStatus(page, t, {
        kind: 'users',
        status: 'completed',
        counts: { created: 42, updated: 3, unchanged: 0, refused: 0, newSuppliers: 0 },
      }),
  },
  { ...START, name: 'start', states: ['loading', 'empty', 'error', 'offline'] },
]);
