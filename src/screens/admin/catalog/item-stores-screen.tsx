import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdminItemQuery, useItemStoresQuery } from '@/api/admin-items';
import type { StockLevelResponse, StoreStockSettings } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { SplitRow, Statistic } from '@/components/ui/detail-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { STORE_ICONS } from '@/constants/icons';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { joinParts } from '@/lib/text';

function LevelFigures({ level }: { level: StockLevelResponse }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  return (
    <>
      <Divider />
      <SplitRow>
        <Statistic label={t('itemEditor.stock.onHand')} value={formatNumber(level.onHand)} />
        <Statistic label={t('item.min')} value={formatNumber(level.min)} />
        <Statistic label={t('item.max')} value={formatNumber(level.max)} />
        <Statistic label={t('item.reorderPoint')} value={formatNumber(level.reorderPoint)} />
      </SplitRow>
    </>
  );
}

function StoreCard({ itemId, settings: { store, level } }: { itemId: string; settings: StoreStockSettings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('StockSettings', { itemId, storeId: store.id })}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={STORE_ICONS[store.kind]} tint={level ? 'blue' : 'grey'} />
        <View className="flex-1">
          <Text variant="strong">{store.name}</Text>
          <Text variant="caption">
            {joinParts(store.site.name, level?.bin && t('item.bin', { bin: level.bin }))}
          </Text>
          {!level && <Text variant="label">{t('itemEditor.stock.notStocked')}</Text>}
        </View>
        <Icon name={level ? 'chevronRight' : 'plus'} size={20} color="muted" />
      </View>
      {level && <LevelFigures level={level} />}
    </Card>
  );
}

export function ItemStoresScreen({ route }: StaticScreenProps<{ itemId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { itemId } = route.params;
  const { data: item } = useAdminItemQuery(itemId);
  const storesQuery = useItemStoresQuery(itemId);

  return (
    <Screen
      title={t('itemEditor.stock.title')}
      subtitle={item?.name}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <QueryList
        query={storesQuery}
        getKey={({ store }) => store.id}
        renderItem={(settings) => <StoreCard itemId={itemId} settings={settings} />}
        emptyState={
          <EmptyState title={t('itemEditor.stock.noStores')} message={t('itemEditor.stock.noStoresHint')} />
        }
      />
    </Screen>
  );
}
