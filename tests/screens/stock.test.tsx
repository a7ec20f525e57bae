import { cleanupAsync, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';

import { MAX_OUTBOX_BYTES } from '@/constants/storage-limits';
import { useStockOutboxStore } from '@/stores/stock-outbox-store';

import { buildProfile } from '../../dev/in-memory-server/records';
import { sendError } from '../../dev/in-memory-server/state';
import {
  fillField,
  launchSignedInApp,
  pressControl,
  restartApp,
  server,
  setOnline,
} from '../support/render-app';
import { buildStoreStock } from '../support/replenishment-records';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

const AVAILABLE_QTY = 2;
const SHORTAGE_MESSAGE =
  'Not enough stock: 2 available. Lower the quantity, or count the part if the shelf holds more.';
const HOUR_MS = 3_600_000;

beforeEach(() => {
  server.overrides.get('/items/lookup', ({ query }, response) =>
    query.code === 'BLT-A42'
      ? response.json(server.state.items[0])
      : sendError(response, 404, 'item_code_unknown'),
  );
  server.overrides.post('/stock/issues', ({ body }, response) =>
    body.qty <= AVAILABLE_QTY
      ? response.json({ movement: { id: 'movement-1' } })
      : sendError(response, 409, 'insufficient_stock', { availableQty: AVAILABLE_QTY }),
  );
});

describe('scanner', () => {
  async function openScanner({ granted }: { granted: boolean }) {
    (useCameraPermissions as jest.Mock).mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
    await launchSignedInApp();
    await pressControl('Scan a part');
  }

  function getCameraView() {
    return screen.root.find((element) => String(element.type) === 'CameraView');
  }

  test('a typed code works when camera permission is denied', async () => {
    await openScanner({ granted: false });
    await screen.findByText('Camera access is off');

    await fillField('Or type a code or name', 'BLT-A42');
    fireEvent(screen.getByLabelText('Or type a code or name'), 'submitEditing');

    expect(await screen.findByRole('button', { name: /^Add to cart/ })).toBeOnTheScreen();
  });

  test('a name that is submitted as a code keeps its matches', async () => {
    await openScanner({ granted: true });
    await fillField('Or type a code or name', 'belt');

    await fireEventAsync(screen.getByLabelText('Or type a code or name'), 'submitEditing');

    expect(screen.getByLabelText('Or type a code or name')).toHaveDisplayValue('belt');
    expect(await screen.findByRole('button', { name: 'V-belt A42' })).toBeOnTheScreen();
  });

  test('a typed code without a match is reported as unknown', async () => {
    await openScanner({ granted: true });
    await fillField('Or type a code or name', '4006381333931');

    fireEvent(screen.getByLabelText('Or type a code or name'), 'submitEditing');

    expect(await screen.findByText(/No part has the code 4006381333931/)).toBeOnTheScreen();
  });

  test('the flashlight button turns on the torch', async () => {
    await openScanner({ granted: true });

    await pressControl('Turn on the flashlight');

    expect(getCameraView().props.enableTorch).toBe(true);
  });

  test('a technician cannot attach an unknown code', async () => {
    await openScanner({ granted: true });

    fireEvent(getCameraView(), 'barcodeScanned', { data: '4006381333931' });

    await screen.findByText(/No part has the code 4006381333931/);
    expect(screen.queryByRole('button', { name: 'Attach code to a part' })).toBeNull();
  });
});

describe('outbox', () => {
  async function submitIssue({ qty, isOnline }: { qty: number; isOnline: boolean }) {
    await launchSignedInApp(`stock/items/${server.state.items[0].id}/use`);
    setOnline(isOnline);
    await fillField('Quantity of V-belt A42', String(qty));
    await fillField('Work order', 'WO-48213');
    await pressControl(`Use ${qty}`);
  }

  async function queueIssue(qty: number) {
    await submitIssue({ qty, isOnline: false });
    await screen.findByText('1 entry waiting to be sent');
  }

  async function openRefusedIssue() {
    await queueIssue(5);
    setOnline(true);
    await pressControl('1 entry needs fixing');
  }

  test('a use refused while online stays in the form and not in the outbox', async () => {
    await submitIssue({ qty: 5, isOnline: true });
    await screen.findByText(SHORTAGE_MESSAGE);

    await restartApp('stock/outbox');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test('the form of a use says that it is sent later while offline', async () => {
    await launchSignedInApp(`stock/items/${server.state.items[0].id}/use`);

    setOnline(false);

    expect(await screen.findByText(/This entry will be sent once you're connected/)).toBeOnTheScreen();
  });

  test('a use that does not fit in the outbox stays in its form', async () => {
    server.state.items[0].name = 'x'.repeat(MAX_OUTBOX_BYTES);
    await launchSignedInApp(`stock/items/${server.state.items[0].id}/use`);
    await fillField('Work order', 'WO-48213');

    await pressControl('Use 1');

    expect(await screen.findByText(/no room for another unsent entry/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work order')).toHaveDisplayValue('WO-48213');
    expect(useStockOutboxStore.getState().entries).toEqual([]);
  });

  test('Undo removes a use that was never sent', async () => {
    await queueIssue(1);

    await pressControl('Undo');

    await screen.findByText('Entry undone');
    expect(useStockOutboxStore.getState().entries).toEqual([]);
  });

  test('Undo reverses a queued use that was applied in the meantime', async () => {
    const reversalPath = '/stock/movements/movement-1/reversal';
    server.overrides.post(reversalPath, (_request, response) =>
      response.json({ movement: { id: 'movement-2' } }),
    );
    await queueIssue(1);
    setOnline(true);
    await waitFor(() => expect(useStockOutboxStore.getState().entries).toEqual([]));

    await pressControl('Undo');

    await screen.findByText('Entry undone');
    expect(server.findRequests(`POST ${reversalPath}`)).toHaveLength(1);
  });

  test('Undo of a use that got no response refers to History', async () => {
    await launchSignedInApp(`stock/items/${server.state.items[0].id}/use`);
    await fillField('Work order', 'WO-48213');
    server.stop();
    await pressControl('Use 1');

    await pressControl('Undo');

    expect(await screen.findByText(/If it already reached the server/)).toBeOnTheScreen();
  });

  test('a refused entry keeps its reason across a restart', async () => {
    await openRefusedIssue();

    await restartApp('stock/outbox');

    expect(await screen.findByText(SHORTAGE_MESSAGE)).toBeOnTheScreen();
  });

  test('a corrected entry is resent with its original occurredAt', async () => {
    await openRefusedIssue();

    await pressControl('Fix entry');
    await fillField('Quantity of V-belt A42', '2');
    await pressControl('Send again');

    await screen.findByText('Everything is sent');
    const [refusedRequest, correctedRequest] = server.findRequests('POST /stock/issues');
    expect(correctedRequest.body).toEqual({ ...refusedRequest.body, qty: 2 });
  });

  test('a use refused for insufficient stock offers a spot count of its item', async () => {
    server.overrides.post('/stock/spot-counts', (_request, response) =>
      response.json({ movement: { id: 'movement-2' } }),
    );
    await openRefusedIssue();

    await pressControl('Count this part');
    await fillField('Quantity of V-belt A42', '3');
    await pressControl('Set stock to 3');

    await screen.findByText('V-belt A42: counted 3');
    expect(server.findRequests('POST /stock/spot-counts')).toMatchObject([
      { body: { itemId: server.state.items[0].id, countedQty: 3 } },
    ]);
  });

  test('a refused entry can be discarded', async () => {
    await openRefusedIssue();

    await pressControl('Discard');
    await screen.findByText('Discard this entry?');
    await pressControl('Discard');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test('a count says that the recorded quantity excludes an unsent use', async () => {
    const [item] = server.state.items;
    const stock = buildStoreStock({ item });
    server.overrides.get(`/stores/store-1/stock/${item.id}`, (_request, response) => response.json(stock));
    await launchSignedInApp(`stock/items/${item.id}`);
    await screen.findByText('On hand');
    setOnline(false);
    await pressControl('Use');
    await fillField('Work order', 'WO-48213');
    await pressControl('Use 1');

    await pressControl('Count');

    const countSheet = await screen.findByLabelText('How many are there?');
    expect(countSheet).toHaveTextContent(/This doesn't include your unsent entries/);
  });

  test("a second user's session does not send the first user's entries", async () => {
    await queueIssue(1);
    await cleanupAsync();
    setOnline(true);

    server.state.profile = buildProfile({ id: 'user-2' });
    await launchSignedInApp('stock/outbox');

    await screen.findByText('Everything is sent');
    expect(server.findRequests('POST /stock/issues')).toHaveLength(0);
  });

  test("occurredAt follows the server's clock when the device clock is an hour slow", async () => {
    const serverTime = Date.now() + HOUR_MS;
    server.overrides.get('/me', (_request, response) =>
      response.set('Date', new Date(serverTime).toUTCString()).json(server.state.profile),
    );

    await submitIssue({ qty: 1, isOnline: true });

    await waitFor(() => expect(server.findRequests('POST /stock/issues')).toHaveLength(1));
    const { occurredAt } = server.findRequests('POST /stock/issues')[0].body;
    expect(Math.abs(Date.parse(occurredAt) - serverTime)).toBeLessThan(HOUR_MS / 10);
  });
});
