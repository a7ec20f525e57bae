import type { InboxEntry } from '@/api/generated';
import type { PushHandler, PushService } from '@/services/push-service';
import { randomUUID } from 'expo-crypto';

const TEST_PAYLOAD: InboxEntry['payload'] = {
  kind: 'low_stock',
  itemCount: 3,
  storeId: null,
  storeName: null,
};

export interface FakePushService extends PushService {
  fireTestMessage: (payload?: InboxEntry['payload']) => void;
}

/** Logs every registration and send. It forwards those of `delegate`, so that real messages still arrive. */
export function createFakePushService(delegate: PushService, writeLog = console.log): FakePushService {
  const handlers = new Set<PushHandler>();

  function sendMessage(entry: InboxEntry): void {
    writeLog(`[push] send ${JSON.stringify(entry.payload)}`);
    handlers.forEach((handler) => handler(entry));
  }
  delegate.onMessage(sendMessage);

  return {
    register: (token) => {
      writeLog(`[push] register token=${token}`);
      return delegate.register(token);
    },
    onMessage: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    fireTestMessage: (payload = TEST_PAYLOAD) =>
      sendMessage({ id: randomUUID(), payload, unread: true, createdAt: new Date().toISOString() }),
  };
}
