import { request } from '@playwright/test';

import { ADMIN, createApiClient } from './accounts';
import { API_URL } from './addresses';
import { inviteTechnician } from './administration';
import { extractPasswordCode, waitForEmail } from './mailbox';
import { getJson } from './ordering';

const PASSWORD = 'initial-password';

/** Invites a technician named Robin Hale, and returns their id, email and invitation. */
export async function createInvitedTechnician(overrides = {}) {
  const adminApi = await createApiClient(ADMIN);
  const { homeStoreId } = await getJson(adminApi, '/me');
  const { id, email } = await inviteTechnician(adminApi, {
    fullName: 'Robin Hale',
    homeStoreId,
    ...overrides,
  });
  return { id, email, invitation: await waitForEmail(email, /invited you/) };
}

/** Creates a technician with a password. `api` is an HTTP client that is signed in as them. */
export async function createTechnician(overrides = {}) {
  const { id, email, invitation } = await createInvitedTechnician(overrides);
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
