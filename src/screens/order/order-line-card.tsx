import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { OrderLineResponse, OrderResponse, OrderStatus } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { StatusBadge } from '@/components/orders/status-badge';
import { Card } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/detail-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { roundAmount } from '@/lib/money';
import { joinParts, preventWrapping } from '@/lib/text';
import { describePriceUnit } from '@/lib/units';

import { CloseRemainderButton } from './close-remainder-button';
import { LineSupplierUpdates } from './line-supplier-updates';

const STATUSES_WITHOUT_DELIVERY: OrderStatus[] = ['pending_approval', 'rejected', 'cancelled'];

/** Opens the line's part. A supplier line that matches no catalog item has none. */
function OrderLineHeading({ line }: { line: OrderLineResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { itemId } = line;
  const heading = (
    <ItemHeading
      name={line.description}
      thumbnailUrl={line.thumbnailUrl}
      caption={joinParts(line.refOrderNo, t('orders.line', { refLineNo: line.refLineNo }))}
    />
  );
  if (itemId === null) return heading;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Item', { itemId })}
      className="active:opacity-60"
    >
      {heading}
    </Pressable>
  );
}

export function OrderLineCard({ order, line }: { order: OrderResponse; line: OrderLineResponse }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useLocaleFormat();
  const hasDelivery = !STATUSES_WITHOUT_DELIVERY.includes(order.status);
  const qtyLabel = hasDelivery
    ? t('orders.receivedOf', { delivered: line.qtyDelivered, qty: line.qty })
    : joinParts(t('orders.qty', { qty: line.qty }), formatMoney(roundAmount(line.lineTotal), order.currency));
  const origin = joinParts(
    line.sourceStore?.name ?? line.supplier?.name ?? t(`cart.sources.${line.source}`),
    `${formatMoney(line.poUnitPrice, order.currency)} / ${describePriceUnit(t, line)}`,
    line.qtyOutstanding > 0 &&
      !line.isLate &&
      line.expectedDate &&
      preventWrapping(t('orders.due', { date: formatDate(line.expectedDate) })),
  );

  return (
    <Card className="gap-2.5">
      <OrderLineHeading line={line} />
      {hasDelivery && <ProgressBar value={line.qtyDelivered} max={line.qty} />}
      <View className="gap-1">
        <SplitRow>
          <Text variant="label" tone="content">
            {qtyLabel}
          </Text>
          <StatusBadge status={line.status} />
        </SplitRow>
        <Text variant="caption">{origin}</Text>
        {line.replacedUnitPrice ? (
          <Text variant="caption">
            {t('purchasing.replacedPrice', { price: formatMoney(line.replacedUnitPrice, order.currency) })}
          </Text>
        ) : null}
      </View>
      <LineSupplierUpdates line={line} />
      <CloseRemainderButton order={order} line={line} />
    </Card>
  );
}
