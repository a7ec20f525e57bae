import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { StockLevelResponse } from '@/api/generated';
import { flattenPages, loadNextPage, type PagedQuery } from '@/api/paged-query';
import { Card } from '@/components/ui/card';
import { Statistic } from '@/components/ui/detail-row';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SelectMenu } from '@/components/ui/select-menu';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocaleFormat } from '@/hooks/use-locale-format';

import { NoStockLevels } from './no-stock-levels';
import { UsageSection } from './usage-section';

/** The quantity on hand on a scale up to max, with marks at min and the reorder point. */
function StockGauge({ level }: { level: StockLevelResponse }) {
  const scaleMax = Math.max(level.max, level.onHand, level.reorderPoint, 1);
  const marks = [...new Set([level.min, level.reorderPoint])].filter((qty) => qty > 0);
  return (
    <View className="h-5 justify-center">
      <ProgressBar
        value={level.onHand}
        max={scaleMax}
        color={level.isLow ? 'warning' : 'accent-strong'}
        className="h-3"
      />
      {marks.map((qty) => (
        <View
          key={qty}
          className="absolute h-5 w-0.5 rounded-full bg-content"
          style={{ left: `${(qty / scaleMax) * 100}%` }}
        />
      ))}
    </View>
  );
}

/** Four figures in one row, or in two rows of two in a narrow layout. */
function StockSettings({ level }: { level: StockLevelResponse }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  const isNarrow = useIsNarrowLayout();
  const statistics = [
    { label: t('item.min'), value: formatNumber(level.min) },
    { label: t('item.reorderPoint'), value: formatNumber(level.reorderPoint) },
    { label: t('item.max'), value: formatNumber(level.max) },
    { label: t('item.leadTime'), value: t('common.dayCount', { count: level.leadTimeDays }) },
  ];

  return (
    <View className="flex-row flex-wrap justify-between gap-y-2">
      {statistics.map((statistic) => (
        <View key={statistic.label} className={twJoin(isNarrow && 'w-1/2')}>
          <Statistic {...statistic} />
        </View>
      ))}
    </View>
  );
}

export function InventoryDetailsTab({ levelsQuery }: { levelsQuery: PagedQuery<StockLevelResponse> }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  const [selectedStoreId, setSelectedStoreId] = useState<string>();
  const levels = flattenPages(levelsQuery.data);
  const level = levels.find(({ storeId }) => storeId === selectedStoreId) ?? levels[0];
  if (!level) return <NoStockLevels query={levelsQuery} />;

  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <SelectMenu
              options={levels.map(({ store }) => ({
                value: store.id,
                label: store.name,
                description: store.site.name,
              }))}
              value={level.storeId}
              onChange={setSelectedStoreId}
              onEndReached={() => loadNextPage(levelsQuery)}
              renderTrigger={(openMenu) => (
                <Pressable
                  role="button"
                  hitSlop={14}
                  onPress={openMenu}
                  className="flex-row items-center gap-1 active:opacity-60"
                >
                  <Text variant="strong" className="shrink">
                    {level.store.name}
                  </Text>
                  <Icon name="chevronDown" size={18} />
                </Pressable>
              )}
            />
          </View>
          <Text variant="strong" tone={level.isLow ? 'warning' : 'success'}>
            {formatNumber(level.onHand)} {t('item.onHand')}
          </Text>
        </View>
        <StockGauge level={level} />
        <StockSettings level={level} />
      </Card>
      <UsageSection level={level} />
    </>
  );
}
