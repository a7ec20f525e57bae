import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderLineResponse, OrderResponse } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { StatusBadge } from '@/components/orders/status-badge';
import { Card } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/detail-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';
import { describePriceUnit } from '@/lib/units';

import { CloseRemainderButton } from './close-remainder-button';
import { LineSupplierUpdates } from './line-supplier-updates';

export function OrderLineCard({ order, line }: { order: OrderResponse; line: OrderLineResponse }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useLocaleFormat();
  const origin = joinParts(
    line.sourceStore?.name ?? line.supplier?.name ?? t(`cart.sources.${line.source}`),
    `${formatMoney(line.poUnitPrice, order.currency)} / ${describePriceUnit(t, line)}`,
    line.qtyOutstanding > 0 &&
      !line.isLate &&
      line.expectedDate &&
      t('orders.due', { date: formatDate(line.expectedDate) }),
  );

  return (
    <Card className="gap-2.5">
      <ItemHeading
        name={line.description}
        thumbnailUrl={line.thumbnailUrl}
        caption={joinParts(line.refOrderNo, t('orders.line', { refLineNo: line.refLineNo }))}
      />
      <ProgressBar value={line.qtyDelivered} max={line.qty} />
      <View className="gap-1">
        <SplitRow>
          <Text variant="label" tone="content">
            {t('orders.receivedOf', { delivered: line.qtyDelivered, qty: line.qty })}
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
