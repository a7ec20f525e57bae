import { screen, within } from '@testing-library/react-native';

import type { CurrencyOverview, SpendSummary } from '@/api/generated';

import { buildOrder } from '../../dev/in-memory-server/records';
import { buildPage } from '../../dev/in-memory-server/state';
import { launchSignedInApp, pressControl, server } from '../support/render-app';

function buildOverview(currency: string, spend: Partial<SpendSummary> = {}): CurrencyOverview {
  const emptyBreakdown = { groups: [], otherAmount: '0.00' };
  const emptyTotal = { amount: '0.00', rowCount: 0 };
  return {
    currency,
    spend: {
      total: '0.00',
      previousTotal: '0.00',
      byMonth: [],
      byCategory: emptyBreakdown,
      bySupplier: emptyBreakdown,
      byWorkOrder: emptyBreakdown,
      ...spend,
    },
    savings: emptyTotal,
    approvalTime: { medianHours: null, orderCount: 0 },
    onTime: { rate: null, onTimeCount: 0, lineCount: 0, bySupplier: [] },
    lateOrders: emptyTotal,
    stockValue: emptyTotal,
    idleStock: emptyTotal,
  };
}

async function openOverview(...currencies: CurrencyOverview[]) {
  server.overrides.get('/reports/overview', (_request, response) => response.json({ currencies }));
  server.overrides.get('/reports/figures/:figure', (_request, response) => response.json(buildPage([])));
  await launchSignedInApp('reports');
}

async function selectTwoOrders() {
  server.state.orders = [
    buildOrder({ id: 'order-1', refOrderNo: 'RIV-0001' }),
    buildOrder({ id: 'order-2', refOrderNo: 'RIV-0002' }),
  ];
  await launchSignedInApp('approvals');
  await pressControl('Select orders');
  await pressControl('Select all');
}

beforeEach(() => {
  server.state.profile.role = 'approver';
});

test('an approver has no employee reports', async () => {
  await openOverview(buildOverview('USD'));

  await screen.findByText('Parts spend');
  expect(screen.queryByRole('tab', { name: 'Consolidated' })).toBeNull();
});

test.each([
  ['1000.00', '6% less than before'],
  ['20.00', 'Up from $20'],
])('spend of 940.00 after %s is described as "%s"', async (previousTotal, expected) => {
  await openOverview(buildOverview('USD', { total: '940.00', previousTotal }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('choosing a currency replaces the figures', async () => {
  await openOverview(buildOverview('USD', { total: '940.00' }), buildOverview('CAD', { total: '75.00' }));

  await pressControl('Currency, USD');
  await pressControl(/^CAD/, 'radio');

  expect(await screen.findByText('CA$75')).toBeOnTheScreen();
  expect(screen.queryByText('$940')).toBeNull();
});

test('the group without a supplier requests its rows with an empty key', async () => {
  const bySupplier = { groups: [{ key: '', name: '', amount: '40.00' }], otherAmount: '0.00' };
  await openOverview(buildOverview('USD', { total: '40.00', bySupplier }));

  await pressControl('No supplier, $40');

  await screen.findByText('Nothing to show');
  expect(server.findRequests('GET /reports/figures/spend')[0].query).toMatchObject({ supplier: '' });
});

test('a group that the overview omits shows its total above its rows', async () => {
  const byCategory = { groups: [{ key: 'HVAC', name: 'HVAC', amount: '90.00' }], otherAmount: '12.00' };
  server.overrides.get('/reports/spend/category', (_request, response) =>
    response.json(buildPage([{ key: 'Paint', name: 'Paint', amount: '12.00' }])),
  );
  await openOverview(buildOverview('USD', { total: '102.00', byCategory }));
  await pressControl(/See all/);

  await pressControl('Paint, $12');

  expect(await screen.findByRole('heading', { name: '$12' })).toBeOnTheScreen();
});

test('a group larger than the total has no share of spend', async () => {
  const groups = [
    { key: 'WO-1', name: 'WO-1', amount: '90.00' },
    { key: 'WO-2', name: 'WO-2', amount: '-30.00' },
  ];
  await openOverview(buildOverview('USD', { total: '60.00', byWorkOrder: { groups, otherAmount: '0.00' } }));

  expect(await screen.findByText('Returns offset some or all spend in this period.')).toBeOnTheScreen();
});

test('a bulk approval explains each order that it skipped', async () => {
  const results = [
    { orderId: 'order-1', outcome: 'approved' },
    { orderId: 'order-2', outcome: 'order_status_conflict', status: 'rejected', actorName: 'Priya Nair' },
  ];
  server.overrides.post('/approvals/approve', (_request, response) => response.json({ results }));
  await selectTwoOrders();

  await pressControl('Approve 2 orders');

  const resultSheet = within(await screen.findByLabelText('1 order approved'));
  expect(resultSheet.getByText('RIV-0002')).toBeOnTheScreen();
  expect(resultSheet.getByText('Priya Nair got there first. This order is now: Rejected.')).toBeOnTheScreen();
});

test('the selection survives a failed request', async () => {
  server.overrides.post('/approvals/approve', (request) => request.socket.destroy());
  await selectTwoOrders();

  await pressControl('Approve 2 orders');

  await screen.findByText("Can't reach the server, try again");
  expect(await screen.findByRole('button', { name: 'Approve 2 orders', disabled: false })).toBeOnTheScreen();
});
