import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderAction, OrderEventResponse, OrderResponse } from '@/api/generated';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { findEventReceipt } from '@/lib/receipts';

import { ReceiptReversalButton } from './receipt-reversal-button';

const EVENT_TILES: Record<OrderAction, ComponentProps<typeof IconTile>> = {
  submit: { icon: 'send', tint: 'purple' },
  approve: { icon: 'check', tint: 'green' },
  auto_approve: { icon: 'check', tint: 'green' },
  self_approve: { icon: 'check', tint: 'green' },
  reject: { icon: 'close', tint: 'rose' },
  cancel: { icon: 'block', tint: 'grey' },
  mark_ordered: { icon: 'truck', tint: 'blue' },
  receive_part: { icon: 'package', tint: 'orange' },
  receive_all: { icon: 'package', tint: 'green' },
  reverse_receipt: { icon: 'undo', tint: 'grey' },
  close_remainder: { icon: 'block', tint: 'grey' },
  close_shortfall: { icon: 'block', tint: 'grey' },
};

function EventRow({ order, event }: { order: OrderResponse; event: OrderEventResponse }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useLocaleFormat();
  const receipt = findEventReceipt(order, event);
  const values = { name: event.actor?.fullName ?? 'Partrun', qty: event.qty };

  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconTile {...EVENT_TILES[event.action]} />
      <View className="flex-1">
        <Text variant="strong">{t(`orders.events.${event.action}`, values)}</Text>
        {event.note ? <Text>{event.note}</Text> : null}
        <Text variant="caption">{formatDayAndTime(event.createdAt)}</Text>
      </View>
      {receipt && <ReceiptReversalButton order={order} receipt={receipt} />}
    </View>
  );
}

/** The order's events, newest first. */
export function OrderTimeline({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('orders.activity')} />
      <RowGroup>
        {order.events.map((event) => <EventRow key={event.id} order={order} event={event} />).reverse()}
      </RowGroup>
    </>
  );
}
