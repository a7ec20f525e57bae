import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { WorkOrderLine, WorkOrderStockItem } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { StatusBadge } from '@/components/orders/status-badge';
import { SplitRow } from '@/components/ui/detail-row';
import { InlineMessage } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { calculateTotal } from '@/lib/money';
import { joinParts, preventWrapping } from '@/lib/text';

const ROW_CLASSES = 'gap-2 py-3.5 active:opacity-60';

export function OrderLineRow({ line, currency }: { line: WorkOrderLine; currency: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDate } = useLocaleFormat();
  const qty = line.qty - line.qtyClosed;
  const cost = calculateTotal([{ qty, poUnitPrice: line.poUnitPrice }]);
  const dueDate =
    line.qtyOutstanding > 0 &&
    line.expectedDate &&
    preventWrapping(t('orders.due', { date: formatDate(line.expectedDate) }));

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Order', { orderId: line.orderId })}
      className={ROW_CLASSES}
    >
      <ItemHeading
        name={line.description}
        thumbnailUrl={line.thumbnailUrl}
        caption={joinParts(t('orders.receivedOf', { delivered: line.qtyDelivered, qty }), dueDate)}
      />
      <SplitRow>
        <StatusBadge status={line.status} />
        <Text variant="strong">{formatMoney(cost, currency)}</Text>
      </SplitRow>
      {line.qtyShort > 0 && (
        <InlineMessage tone="warning" message={t('workOrder.shortfall', { qty: line.qtyShort })} />
      )}
    </Pressable>
  );
}

export function StockItemRow({ stockItem }: { stockItem: WorkOrderStockItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useLocaleFormat();
  const { item, issuedQty, returnedQty, cost, isFlagged } = stockItem;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
      className={ROW_CLASSES}
    >
      <ItemHeading
        name={item.name}
        thumbnailUrl={item.thumbnailUrl}
        caption={joinParts(
          issuedQty > 0 && t('workOrder.issuedQty', { count: issuedQty }),
          returnedQty > 0 && t('workOrder.returnedQty', { count: returnedQty }),
        )}
        trailing={<Text variant="strong">{formatMoney(cost, item.currency)}</Text>}
      />
      {isFlagged && <InlineMessage tone="warning" message={t('workOrder.flagged')} />}
    </Pressable>
  );
}
