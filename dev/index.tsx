import '@/global.css';

import { AppRoot } from '@/app-root';
import { deviceServices } from '@/services/device-services';
import { registerRootComponent } from 'expo';
import { DevSettings, Platform } from 'react-native';

import { PORT_OFFSETS } from './ports';
import { forwardNetworkEvents } from './services/browser-network';
import { browserServices } from './services/browser-services';
import { createFakePushService } from './services/fake-push-service';

const isBrowser = Platform.OS === 'web';
const push = createFakePushService(deviceServices.push);
const services = { ...deviceServices, ...(isBrowser && browserServices), push };

if (isBrowser) {
  forwardNetworkEvents();
  Object.assign(window, { fireTestPush: push.fireTestMessage });
} else {
  DevSettings.addMenuItem('Fire a test push', () => push.fireTestMessage());
}

// One browser build serves several installations, so it derives the API's address from its own.
const apiUrl = isBrowser
  ? `http://${window.location.hostname}:${Number(window.location.port) - PORT_OFFSETS.app}`
  : String(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <AppRoot apiUrl={apiUrl} services={services} />);
