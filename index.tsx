import '@/global.css';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { deviceServices } from '@/services/device-services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL at build time, received ${apiUrl}`);
}

registerRootComponent(() => <AppRoot apiUrl={apiUrl} services={deviceServices} />);
