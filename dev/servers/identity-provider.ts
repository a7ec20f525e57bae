// An OpenID provider for development and end-to-end tests. Selecting an account signs it in.
import './ignore-provider-warnings';

import { createPrivateKey, generateKeyPairSync, randomUUID } from 'node:crypto';

import express from 'express';
import Provider from 'oidc-provider';

import accounts from '../accounts.json';
import { PORT_OFFSETS } from '../ports';
import { renderLoginPage, type Identity } from './identity-provider-page';

// The defaults and client credentials match server/dev/settings.py.
const bindHost = process.env.PARTRUN_DEV_BIND_HOST ?? '127.0.0.1';
const publicHost = process.env.PARTRUN_DEV_PUBLIC_HOST ?? '127.0.0.1';
const apiPort = Number(process.env.PARTRUN_DEV_PORT ?? 8000);
const port = apiPort + PORT_OFFSETS.identityProvider;

const LIFETIME_SECONDS = 600;

const identities: Identity[] = [
  ...accounts.map((account) => ({
    email: account.email,
    fullName: account.fullName,
    description: `${account.role}, ${account.businessUnit}`,
    isEmailVerified: true,
  })),
  {
    email: 'unknown@example.com',
    fullName: 'Uma Novak',
    description: 'no Partrun account',
    isEmailVerified: true,
  },
  {
    email: 'unverified@example.com',
    fullName: 'Victor Lane',
    description: 'email not verified',
    isEmailVerified: false,
  },
];

// On Node 20, exporting a generated KeyObject as a JWK deadlocks if garbage collection runs during the export.
const { privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

const provider = new Provider(`http://${publicHost}:${port}`, {
  clients: [
    {
      client_id: 'partrun',
      client_secret: 'dev-oidc-client-secret',
      redirect_uris: [`http://${publicHost}:${apiPort}/auth/sso/callback`],
    },
  ],
  claims: { email: ['email', 'email_verified'] },
  cookies: { keys: [randomUUID()] },
  jwks: { keys: [createPrivateKey(privateKey).export({ format: 'jwk' })] },
  features: { devInteractions: { enabled: false } },
  ttl: {
    AccessToken: LIFETIME_SECONDS,
    Grant: LIFETIME_SECONDS,
    IdToken: LIFETIME_SECONDS,
    Interaction: LIFETIME_SECONDS,
    Session: LIFETIME_SECONDS,
  },
  findAccount(_context, accountId) {
    const identity = identities.find(({ email }) => email === accountId);
    if (!identity) return undefined;
    const claims = {
      sub: accountId,
      email: identity.email,
      email_verified: identity.isEmailVerified,
    };
    return { accountId, claims: () => claims };
  },
  // Granting the scopes in advance skips the consent page.
  async loadExistingGrant({ oidc }) {
    const grant = new oidc.provider.Grant({
      clientId: 'partrun',
      accountId: oidc.session?.accountId,
    });
    grant.addOIDCScope('openid email');
    await grant.save();
    return grant;
  },
  // The default error page loads a remote font.
  renderError(context, output) {
    context.type = 'text';
    context.body = `Sign-in failed: ${output.error_description ?? output.error}`;
  },
});

const app = express();

app.get('/interaction/:uid', (_request, response) => {
  response.send(renderLoginPage(identities));
});

app.post('/interaction/:uid', express.urlencoded(), async (request, response) => {
  const email: string | undefined = request.body?.email;
  const result = email ? { login: { accountId: email } } : { error: 'access_denied' };
  await provider.interactionFinished(request, response, result);
});

app.use(provider.callback());
app.listen(port, bindHost);
