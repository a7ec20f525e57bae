import { useTranslation } from 'react-i18next';

import { LinesSummary } from '@/components/orders/lines-summary';
import { OrderCardLayout } from '@/components/orders/order-card-layout';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { calculateTotal } from '@/lib/money';
import { describeRefusal, isHeld, type SavedDraft } from '@/lib/saved-drafts';
import { joinParts } from '@/lib/text';

export function DraftCard({ savedDraft, onPress }: { savedDraft: SavedDraft; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useLocaleFormat();
  const { workOrderNo, lines } = savedDraft.draft;

  return (
    <OrderCardLayout
      title={workOrderNo || t('orders.drafts.noWorkOrder')}
      status="draft"
      caption={joinParts(t('orders.drafts.savedOnPhone'), formatDay(savedDraft.savedAt))}
      amount={formatMoney(calculateTotal(lines))}
      onPress={onPress}
    >
      <LinesSummary firstDescription={lines[0]?.description} lineCount={lines.length} />
      {savedDraft.refusal && (
        <Text variant="label" tone={isHeld(savedDraft) ? 'warning' : 'danger'} className="text-[14px]">
          {isHeld(savedDraft) ? t('cart.workOrder.pending') : describeRefusal(t, savedDraft)}
        </Text>
      )}
    </OrderCardLayout>
  );
}
