import { expect } from '@playwright/test';

import { getAccount, submitCredentials } from './support/accounts';
import { test } from './support/installation';

test('acceptance 1: a user of an inactive business unit is refused', async ({ page }) => {
  await page.goto('/');

  await submitCredentials(page, getAccount('Walt Greer'));

  await expect(page.getByText('Your business unit is inactive')).toBeVisible();
});
