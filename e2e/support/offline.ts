import { expect, type Page } from '@playwright/test';

import { APP_URL, WORK_ORDER_URL } from './addresses';

/** Waits until the app has stored the cache entry `name`, such as `catalog`, with `text` in it. */
export async function waitForCache(page: Page, name: string, text = '') {
  const readEntry = async () =>
    (await page.evaluate(() => Object.entries<string>(localStorage))).find(([key]) =>
      key.endsWith(`:${name}`),
    );
  await expect.poll(async () => (await readEntry())?.[1].includes(text)).toBe(true);
}

/** Starts the app anew at `path` without a network. Its own files still load, as they do on a phone. */
export async function restartOffline(page: Page, path: string) {
  // Chromium treats a document from route.fulfill as public, so its requests to loopback need this permission.
  await page.context().grantPermissions(['local-network-access'], { origin: APP_URL });
  await page.route(`${APP_URL}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
  await page.goto(path);
}

export async function setWorkOrderSystemAvailability(available: boolean) {
  const response = await fetch(`${WORK_ORDER_URL}/availability`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ available }),
  });
  expect(response.ok).toBe(true);
}
