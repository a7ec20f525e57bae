import { screen, waitFor } from '@testing-library/react-native';

import { downloadDocument } from '@/api/documents';
import {
  type AdminOverview,
  type AdminUserResponse,
  exportSiteReport,
  type FailedEmail,
} from '@/api/generated';
import { invalidateResources } from '@/api/query-client';

import { buildProfile } from '../../dev/in-memory-server/records';
import { buildPage, sendError } from '../../dev/in-memory-server/state';
import {
  fillField,
  launchSignedInApp,
  pressControl,
  restartApp,
  server,
  setOnline,
} from '../support/render-app';

const OVERVIEW: AdminOverview = {
  pendingAccessRequestCount: 2,
  failedEmailCount: 0,
  checklist: {
    hasSite: true,
    hasStore: false,
    hasSupplier: false,
    hasItem: false,
    hasStock: false,
    hasOtherUser: false,
  },
};

const FAILED_EMAIL: FailedEmail = {
  id: 'email-1',
  email: 'sam.keller@example.com',
  subject: 'An order needs your approval',
  status: 'failed',
  attempts: 8,
  lastError: 'Connection refused',
  nextAttemptAt: null,
  createdAt: '2027-01-08T15:00:00Z',
};

let user: AdminUserResponse;

beforeEach(() => {
  user = { ...buildProfile({ id: 'user-2' }), active: true, isInvitationPending: false };
  server.state.profile = buildProfile({ role: 'admin', fullName: 'Priya Nair' });
  server.overrides.get('/admin/overview', (_request, response) => response.json(OVERVIEW));
  server.overrides.get('/admin/users/user-2', (_request, response) => response.json(user));
});

async function editEmployeeId() {
  await launchSignedInApp('admin/users/user-2');
  await fillField('Employee ID', '20999');
}

test('Profile shows the number of pending access requests', async () => {
  await launchSignedInApp('profile');

  expect(await screen.findByText('2 requests')).toBeVisible();
});

test("a technician's Profile has no Manage section", async () => {
  server.state.profile = buildProfile({ role: 'technician' });

  await launchSignedInApp('profile');

  expect(screen.queryByText('Manage')).toBeNull();
});

test("Home's set-up card stays hidden after a restart", async () => {
  await launchSignedInApp();
  await pressControl('Hide');

  await restartApp('profile');
  await screen.findByText('2 requests');
  await pressControl('Home', 'tab');

  expect(screen.queryByText('Set up Partrun')).toBeNull();
});

test('saving a user sends only the edited fields', async () => {
  server.overrides.patch('/admin/users/user-2', (_request, response) => response.json(user));
  await editEmployeeId();

  await pressControl('Save');

  await screen.findByText('Changes saved');
  expect(server.findRequests('PATCH /admin/users/user-2').map(({ body }) => body)).toEqual([
    { employeeId: '20999' },
  ]);
});

test('a refetch updates the unedited fields and keeps the edited one', async () => {
  await editEmployeeId();

  user = { ...user, fullName: 'Dana Ortiz-Lee' };
  invalidateResources('admin');

  await screen.findByDisplayValue('Dana Ortiz-Lee');
  expect(screen.getByLabelText('Employee ID')).toHaveDisplayValue('20999');
});

test('typed input survives a failed save', async () => {
  server.overrides.patch('/admin/users/user-2', (request) => request.socket.destroy());
  await editEmployeeId();

  await pressControl('Save');

  await screen.findByText("Can't reach the server, try again");
  expect(screen.getByLabelText('Employee ID')).toHaveDisplayValue('20999');
});

test('Keep editing stays on a form with unsaved changes', async () => {
  await editEmployeeId();

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Employee ID')).toHaveDisplayValue('20999');
});

test('Discard closes a form with unsaved changes', async () => {
  await editEmployeeId();

  await pressControl('Back');
  await pressControl('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Employee ID')).toBeNull());
});

test('Save is disabled offline', async () => {
  await editEmployeeId();

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test("an email that has an account is reported once, in place of the field's hint", async () => {
  server.overrides.post('/admin/users', (_request, response) => sendError(response, 409, 'account_exists'));
  await launchSignedInApp('admin/users/new');
  await fillField('Full name', 'Dana Second');
  await fillField('Work email', 'dana.ortiz@example.com');
  await fillField('Employee ID', '20999');

  await pressControl('Send invitation');

  await waitFor(() => expect(screen.queryAllByText(/^The invitation goes here/).length).toBe(0));
  expect(screen.getAllByText('Account already exists')).toHaveLength(1);
});

test("a search for one country's time zone does not filter another's", async () => {
  const americanTimeZones = Array.from({ length: 9 }, (_, index) => `America/City_${index}`);
  const countries = [
    { code: 'US', name: 'United States', currencies: ['USD'], timeZones: americanTimeZones },
    { code: 'ES', name: 'Spain', currencies: ['EUR'], timeZones: ['Europe/Madrid', 'Atlantic/Canary'] },
  ];
  server.overrides.get('/admin/region-options', (_request, response) => response.json({ countries }));
  await launchSignedInApp('admin/business-units/new');
  await pressControl(/^Time zone/);
  await fillField('Search', 'city 3');
  await pressControl(/^City 3/, 'radio');
  await pressControl(/^Country/);
  await pressControl('Spain', 'radio');

  await pressControl(/^Time zone/);

  expect(await screen.findByRole('radio', { name: /^Madrid/ })).toBeOnTheScreen();
});

test('a pending invitation can be resent', async () => {
  user.isInvitationPending = true;
  server.overrides.post('/admin/users/user-2/invitation', (_request, response) => response.sendStatus(204));
  await launchSignedInApp('admin/users/user-2');

  await pressControl('Resend invitation');

  expect(await screen.findByText(/^New invitation sent/)).toBeVisible();
});

test('a retried email leaves the list of failed emails', async () => {
  let failedEmails = [FAILED_EMAIL];
  server.overrides.get('/admin/failed-emails', (_request, response) =>
    response.json(buildPage(failedEmails)),
  );
  server.overrides.post('/admin/failed-emails/email-1/retry', (_request, response) => {
    failedEmails = [];
    response.sendStatus(204);
  });
  await launchSignedInApp('admin/failed-emails');

  await pressControl('Send again');

  expect(await screen.findByText('No failed emails')).toBeVisible();
});

test("a download takes its filename and type from the response's headers", async () => {
  server.overrides.get('/reports/site', (_request, response) => response.attachment('site.pdf').send('%PDF'));
  await launchSignedInApp();

  const file = await downloadDocument((options) => exportSiteReport(options));

  expect(file).toMatchObject({ filename: 'site.pdf', mimeType: 'application/pdf' });
});

test('a refused download keeps its error code', async () => {
  server.overrides.get('/reports/site', (_request, response) => sendError(response, 403, 'forbidden'));
  await launchSignedInApp();

  await expect(downloadDocument((options) => exportSiteReport(options))).rejects.toMatchObject({
    code: 'forbidden',
  });
});
