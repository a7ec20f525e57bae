import { startPreviewServer } from '../../dev/servers/preview';
import { DEV_DATABASE_URL, startStack } from '../../dev/stack';

const LOOPBACK = '127.0.0.1';

export function getDatabaseUrl(apiPort: number) {
  const databaseUrl = new URL(DEV_DATABASE_URL);
  databaseUrl.pathname = `partrun_e2e_${apiPort}`;
  return databaseUrl.href;
}

/** Starts the servers on a new database, serves the built dev entry, and returns a function that stops both. */
export async function startInstallation(apiPort: number, prepareArguments = '--reset') {
  const databaseUrl = getDatabaseUrl(apiPort);
  const stopStack = await startStack({
    apiPort,
    bindHost: LOOPBACK,
    publicHost: LOOPBACK,
    databaseUrl,
    prepareArguments,
  });
  const previewServer = startPreviewServer(apiPort);

  return async () => {
    previewServer.close();
    await stopStack();
  };
}
