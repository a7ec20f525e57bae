import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DueStock } from '@/api/generated';
import { SplitRow } from '@/components/ui/detail-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { getStockTone } from '@/lib/stock-level-text';

/** The available quantity drawn over the projected one, on a bar that ends at the level's max. */
export function ProjectedStock({ stock, projectedQty }: { stock: DueStock; projectedQty: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  const tone = getStockTone(stock);

  return (
    <View className="gap-1.5">
      <View>
        <ProgressBar value={projectedQty} max={stock.max} color="accent-strong" />
        <ProgressBar
          value={stock.availableQty}
          max={stock.max}
          color={tone}
          className="absolute w-full bg-transparent"
        />
      </View>
      <SplitRow>
        <Text variant="label" tone={tone}>
          {t('replenishment.availableQty', { qty: formatNumber(stock.availableQty) })}
        </Text>
        <Text variant="caption">
          {t('replenishment.projectedQty', { qty: formatNumber(projectedQty), max: formatNumber(stock.max) })}
        </Text>
      </SplitRow>
    </View>
  );
}
