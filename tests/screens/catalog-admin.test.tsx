import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import type { ImportResponse } from '@/api/generated';

import { buildItem, HOME_STORE } from '../../dev/in-memory-server/records';
import { buildPage, sendError } from '../../dev/in-memory-server/state';
import { fillField, launchSignedInApp, pressControl, server } from '../support/render-app';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
}));

const MEGABYTE = 1024 * 1024;
const ITEM = { ...buildItem({ id: 'item-1', unitOfMeasure: 'EA' }), canEdit: true };

const PREVIEWED_IMPORT: ImportResponse = {
  id: 'import-1',
  kind: 'items',
  status: 'previewed',
  fileName: 'parts.csv',
  totalRowCount: 3,
  processedRowCount: 3,
  counts: { created: 2, updated: 0, unchanged: 0, refused: 1, newSuppliers: 0 },
  error: null,
  invitedUserCount: null,
  createdAt: '2027-01-10T15:00:00Z',
  layout: { sheetName: null, sheetNames: [], headerRowNumber: 1, columns: [] },
  fields: [],
  mapping: {},
  currency: 'USD',
  storeId: null,
  store: null,
};

function createPickerServices(byteCount: number) {
  const pickFile = async () => ({ uri: 'file:///picked', byteCount, formValue: new Blob(['content']) });
  return { filePickers: { pickPhoto: pickFile, pickSpreadsheet: pickFile } };
}

async function saveItemChanges() {
  await pressControl('Save');
  await screen.findByText('Changes saved');
  return server.findRequests('PATCH /admin/items/item-1')[0].body;
}

beforeEach(() => {
  server.state.profile.role = 'admin';
  server.overrides.all(['/admin/items', '/admin/items/item-1'], ({ body }, response) =>
    body?.sku === 'TAKEN' ? sendError(response, 409, 'sku_taken', { sku: body.sku }) : response.json(ITEM),
  );
});

test('the price of a pack is sent as packPrice', async () => {
  await launchSignedInApp('admin/catalog/item-1');

  await fillField('Units per pack', '12');
  await fillField('Price per pack', '42.5');

  expect(await saveItemChanges()).toMatchObject({ packSize: 12, packPrice: '42.5' });
});

test('a unit of measure that is displayed translated keeps its stored value', async () => {
  await launchSignedInApp('admin/catalog/item-1');

  expect(await screen.findByLabelText('Unit of measure')).toHaveDisplayValue('each');
  expect(await saveItemChanges()).toMatchObject({ unitOfMeasure: 'EA' });
});

test('a duplicate SKU is reported once', async () => {
  await launchSignedInApp('admin/catalog/item-1');

  await fillField('SKU', 'TAKEN');
  await pressControl('Save');

  expect(await screen.findAllByText(/already has the SKU TAKEN/)).toHaveLength(1);
});

test('saving again after a failed photo upload creates no second item', async () => {
  const photoRoute = 'PUT /admin/items/item-1/photo';
  server.overrides.put('/admin/items/item-1/photo', (_request, response) =>
    server.findRequests(photoRoute).length === 1 ? response.sendStatus(502) : response.json(ITEM),
  );
  await launchSignedInApp('admin/catalog/new', createPickerServices(MEGABYTE));
  await pressControl('Add a photo');
  await pressControl('Choose from library');
  for (const label of ['Name', 'SKU', 'Category', 'Item type']) await fillField(label, 'Belt');
  await fillField('Unit price', '8.75');
  await pressControl('Save');
  await screen.findByText(/The part was added, but not its photo/);

  await pressControl('Save');

  await screen.findByText(/^Part added/);
  expect(server.findRequests('POST /admin/items')).toHaveLength(1);
});

test('a photo over 10 MB is refused when it is picked', async () => {
  await launchSignedInApp('admin/catalog/new', createPickerServices(10 * MEGABYTE + 1));

  await pressControl('Add a photo');
  await pressControl('Choose from library');

  expect(await screen.findByText(/Choose a photo under 10 MB/)).toBeOnTheScreen();
});

test('a denied camera permission offers the system settings', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({
    status: ImagePicker.PermissionStatus.DENIED,
    granted: false,
    canAskAgain: false,
    expires: 'never',
  });
  await launchSignedInApp('admin/catalog/new');

  await pressControl('Add a photo');
  await pressControl('Take a photo');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('a reorder point above max is refused in the form', async () => {
  server.overrides.get('/admin/items/item-1/stores/store-1', (_request, response) =>
    response.json({ store: HOME_STORE, level: null, canSetOpeningStock: true }),
  );
  await launchSignedInApp('admin/catalog/item-1/stores/store-1');

  await fillField('Max', '10');
  await fillField('Reorder point', '11');
  await pressControl('Save');

  expect(await screen.findByText("Can't be above the max.")).toBeOnTheScreen();
});

test('a file over 50 MB is refused without an upload', async () => {
  await launchSignedInApp('admin/imports', createPickerServices(50 * MEGABYTE + 1));

  await pressControl('Choose a file');

  expect(await screen.findByText(/The file is over 50 MB/)).toBeOnTheScreen();
  expect(server.findRequests('POST /admin/imports')).toEqual([]);
});

test('refused rows block confirmation until they are skipped', async () => {
  server.overrides.get('/admin/imports/import-1', (_request, response) => response.json(PREVIEWED_IMPORT));
  server.overrides.get('/admin/imports/import-1/rows', (_request, response) => response.json(buildPage([])));
  await launchSignedInApp('admin/imports/import-1');
  expect(await screen.findByRole('button', { name: 'Import 2 rows' })).toBeDisabled();

  await pressControl(/Skip 1 refused row/, 'switch');

  expect(screen.getByRole('button', { name: 'Import 2 rows' })).toBeEnabled();
});

test('a failed import shows its cause and can be previewed again', async () => {
  const error = { code: 'import_preview_outdated', message: '', details: {} };
  server.overrides.get('/admin/imports/import-1', (_request, response) =>
    response.json({ ...PREVIEWED_IMPORT, status: 'failed', error }),
  );

  await launchSignedInApp('admin/imports/import-1');

  expect(await screen.findByText(/Your data changed after the preview/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Preview the import' })).toBeEnabled();
});
