import { type AdminMutation, useAdminMutation } from './admin';
import { type FailedEmail, listFailedEmails, retryFailedEmail } from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';

export function useFailedEmailsQuery(): PagedQuery<FailedEmail> {
  return usePagedQuery({
    queryKey: ['admin', 'failed-emails'],
    fetchPage: (cursor, signal) => listFailedEmails({ query: { cursor }, signal }),
  });
}

export function useRetryEmailMutation(notificationId: string): AdminMutation<void> {
  return useAdminMutation(() => retryFailedEmail({ path: { notification_id: notificationId } }));
}
