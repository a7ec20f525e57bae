/** `npm run dev`: starts the servers, then hands the terminal to Expo. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { PORT_OFFSETS } from './ports';
import { runServerCommand, startStack } from './stack';

function getLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

async function main(): Promise<void> {
  const apiPort = Number(process.env.PARTRUN_DEV_PORT ?? 8000);
  const publicHost = process.env.PARTRUN_DEV_PUBLIC_HOST ?? getLanAddress() ?? '127.0.0.1';
  const apiUrl = `http://${publicHost}:${apiPort}`;
  const appPort = String(apiPort + PORT_OFFSETS.app);

  console.log('Preparing the database and starting the servers…');
  const stackOptions = { apiPort, bindHost: '0.0.0.0', publicHost };
  runServerCommand('prepare', stackOptions);
  const stopStack = await startStack(stackOptions);
  console.log(`API: ${apiUrl}`);
  console.log(`Email inbox: http://127.0.0.1:${apiPort + PORT_OFFSETS.inbox}`);
  console.log(`Mock supplier: http://127.0.0.1:${apiPort + PORT_OFFSETS.supplier}`);
  console.log(`Browser preview: http://localhost:${appPort} (logins: dev/accounts.json)`);
  console.log(`Expo Go: exp://${publicHost}:${appPort}`);

  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', appPort], {
    stdio: 'inherit',
    env: { ...process.env, REACT_NATIVE_PACKAGER_HOSTNAME: publicHost, EXPO_PUBLIC_API_URL: apiUrl },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => {
      expo.kill(signal);
      void stopStack();
    });
  }
  const [exitCode] = await once(expo, 'exit');
  await stopStack();
  process.exit(exitCode ?? 0);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
