import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Linking } from 'react-native';

import { authorizeInBrowser } from '@/lib/sso-authorization';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'random-uuid',
  digestStringAsync: async () => 'a+b/c=',
}));

const START_URL = 'https://api.example.com/auth/sso/start';
const REDIRECT_URL = 'partrun://sso?state=random-uuid&code=sso-code';
const openBrowser = jest.mocked(openAuthSessionAsync);

test('the start URL has the redirect URI, the state and a base64url challenge', async () => {
  openBrowser.mockResolvedValue({ type: 'success', url: REDIRECT_URL });

  await authorizeInBrowser(START_URL);

  expect(openBrowser.mock.lastCall?.[0]).toBe(
    `${START_URL}?redirectUri=partrun%3A%2F%2Fsso&state=random-uuid&codeChallenge=a-b_c`,
  );
});

test("a redirect that arrives after Android's dismiss result is accepted", async () => {
  openBrowser.mockImplementation(async () => {
    const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
    setTimeout(() => handleLink({ url: REDIRECT_URL }), 100);
    return { type: WebBrowserResultType.DISMISS };
  });

  await expect(authorizeInBrowser(START_URL)).resolves.toMatchObject({ code: 'sso-code' });
});

test.each([
  ['another state', 'partrun://sso?state=other&code=sso-code'],
  ['an unknown error code', 'partrun://sso?state=random-uuid&error=other'],
])('a redirect with %s fails with sso_failed', async (_description, url) => {
  openBrowser.mockResolvedValue({ type: 'success', url });

  await expect(authorizeInBrowser(START_URL)).rejects.toMatchObject({ code: 'sso_failed' });
});

test('a phone without a browser fails with sso_unavailable', async () => {
  openBrowser.mockRejectedValue(new Error('No matching browser activity found'));

  await expect(authorizeInBrowser(START_URL)).rejects.toMatchObject({ code: 'sso_unavailable' });
});
