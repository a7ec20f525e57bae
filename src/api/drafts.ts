/** Saving and resuming drafts, and submitting those that are held with "Work order check pending". */
import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';
import { type ApiError, translateError } from '@/lib/api-error';
import { describeSubmission, type Draft } from '@/lib/drafts';
import { i18n } from '@/lib/i18n';
import { isFinalRefusal, isHeld } from '@/lib/saved-drafts';
import { joinParts } from '@/lib/text';
import { presentErrorToast, presentToast } from '@/stores/active-toast';
import { useCartStore } from '@/stores/cart-store';
import { useIsServerReachable } from '@/stores/connection-store';
import {
  recordRefusal,
  removeDraft,
  resumeDraft,
  saveCartAsDraft,
  useDraftsStore,
} from '@/stores/drafts-store';
import { getSignedInUserId } from '@/stores/session-store';

import type { OrderResponse } from './generated';
import { invalidateOrderQueries, submitDraft } from './orders';
import { queryClient } from './query-client';

const RECHECK_INTERVAL_MS = 60_000;
const RECHECK_FILTER = { mutationKey: ['draft-recheck'] };

interface RecheckResult {
  orders: OrderResponse[];
  refusals: ApiError[];
  /** Why a draft is still held, by draft id. */
  transientErrors: Record<string, unknown>;
}

function listHeldDrafts(): Draft[] {
  return useDraftsStore
    .getState()
    .savedDrafts.filter(isHeld)
    .map(({ draft }) => draft);
}

/**
 * Submits each held draft again, which makes the server check its work order and its prices. When the session
 * ends meanwhile, it returns null and leaves the remaining drafts held for their user's next sign-in.
 */
async function recheckHeldDrafts(): Promise<RecheckResult | null> {
  const userId = getSignedInUserId();
  const hasSessionEnded = () => getSignedInUserId() !== userId;
  const result: RecheckResult = { orders: [], refusals: [], transientErrors: {} };

  for (const draft of listHeldDrafts()) {
    if (!draft.deliveryStore || !listHeldDrafts().includes(draft)) continue;
    try {
      result.orders.push(await submitDraft(draft, draft.deliveryStore.id));
      if (hasSessionEnded()) return null;
      removeDraft(draft.id);
    } catch (error) {
      if (hasSessionEnded()) return null;
      if (isFinalRefusal(error)) {
        recordRefusal(draft.id, error);
        result.refusals.push(error);
      } else {
        result.transientErrors[draft.id] = error;
      }
    }
  }
  return result;
}

function announceResult({ orders, refusals }: RecheckResult): void {
  const { t } = i18n;
  const message = joinParts(
    ...orders.map((order) => describeSubmission(t, order)),
    ...refusals.map((refusal) => t('orders.drafts.notSubmitted', { reason: translateError(t, refusal) })),
  );
  if (message) presentToast({ message, tone: refusals.length > 0 ? 'error' : 'success' });
  if (orders.length > 0) invalidateOrderQueries();
}

export function useRecheckDraftsMutation(): UseMutationResult<RecheckResult | null, Error, void> {
  return useMutation({
    ...RECHECK_FILTER,
    mutationFn: recheckHeldDrafts,
    onSuccess: (result) => result && announceResult(result),
  });
}

export function useIsRecheckingDrafts(): boolean {
  return useIsMutating(RECHECK_FILTER) > 0;
}

/** Rechecks held drafts at start, on reconnect, on resume, and periodically while the app is open. */
export function useAutomaticDraftRecheck(): void {
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  const { mutate } = useRecheckDraftsMutation();
  const startRecheck = useCallback(() => {
    if (listHeldDrafts().length > 0 && queryClient.isMutating(RECHECK_FILTER) === 0) mutate();
  }, [mutate]);

  // The first requests after a reconnect can fail, so the server's next response counts as a reconnect too.
  useEffect(() => {
    if (isServerReachable) startRecheck();
  }, [isServerReachable, startRecheck]);

  useEffect(() => {
    if (!isOnline) return;
    const interval = setInterval(startRecheck, RECHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') startRecheck();
    });
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [isOnline, startRecheck]);
}

export function useSaveDraftMutation(onSaved: () => void): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => saveCartAsDraft(useCartStore.getState()),
    onSuccess: onSaved,
    onError: presentErrorToast,
  });
}

export function useResumeDraftMutation(onResumed: () => void): UseMutationResult<void, Error, Draft> {
  return useMutation({ mutationFn: resumeDraft, onSuccess: onResumed });
}
