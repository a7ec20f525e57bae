import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readBody } from './client';
import {
  closePunchout,
  getPunchout,
  listPunchoutSuppliers,
  listUnreviewedPunchouts,
  type PunchoutLineUpdateRequest,
  type PunchoutReview,
  type PunchoutStartResponse,
  type PunchoutSummary,
  startPunchout,
  type SupplierSummary,
  updatePunchoutLine,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';
import { queryClient } from './query-client';

// Polling detects an expiry, and a returned cart whose signal did not reach the app.
const OPEN_PUNCHOUT_POLL_INTERVAL_MS = 30_000;

function getPunchoutQueryKey(punchoutId: string): string[] {
  return ['punchout', 'detail', punchoutId];
}

/** After a refusal the user can correct the cart and check out again. */
function isAwaitingCart(punchout: PunchoutReview | undefined): boolean {
  return punchout?.status === 'open' || punchout?.status === 'refused';
}

export function usePunchoutSuppliersQuery(): PagedQuery<SupplierSummary> {
  return usePagedQuery({
    queryKey: ['punchout', 'suppliers'],
    fetchPage: (cursor, signal) => listPunchoutSuppliers({ query: { cursor }, signal }),
  });
}

export function useUnreviewedPunchoutsQuery(): PagedQuery<PunchoutSummary> {
  return usePagedQuery({
    queryKey: ['punchout', 'unreviewed'],
    fetchPage: (cursor, signal) => listUnreviewedPunchouts({ query: { cursor }, signal }),
  });
}

export function usePunchoutQuery(punchoutId: string): UseQueryResult<PunchoutReview> {
  return useQuery({
    queryKey: getPunchoutQueryKey(punchoutId),
    queryFn: ({ signal }) => readBody(getPunchout({ path: { punchout_id: punchoutId }, signal })),
    refetchInterval: ({ state }) => isAwaitingCart(state.data) && OPEN_PUNCHOUT_POLL_INTERVAL_MS,
  });
}

/** Cancels first, since an invalidation would reuse a first load that began before the cart returned. */
export async function invalidatePunchoutQueries(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ['punchout'] });
  await queryClient.invalidateQueries({ queryKey: ['punchout'] });
}

export function useStartPunchoutMutation(): UseMutationResult<PunchoutStartResponse, Error, string> {
  return useMutation({ mutationFn: (supplierId) => readBody(startPunchout({ body: { supplierId } })) });
}

export function useUpdatePunchoutLineMutation(
  punchoutId: string,
  lineId: string,
): UseMutationResult<PunchoutReview, Error, PunchoutLineUpdateRequest> {
  return useMutation({
    mutationFn: (body) =>
      readBody(updatePunchoutLine({ path: { punchout_id: punchoutId, line_id: lineId }, body })),
    onSuccess: (review) => queryClient.setQueryData(getPunchoutQueryKey(punchoutId), review),
  });
}

/** Removes a returned cart from those that await review. Its lines can still be ordered. */
export function useClosePunchoutMutation(punchoutId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => readBody(closePunchout({ path: { punchout_id: punchoutId } })),
    onSuccess: () => void invalidatePunchoutQueries(),
  });
}
