import { createCoalescingQueue } from '@/lib/coalescing-queue';

const DELAY_MS = 250;

beforeEach(() => jest.useFakeTimers());

test('a burst processes each distinct key once', async () => {
  const processKey = jest.fn().mockResolvedValue(undefined);
  const queue = createCoalescingQueue(processKey, DELAY_MS);

  for (let index = 0; index < 100; index += 1) queue.addKeys(['orders', 'dashboard']);
  await jest.runAllTimersAsync();

  expect(processKey.mock.calls).toEqual([['orders'], ['dashboard']]);
});

test('a key added during a slow batch is processed after that batch', async () => {
  const processKey = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 5000)));
  const queue = createCoalescingQueue(processKey, DELAY_MS);
  queue.addKeys(['orders']);
  await jest.advanceTimersByTimeAsync(DELAY_MS);

  queue.addKeys(['orders']);

  await jest.advanceTimersByTimeAsync(5000);
  expect(processKey).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(DELAY_MS);
  expect(processKey).toHaveBeenCalledTimes(2);
});

test('cleared keys are not processed', async () => {
  const processKey = jest.fn();
  const queue = createCoalescingQueue(processKey, DELAY_MS);
  queue.addKeys(['orders']);

  queue.clearKeys();
  await jest.runAllTimersAsync();

  expect(processKey).not.toHaveBeenCalled();
});
