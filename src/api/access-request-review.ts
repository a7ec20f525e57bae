import { type AdminMutation, useAdminMutation } from './admin';
import {
  type AccessApprovalRequest,
  type AccessRejectionRequest,
  type AccessRequestResponse,
  type AccessRequestStatus,
  approveAccessRequest,
  listAccessRequests,
  rejectAccessRequest,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';

export function useAccessRequestsQuery(status: AccessRequestStatus): PagedQuery<AccessRequestResponse> {
  return usePagedQuery({
    queryKey: ['admin', 'access-requests', status],
    fetchPage: (cursor, signal) => listAccessRequests({ query: { status, cursor }, signal }),
  });
}

export function useApproveAccessMutation(
  accessRequestId: string,
): AdminMutation<AccessRequestResponse, AccessApprovalRequest> {
  return useAdminMutation((body) =>
    approveAccessRequest({ path: { access_request_id: accessRequestId }, body }),
  );
}

export function useRejectAccessMutation(
  accessRequestId: string,
): AdminMutation<AccessRequestResponse, AccessRejectionRequest> {
  return useAdminMutation((body) =>
    rejectAccessRequest({ path: { access_request_id: accessRequestId }, body }),
  );
}
