import { connectLiveSocket } from '@/lib/live-socket';

import { getLatestSocket, MockWebSocket } from '../support/mock-web-socket';

const SOCKET_URL = 'wss://api.example.com/live';

function connectSocket() {
  const handlers = { onMessage: jest.fn(), onUnauthorized: jest.fn() };
  const disconnectSocket = connectLiveSocket({ url: SOCKET_URL, token: 'session-token', ...handlers });
  return { ...handlers, disconnectSocket };
}

/** Closes the socket from the server's side, and returns the delay until the next one opens. */
function measureRetryDelay() {
  const closedAt = Date.now();
  getLatestSocket().emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  MockWebSocket.instances = [];
});

afterEach(() => {
  jest.clearAllTimers();
  jest.mocked(Math.random).mockRestore();
});

test('the token is sent in the first message and not in the URL', () => {
  connectSocket();

  getLatestSocket().emitOpen();

  expect(getLatestSocket()).toMatchObject({ url: SOCKET_URL, sentMessages: [{ token: 'session-token' }] });
});

test('the retry delay doubles up to 30 seconds', () => {
  connectSocket();

  const delays = Array.from({ length: 7 }, measureRetryDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a ready message resets the retry delay', () => {
  connectSocket();
  measureRetryDelay();
  measureRetryDelay();

  getLatestSocket().emitMessage({ type: 'ready' });

  expect(measureRetryDelay()).toBe(1000);
});

test('a socket without a heartbeat is replaced', () => {
  connectSocket();
  getLatestSocket().emitMessage({ type: 'ready' });

  jest.advanceTimersByTime(36_000);

  expect(MockWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('heartbeats keep the socket open', () => {
  connectSocket();

  for (const type of ['ready', 'heartbeat', 'heartbeat'] as const) {
    getLatestSocket().emitMessage({ type });
    jest.advanceTimersByTime(25_000);
  }

  expect(MockWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([false]);
});

test('disconnecting cancels a scheduled reconnect', () => {
  const { disconnectSocket } = connectSocket();
  getLatestSocket().emitClose();

  disconnectSocket();
  jest.advanceTimersByTime(60_000);

  expect(MockWebSocket.instances).toHaveLength(1);
});
