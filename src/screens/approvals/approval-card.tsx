import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { Approval } from '@/api/approvals';
import { DecisionButtons } from '@/components/orders/decision-buttons';
import { Card, Divider } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/detail-row';
import { Icon } from '@/components/ui/icon';
import { InitialsBadge } from '@/components/ui/initials-badge';
import { LinkButton } from '@/components/ui/link-button';
import { InlineMessage } from '@/components/ui/notice';
import { SelectionMark } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';

import { ApprovalLine } from './approval-line';

const COLLAPSED_LINE_COUNT = 5;

interface ApprovalCardProps {
  order: Approval;
  /** Set in the selection mode, where the card has a checkbox instead of its decision buttons. */
  selection?: { isSelected: boolean; onToggle: () => void };
}

function RequesterRow({ order, selection }: ApprovalCardProps) {
  const navigation = useNavigation();
  const { formatElapsedTime } = useLocaleFormat();
  const openOrder = () => navigation.navigate('Order', { orderId: order.id });
  return (
    <Pressable
      role={selection ? 'checkbox' : 'button'}
      aria-checked={selection?.isSelected}
      onPress={selection?.onToggle ?? openOrder}
      hitSlop={12}
      className="flex-row items-center gap-3 active:opacity-60"
    >
      <InitialsBadge fullName={order.requester.fullName} />
      <View className="flex-1">
        <Text variant="strong">{order.requester.fullName}</Text>
        <View className="flex-row flex-wrap gap-x-3">
          <Text variant="caption">{order.refOrderNo}</Text>
          <Text variant="caption">{formatElapsedTime(order.createdAt)}</Text>
        </View>
      </View>
      {selection ? (
        <SelectionMark isSelected={selection.isSelected} />
      ) : (
        <Icon name="chevronRight" size={18} color="muted" />
      )}
    </Pressable>
  );
}

/** The work order with its spend so far, or the store that a replenishment order fills. */
function OrderPurpose({ order }: { order: Approval }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const { workOrderNo, workOrderSpend } = order;
  return (
    <View className="flex-row items-center gap-2.5 rounded-xl bg-background px-3 py-2">
      <Icon name={workOrderNo ? 'workOrder' : 'stock'} size={18} />
      <View className="flex-1">
        <Text variant="caption" tone="content">
          {workOrderNo
            ? joinParts(workOrderNo, order.workOrderDescription)
            : joinParts(t('orders.replenishment'), order.deliveryStore.name)}
        </Text>
        {workOrderSpend ? (
          <Text variant="caption">
            {Number(workOrderSpend) === 0
              ? t('approvals.noWorkOrderSpend')
              : t('approvals.workOrderSpend', { amount: formatMoney(workOrderSpend, order.currency) })}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function ApprovalCard({ order, selection }: ApprovalCardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useLocaleFormat();
  const allLines = useDisclosure();
  const visibleLines = allLines.isOpen ? order.lines : order.lines.slice(0, COLLAPSED_LINE_COUNT);
  const priority = joinParts(
    order.urgent && t('orders.urgent'),
    order.neededBy && t('orders.neededByDate', { date: formatDate(order.neededBy) }),
  );

  return (
    <Card
      role="group"
      aria-label={order.refOrderNo}
      className={twJoin(
        'gap-2.5 border-2 p-3.5',
        selection?.isSelected ? 'border-content' : 'border-surface',
      )}
    >
      <RequesterRow order={order} selection={selection} />
      <OrderPurpose order={order} />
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
      {!selection && <DecisionButtons order={order} />}
    </Card>
  );
}
