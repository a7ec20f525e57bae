import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePendingDeliveriesQuery } from '@/api/fulfillment';
import { OrderCard } from '@/components/orders/order-card';
import { StoreScreen } from '@/components/stores/store-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { useOpenTab } from '@/hooks/use-open-tab';

export function DeliveriesScreen({ route }: StaticScreenProps<{ storeId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { storeId } = route.params;
  const query = usePendingDeliveriesQuery(storeId);

  return (
    <StoreScreen storeId={storeId} title={t('fulfillment.deliveries.title')}>
      <QueryList
        query={query}
        getKey={(order) => order.id}
        renderItem={(order) => (
          <OrderCard order={order} onPress={() => navigation.navigate('Receive', { orderId: order.id })} />
        )}
        emptyState={
          <EmptyState
            icon="truck"
            title={t('fulfillment.deliveries.empty')}
            message={t('fulfillment.deliveries.emptyHint')}
            action={{
              label: t('fulfillment.seeOrders'),
              variant: 'secondary',
              onPress: () => openTab('Orders'),
            }}
          />
        }
      />
    </StoreScreen>
  );
}
