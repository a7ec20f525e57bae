import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { ADMIN, signIn } from './support/accounts';
import { createCsvFile, downloadFile, pickFile } from './support/files';
import { test } from './support/installation';
import { listEmails, waitForEmail } from './support/mailbox';
import { addItemToCart, submitCart } from './support/ordering';

async function previewFile(page: Page, file: Parameters<typeof pickFile>[2]) {
  await pickFile(page, 'Choose a file', file);
  await page.getByRole('button', { name: 'Preview the import' }).click();
}

test.beforeEach(async ({ page }) => {
  await signIn(page, ADMIN, '/admin/imports');
});

test('an imported part is found with a typo and ordered from its imported stock', async ({ page }) => {
  const lines = [
    'Boiler room spares',
    'Tag;Description;Unit price;Qty on hand;Bin',
    '00731;Thermocouple probe 900 °C;27,83;6;K-01',
    '00732;Sight glass gasket;4,10;20;K-02',
  ];
  await pickFile(page, 'Choose a file', createCsvFile('boiler room.csv', lines, 'latin1'));
  await page.getByRole('button', { name: "Tag, Don't import" }).click();
  await page.getByRole('radio', { name: 'SKU' }).click();
  await page.getByRole('button', { name: 'Preview the import' }).click();
  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  await page.getByRole('button', { name: 'Search the catalog' }).click();

  await addItemToCart(page, 'Thermocouple probe 900 °C', 'thermocuople');
  const order = await submitCart(page);

  expect(order.lines).toMatchObject([
    { description: 'Thermocouple probe 900 °C', source: 'inventory', poUnitPrice: '27.83' },
  ]);
});

test('refused rows download with their cause', async ({ page }) => {
  const lines = ['SKU,Name,Price', 'REF-1,Damper spring,3.20', 'REF-2,Damper blade,free'];
  await previewFile(page, createCsvFile('dampers.csv', lines));

  await page.getByRole('button', { name: 'Download refused rows' }).click();
  const { path } = await downloadFile(page, 'Share CSV file');
  const content = await readFile(path, 'utf8');

  const [, ...rows] = content.trim().split('\n');
  expect(rows).toEqual([expect.stringContaining('Unit price “free” is not a number.')]);
});

test('choosing another sheet matches its columns', async ({ page }) => {
  await pickFile(page, 'Choose a file', 'e2e/fixtures/parts-list.xlsx');

  await page.getByRole('button', { name: 'Sheet, Mechanical' }).click();
  await page.getByRole('radio', { name: 'Électricité' }).click();

  await expect(page.getByRole('button', { name: 'Prix, Unit price' })).toBeVisible();
});

test('an exported catalog imports back unchanged', async ({ page }) => {
  await page.goto('/admin/catalog');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  const { path: workbookPath } = await downloadFile(page, 'Share Excel file');

  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await previewFile(page, workbookPath);

  await expect(page.getByText('Everything in this file is already in Partrun.')).toBeVisible();
});

test('an imported user gets an email only when invitations are sent', async ({ page }) => {
  const email = 'tomas.lind@example.com';
  await page.getByRole('tab', { name: 'People' }).click();
  await previewFile(
    page,
    createCsvFile('team.csv', ['Email,Full name,Employee ID', `${email},Tomas Lind,10977`]),
  );
  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await page.getByRole('button', { name: 'Send invitations' }).click();
  expect(await listEmails(email)).toEqual([]);

  await page.getByRole('button', { name: 'Send now' }).click();

  await expect(page.getByText('1 invitation sent')).toBeVisible();
  expect((await waitForEmail(email, /Partrun/)).text).toContain(ADMIN);
});
