import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** "V-belt A42 and 2 more". A long description is truncated, and the count stays visible. */
export function LinesSummary({
  firstDescription,
  lineCount,
}: {
  firstDescription?: string;
  lineCount: number;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1">
      <Text numberOfLines={1} className="shrink text-[14px]">
        {firstDescription}
      </Text>
      {lineCount > 1 && (
        <Text className="shrink-0 text-[14px]">{t('orders.otherLines', { count: lineCount - 1 })}</Text>
      )}
    </View>
  );
}
