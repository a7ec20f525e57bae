import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StoreResponse } from '@/api/generated';
import { ActionTile } from '@/components/stock/action-tile';
import { InlineMessage } from '@/components/ui/notice';
import { MOVEMENT_TILES } from '@/constants/movement-tiles';
import { useCanOperateStore } from '@/stores/selected-store';

import { ScanAction } from './scan-action';

export function StoreActions({
  store,
  deliveryCount,
}: {
  store: StoreResponse;
  deliveryCount: number | undefined;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOperate = useCanOperateStore(store);
  const storeId = store.id;

  return (
    <>
      <View className="flex-row gap-2">
        <ScanAction action={canOperate ? 'issue' : 'return'} storeId={storeId} />
        <ActionTile
          {...MOVEMENT_TILES.receipt}
          label={t('fulfillment.receive')}
          badgeCount={deliveryCount}
          onPress={() => navigation.navigate('Deliveries', { storeId })}
        />
        {canOperate && (
          <>
            <ScanAction action="transfer" storeId={storeId} />
            <ActionTile
              {...MOVEMENT_TILES.count}
              label={t('stock.actions.count')}
              onPress={() => navigation.navigate('StockCounts')}
            />
          </>
        )}
      </View>
      {!canOperate && <InlineMessage tone="muted" message={t('stock.notSelfService')} />}
    </>
  );
}
