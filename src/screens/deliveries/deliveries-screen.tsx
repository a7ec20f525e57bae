import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingDeliveriesQuery } from '@/api/fulfillment';
import type { SourcedItem } from '@/api/generated';
import { flattenPages } from '@/api/paged-query';
import { OrderCard } from '@/components/orders/order-card';
import { useViewOrdersAction } from '@/components/orders/use-view-orders-action';
import { ScanButton } from '@/components/scanner/scan-button';
import { StoreScreen } from '@/components/stores/store-screen';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState, NoResultsState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Text } from '@/components/ui/text';

export function DeliveriesScreen({ route }: StaticScreenProps<{ storeId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewOrdersAction = useViewOrdersAction();
  const { storeId } = route.params;
  const [scannedItem, setScannedItem] = useState<SourcedItem | null>(null);
  const query = usePendingDeliveriesQuery(storeId, scannedItem?.id);
  const clearFilter = () => setScannedItem(null);

  return (
    <StoreScreen
      storeId={storeId}
      title={t('fulfillment.deliveries.title')}
      actions={<ScanButton variant="accent" storeId={storeId} onItem={setScannedItem} />}
      toolbar={
        scannedItem && (
          <ChipRow>
            <Chip isSelected label={scannedItem.name} trailingIcon="close" onPress={clearFilter} />
          </ChipRow>
        )
      }
    >
      <QueryList
        query={query}
        getKey={(order) => order.id}
        renderItem={(order) => (
          <OrderCard order={order} onPress={() => navigation.navigate('Receive', { orderId: order.id })} />
        )}
        header={
          flattenPages(query.data).length > 0 && (
            <Text variant="caption">{t('fulfillment.deliveries.introduction')}</Text>
          )
        }
        emptyState={
          scannedItem ? (
            <NoResultsState
              message={t('fulfillment.deliveries.noMatch', { name: scannedItem.name })}
              onClear={clearFilter}
            />
          ) : (
            <EmptyState
              icon="truck"
              title={t('fulfillment.deliveries.empty')}
              message={t('fulfillment.deliveries.emptyHint')}
              action={viewOrdersAction}
            />
          )
        }
      />
    </StoreScreen>
  );
}
