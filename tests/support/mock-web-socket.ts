import type { LiveMessage } from '@/api/generated';

/** Replaces React Native's WebSocket, which is a native module. The `emit` methods simulate the server. */
export class MockWebSocket {
  static instances: MockWebSocket[] = [];

  sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    MockWebSocket.instances.push(this);
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  emitOpen() {
    this.onopen?.();
  }

  emitMessage(message: LiveMessage) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }
}

export function getLatestSocket() {
  return MockWebSocket.instances.at(-1)!;
}
