import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOrderQuery } from '@/api/orders';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { StaleDataBanner } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { SectionTitle } from '@/components/ui/section-title';

import { OrderActions } from './order-actions';
import { OrderLineCard } from './order-line-card';
import { OrderMenu } from './order-menu';
import { OrderOverview } from './order-overview';
import { OrderSkeleton } from './order-skeleton';
import { OrderTimeline } from './order-timeline';
import { PurchaseOrders } from './purchase-orders';
import { ShortfallCards } from './shortfall-cards';

export function OrderScreen({ route }: StaticScreenProps<{ orderId: string }>) {
  const { t } = useTranslation();
  const orderQuery = useOrderQuery(route.params.orderId);
  const order = orderQuery.data;
  if (!order)
    return <PlaceholderScreen title={t('orders.order')} query={orderQuery} skeleton={<OrderSkeleton />} />;
  // A replenishment order has no work order, so it cannot return to the cart.
  const canReorder = order.kind !== 'replenishment';
  const hasActions = canReorder || Object.values(order.permissions).some(Boolean);
  const hasFailedPurchaseOrder = order.purchaseOrders.some(({ needsAttention }) => needsAttention);
  const purchaseOrders = <PurchaseOrders purchaseOrders={order.purchaseOrders} />;

  return (
    <Screen
      title={order.refOrderNo}
      actions={canReorder && <OrderMenu order={order} />}
      footer={hasActions && <OrderActions order={order} canReorder={canReorder} />}
    >
      <ScreenList
        items={order.lines}
        getKey={(line) => line.id}
        renderItem={(line) => <OrderLineCard order={order} line={line} />}
        extraData={order}
        header={
          <>
            <StaleDataBanner query={orderQuery} />
            <ShortfallCards order={order} />
            <OrderOverview order={order} />
            {hasFailedPurchaseOrder && purchaseOrders}
            <SectionTitle title={t('orders.lines')} />
          </>
        }
        footer={
          <>
            {!hasFailedPurchaseOrder && purchaseOrders}
            <OrderTimeline order={order} />
          </>
        }
        onRefresh={orderQuery.refetch}
      />
    </Screen>
  );
}
