import { listStores, type ListStoresData, type StoreResponse } from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';

export function useStoresQuery(filters: ListStoresData['query']): PagedQuery<StoreResponse> {
  return usePagedQuery({
    queryKey: ['stores', filters],
    fetchPage: (cursor, signal) => listStores({ query: { ...filters, cursor }, signal }),
  });
}
