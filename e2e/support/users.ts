import { ADMIN, createApiClient, createTokenClient } from './accounts';
import { inviteTechnician } from './administration';
import { extractPasswordCode, waitForEmail } from './mailbox';
import { getJson, postJson } from './ordering';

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
  const { token } = await postJson(await createTokenClient(), '/auth/set-password', {
    email,
    code: extractPasswordCode(invitation),
    password: PASSWORD,
  });
  return { id, email, password: PASSWORD, api: await createTokenClient(token) };
}
