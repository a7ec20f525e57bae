import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { OrderResponse } from '@/api/generated';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';

const MIN_SINGLE_ROW_WIDTH = 360;

export function OrderProgress({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useLocaleFormat();
  const { width, fontScale } = useWindowDimensions();

  const stages = [
    { name: 'submitted', reachedAt: order.createdAt, progress: 1 },
    { name: 'approved', reachedAt: order.approvedAt, progress: order.approvedAt ? 1 : 0 },
    { name: 'ordered', reachedAt: order.orderedAt, progress: order.orderedAt || order.deliveredAt ? 1 : 0 },
    { name: 'delivered', reachedAt: order.deliveredAt, progress: order.qtyDelivered / order.qty },
  ] as const;

  return (
    <View className="flex-row flex-wrap gap-x-1 gap-y-2">
      {stages.map(({ name, reachedAt, progress }) => (
        <View
          key={name}
          className={twJoin('grow', width / fontScale < MIN_SINGLE_ROW_WIDTH ? 'basis-2/5' : 'basis-1/5')}
        >
          <ProgressBar value={progress} max={1} color="accent-strong" className="mb-1.5" />
          <Text variant="label" tone={progress > 0 ? 'content' : 'muted'} className="text-[12px]">
            {t(`orders.stages.${name}`)}
          </Text>
          {reachedAt ? (
            <Text variant="caption" className="text-[12px]">
              {formatDate(reachedAt)}
            </Text>
          ) : null}
          {name === 'delivered' && order.expectedDate ? (
            <Text variant="caption" className="text-[12px]">
              {t('orders.due', { date: formatDate(order.expectedDate) })}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}
