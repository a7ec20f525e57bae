import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';
import waitOn from 'wait-on';

import { PORT_OFFSETS } from './ports';

const SERVER_COMMAND = 'poetry -C server run python -m dev';
const STARTUP_TIMEOUT_MS = 180_000;

export interface StackOptions {
  apiPort: number;
  /** The interface on which the servers that a phone calls listen. */
  bindHost: string;
  /** The host at which the app reaches those servers. */
  publicHost: string;
  databaseUrl: string;
  prepareArguments?: string;
}

export const DEV_DATABASE_URL = process.env.PARTRUN_DATABASE_URL ?? 'postgresql://localhost/partrun_dev';

function listServers(apiPort: number): { name: string; command: string; port?: number }[] {
  const smtpPort = apiPort + PORT_OFFSETS.smtp;
  const inboxPort = apiPort + PORT_OFFSETS.inbox;
  return [
    { name: 'api', command: `${SERVER_COMMAND} api`, port: apiPort },
    {
      name: 'work-orders',
      command: `${SERVER_COMMAND} work-orders`,
      port: apiPort + PORT_OFFSETS.workOrders,
    },
    { name: 'worker', command: `${SERVER_COMMAND} worker` },
    { name: 'supplier', command: `${SERVER_COMMAND} supplier`, port: apiPort + PORT_OFFSETS.supplier },
    {
      name: 'identity',
      command: 'tsx dev/servers/identity-provider.ts',
      port: apiPort + PORT_OFFSETS.identityProvider,
    },
    {
      name: 'mail',
      command: `maildev --silent --ip 127.0.0.1 --smtp ${smtpPort} --web-ip 127.0.0.1 --web ${inboxPort}`,
      port: inboxPort,
    },
  ];
}

/** Prepares the database, starts the API and its mock servers, and returns a function that stops them. */
export async function startStack(options: StackOptions): Promise<() => Promise<void>> {
  const env = {
    ...process.env,
    PARTRUN_DATABASE_URL: options.databaseUrl,
    PARTRUN_DEV_PORT: String(options.apiPort),
    PARTRUN_DEV_APP_PORT: String(options.apiPort + PORT_OFFSETS.app),
    PARTRUN_DEV_BIND_HOST: options.bindHost,
    PARTRUN_DEV_PUBLIC_HOST: options.publicHost,
  };
  const prepareCommand = `${SERVER_COMMAND} prepare ${options.prepareArguments ?? ''}`;
  if (spawnSync(prepareCommand, { env, shell: true, stdio: 'inherit' }).status !== 0) {
    // The command has printed the cause.
    process.exit(1);
  }

  const servers = listServers(options.apiPort);
  const { commands, result } = concurrently(
    servers.map(({ name, command }) => ({ name, command, env })),
    { killOthersOn: ['failure'] },
  );
  const stopStack = async () => {
    commands.forEach((command) => command.kill());
    await Promise.allSettled([result]);
  };

  const resources = servers.flatMap(({ port }) => (port ? [`tcp:127.0.0.1:${port}`] : []));
  try {
    await Promise.race([waitOn({ resources, timeout: STARTUP_TIMEOUT_MS }), result]);
  } catch {
    await stopStack();
    throw new Error(
      `A dev server did not start with PARTRUN_DEV_PORT=${options.apiPort}; its output is above`,
    );
  }
  return stopStack;
}
