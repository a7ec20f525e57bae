import path from 'node:path';

import express from 'express';

import { PORT_OFFSETS } from '../../dev/ports';
import { DEV_DATABASE_URL, startStack } from '../../dev/stack';

const PREVIEW_DIRECTORY = path.resolve('dev/dist');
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
  const previewServer = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(apiPort + PORT_OFFSETS.app, LOOPBACK);

  return async () => {
    previewServer.close();
    await stopStack();
  };
}
