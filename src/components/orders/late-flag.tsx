import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';

/** An order has no `missedDate`: its expected date is its last line's, which may not have passed. */
export function LateFlag({ missedDate }: { missedDate?: string | null }) {
  const { t } = useTranslation();
  const { formatDate } = useLocaleFormat();
  return (
    <View className="flex-row gap-1.5">
      <Icon name="clock" size={18} color="danger" />
      <Text variant="label" tone="danger" className="flex-1">
        {missedDate ? t('purchasing.late', { date: formatDate(missedDate) }) : t('purchasing.lateOrder')}
      </Text>
    </View>
  );
}
