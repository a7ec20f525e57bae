import '@/global.css';

import { AppRoot } from '@/app-root';
import { deviceServices } from '@/services/device-services';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { DevSettings, Platform } from 'react-native';

import { PORT_OFFSETS } from './ports';
import { browserServices } from './services/browser-services';
import { createFakePushService } from './services/fake-push-service';

const isBrowser = Platform.OS === 'web';
const push = createFakePushService(deviceServices.push);
const services = { ...deviceServices, ...(isBrowser && browserServices), push };

if (isBrowser) {
  Object.assign(window, { fireTestPush: push.fireTestMessage });
} else {
  DevSettings.addMenuItem('Fire a test push', () => push.fireTestMessage());
}

// The API runs on the machine that serves this bundle.
const bundlerUrl = new URL(isBrowser ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`);
const apiUrl = `http://${bundlerUrl.hostname}:${Number(bundlerUrl.port) - PORT_OFFSETS.app}`;

registerRootComponent(() => <AppRoot apiUrl={apiUrl} services={services} />);
