import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import accounts from '../../dev/accounts.json';
import { sendError } from '../../dev/in-memory-server/state';
import { fillField, launchApp, launchSignedInApp, pressControl, server } from '../support/render-app';

const [{ email, password }] = accounts;

async function submitCredentials(typedEmail, typedPassword) {
  await launchApp();
  await fillField('Work email', typedEmail);
  await fillField('Password', typedPassword);
  await pressControl('Sign in');
}

function resumeApp() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
}

test('an email with padding and capitals signs in', async () => {
  await submitCredentials(` ${email.toUpperCase()} `, password);

  expect(await screen.findByText('Hello, Dana')).toBeOnTheScreen();
});

test('a wrong password shows "Invalid credentials"', async () => {
  await submitCredentials(email, 'wrong-password');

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
