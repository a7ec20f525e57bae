/** The client of the API's /live WebSocket. */
import type { LiveAuthentication, LiveMessage } from '@/api/generated';

const HANDSHAKE_TIMEOUT_MS = 10_000;
// The server sends a heartbeat after 25 s without a message.
const HEARTBEAT_TIMEOUT_MS = 35_000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

interface LiveSocketOptions {
  url: string;
  token: string;
  onMessage: (message: LiveMessage) => void;
  /** Called when the server refuses `token`. */
  onUnauthorized: () => void;
}

/** Exponential backoff, with jitter so that clients do not reconnect together after a server restart. */
function getRetryDelay(retryCount: number): number {
  const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Keeps an authenticated socket open until the returned function is called. */
export function connectLiveSocket({ url, token, onMessage, onUnauthorized }: LiveSocketOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let retryCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openSocket(): void {
    socket = new WebSocket(url);
    restartTimer(reopenAfterBackoff, HANDSHAKE_TIMEOUT_MS);

    // Proxies log URLs, so the token is sent as the first message.
    socket.onopen = () => socket.send(JSON.stringify({ token } satisfies LiveAuthentication));
    socket.onmessage = ({ data }) => {
      const message: LiveMessage = JSON.parse(data);
      if (message.type === 'ready') retryCount = 0;
      restartTimer(reopenAfterBackoff, HEARTBEAT_TIMEOUT_MS);
      onMessage(message);
    };
    socket.onclose = ({ code }) => {
      reopenAfterBackoff();
      if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
    };
  }

  function discardSocket(): void {
    clearTimeout(timer);
    // On a dead connection the close event can arrive after the next socket has opened.
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reopenAfterBackoff(): void {
    discardSocket();
    restartTimer(openSocket, getRetryDelay(retryCount));
    retryCount += 1;
  }

  openSocket();
  return discardSocket;
}
