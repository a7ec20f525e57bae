import { type AuditEntryResponse, listAuditEntries, type ListAuditEntriesData } from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';

export function useAuditEntriesQuery(filters: ListAuditEntriesData['query']): PagedQuery<AuditEntryResponse> {
  return usePagedQuery({
    queryKey: ['admin', 'audit-entries', filters],
    fetchPage: (cursor, signal) => listAuditEntries({ query: { ...filters, cursor }, signal }),
  });
}
