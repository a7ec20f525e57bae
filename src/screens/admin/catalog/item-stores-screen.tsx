import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdminItemQuery, useItemStoresQuery } from '@/api/admin-items';
import type { StockLevelResponse, StoreStockSettings } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { Statistic } from '@/components/ui/detail-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { STORE_ICONS } from '@/constants/icons';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocaleFormat } from '@/hooks/use-locale-format';

function LevelFigures({ level }: { level: StockLevelResponse }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocaleFormat();
  const isNarrow = useIsNarrowLayout();
  const figures = [
    { label: t('itemEditor.stock.onHand'), qty: level.onHand },
    { label: t('item.reorderPoint'), qty: level.reorderPoint },
    { label: t('item.min'), qty: level.min },
    { label: t('item.max'), qty: level.max },
  ];

  return (
    <>
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-y-2">
        {figures.map(({ label, qty }) => (
          <View key={label} className={isNarrow ? 'w-1/2' : 'pe-2'}>
            <Statistic label={label} value={formatNumber(qty)} />
          </View>
        ))}
      </View>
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
          <View className="flex-row flex-wrap gap-x-3">
            <Text variant="caption">{store.site.name}</Text>
            {level?.bin ? <Text variant="caption">{t('item.bin', { bin: level.bin })}</Text> : null}
          </View>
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
        skeleton={<CardListSkeleton hasIconTile />}
        emptyState={
          <EmptyState
            title={t('itemEditor.stock.noStores')}
            message={t('itemEditor.stock.noStoresHint')}
            action={{
              label: t('admin.sites.title'),
              icon: 'site',
              variant: 'secondary',
              onPress: () => navigation.navigate('Sites'),
            }}
          />
        }
      />
    </Screen>
  );
}
