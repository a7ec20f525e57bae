import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FormSubmission } from '@/lib/form-submission';

import { type ActivationMutation, type AdminMutation, useAdminMutation } from './admin';
import { readBody } from './client';
import {
  type AdminStoreResponse,
  createStore,
  getAdminStore,
  listAdminStores,
  type StoreCreateRequest,
  updateStore,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';

export function useSiteStoresQuery(siteId: string): PagedQuery<AdminStoreResponse> {
  return usePagedQuery({
    queryKey: ['admin', 'site-stores', siteId],
    fetchPage: (cursor, signal) => listAdminStores({ query: { siteId, cursor }, signal }),
  });
}

export function useAdminStoreQuery(storeId: string): UseQueryResult<AdminStoreResponse> {
  return useQuery({
    queryKey: ['admin', 'store', storeId],
    queryFn: ({ signal }) => readBody(getAdminStore({ path: { store_id: storeId }, signal })),
  });
}

/** Creates a store when `storeId` is undefined. */
export function useSaveStoreMutation(
  storeId: string | undefined,
): AdminMutation<AdminStoreResponse, FormSubmission<StoreCreateRequest>> {
  return useAdminMutation(({ values, changes }) =>
    storeId ? updateStore({ path: { store_id: storeId }, body: changes }) : createStore({ body: values }),
  );
}

export function useStoreActivationMutation(storeId: string): ActivationMutation {
  return useAdminMutation((body) => updateStore({ path: { store_id: storeId }, body }));
}
