import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { SplitRow } from '@/components/ui/detail-row';
import { InlineMessage, OfflineHint } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { sumTotalsByCurrency } from '@/lib/money';

import { type BulkApproval, MAX_BULK_APPROVAL_COUNT } from './use-bulk-approval';

export function BulkApprovalFooter({ bulkApproval }: { bulkApproval: BulkApproval }) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const isOnline = useIsOnline();
  const { selectedOrders, mutation, approveSelectedOrders } = bulkApproval;
  const count = selectedOrders.length;
  const isOverLimit = count > MAX_BULK_APPROVAL_COUNT;
  const totals = sumTotalsByCurrency(selectedOrders).map(({ total, currency }) =>
    formatMoney(total, currency),
  );

  return (
    <>
      <OfflineHint message={t('approvals.needsConnection')} />
      {isOverLimit && (
        <InlineMessage
          tone="warning"
          message={t('approvals.bulk.overLimit', { maxCount: MAX_BULK_APPROVAL_COUNT })}
        />
      )}
      {count > 0 && (
        <SplitRow>
          <Text variant="strong">{t('common.total')}</Text>
          <Text variant="heading" className="shrink">
            {totals.join(' + ')}
          </Text>
        </SplitRow>
      )}
      <Button
        label={count > 0 ? t('approvals.bulk.approve', { count }) : t('approvals.bulk.selectPrompt')}
        disabled={count === 0 || isOverLimit || !isOnline}
        isPending={mutation.isPending}
        onPress={approveSelectedOrders}
      />
    </>
  );
}
