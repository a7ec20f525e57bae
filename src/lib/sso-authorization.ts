/** The app's side of single sign-on: an authorization code flow with PKCE in the system browser. */
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { ErrorCode, SsoExchangeRequest } from '@/api/generated';

import { ApiError } from './api-error';

const LATE_REDIRECT_TIMEOUT_MS = 1000;

const REDIRECT_ERROR_CODES: ErrorCode[] = [
  'business_unit_inactive',
  'sso_account_unknown',
  'sso_cancelled',
  'sso_email_unverified',
  'sso_identity_mismatch',
  'sso_unavailable',
  'user_inactive',
];

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const base64Digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64Digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Returns the URL to which the browser was redirected, or null if the user closed it. */
async function waitForRedirect(url: string, redirectUri: string): Promise<string | null> {
  let linkUrl: string | null = null;
  const subscription = Linking.addEventListener('url', (event) => {
    if (event.url.startsWith(redirectUri)) linkUrl = event.url;
  });

  try {
    // An ephemeral session leaves no provider cookie for the next user of a shared phone.
    const result = await openAuthSessionAsync(url, redirectUri, { preferEphemeralSession: true });
    if (result.type === 'success') return result.url;
    // Android reports `dismiss` when the app resumes, which can precede the redirect's `url` event.
    if (result.type === WebBrowserResultType.DISMISS) {
      await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS));
    }
    return linkUrl;
  } catch (error) {
    throw new ApiError('sso_unavailable', `The system browser did not open: ${String(error)}`);
  } finally {
    subscription.remove();
  }
}

function readAuthorizationCode(redirectUrl: string, expectedState: string): string {
  const { searchParams } = new URL(redirectUrl);
  const code = searchParams.get('code');
  const error = searchParams.get('error');
  if (code && searchParams.get('state') === expectedState) return code;

  throw new ApiError(
    REDIRECT_ERROR_CODES.find((errorCode) => errorCode === error) ?? 'sso_failed',
    `The SSO redirect has no code for the expected state (error=${error})`,
  );
}

/** Authenticates the user at `startUrl`, and returns the body for POST /auth/sso. */
export async function authorizeInBrowser(startUrl: string): Promise<SsoExchangeRequest> {
  const redirectUri = createURL('sso');
  const state = randomUUID();
  // RFC 7636 requires at least 43 characters.
  const codeVerifier = randomUUID() + randomUUID();
  const codeChallenge = await createCodeChallenge(codeVerifier);
  const query = new URLSearchParams({ redirectUri, state, codeChallenge });

  const redirectUrl = await waitForRedirect(`${startUrl}?${query}`, redirectUri);
  if (!redirectUrl) throw new ApiError('sso_cancelled', 'The browser closed before the redirect');
  return { code: readAuthorizationCode(redirectUrl, state), codeVerifier };
}
