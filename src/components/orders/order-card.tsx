import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderSummary } from '@/api/generated';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts, preventWrapping } from '@/lib/text';
import { useCurrentUser } from '@/stores/session-store';

import { LateFlag } from './late-flag';
import { LinesSummary } from './lines-summary';
import { OrderCardLayout } from './order-card-layout';

/** Without `onPress`, the card opens the order. */
export function OrderCard({ order, onPress }: { order: OrderSummary; onPress?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { formatMoney, formatDay, formatDate } = useLocaleFormat();

  const dueDate = order.isLate ? null : order.expectedDate;
  const caption = joinParts(
    order.urgent && t('orders.urgent'),
    order.requester.id !== user.id && order.requester.fullName,
    order.workOrderNo ?? t('orders.replenishment'),
    preventWrapping(dueDate ? t('orders.due', { date: formatDate(dueDate) }) : formatDay(order.createdAt)),
  );

  return (
    <OrderCardLayout
      title={order.refOrderNo}
      status={order.status}
      caption={caption}
      amount={formatMoney(order.total, order.currency)}
      onPress={onPress ?? (() => navigation.navigate('Order', { orderId: order.id }))}
    >
      <LinesSummary firstDescription={order.firstLineDescription} lineCount={order.lineCount} />
      {order.status === 'partially_delivered' && (
        <View className="flex-row items-center gap-3">
          <ProgressBar value={order.qtyDelivered} max={order.qty} className="flex-1" />
          <Text variant="caption">
            {t('orders.receivedOf', { delivered: order.qtyDelivered, qty: order.qty })}
          </Text>
        </View>
      )}
      {order.isLate && <LateFlag />}
    </OrderCardLayout>
  );
}
