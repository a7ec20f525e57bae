import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '@/api/generated';
import { StatusBadge } from '@/components/orders/status-badge';
import { Card, Divider } from '@/components/ui/card';
import { DetailRow, SplitRow } from '@/components/ui/detail-row';
import { InlineMessage, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { useCurrentUser } from '@/stores/session-store';

import { OrderProgress } from './order-progress';
import { WorkOrderRow } from './work-order-row';

export function OrderOverview({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useLocaleFormat();
  const isNarrow = useIsNarrowLayout();
  const isOwnOrder = order.requester.id === useCurrentUser().id;
  const isAbandoned = order.status === 'rejected' || order.status === 'cancelled';

  return (
    <Card>
      <SplitRow>
        <StatusBadge status={order.status} />
        <Text variant={isNarrow ? 'heading' : 'title'}>{formatMoney(order.total, order.currency)}</Text>
      </SplitRow>
      {!isAbandoned && <OrderProgress order={order} />}
      {order.rejectReason ? <Notice tone="danger" message={order.rejectReason} /> : null}
      <Divider />
      {order.urgent && <InlineMessage tone="warning" icon="urgent" message={t('orders.urgent')} />}
      <WorkOrderRow order={order} />
      <DetailRow
        label={t('orders.purpose')}
        value={order.kind === 'replenishment' ? t('orders.replenishment') : order.workOrderDescription}
      />
      <DetailRow label={t('cart.deliverTo')} value={order.deliveryStore.name} />
      {!isOwnOrder && <DetailRow label={t('orders.requestedBy')} value={order.requester.fullName} />}
      <DetailRow label={t('orders.approvedBy')} value={order.approver?.fullName} />
      <DetailRow label={t('orders.neededBy')} value={order.neededBy && formatDate(order.neededBy)} />
      <DetailRow label={t('orders.note')} value={order.note} />
    </Card>
  );
}
