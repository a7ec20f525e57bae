import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { ADMIN, APPROVER, createApiClient, signIn } from './support/accounts';
import { downloadFile } from './support/files';
import { test } from './support/installation';
import { getJson } from './support/ordering';

async function openReports(page: Page, fullName: string) {
  await signIn(page, fullName);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Reports' }).click();
}

async function downloadExport(page: Page, choice: string) {
  await page.getByRole('button', { name: 'Export' }).click();
  const { filename, path } = await downloadFile(page, choice);
  return { filename, content: await readFile(path, 'utf8') };
}

test('acceptance 12: the consolidated report lists every employee ID and exports as a PDF', async ({
  page,
}) => {
  const api = await createApiClient(ADMIN);
  const { businessUnit } = await getJson(await createApiClient('Amélie Roy'), '/me');
  const { items: employees } = await getJson(api, `/admin/users?businessUnitId=${businessUnit.id}`);
  const employeeIds: string[] = employees.map(({ employeeId }: { employeeId: string }) => employeeId).sort();
  await openReports(page, ADMIN);

  await page.getByRole('tab', { name: 'Consolidated' }).click();
  await page.getByRole('button', { name: /^Business unit, / }).click();
  await page.getByRole('radio', { name: businessUnit.name }).click();

  await expect(page.getByText(`${employeeIds.length} employees`, { exact: true })).toBeVisible();
  for (const employeeId of employeeIds) {
    await page.getByText(employeeId, { exact: true }).scrollIntoViewIfNeeded();
    await expect(page.getByText(employeeId, { exact: true })).toBeInViewport();
  }
  const { filename, content } = await downloadExport(page, 'Share PDF');
  expect(filename).toMatch(/\.pdf$/);
  expect(content).toMatch(/^%PDF-/);
});

test('the site report finds an employee by ID', async ({ page }) => {
  await openReports(page, ADMIN);
  await page.getByRole('tab', { name: 'Site' }).click();

  await page.getByRole('searchbox').fill('10482');

  await expect(page.getByText('1 employee', { exact: true })).toBeVisible();
  await expect(page.getByText('Dana Ortiz')).toBeVisible();
});

test('a category opens its rows, which export as CSV', async ({ page }) => {
  const api = await createApiClient(APPROVER);
  const [latestRow] = (await getJson(api, '/reports/figures/spend?category=Plumbing')).items;
  await openReports(page, APPROVER);

  await page.getByRole('button', { name: /^Plumbing, / }).click();

  await expect(
    page.getByRole('button', { name: /Qty/ }).filter({ hasText: latestRow.description }).first(),
  ).toBeVisible();
  const { content } = await downloadExport(page, 'Share CSV file');
  const [, ...csvRows] = content.trim().split('\n');
  expect(csvRows[0]).toContain(latestRow.sku);
  expect(csvRows.filter((row) => !row.includes('Plumbing'))).toEqual([]);
});
