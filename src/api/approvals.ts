import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ApiError } from '@/lib/api-error';

import { readBody } from './client';
import {
  approveOrder,
  approveOrders,
  listApprovals,
  type ListApprovalsResponse,
  markOrderAsOrdered,
  rejectOrder,
  type RejectionRequest,
} from './generated';
import { invalidateOrderQueries, type OrderMutation, useOrderMutation } from './orders';
import { type PagedQuery, usePagedQuery } from './paged-query';

export type Approval = ListApprovalsResponse['items'][number];

export interface BulkApprovalSummary {
  approvedCount: number;
  failures: { order: Approval; error: ApiError }[];
}

export function useApprovalsQuery(): PagedQuery<Approval> {
  return usePagedQuery({
    queryKey: ['approvals'],
    fetchPage: (cursor, signal) => listApprovals({ query: { cursor }, signal }),
  });
}

export function useApproveOrderMutation(orderId: string): OrderMutation {
  return useOrderMutation(() => readBody(approveOrder({ path: { order_id: orderId } })));
}

/** The server decides each order separately, so one refusal does not stop the others. */
async function submitBulkApproval(orders: Approval[]): Promise<BulkApprovalSummary> {
  const { results } = await readBody(approveOrders({ body: { orderIds: orders.map(({ id }) => id) } }));
  const failures = results.flatMap(({ orderId, outcome, ...details }) => {
    const order = orders.find(({ id }) => id === orderId);
    if (!order || outcome === 'approved') return [];
    return { order, error: new ApiError(outcome, `orderId=${orderId} has outcome=${outcome}`, details) };
  });
  return { approvedCount: results.length - failures.length, failures };
}

export function useApproveOrdersMutation(): UseMutationResult<BulkApprovalSummary, Error, Approval[]> {
  return useMutation({ mutationFn: submitBulkApproval, onSettled: invalidateOrderQueries });
}

export function useRejectOrderMutation(orderId: string): OrderMutation<RejectionRequest> {
  return useOrderMutation((body) => readBody(rejectOrder({ path: { order_id: orderId }, body })));
}

export function useMarkOrderedMutation(orderId: string): OrderMutation {
  return useOrderMutation(() => readBody(markOrderAsOrdered({ path: { order_id: orderId } })));
}
