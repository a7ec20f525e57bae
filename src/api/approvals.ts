import { readBody } from './client';
import {
  approveOrder,
  listApprovals,
  type ListApprovalsResponse,
  markOrderAsOrdered,
  rejectOrder,
  type RejectionRequest,
} from './generated';
import { type OrderMutation, useOrderMutation } from './orders';
import { type PagedQuery, usePagedQuery } from './paged-query';

export type Approval = ListApprovalsResponse['items'][number];

export function useApprovalsQuery(): PagedQuery<Approval> {
  return usePagedQuery({
    queryKey: ['approvals'],
    fetchPage: (cursor, signal) => listApprovals({ query: { cursor }, signal }),
  });
}

export function useApproveOrderMutation(orderId: string): OrderMutation {
  return useOrderMutation(() => readBody(approveOrder({ path: { order_id: orderId } })));
}

export function useRejectOrderMutation(orderId: string): OrderMutation<RejectionRequest> {
  return useOrderMutation((body) => readBody(rejectOrder({ path: { order_id: orderId }, body })));
}

export function useMarkOrderedMutation(orderId: string): OrderMutation {
  return useOrderMutation(() => readBody(markOrderAsOrdered({ path: { order_id: orderId } })));
}
