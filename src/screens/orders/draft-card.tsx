import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinesSummary } from '@/components/orders/lines-summary';
import { StatusBadge } from '@/components/orders/status-badge';
import { Card } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/detail-row';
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
    <Card onPress={onPress} className="gap-2">
      <SplitRow>
        <Text variant="strong" className="shrink">
          {workOrderNo || t('orders.drafts.noWorkOrder')}
        </Text>
        <StatusBadge status="draft" />
      </SplitRow>
      <LinesSummary firstDescription={lines[0]?.description} lineCount={lines.length} />
      {savedDraft.refusal && (
        <Text variant="label" tone={isHeld(savedDraft) ? 'warning' : 'danger'} className="text-[14px]">
          {isHeld(savedDraft) ? t('cart.workOrder.pending') : describeRefusal(t, savedDraft)}
        </Text>
      )}
      <View className="flex-row items-center gap-3">
        <Text variant="caption" className="flex-1">
          {joinParts(t('orders.drafts.savedOnPhone'), formatDay(savedDraft.savedAt))}
        </Text>
        <Text variant="amount">{formatMoney(calculateTotal(lines))}</Text>
      </View>
    </Card>
  );
}
