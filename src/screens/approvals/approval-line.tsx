import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Approval } from '@/api/approvals';
import { InlineMessage } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { roundAmount } from '@/lib/money';
import { joinParts } from '@/lib/text';
import { describePacks, translateUnit } from '@/lib/units';

export function ApprovalLine({ order, line }: { order: Approval; line: Approval['lines'][number] }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useLocaleFormat();
  const stockHint = order.stockHints.find((hint) => hint.orderLineId === line.id);

  return (
    <View className="gap-1.5">
      <View>
        <Text numberOfLines={3} className="text-[14px]">
          {line.description}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          <Text variant="caption" className="shrink">
            {t('approvals.poUnitPrice', {
              qty: describePacks(t, line) ?? line.qty,
              price: formatMoney(line.poUnitPrice, order.currency),
            })}
          </Text>
          <Text variant="amount" className="grow text-right text-base">
            {formatMoney(roundAmount(line.lineTotal), order.currency)}
          </Text>
        </View>
        {line.quotedAt ? (
          <Text variant="caption">
            {joinParts(line.supplier?.name, t('cart.quotedOn', { date: formatDate(line.quotedAt) }))}
          </Text>
        ) : null}
      </View>
      {stockHint && (
        <InlineMessage
          tone="warning"
          icon="hint"
          message={t('purchasing.stockHint', {
            qty: stockHint.stock.availableQty,
            store: stockHint.stock.store.name,
            price: formatMoney(stockHint.unitCost, order.currency),
            unit: translateUnit(t, line.unitOfMeasure),
          })}
        />
      )}
    </View>
  );
}
