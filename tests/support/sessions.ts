import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from './render-app';
import accounts from '../../dev/accounts.json';

export const [ACCOUNT] = accounts;

export async function signIn(email = ACCOUNT.email, password = ACCOUNT.password) {
  await fillField('Work email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

export async function signOut() {
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await pressControl('Sign out');
  await screen.findByLabelText('Work email');
}
