import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { OrderResponse } from '@/api/generated';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Opens the order's work order. It renders nothing for a replenishment order. */
export function WorkOrderRow({ order: { workOrderNo, businessUnitId } }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!workOrderNo) return null;

  return (
    <Pressable
      role="button"
      hitSlop={{ top: 14, bottom: 14 }}
      onPress={() => navigation.navigate('WorkOrder', { workOrderNo, businessUnitId })}
      className="-me-1.5 flex-row items-center active:opacity-60"
    >
      <Text tone="muted">{t('cart.workOrder.label')}</Text>
      <Text variant="strong" className="ms-4 flex-1 text-right underline">
        {workOrderNo}
      </Text>
      <Icon name="chevronRight" size={20} />
    </Pressable>
  );
}
