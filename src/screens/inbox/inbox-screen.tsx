import { useTranslation } from 'react-i18next';

import { useInboxQuery, useMarkAllReadMutation, useUnreadCount } from '@/api/inbox';
import { useViewOrdersAction } from '@/components/orders/use-view-orders-action';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { presentErrorToast, presentToast } from '@/stores/active-toast';

import { InboxEntryCard } from './inbox-entry-card';

export function InboxScreen() {
  const { t } = useTranslation();
  const viewOrdersAction = useViewOrdersAction();
  const inboxQuery = useInboxQuery();
  const unreadCount = useUnreadCount();
  const markAllReadMutation = useMarkAllReadMutation();

  function markAllAsRead(): void {
    markAllReadMutation.mutate(undefined, {
      onSuccess: () => presentToast({ message: t('inbox.markedAllRead') }),
      onError: presentErrorToast,
    });
  }

  return (
    <Screen
      title={t('inbox.title')}
      subtitle={unreadCount > 0 && t('inbox.unreadCount', { count: unreadCount })}
      actions={
        unreadCount > 0 && (
          <IconButton icon="checkAll" label={t('inbox.markAllRead')} onPress={markAllAsRead} />
        )
      }
    >
      <QueryList
        query={inboxQuery}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <InboxEntryCard entry={entry} />}
        skeleton={<CardListSkeleton hasIconTile />}
        emptyState={
          <EmptyState
            icon="bell"
            title={t('inbox.empty')}
            message={t('inbox.emptyHint')}
            action={viewOrdersAction}
          />
        }
      />
    </Screen>
  );
}
