import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readBody } from './client';
import {
  checkSupplierConnection,
  type ConnectionTestResponse,
  createSupplier,
  getSupplier,
  listSuppliers,
  type ListSuppliersData,
  type SupplierCreateRequest,
  type SupplierListEntry,
  type SupplierResponse,
  updateSupplier,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';
import { invalidateResources, queryClient } from './query-client';

function getSupplierQueryKey(supplierId: string): string[] {
  return ['admin', 'suppliers', 'detail', supplierId];
}

export function useSuppliersQuery(filters: ListSuppliersData['query']): PagedQuery<SupplierListEntry> {
  return usePagedQuery({
    queryKey: ['admin', 'suppliers', 'list', filters],
    fetchPage: (cursor, signal) => listSuppliers({ query: { ...filters, cursor }, signal }),
  });
}

export function useSupplierQuery(supplierId: string): UseQueryResult<SupplierResponse> {
  return useQuery({
    queryKey: getSupplierQueryKey(supplierId),
    queryFn: ({ signal }) => readBody(getSupplier({ path: { supplier_id: supplierId }, signal })),
  });
}

/** Creates a supplier when `supplierId` is undefined. An update cannot change the currency. */
export function useSaveSupplierMutation(
  supplierId: string | undefined,
): UseMutationResult<SupplierResponse, Error, SupplierCreateRequest> {
  return useMutation({
    mutationFn: ({ currency, ...body }) =>
      supplierId
        ? readBody(updateSupplier({ path: { supplier_id: supplierId }, body }))
        : readBody(createSupplier({ body: { ...body, currency } })),
    onSuccess: (supplier) => {
      queryClient.setQueryData(getSupplierQueryKey(supplier.id), supplier);
      invalidateResources('admin', 'punchout');
    },
  });
}

export function useConnectionTestMutation(
  supplierId: string,
): UseMutationResult<ConnectionTestResponse, Error, void> {
  return useMutation({
    mutationFn: () => readBody(checkSupplierConnection({ path: { supplier_id: supplierId } })),
  });
}
