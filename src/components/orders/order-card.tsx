import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderSummary } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/detail-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';
import { useCurrentUser } from '@/stores/session-store';

import { LateFlag } from './late-flag';
import { LinesSummary } from './lines-summary';
import { StatusBadge } from './status-badge';

/** Without `onPress`, the card opens the order. */
export function OrderCard({ order, onPress }: { order: OrderSummary; onPress?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { formatMoney, formatDay, formatDate } = useLocaleFormat();
  const isPartlyDelivered = order.status === 'partially_delivered';

  const caption = joinParts(
    order.urgent && t('orders.urgent'),
    order.requester.id !== user.id && order.requester.fullName,
    order.workOrderNo ?? t('orders.replenishment'),
    isPartlyDelivered
      ? t('orders.receivedOf', { delivered: order.qtyDelivered, qty: order.qty })
      : formatDay(order.createdAt),
    !order.isLate && order.expectedDate && t('orders.due', { date: formatDate(order.expectedDate) }),
  );

  return (
    <Card onPress={onPress ?? (() => navigation.navigate('Order', { orderId: order.id }))} className="gap-2">
      <SplitRow>
        <Text variant="strong">{order.refOrderNo}</Text>
        <StatusBadge status={order.status} />
      </SplitRow>
      <LinesSummary firstDescription={order.firstLineDescription} lineCount={order.lineCount} />
      {isPartlyDelivered && <ProgressBar value={order.qtyDelivered} max={order.qty} />}
      {order.isLate && <LateFlag />}
      <View className="flex-row items-center gap-3">
        <Text variant="caption" className="flex-1">
          {caption}
        </Text>
        <Text variant="amount">{formatMoney(order.total, order.currency)}</Text>
      </View>
    </Card>
  );
}
