import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BulkApprovalSummary } from '@/api/approvals';
import { Button } from '@/components/ui/button';
import { SplitRow } from '@/components/ui/detail-row';
import { InlineMessage } from '@/components/ui/notice';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { translateError } from '@/lib/api-error';

interface BulkApprovalResultSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  summary: BulkApprovalSummary;
}

/** Lists each order that a bulk approval did not approve, with the reason. */
export function BulkApprovalResultSheet({ summary, ...sheetProps }: BulkApprovalResultSheetProps) {
  const { t } = useTranslation();
  const { approvedCount, failures } = summary;

  return (
    <Sheet
      {...sheetProps}
      title={
        approvedCount > 0
          ? t('approvals.bulk.approved', { count: approvedCount })
          : t('approvals.bulk.noneApproved')
      }
      description={t('approvals.bulk.failed', { count: failures.length })}
    >
      {failures.map(({ order, error }) => (
        <View key={order.id} className="gap-1.5 rounded-control bg-background p-3.5">
          <SplitRow>
            <Text variant="strong">{order.refOrderNo}</Text>
            <Text variant="caption">{order.requester.fullName}</Text>
          </SplitRow>
          <InlineMessage tone="warning" message={translateError(t, error)} />
        </View>
      ))}
      <Button label={t('common.done')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
