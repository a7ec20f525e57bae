import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderStatus } from '@/api/generated';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { STATUS_STYLES } from '@/constants/order-statuses';

/** `label` lets other records borrow the colors of the order status that is closest in meaning. */
export function StatusBadge({ status, label }: { status: OrderStatus; label?: string }) {
  const { t } = useTranslation();
  const { backgroundColor, color, icon } = STATUS_STYLES[status];
  return (
    <View
      className="min-h-6 flex-row items-center gap-1 rounded-full pe-2.5 ps-2"
      style={{ backgroundColor }}
    >
      <Icon name={icon} size={14} tintColor={color} />
      <Text variant="label" className="text-[12px]" style={{ color }}>
        {label ?? t(`orders.statuses.${status}`)}
      </Text>
    </View>
  );
}
