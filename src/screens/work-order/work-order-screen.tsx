import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { WorkOrderLine, WorkOrderResponse } from '@/api/generated';
import { useWorkOrderPartsQuery } from '@/api/work-order-parts';
import { useSearchCatalogAction } from '@/components/catalog/use-search-catalog-action';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionTitle } from '@/components/ui/section-title';

import { OrderLineRow, StockItemRow } from './part-rows';
import { ReturnPartButton } from './return-part-button';
import { WorkOrderSkeleton } from './work-order-skeleton';
import { WorkOrderSummary } from './work-order-summary';

function OrderLineSection({
  title,
  lines,
  currency,
}: {
  title: string;
  lines: WorkOrderLine[];
  currency: string;
}) {
  if (lines.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {lines.map((line) => (
          <OrderLineRow key={line.id} line={line} currency={currency} />
        ))}
      </RowGroup>
    </>
  );
}

function WorkOrderParts({ workOrder }: { workOrder: WorkOrderResponse }) {
  const { t } = useTranslation();
  const searchCatalogAction = useSearchCatalogAction();
  const { orderLines, stockItems, currency } = workOrder;
  const lateLines = orderLines.filter((line) => line.isLate);
  const onScheduleLines = orderLines.filter((line) => line.qtyOutstanding > 0 && !line.isLate);
  const receivedLines = orderLines.filter((line) => line.qtyOutstanding === 0);

  if (orderLines.length + stockItems.length === 0) {
    return (
      <EmptyState
        title={t('workOrder.empty')}
        message={t('workOrder.emptyHint')}
        action={searchCatalogAction}
      />
    );
  }
  return (
    <>
      <WorkOrderSummary workOrder={workOrder} />
      <OrderLineSection title={t('workOrder.late')} lines={lateLines} currency={currency} />
      <OrderLineSection title={t('workOrder.outstanding')} lines={onScheduleLines} currency={currency} />
      <OrderLineSection title={t('workOrder.delivered')} lines={receivedLines} currency={currency} />
      {stockItems.length > 0 && (
        <>
          <SectionTitle title={t('workOrder.fromStock')} />
          <RowGroup>
            {stockItems.map((stockItem) => (
              <StockItemRow key={stockItem.item.id} stockItem={stockItem} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export function WorkOrderScreen({
  route,
}: StaticScreenProps<{ workOrderNo: string; businessUnitId?: string }>) {
  const { t } = useTranslation();
  const { workOrderNo, businessUnitId } = route.params;
  const query = useWorkOrderPartsQuery(workOrderNo, businessUnitId);
  const footer = query.data && query.data.returnableItems.length > 0 && (
    <ReturnPartButton workOrder={query.data} />
  );

  return (
    <Screen title={workOrderNo} subtitle={t('cart.workOrder.label')} footer={footer}>
      <ScreenScrollView onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<WorkOrderSkeleton />}>
          {(workOrder) => <WorkOrderParts workOrder={workOrder} />}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
