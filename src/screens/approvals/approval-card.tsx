import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Approval } from '@/api/approvals';
import { DecisionButtons } from '@/components/orders/decision-buttons';
import { Card, Divider } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/detail-row';
import { Icon } from '@/components/ui/icon';
import { InitialsBadge } from '@/components/ui/initials-badge';
import { LinkButton } from '@/components/ui/link-button';
import { InlineMessage } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';

import { ApprovalLine } from './approval-line';

const COLLAPSED_LINE_COUNT = 5;

export function ApprovalCard({ order }: { order: Approval }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDate, formatElapsedTime } = useLocaleFormat();
  const allLines = useDisclosure();
  const visibleLines = allLines.isOpen ? order.lines : order.lines.slice(0, COLLAPSED_LINE_COUNT);
  const priority = joinParts(
    order.urgent && t('orders.urgent'),
    order.neededBy && `${t('orders.neededBy')} ${formatDate(order.neededBy)}`,
  );

  return (
    <Card role="group" aria-label={order.refOrderNo} className="gap-2.5">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Order', { orderId: order.id })}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        <InitialsBadge fullName={order.requester.fullName} />
        <View className="flex-1">
          <Text variant="strong">{order.requester.fullName}</Text>
          <Text variant="caption">{joinParts(order.refOrderNo, formatElapsedTime(order.createdAt))}</Text>
        </View>
        <Icon name="chevronRight" size={18} color="muted" />
      </Pressable>
      <View className="flex-row items-center gap-2.5 rounded-xl bg-background px-3 py-2">
        <Icon name={order.workOrderNo ? 'workOrder' : 'stock'} size={18} />
        <Text variant="caption" tone="content" className="flex-1">
          {order.workOrderNo
            ? joinParts(order.workOrderNo, order.workOrderDescription)
            : joinParts(t('orders.replenishment'), order.deliveryStore.name)}
        </Text>
      </View>
      {priority ? <InlineMessage tone="warning" icon="urgent" message={priority} /> : null}
      {order.note ? <InlineMessage tone="muted" icon="draft" message={order.note} /> : null}
      {visibleLines.map((line) => (
        <ApprovalLine key={line.id} order={order} line={line} />
      ))}
      {visibleLines.length < order.lineCount && (
        <LinkButton
          label={t('approvals.showAllLines', { lineCount: order.lineCount })}
          onPress={allLines.open}
        />
      )}
      <Divider />
      <SplitRow>
        <Text variant="strong">{t('common.total')}</Text>
        <Text variant="heading">{formatMoney(order.total, order.currency)}</Text>
      </SplitRow>
      <DecisionButtons order={order} />
    </Card>
  );
}
