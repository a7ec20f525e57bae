import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StoreStockResponse } from '@/api/generated';
import { ItemImage } from '@/components/catalog/item-image';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describeBin, describeCommitments, describeTimeLeft, getStockTone } from '@/lib/stock-level-text';
import { joinParts } from '@/lib/text';

// An empty bin keeps a short bar, which shows its tone.
const MIN_BAR_SHARE = 0.025;

/** On hand as a share of max. */
export function StockLevelBar({ stock, className }: { stock: StoreStockResponse; className?: string }) {
  const tone = getStockTone(stock);
  const maxQty = stock.max || stock.onHand || 1;
  return (
    <ProgressBar
      value={Math.max(stock.onHand, maxQty * MIN_BAR_SHARE)}
      max={maxQty}
      color={tone === 'content' ? 'accent-strong' : tone}
      className={className}
    />
  );
}

export function StockLevelCard({ stock, onPress }: { stock: StoreStockResponse; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  const tone = getStockTone(stock);
  const bin = describeBin(t, stock.bin);
  const commitments = describeCommitments(t, stock);
  const timeLeft = describeTimeLeft(t, stock);
  const [firstDetail, secondDetail] = [timeLeft, commitments].filter(Boolean);
  const onHand = t('stock.onHandQty', { qty: stock.onHand });

  return (
    <Card
      onPress={onPress}
      aria-label={joinParts(stock.item.name, onHand, bin, timeLeft, commitments)}
      className="flex-row items-center p-3"
    >
      <ItemImage url={stock.item.thumbnailUrl} size={56} />
      <View className="flex-1">
        <View className="flex-row items-end gap-3">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {stock.item.name}
          </Text>
          <Text variant="amount" tone={tone}>
            {formatNumber(stock.onHand)}
          </Text>
        </View>
        <StockLevelBar stock={stock} className="my-1.5" />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption">{bin}</Text>
          {firstDetail ? <Text variant="caption">{firstDetail}</Text> : null}
        </View>
        {secondDetail ? <Text variant="caption">{secondDetail}</Text> : null}
      </View>
    </Card>
  );
}
