import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderLineResponse, ShipmentResponse } from '@/api/generated';
import { LateFlag } from '@/components/orders/late-flag';
import { Icon } from '@/components/ui/icon';
import { InlineMessage } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts, preventWrapping } from '@/lib/text';

function ShipmentRow({ shipment, isOutstanding }: { shipment: ShipmentResponse; isOutstanding: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useLocaleFormat();
  const { qty, carrier, trackingNumber, deliveryDate } = shipment;
  return (
    <View className="flex-row items-center gap-3 rounded-xl bg-background px-3 py-2.5">
      <Icon name="truck" size={20} />
      <View className="flex-1">
        <Text variant="label" tone="content">
          {joinParts(
            t('purchasing.shipped', { count: qty }),
            carrier,
            isOutstanding &&
              deliveryDate &&
              preventWrapping(t('orders.due', { date: formatDate(deliveryDate) })),
          )}
        </Text>
        {trackingNumber ? (
          <View className="flex-row flex-wrap gap-x-1">
            <Text variant="caption">{t('purchasing.tracking')}</Text>
            <Text variant="caption" tone="content" selectable className="shrink">
              {trackingNumber}
            </Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}

/** What the supplier's confirmations and ship notices say about `line`, and whether it is late. */
export function LineSupplierUpdates({ line }: { line: OrderLineResponse }) {
  const { t } = useTranslation();
  const isOutstanding = line.qtyOutstanding > 0;
  return (
    <>
      {line.isLate && <LateFlag missedDate={line.expectedDate} />}
      {isOutstanding && line.qtyOnBackorder > 0 && (
        <InlineMessage tone="warning" message={t('purchasing.backordered', { qty: line.qtyOnBackorder })} />
      )}
      {line.qtyRejected > 0 && (
        <InlineMessage
          tone="danger"
          icon="block"
          message={t('purchasing.rejected', { qty: line.qtyRejected })}
        />
      )}
      {line.supplierNote ? (
        <Text variant="caption">{t('purchasing.supplierMessage', { message: line.supplierNote })}</Text>
      ) : null}
      {line.shipments.map((shipment, index) => (
        <ShipmentRow key={index} shipment={shipment} isOutstanding={isOutstanding} />
      ))}
    </>
  );
}
