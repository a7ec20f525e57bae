import { MAX_OUTBOX_BYTES } from '@/constants/storage-limits';
import { ApiError } from '@/lib/api-error';
import { countJsonBytes } from '@/lib/byte-limit';
import { type OutboxEntry, trimEntry } from '@/lib/outbox-entries';

import { createPerUserStore } from './per-user-stores';

/** `entries` are in the order in which they are sent. */
export const useStockOutboxStore = createPerUserStore<{ entries: OutboxEntry[] }>('stock-outbox', () => ({
  entries: [],
}));

export function useOutboxEntries(): OutboxEntry[] {
  return useStockOutboxStore((outbox) => outbox.entries);
}

export function findOutboxEntry(predicate: (entry: OutboxEntry) => boolean): OutboxEntry | undefined {
  return useStockOutboxStore.getState().entries.find(predicate);
}

export function appendOutboxEntry(newEntry: OutboxEntry): void {
  const entries = [...useStockOutboxStore.getState().entries, trimEntry(newEntry)];
  const byteCount = countJsonBytes(entries);
  if (byteCount > MAX_OUTBOX_BYTES) {
    throw new ApiError('outbox_limit_reached', `byteCount=${byteCount} exceeds ${MAX_OUTBOX_BYTES}`);
  }
  useStockOutboxStore.setState({ entries });
}

/** Replaces the entry that has the same id. It does nothing when that entry is gone. */
export function replaceOutboxEntry(newEntry: OutboxEntry): void {
  useStockOutboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === newEntry.id ? trimEntry(newEntry) : entry)),
  }));
}

export function removeOutboxEntries(predicate: (entry: OutboxEntry) => boolean): void {
  useStockOutboxStore.setState(({ entries }) => ({ entries: entries.filter((entry) => !predicate(entry)) }));
}
