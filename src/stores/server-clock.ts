import { createPerUserStore } from './per-user-stores';

/** A Date header is truncated to seconds and delayed in transit, so a smaller offset is measurement error. */
const MIN_OFFSET_MS = 10_000;

const clockStore = createPerUserStore('server-clock', () => ({ offsetMs: 0 }));

/** Measures the device clock's error against a response's Date header. */
export function recordServerTime(dateHeader: string): void {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  clockStore.setState({ offsetMs: Math.abs(offsetMs) > MIN_OFFSET_MS ? offsetMs : 0 });
}

/** Returns the current time on the server's clock, by which it orders uses against counts. */
export function getServerTimestamp(): string {
  return new Date(Date.now() + clockStore.getState().offsetMs).toISOString();
}
