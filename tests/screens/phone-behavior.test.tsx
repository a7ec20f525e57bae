import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { navigationRef } from '@/lib/deferred-navigation';
import { DeviceDatePicker } from '@/services/date-picker';
import { presentToast } from '@/stores/active-toast';

import { buildOrder } from '../../dev/in-memory-server/records';
import { launchSignedInApp, pressControl, server } from '../support/render-app';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;
const testOnIos = Platform.OS === 'ios' ? test : test.skip;

async function openDateSheet() {
  server.state.orders = [buildOrder()];
  await launchSignedInApp('orders');
  await pressControl('Filter by date');
  await screen.findByText('Last 7 days');
}

test('a sheet closes when another screen opens', async () => {
  await openDateSheet();

  await act(async () => navigationRef.navigate('Cart'));

  expect(screen.queryByText('Last 7 days', { includeHiddenElements: true })).toBeNull();
});

testOnAndroid('the back button closes an open sheet and not its screen', async () => {
  await openDateSheet();

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.queryByText('Last 7 days')).toBeNull();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Orders');
});

testOnAndroid('a render with new callbacks does not reopen the date dialog', () => {
  const props = { label: 'From', value: null, locale: 'en-US', colorScheme: 'light' } as const;
  render(<DeviceDatePicker {...props} onSelect={jest.fn()} onDismiss={jest.fn()} />);

  screen.rerender(<DeviceDatePicker {...props} onSelect={jest.fn()} onDismiss={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('a toast is announced to screen readers once', async () => {
  await launchSignedInApp();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  act(() => presentToast({ message: 'Order cancelled' }));

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['Order cancelled']]);
});

describe('with VoiceOver', () => {
  beforeEach(() => jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true));
  afterEach(() => jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false));

  testOnIos('a dropdown opens as a sheet', async () => {
    await launchSignedInApp('profile');

    await pressControl(/^Home store/);

    expect(await screen.findByRole('heading', { name: 'Options' })).toBeOnTheScreen();
  });
});
