import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderResponse } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { OrderCard } from '@/components/orders/order-card';
import { StoreScreen } from '@/components/stores/store-screen';
import { AccentCard } from '@/components/ui/accent-card';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import type { PlanLine } from '@/lib/replenishment-plan';
import { describeBin } from '@/lib/stock-level-text';
import { joinParts } from '@/lib/text';

function TransferRow({ line }: { line: PlanLine }) {
  const { t } = useTranslation();
  const { stock, transfer } = line.suggestion;
  return (
    <View className="py-3">
      <ItemHeading
        name={stock.item.name}
        thumbnailUrl={stock.item.thumbnailUrl}
        caption={joinParts(transfer?.fromStore.name, transfer && describeBin(t, transfer.bin))}
        trailing={<Text variant="amount">{line.transferQty}</Text>}
      />
    </View>
  );
}

interface ReplenishmentConfirmationProps {
  storeId: string;
  lines: PlanLine[];
  order: OrderResponse | null;
}

export function ReplenishmentConfirmation({ storeId, lines, order }: ReplenishmentConfirmationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const transferLines = lines.filter((line) => line.transferQty > 0);
  const orderOutcome = order?.status === 'pending_approval' ? 'pending' : 'approved';

  useEffect(() => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, []);

  return (
    <StoreScreen
      storeId={storeId}
      title={t('replenishment.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <ScreenScrollView>
        <AccentCard role="status" className="gap-0.5 py-5">
          <Icon name="checkCircle" size={36} color="on-accent" />
          <Text role="heading" variant="subtitle" tone="on-accent" className="mt-2">
            {t('replenishment.result.title')}
          </Text>
          {transferLines.length > 0 && (
            <Text tone="on-accent">
              {t('replenishment.result.transferred', { count: transferLines.length })}
            </Text>
          )}
          {order && (
            <Text tone="on-accent">
              {t(`replenishment.result.${orderOutcome}`, { count: order.lineCount })}
            </Text>
          )}
        </AccentCard>
        {order && (
          <>
            <SectionTitle title={t('orders.order')} />
            <OrderCard order={order} />
          </>
        )}
        {transferLines.length > 0 && (
          <>
            <SectionTitle title={t('replenishment.result.transfers')} />
            <RowGroup>
              {transferLines.map((line) => (
                <TransferRow key={line.suggestion.stock.itemId} line={line} />
              ))}
            </RowGroup>
            <Text variant="caption">{t('replenishment.result.transfersHint')}</Text>
          </>
        )}
      </ScreenScrollView>
    </StoreScreen>
  );
}
