import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { readBody } from './client';
import {
  type AccessRequestSubmission,
  type BusinessUnitOption,
  listBusinessUnitOptions,
  submitAccessRequest,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';

export function usePublicBusinessUnitsQuery(q: string): PagedQuery<BusinessUnitOption> {
  return usePagedQuery({
    queryKey: ['public-business-units', q],
    fetchPage: (cursor, signal) => listBusinessUnitOptions({ query: { q, cursor }, signal }),
  });
}

export function useSubmitAccessRequestMutation(): UseMutationResult<unknown, Error, AccessRequestSubmission> {
  return useMutation({ mutationFn: (body) => readBody(submitAccessRequest({ body })) });
}
