import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DashboardResponse } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import type { StatusFilter } from '@/screens/orders/status-filters';
import { useIsApprover } from '@/stores/session-store';

interface CountCardProps extends ComponentProps<typeof IconTile> {
  count: number;
  label: string;
  onPress: () => void;
}

function CountCard({ count, label, onPress, ...tileProps }: CountCardProps) {
  const { formatNumber } = useLocaleFormat();
  return (
    <Card onPress={onPress} aria-label={`${label}, ${count}`} className="flex-1 gap-1">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="title">{formatNumber(count)}</Text>
        <IconTile {...tileProps} size={44} />
      </View>
      <Text variant="label">{label}</Text>
    </Card>
  );
}

export function CountCards({ dashboard }: { dashboard: DashboardResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isApprover = useIsApprover();
  const openOrders = (status: StatusFilter) =>
    navigation.navigate('Tabs', { screen: 'Orders', params: { status } });

  return (
    <View className="flex-row gap-3">
      <CountCard
        icon="truck"
        tint="blue"
        count={dashboard.openOrderCount}
        label={t('home.openOrders')}
        onPress={() => openOrders('open')}
      />
      <CountCard
        icon="approval"
        tint="orange"
        count={dashboard.pendingApprovalCount}
        label={t('home.pendingApprovals')}
        onPress={() => (isApprover ? navigation.navigate('Approvals') : openOrders('pending'))}
      />
    </View>
  );
}
