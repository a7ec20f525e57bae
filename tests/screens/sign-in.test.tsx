import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';

import { buildPage, sendError } from '../../dev/in-memory-server/state';
import { fillField, launchApp, launchSignedInApp, pressControl, server } from '../support/render-app';
import { ACCOUNT, signIn, signOut } from '../support/sessions';

function resumeApp() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
}

test('an email with padding and capitals signs in', async () => {
  await launchApp();

  await signIn(` ${ACCOUNT.email.toUpperCase()} `);

  expect(await screen.findByText('Hello, Dana')).toBeOnTheScreen();
});

test('a wrong password shows "Invalid credentials"', async () => {
  await launchApp();

  await signIn(ACCOUNT.email, 'wrong-password');

  expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
});

test('resuming with an inactive business unit ends the session', async () => {
  await launchSignedInApp();
  server.overrides.get('/me', (_request, response) => sendError(response, 403, 'business_unit_inactive'));

  resumeApp();

  expect(await screen.findByText('Your business unit is inactive')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toBeOnTheScreen();
});

test('a network failure keeps the session', async () => {
  server.overrides.use((request) => request.socket.destroy());

  await launchSignedInApp();

  expect(await screen.findByText('Hello, Dana')).toBeOnTheScreen();
});

function configureSingleSignOn(ssoStartUrl: string | null) {
  server.overrides.get('/auth/options', (_request, response) => response.json({ ssoStartUrl }));
}

test('the single sign-on button is absent when it is not configured', async () => {
  configureSingleSignOn(null);

  await launchApp();

  await waitFor(() => expect(queryClient.getQueryData(['sign-in-options'])).toBeDefined());
  expect(screen.queryByText('Use single sign-on')).not.toBeOnTheScreen();
});

test('the single sign-on button is present after a sign-out', async () => {
  configureSingleSignOn('https://api.example.com/auth/sso/start');
  await launchSignedInApp();

  await signOut();

  expect(await screen.findByText('Use single sign-on')).toBeOnTheScreen();
});

test('an access request carries the language chosen before sign-in', async () => {
  const businessUnits = buildPage([{ id: 'unit-1', name: 'Monterrey' }]);
  server.overrides.get('/access-requests/business-units', (_request, response) =>
    response.json(businessUnits),
  );
  server.overrides.post('/access-requests', (_request, response) => response.sendStatus(204));
  await launchApp('request-access');
  await fillField('Full name', 'Robin Hale');
  await fillField('Work email', 'robin@example.com');
  await fillField('Reason', 'New hire');
  await pressControl(/^Business unit/);
  await pressControl('Monterrey', 'radio');

  await pressControl(/^Language/);
  await pressControl('Español', 'radio');
  await pressControl('Enviar solicitud');

  expect(await screen.findByText('Solicitud enviada')).toBeOnTheScreen();
  expect(server.findRequests('POST /access-requests')[0].body).toMatchObject({
    businessUnitId: 'unit-1',
    language: 'es',
  });
});

test('an expired code is explained and the typed password stays', async () => {
  server.overrides.post('/auth/set-password', (_request, response) =>
    sendError(response, 400, 'password_code_invalid'),
  );
  await launchApp('set-password?email=robin%40example.com&code=45C3-GW9N');

  await fillField('New password', 'replacement-password');
  await pressControl('Save and sign in');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('replacement-password');
});
