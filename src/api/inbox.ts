import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { readBody } from './client';
import {
  getUnreadCount,
  type InboxEntry,
  listInboxEntries,
  markAllEntriesAsRead,
  markEntriesAsRead,
  type UnreadCount,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';
import { invalidateResources } from './query-client';

export function useInboxQuery(): PagedQuery<InboxEntry> {
  return usePagedQuery({
    queryKey: ['inbox', 'list'],
    fetchPage: (cursor, signal) => listInboxEntries({ query: { cursor }, signal }),
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: ['inbox', 'unread-count'],
    queryFn: ({ signal }) => readBody(getUnreadCount({ signal })),
  });
  return data?.unreadCount ?? 0;
}

export function useMarkReadMutation(): UseMutationResult<UnreadCount, Error, string> {
  return useMutation({
    mutationFn: (entryId) => readBody(markEntriesAsRead({ body: { ids: [entryId] } })),
    onSuccess: () => invalidateResources('inbox'),
  });
}

export function useMarkAllReadMutation(): UseMutationResult<UnreadCount, Error, void> {
  return useMutation({
    mutationFn: () => readBody(markAllEntriesAsRead()),
    onSuccess: () => invalidateResources('inbox'),
  });
}
