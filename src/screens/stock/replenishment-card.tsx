import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StoreOverview } from '@/api/generated';
import { AccentCard } from '@/components/ui/accent-card';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';

/** Renders nothing while no item is due. */
export function ReplenishmentCard({ overview }: { overview: StoreOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useLocaleFormat();
  const { itemCount, refillCost, currency } = overview.replenishment;
  if (itemCount === 0) return null;

  return (
    <AccentCard className="flex-row items-center gap-3 pe-4">
      <View className="flex-1">
        <Text variant="heading" tone="on-accent">
          {t('replenishment.dueCount', { count: itemCount })}
        </Text>
        <Text variant="caption" tone="on-accent">
          {t('replenishment.refillCost', { count: itemCount, amount: formatMoney(refillCost, currency) })}
        </Text>
      </View>
      <Button
        variant="contrast"
        label={t('replenishment.review')}
        onPress={() => navigation.navigate('Replenishment', { storeId: overview.store.id })}
        className="min-h-12"
      />
    </AccentCard>
  );
}
