import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WorkOrderResponse } from '@/api/generated';
import { AccentCard } from '@/components/ui/accent-card';
import { Card } from '@/components/ui/card';
import { Text, type Tone } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { useIsApprover } from '@/stores/session-store';

function PartCount({ label, count, tone }: { label: string; count: number; tone: Tone }) {
  return (
    <Card accessible role="group" aria-label={`${label}, ${count}`} className="flex-1 gap-0 py-3 pe-1 ps-3.5">
      <Text variant="subtitle" tone={count > 0 ? tone : 'muted'}>
        {count}
      </Text>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

export function WorkOrderSummary({ workOrder }: { workOrder: WorkOrderResponse }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const isApprover = useIsApprover();
  const { description, cost, currency, receivedPartCount, outstandingPartCount, latePartCount } = workOrder;

  return (
    <>
      <AccentCard>
        {description ? (
          <Text variant="heading" tone="on-accent" className="mb-3">
            {description}
          </Text>
        ) : null}
        <Text variant="label" tone="on-accent">
          {t('workOrder.cost')}
        </Text>
        <Text variant="title" tone="on-accent">
          {formatMoney(cost, currency)}
        </Text>
        <Text variant="caption" tone="on-accent">
          {t(isApprover ? 'workOrder.costBasis' : 'workOrder.ownCostBasis')}
        </Text>
      </AccentCard>
      <View className="flex-row gap-2">
        <PartCount label={t('workOrder.received')} count={receivedPartCount} tone="success" />
        <PartCount
          label={t('workOrder.outstanding')}
          count={outstandingPartCount - latePartCount}
          tone="content"
        />
        <PartCount label={t('workOrder.late')} count={latePartCount} tone="danger" />
      </View>
    </>
  );
}
