import { randomUUID } from 'node:crypto';

import { expect, type Page, request } from '@playwright/test';

import { ADMIN, createApiClient, submitCredentials } from './accounts';
import { API_URL, INBOX_URL } from './addresses';
import { extractPasswordCode, waitForEmail } from './mailbox';
import { getJson } from './ordering';

const PASSWORD = 'initial-password';

/** Invites a technician named Robin Hale with a unique email, and returns the email and the invitation. */
export async function inviteTechnician(overrides = {}) {
  const adminApi = await createApiClient(ADMIN);
  const { businessUnitId, homeStoreId } = await getJson(adminApi, '/me');
  const employeeId = randomUUID().slice(0, 8);
  const email = `robin.${employeeId}@example.com`;
  const response = await adminApi.post('/admin/users', {
    data: {
      email,
      fullName: 'Robin Hale',
      employeeId,
      role: 'technician',
      businessUnitId,
      homeStoreId,
      ...overrides,
    },
  });
  const { id } = await response.json();
  return { id, email, invitation: await waitForEmail(INBOX_URL, email, /invited you/) };
}

/** Creates a technician with a password. `api` is an HTTP client that is signed in as them. */
export async function createTechnician(overrides = {}) {
  const { id, email, invitation } = await inviteTechnician(overrides);
  const options = { baseURL: API_URL, failOnStatusCode: true };
  const anonymousApi = await request.newContext(options);
  const response = await anonymousApi.post('/auth/set-password', {
    data: { email, code: extractPasswordCode(invitation), password: PASSWORD },
  });
  const { token } = await response.json();
  const api = await request.newContext({
    ...options,
    extraHTTPHeaders: { Authorization: `Bearer ${token}` },
  });
  return { id, email, password: PASSWORD, api };
}

export async function signInWithCredentials(page: Page, credentials: { email: string; password: string }) {
  await page.goto('/');
  await submitCredentials(page, credentials);
  await expect(page.getByRole('tablist')).toBeVisible();
}
