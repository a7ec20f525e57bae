import { onlineManager, QueryObserver } from '@tanstack/react-query';

import { invalidateResources, queryClient } from '@/api/query-client';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a first fetch that started before an invalidation is repeated', async () => {
  onlineManager.setOnline(true);
  let storedQty = 10;
  const observer = new QueryObserver(queryClient, {
    queryKey: ['stock', 'count'],
    queryFn: () => new Promise((resolve) => setTimeout(resolve, 100, storedQty)),
  });
  observer.subscribe(() => {});

  storedQty = 12;
  invalidateResources('stock');
  await jest.advanceTimersByTimeAsync(1000);

  expect(observer.getCurrentResult().data).toBe(12);
});
