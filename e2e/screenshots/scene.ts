import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { type APIRequestContext, expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { OUTPUT_DIRECTORY } from './contact-sheets';
import { resources } from '../../src/locales';
import { createApiClient, createSession, createTokenClient, storeSession } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { test } from '../support/installation';

const SETTLE_DELAY_MS = 700;
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
];

type DataState = 'loading' | 'empty' | 'error' | 'offline';
type Variant = 'light' | 'dark' | 'french' | DataState;

interface Scene {
  name: string;
  /** The full name of an account in dev/accounts.json. Omit it for a signed-out screen. */
  account?: string;
  path: string | ((api: APIRequestContext) => Promise<string>);
  /** Registers request handlers before the app loads. */
  registerRoutes?: (page: Page) => Promise<unknown>;
  /** Steps that lead from `path` to the view. They locate controls with `t`, to work in French too. */
  prepare?: (page: Page, t: TFunction) => Promise<unknown>;
  /** Captured in addition to light, dark and French at 320 wide. Only `offline` runs `prepare`. */
  states?: DataState[];
  /** Limits `loading`, `empty` and `error` to the API paths of this glob, and makes them run `prepare` too. */
  interceptedPaths?: string;
}

/** Presses the first button whose accessible name contains `name`. */
export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).first().click();
}

/** Saves `language` on the server too, which translates texts such as import refusals and country names. */
async function storeSessionInLanguage(page: Page, account: string, language: string) {
  const { token } = await createSession(account);
  const api = await createTokenClient(token);
  const response = await api.patch('/me', { data: { language } });
  await storeSession(page, { token, user: await response.json() });
}

async function interceptRequests(page: Page, state: 'loading' | 'empty' | 'error', paths = '/**') {
  await page.route(`${API_URL}${paths}`, async (route) => {
    if (state === 'loading') return;
    if (state === 'error') return route.abort();
    if (route.request().method() !== 'GET') return route.continue();
    const response = await route.fetch();
    const body = response.headers()['content-type'] === 'application/json' ? await response.json() : {};
    return route.fulfill(body?.items ? { json: { ...body, items: [], nextCursor: null } } : { response });
  });
}

async function captureScene(page: Page, area: string, scene: Scene, variant: Variant) {
  const language = variant === 'french' ? 'fr-CA' : 'en';
  const t = await createInstance().init({ resources, lng: language, interpolation: { escapeValue: false } });
  const isIntercepted = variant === 'loading' || variant === 'empty' || variant === 'error';
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  await scene.registerRoutes?.(page);
  if (scene.account) await storeSessionInLanguage(page, scene.account, language);
  if (isIntercepted) await interceptRequests(page, variant, scene.interceptedPaths);
  await page.goto(
    typeof scene.path === 'string' ? scene.path : await scene.path(await createApiClient(scene.account!)),
  );
  await page.getByRole('heading').first().waitFor();
  if (!isIntercepted || scene.interceptedPaths) await scene.prepare?.(page, t);
  if (variant !== 'loading')
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
  if (variant === 'offline') await page.context().setOffline(true);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, area, `${scene.name}.${variant}.png`) });
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  expect(pageErrors).toEqual([]);
  if (variant === 'light' || variant === 'dark') {
    const { violations } = await new AxeBuilder({ page }).withRules(ACCESSIBILITY_RULES).analyze();
    expect(
      violations.flatMap(({ nodes }) => nodes.map((node) => `${node.failureSummary} ${node.html}`)),
    ).toEqual([]);
  }
}

/** Declares one test per scene and variant, titled `<area> <scene> <variant>`, which also scans accessibility. */
export function defineScenes(area: string, scenes: Scene[]) {
  for (const scene of scenes) {
    for (const variant of ['light', 'dark', 'french', ...(scene.states ?? [])] as const) {
      test.describe(() => {
        if (variant === 'dark') test.use({ colorScheme: 'dark' });
        if (variant === 'french') test.use({ locale: 'fr-CA', viewport: { width: 320, height: 700 } });
        test(`${area} ${scene.name} ${variant}`, ({ page }) => captureScene(page, area, scene, variant));
      });
    }
  }
}
