import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StoreStockResponse } from '@/api/generated';
import { ActionTile } from '@/components/stock/action-tile';
import { OutboxBanner } from '@/components/stock/outbox-banner';
import { StockLevelBar } from '@/components/stock/stock-level-card';
import { Card, RowGroup } from '@/components/ui/card';
import { SplitRow, Statistic } from '@/components/ui/detail-row';
import { MenuRow } from '@/components/ui/menu-row';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { MOVEMENT_TILES } from '@/constants/movement-tiles';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describeTimeLeft } from '@/lib/stock-level-text';
import { joinParts } from '@/lib/text';
import { MovementList } from '@/screens/stock/movement-list';
import { CountEntrySheet } from '@/screens/stock-count/count-entry-sheet';
import { useCanOperateStore } from '@/stores/selected-store';

import { StockItemHeading } from './stock-item-heading';
import { type StockItem, StockItemLoader } from './stock-item-loader';

function StockFigures({ stock }: { stock: StoreStockResponse }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  const outlook = joinParts(
    stock.max > 0 && t('stock.limits', { reorderPoint: stock.reorderPoint, max: stock.max }),
    describeTimeLeft(t, stock),
  );
  return (
    <>
      <SplitRow>
        <Statistic label={t('stock.onHand')} value={formatNumber(stock.onHand)} />
        <Statistic label={t('stock.reserved')} value={formatNumber(stock.reserved)} />
        <Statistic label={t('stock.onOrder')} value={formatNumber(stock.onOrderQty)} />
      </SplitRow>
      <StockLevelBar stock={stock} />
      {outlook ? <Text variant="caption">{outlook}</Text> : null}
    </>
  );
}

function ItemActions({ store, item, isNotStocked }: StockItem) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countSheet = useDisclosure();
  const canOperate = useCanOperateStore(store);
  const canWithdraw = canOperate && !isNotStocked;
  const params = { itemId: item.id };

  return (
    <>
      <View className="flex-row gap-2">
        {canWithdraw && (
          <ActionTile
            {...MOVEMENT_TILES.issue}
            label={t('stock.actions.issue')}
            onPress={() => navigation.navigate('StockIssue', params)}
          />
        )}
        <ActionTile
          {...MOVEMENT_TILES.return}
          label={t('stock.actions.return')}
          onPress={() => navigation.navigate('StockReturn', params)}
        />
        {canWithdraw && (
          <ActionTile
            {...MOVEMENT_TILES.transfer_out}
            label={t('stock.actions.transfer')}
            onPress={() => navigation.navigate('StockTransfer', params)}
          />
        )}
        {canOperate && (
          <ActionTile {...MOVEMENT_TILES.count} label={t('stock.actions.count')} onPress={countSheet.open} />
        )}
      </View>
      <RowGroup>
        <MenuRow
          icon="cart"
          tint="green"
          label={t('stock.openInCatalog')}
          onPress={() => navigation.navigate('Item', params)}
        />
        <MenuRow
          icon="label"
          tint="grey"
          label={t('labels.printOne')}
          onPress={() => navigation.navigate('BinLabels', { storeId: store.id, itemId: item.id })}
        />
      </RowGroup>
      <CountEntrySheet
        isOpen={countSheet.isOpen}
        onClose={countSheet.close}
        store={store}
        item={item}
        countId={null}
      />
    </>
  );
}

export function StockItemScreen({ route }: StaticScreenProps<{ itemId: string }>) {
  const { t } = useTranslation();
  return (
    <StockItemLoader title={t('item.title')} itemId={route.params.itemId}>
      {(stockItem) => (
        <Screen title={stockItem.item.sku} subtitle={stockItem.store.name}>
          <MovementList
            storeId={stockItem.store.id}
            itemId={stockItem.item.id}
            header={
              <>
                <Card>
                  <StockItemHeading {...stockItem} />
                  {stockItem.stock && 'onHand' in stockItem.stock && <StockFigures stock={stockItem.stock} />}
                </Card>
                <ItemActions {...stockItem} />
                <OutboxBanner />
                <SectionTitle title={t('stock.views.history')} />
              </>
            }
          />
        </Screen>
      )}
    </StockItemLoader>
  );
}
