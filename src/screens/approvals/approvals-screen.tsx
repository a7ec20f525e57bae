import { useTranslation } from 'react-i18next';

import { useApprovalsQuery } from '@/api/approvals';
import { useDashboardQuery } from '@/api/dashboard';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useOpenTab } from '@/hooks/use-open-tab';
import { joinParts } from '@/lib/text';

import { ApprovalCard } from './approval-card';

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const approvalsQuery = useApprovalsQuery();
  const count = useDashboardQuery().data?.pendingApprovalCount ?? 0;

  return (
    <Screen title={t('approvals.title')}>
      <QueryList
        query={approvalsQuery}
        getKey={(order) => order.id}
        renderItem={(order) => <ApprovalCard order={order} />}
        header={
          count > 0 && (
            <Text variant="caption">
              {joinParts(t('approvals.waiting', { count }), t('approvals.oldestFirst'))}
            </Text>
          )
        }
        emptyState={
          <EmptyState
            icon="checkAll"
            title={t('approvals.empty')}
            message={t('approvals.emptyHint')}
            action={{
              label: t('cart.resubmission.viewOrders'),
              variant: 'secondary',
              onPress: () => openTab('Orders'),
            }}
          />
        }
      />
    </Screen>
  );
}
