import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FigureRow, ReportFigure } from '@/api/generated';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLocaleFormat } from '@/hooks/use-locale-format';

import { describeFigureRow } from './figure-row-text';

/** A press opens the row's order, or its part when it has no order. */
export function FigureRowCard(props: { figure: ReportFigure; row: FigureRow; currency: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, value, valueTone, details } = describeFigureRow(t, useLocaleFormat(), props);
  const { orderId, itemId } = props.row;

  function openRecord(): void {
    if (orderId) navigation.navigate('Order', { orderId });
    else if (itemId) navigation.navigate('Item', { itemId });
  }

  return (
    <Card onPress={openRecord} className="gap-0.5 py-3">
      <View className="flex-row gap-3">
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <Text variant="amount" tone={valueTone} className="text-base">
          {value}
        </Text>
      </View>
      <Text variant="caption">{details.join('\n')}</Text>
    </Card>
  );
}
