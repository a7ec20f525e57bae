import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderResponse } from '@/api/generated';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocaleFormat } from '@/hooks/use-locale-format';

interface StageProps {
  label: string;
  dateLabel: string | null;
  /** From 0 to 1. */
  progress: number;
}

function StageColumn({ label, dateLabel, progress }: StageProps) {
  return (
    <View className="flex-1">
      <ProgressBar value={progress} max={1} color="accent-strong" className="mb-1.5" />
      <Text variant="label" tone={progress > 0 ? 'content' : 'muted'} className="text-[12px]">
        {label}
      </Text>
      <Text variant="caption" className="text-[12px]">
        {dateLabel}
      </Text>
    </View>
  );
}

function StageRow({ label, dateLabel, progress }: StageProps) {
  return (
    <View className="flex-row items-center gap-2.5">
      <ProgressBar value={progress} max={1} color="accent-strong" className="w-7" />
      <Text variant="label" tone={progress > 0 ? 'content' : 'muted'}>
        {label}
      </Text>
      <Text variant="caption" className="flex-1 text-right">
        {dateLabel}
      </Text>
    </View>
  );
}

export function OrderProgress({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useLocaleFormat();
  const isNarrow = useIsNarrowLayout();
  const Stage = isNarrow ? StageRow : StageColumn;
  const { createdAt, approvedAt, orderedAt, deliveredAt, expectedDate } = order;
  const dueLabel = expectedDate && t('orders.due', { date: formatDate(expectedDate) });

  return (
    <View className={isNarrow ? 'gap-1.5' : 'flex-row gap-1'}>
      <Stage label={t('orders.stages.submitted')} dateLabel={formatDate(createdAt)} progress={1} />
      <Stage
        label={t('orders.stages.approved')}
        dateLabel={approvedAt && formatDate(approvedAt)}
        progress={approvedAt ? 1 : 0}
      />
      <Stage
        label={t('orders.stages.ordered')}
        dateLabel={orderedAt && formatDate(orderedAt)}
        progress={orderedAt || deliveredAt ? 1 : 0}
      />
      <Stage
        label={t('orders.stages.delivered')}
        dateLabel={deliveredAt ? formatDate(deliveredAt) : dueLabel}
        progress={deliveredAt ? 1 : order.qtyDelivered / order.qty}
      />
    </View>
  );
}
