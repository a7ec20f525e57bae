import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StoreOverview } from '@/api/generated';

import { QuickAction } from './quick-action';

export function QuickActions({ overview }: { overview: StoreOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storeId = overview.store.id;

  return (
    <View className="flex-row gap-2">
      <QuickAction
        icon="package"
        tint="green"
        label={t('fulfillment.receive')}
        badgeCount={overview.pendingDeliveryCount}
        onPress={() => navigation.navigate('Deliveries', { storeId })}
      />
    </View>
  );
}
