import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';

/** Flags an order or a line that is past its expected date. It renders nothing for one that is not. */
export function LateFlag({ isLate, expectedDate }: { isLate: boolean; expectedDate: string | null }) {
  const { t } = useTranslation();
  const { formatDate } = useLocaleFormat();
  if (!isLate || !expectedDate) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon name="clock" size={18} color="danger" />
      <Text variant="label" tone="danger" className="flex-1">
        {t('purchasing.late', { date: formatDate(expectedDate) })}
      </Text>
    </View>
  );
}
