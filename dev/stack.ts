import { spawnSync } from 'node:child_process';
import { PassThrough } from 'node:stream';

import concurrently from 'concurrently';
import waitOn from 'wait-on';

import { PORT_OFFSETS } from './ports';

const SERVER_COMMAND = 'poetry -C server run python -m dev';
const STARTUP_TIMEOUT_MS = 360_000;

export interface StackOptions {
  apiPort: number;
  /** The interface on which the servers that a phone calls listen. */
  bindHost: string;
  /** The host at which the app reaches those servers. */
  publicHost: string;
  /** Overrides of the server's settings. */
  env?: Record<string, string>;
}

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
      // --silent would hide errors, and still print the address.
      command: `maildev --ip 127.0.0.1 --smtp ${smtpPort} --web-ip 127.0.0.1 --web ${inboxPort} >/dev/null`,
      port: inboxPort,
    },
  ];
}

function buildEnvironment(options: StackOptions): NodeJS.ProcessEnv {
  return {
    ...process.env,
    ...options.env,
    PARTRUN_DEV_PORT: String(options.apiPort),
    PARTRUN_DEV_APP_PORT: String(options.apiPort + PORT_OFFSETS.app),
    PARTRUN_DEV_BIND_HOST: options.bindHost,
    PARTRUN_DEV_PUBLIC_HOST: options.publicHost,
  };
}

/** Runs a command of server/dev/__main__.py to completion. */
export function runServerCommand(commandArguments: string, options: StackOptions): void {
  const command = `${SERVER_COMMAND} ${commandArguments}`;
  const { status } = spawnSync(command, { env: buildEnvironment(options), shell: true, stdio: 'inherit' });
  if (status !== 0) throw new Error(`"${command}" failed; its output is above`);
}

/** Starts the API, the worker and the mock servers, and returns a function that stops them. */
export async function startStack(options: StackOptions): Promise<() => Promise<void>> {
  const env = buildEnvironment(options);
  const servers = listServers(options.apiPort);
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  const { commands, result } = concurrently(
    servers.map(({ name, command }) => ({ name, command, env })),
    { killOthersOn: ['failure'], outputStream },
  );
  const stopStack = async () => {
    // Discards the exit messages, since these exits are expected.
    outputStream.unpipe().resume();
    commands.forEach((command) => command.kill());
    await Promise.allSettled([result]);
  };

  const resources = servers.flatMap(({ port }) => (port ? [`tcp:127.0.0.1:${port}`] : []));
  try {
    await Promise.race([waitOn({ resources, timeout: STARTUP_TIMEOUT_MS }), result]);
  } catch {
    await stopStack();
    throw new Error(
      `A dev server exited, or did not listen within ${STARTUP_TIMEOUT_MS} ms, with apiPort=${options.apiPort}`,
    );
  }
  return stopStack;
}
