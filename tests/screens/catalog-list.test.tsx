import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { MAX_CART_BYTES } from '@/constants/storage-limits';
import { createCartLine } from '@/lib/cart-lines';
import { updateCart, useCartStore } from '@/stores/cart-store';

import { buildItem } from '../../dev/in-memory-server/records';
import { getLatestSocket } from '../support/mock-web-socket';
import { fillField, launchSignedInApp, pressControl, server } from '../support/render-app';

const SEARCH_LABEL = 'Part name, number or size';

test('clearing a search without results empties the field and lists the parts again', async () => {
  await launchSignedInApp('catalog');
  await fillField(SEARCH_LABEL, 'turbine');

  await pressControl('Clear search and filters');

  expect(await screen.findByText('V-belt A42')).toBeOnTheScreen();
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
});

test('a part is not added to a full cart', async () => {
  await launchSignedInApp('catalog');
  updateCart({ lines: [createCartLine(buildItem({ name: 'x'.repeat(MAX_CART_BYTES) }), 1)] });

  await pressControl('Add V-belt A42 to cart');

  expect(await screen.findByText(/The cart is full/)).toBeOnTheScreen();
  expect(useCartStore.getState().lines).toHaveLength(1);
});

describe('a stock event in a paged list', () => {
  function sendOnePartPage({ query }, response) {
    const partNo = Number(query.cursor ?? 1);
    const item = buildItem({ id: `part-${partNo}`, name: `Part ${partNo}` });
    response.json({ items: [item], nextCursor: String(partNo + 1), correctedQuery: null });
  }

  function scrollToEnd() {
    fireEvent(screen.getByText('Part 1'), 'endReached');
  }

  test('the next page loads when the end was reached during the refetch', async () => {
    server.overrides.get('/items', (request, response) => {
      const isRefetch = server.findRequests('GET /items').length === 2;
      if (isRefetch) scrollToEnd();
      sendOnePartPage(request, response);
    });
    await launchSignedInApp('catalog');

    getLatestSocket().emitMessage({ type: 'stock', ids: [] });

    expect(await screen.findByText('Part 2')).toBeOnTheScreen();
  });

  test('a list of nine pages is not refetched', async () => {
    server.overrides.get('/items', sendOnePartPage);
    await launchSignedInApp('catalog');
    await screen.findByText('Part 1');
    for (let partNo = 2; partNo <= 9; partNo++) {
      scrollToEnd();
      await screen.findByText(`Part ${partNo}`);
    }

    getLatestSocket().emitMessage({ type: 'stock', ids: [] });

    await waitFor(() => expect(server.findRequests('GET /items/facets')).toHaveLength(2));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(server.findRequests('GET /items')).toHaveLength(9);
  });
});
