/** Gives each Playwright worker its own database, Redis namespace, servers and preview. */
import { test as baseTest } from '@playwright/test';

import { API_PORT, HOST } from './addresses';
import { startPreviewServer } from '../../dev/servers/preview';
import { runServerCommand, type StackOptions, startStack } from '../../dev/stack';

const INSTALLATION_TIMEOUT_MS = 600_000;

export function getDatabaseUrl() {
  const databaseUrl = new URL(process.env.PARTRUN_DATABASE_URL ?? 'postgresql://localhost');
  databaseUrl.pathname = `partrun_e2e_${API_PORT}`;
  return databaseUrl.href;
}

const STACK_OPTIONS: StackOptions = {
  apiPort: API_PORT,
  bindHost: HOST,
  publicHost: HOST,
  env: {
    PARTRUN_DATABASE_URL: getDatabaseUrl(),
    PARTRUN_BCRYPT_ROUNDS: '4',
    // The tests cause outages and refusals, which the server logs as warnings.
    PARTRUN_DEV_LOG_LEVEL: 'ERROR',
  },
};

export const test = baseTest.extend<object, { isSeeded: boolean; installation: void }>({
  isSeeded: [true, { scope: 'worker', option: true }],
  installation: [
    async ({ isSeeded }, runTests) => {
      runServerCommand(`prepare --reset ${isSeeded ? '--seed' : '--no-seed'}`, STACK_OPTIONS);
      const stopStack = await startStack(STACK_OPTIONS);
      const previewServer = startPreviewServer(API_PORT);

      await runTests();

      previewServer.close();
      await stopStack();
      runServerCommand('drop', STACK_OPTIONS);
    },
    { scope: 'worker', auto: true, timeout: INSTALLATION_TIMEOUT_MS },
  ],
});
