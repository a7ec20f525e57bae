/** Sends uses and counts. Each is on disk before it is sent, and is resent under the same key until answered. */
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { type ApiError, hasErrorCode, isRefusal } from '@/lib/api-error';
import { i18n } from '@/lib/i18n';
import type { OutboxEntry } from '@/lib/outbox-entries';
import { presentToast } from '@/stores/active-toast';
import { useIsServerReachable } from '@/stores/connection-store';
import { flushStore } from '@/stores/per-user-stores';
import { useSessionStore } from '@/stores/session-store';
import {
  appendOutboxEntry,
  findOutboxEntry,
  removeOutboxEntries,
  replaceOutboxEntry,
  useStockOutboxStore,
} from '@/stores/stock-outbox-store';

import { readBody } from './client';
import { issueStock, postSpotCount, recordStockCountEntry, startStockCount } from './generated';
import { invalidateStockQueries } from './stock';

const RETRY_INTERVAL_MS = 3000;

export interface EntryResult {
  /** Whether the entry is still in the outbox. */
  isQueued: boolean;
  movementId?: string;
}

// One request at a time keeps the entries in order.
let isSending = false;

/** The entries sent since the app started, by id. `movementId` is set once a response has named it. */
const sentEntries = new Map<string, { movementId?: string }>();

/** Returns the id of the movement that the entry created, if any. */
async function postEntry(entry: OutboxEntry): Promise<string | undefined> {
  const storeId = entry.store.id;
  if (entry.kind === 'countStart') {
    await startStockCount({ body: { id: entry.id, storeId, binFrom: entry.binFrom, binTo: entry.binTo } });
    return undefined;
  }

  const headers = { 'Idempotency-Key': entry.id };
  const fields = { itemId: entry.item.id, occurredAt: entry.occurredAt };
  if (entry.kind === 'issue') {
    const body = { ...fields, storeId, qty: entry.qty, workOrderNo: entry.workOrderNo };
    return (await readBody(issueStock({ body, headers }))).movement.id;
  }

  const body = { ...fields, countedQty: entry.qty };
  if (entry.countId === null) {
    return (await readBody(postSpotCount({ body: { ...body, storeId }, headers }))).movement?.id;
  }
  await recordStockCountEntry({ path: { count_id: entry.countId }, body, headers });
  return undefined;
}

async function deliverEntry(entry: OutboxEntry): Promise<EntryResult> {
  sentEntries.set(entry.id, {});
  try {
    const movementId = await postEntry(entry);
    sentEntries.set(entry.id, { movementId });
    removeOutboxEntries(({ id }) => id === entry.id);
    return { isQueued: false, movementId };
  } catch (error) {
    if (isEntryRefusal(error)) throw error;
    return { isQueued: true };
  }
}

/** A refused session or a rate limit says nothing about the entry, which stays queued. */
function isEntryRefusal(error: unknown): error is ApiError {
  return (
    isRefusal(error) &&
    !hasErrorCode(error, 'unauthenticated', 'user_inactive', 'business_unit_inactive', 'rate_limited')
  );
}

function findNextEntry(): OutboxEntry | undefined {
  return useSessionStore.getState().token ? findOutboxEntry((entry) => !entry.refusal) : undefined;
}

/** Sends the queued entries in order, up to the first one that gets no answer. */
async function deliverQueuedEntries(): Promise<void> {
  if (isSending) return;
  isSending = true;
  let appliedCount = 0;
  for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
    try {
      if ((await deliverEntry(entry)).isQueued) break;
      appliedCount += 1;
    } catch (error) {
      if (!isEntryRefusal(error)) break;
      replaceOutboxEntry({ ...entry, refusal: { code: error.code, details: error.details } });
      presentToast({ tone: 'error', message: i18n.t('stock.outbox.refusalToast') });
    }
  }
  isSending = false;
  if (appliedCount > 0) invalidateStockQueries();
}

/** Stores `entry`, and sends it at once if it is next. A failure restores the outbox's previous content. */
async function submitEntry(entry: OutboxEntry, isServerReachable: boolean): Promise<EntryResult> {
  const previousEntry = findOutboxEntry(({ id }) => id === entry.id);
  const canSendNow = isServerReachable && !isSending && !findNextEntry();
  if (previousEntry) {
    replaceOutboxEntry(entry);
  } else {
    appendOutboxEntry(entry);
  }

  if (canSendNow) isSending = true;
  try {
    await flushStore(useStockOutboxStore);
    return canSendNow ? await deliverEntry(entry) : { isQueued: true };
  } catch (error) {
    if (previousEntry) {
      replaceOutboxEntry(previousEntry);
    } else {
      removeOutboxEntries(({ id }) => id === entry.id);
    }
    throw error;
  } finally {
    if (canSendNow) {
      isSending = false;
      invalidateStockQueries();
    }
  }
}

/** Adds an entry, or replaces the refused one with the same id. An immediate refusal fails the mutation. */
export function useSubmitEntryMutation(): UseMutationResult<EntryResult, Error, OutboxEntry> {
  const isServerReachable = useIsServerReachable();
  return useMutation({ mutationFn: (entry) => submitEntry(entry, isServerReachable) });
}

/** Removes an entry from the outbox. The server may have applied one that `wasSent`, even without a response. */
export function withdrawEntry(entryId: string): { wasSent: boolean; movementId?: string } {
  removeOutboxEntries(({ id }) => id === entryId);
  return { wasSent: sentEntries.has(entryId), ...sentEntries.get(entryId) };
}

/** Sends the outbox at sign-in, on reconnection and then at intervals. */
export function useStockOutboxDelivery(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    void deliverQueuedEntries();
    const timer = setInterval(deliverQueuedEntries, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline]);
}
