import { type InboxEntry, registerPushToken } from '@/api/generated';

export type PushHandler = (entry: InboxEntry) => void;

export interface PushService {
  /** Associates `token`, which identifies this installation, with the signed-in user. */
  register: (token: string) => Promise<void>;
  /** Calls `handler` with each message until the returned function is called. */
  onMessage: (handler: PushHandler) => () => void;
}

const handlers = new Set<PushHandler>();

/** Called by the WebSocket client for each `push` message. */
export function deliverSocketPush(entry: InboxEntry): void {
  handlers.forEach((handler) => handler(entry));
}

/** Delivers over the app's WebSocket, and therefore only while the app is open. */
export const socketPushService: PushService = {
  register: async (token) => {
    await registerPushToken({ body: { token } });
  },
  onMessage: (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
