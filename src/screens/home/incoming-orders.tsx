import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '@/api/generated';
import { OrderCard } from '@/components/orders/order-card';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';

export function IncomingOrders({ orders }: { orders: OrderSummary[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('home.incoming')} />
      {orders.map((order) => (
        <OrderCard key={order.id} order={order} />
      ))}
      {orders.length === 0 && (
        <Card className="flex-row items-center">
          <IconTile icon="package" tint="grey" />
          <Text tone="muted" className="flex-1">
            {t('home.noIncoming')}
          </Text>
        </Card>
      )}
    </>
  );
}
