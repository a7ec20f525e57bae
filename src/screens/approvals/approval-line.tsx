import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Approval } from '@/api/approvals';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describePacks } from '@/lib/units';

export function ApprovalLine({ order, line }: { order: Approval; line: Approval['lines'][number] }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text className="text-[14px]">{line.description}</Text>
        <Text variant="caption">
          {t('approvals.poUnitPrice', {
            qty: describePacks(t, line) ?? line.qty,
            price: formatMoney(line.poUnitPrice, order.currency),
          })}
        </Text>
      </View>
      <Text variant="amount" className="text-base">
        {formatMoney(line.lineTotal, order.currency)}
      </Text>
    </View>
  );
}
