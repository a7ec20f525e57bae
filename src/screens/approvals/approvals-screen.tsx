import { useTranslation } from 'react-i18next';

import { type Approval, useApprovalsQuery } from '@/api/approvals';
import { useDashboardQuery } from '@/api/dashboard';
import { flattenPages } from '@/api/paged-query';
import { useViewOrdersAction } from '@/components/orders/use-view-orders-action';
import { SplitRow } from '@/components/ui/detail-row';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { LinkButton } from '@/components/ui/link-button';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { joinParts } from '@/lib/text';

import { ApprovalCard } from './approval-card';
import { ApprovalsSkeleton } from './approvals-skeleton';
import { BulkApprovalFooter } from './bulk-approval-footer';
import { BulkApprovalResultSheet } from './bulk-approval-result-sheet';
import { type BulkApproval, MAX_BULK_APPROVAL_COUNT, useBulkApproval } from './use-bulk-approval';

function SelectButton({ bulkApproval }: { bulkApproval: BulkApproval }) {
  const { t } = useTranslation();
  const { isSelecting, selectOrders, stopSelecting } = bulkApproval;
  return isSelecting ? (
    <IconButton icon="close" label={t('approvals.bulk.stopSelecting')} onPress={stopSelecting} />
  ) : (
    <IconButton icon="checklist" label={t('approvals.bulk.select')} onPress={() => selectOrders([])} />
  );
}

function ListHeader({
  pendingOrders,
  bulkApproval,
}: {
  pendingOrders: Approval[];
  bulkApproval: BulkApproval;
}) {
  const { t } = useTranslation();
  const count = useDashboardQuery().data?.pendingApprovalCount ?? 0;
  const { isSelecting, selectedOrders, selectOrders } = bulkApproval;
  const selectableOrders = pendingOrders.slice(0, MAX_BULK_APPROVAL_COUNT);
  const isAllSelected = selectedOrders.length >= selectableOrders.length;

  return (
    <SplitRow>
      <Text variant="caption">
        {joinParts(count > 0 && t('approvals.waiting', { count }), t('approvals.oldestFirst'))}
      </Text>
      {isSelecting && (
        <LinkButton
          label={t(isAllSelected ? 'approvals.bulk.selectNone' : 'approvals.bulk.selectAll')}
          onPress={() => selectOrders(isAllSelected ? [] : selectableOrders)}
        />
      )}
    </SplitRow>
  );
}

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const viewOrdersAction = useViewOrdersAction();
  const approvalsQuery = useApprovalsQuery();
  const pendingOrders = flattenPages(approvalsQuery.data);
  const bulkApproval = useBulkApproval(pendingOrders);
  const { isSelecting, selectedOrders, toggleOrder, mutation, resultSheet } = bulkApproval;

  function renderOrder(order: Approval) {
    const isSelected = selectedOrders.some(({ id }) => id === order.id);
    const selection = isSelecting ? { isSelected, onToggle: () => toggleOrder(order) } : undefined;
    return <ApprovalCard order={order} selection={selection} />;
  }

  return (
    <Screen
      title={t('approvals.title')}
      actions={(isSelecting || pendingOrders.length > 1) && <SelectButton bulkApproval={bulkApproval} />}
      footer={isSelecting && <BulkApprovalFooter bulkApproval={bulkApproval} />}
    >
      <QueryList
        query={approvalsQuery}
        getKey={(order) => order.id}
        renderItem={renderOrder}
        extraData={bulkApproval}
        header={
          pendingOrders.length > 0 && <ListHeader pendingOrders={pendingOrders} bulkApproval={bulkApproval} />
        }
        skeleton={<ApprovalsSkeleton />}
        emptyState={
          <EmptyState
            icon="checkAll"
            title={t('approvals.empty')}
            message={t('approvals.emptyHint')}
            action={viewOrdersAction}
          />
        }
      />
      {mutation.data && (
        <BulkApprovalResultSheet
          isOpen={resultSheet.isOpen}
          onClose={resultSheet.close}
          summary={mutation.data}
        />
      )}
    </Screen>
  );
}
