import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePickLineMutation } from '@/api/fulfillment';
import type { PickListLine } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { presentReceiptToast } from '@/components/orders/receipt-toast';
import { Button, ButtonRow } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/detail-row';
import { LinkButton } from '@/components/ui/link-button';
import { InlineMessage } from '@/components/ui/notice';
import { QuantityStepper } from '@/components/ui/quantity-stepper';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { describeBin } from '@/lib/stock-level-text';
import { joinParts } from '@/lib/text';
import { presentErrorToast } from '@/stores/active-toast';

interface PickLineCardProps {
  line: PickListLine;
  /** The quantity to pick, at most the line's. */
  qty: number;
  onChangeQty: (qty: number) => void;
}

export function PickLineCard({ line, qty, onChangeQty }: PickLineCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { formatDate } = useLocaleFormat();
  const pickMutation = usePickLineMutation(line);
  const { item, order } = line;

  function pickLine(): void {
    const message = t('fulfillment.pickList.picked', { qty, name: item.name });
    pickMutation
      .mutateAsync({ qty })
      .then((updatedOrder) => presentReceiptToast(updatedOrder, message), presentErrorToast);
  }

  return (
    <Card role="group" aria-label={joinParts(item.name, order.refOrderNo)}>
      <SplitRow>
        <Text variant="heading">{describeBin(t, line.bin)}</Text>
        <View>
          <LinkButton
            label={order.refOrderNo}
            onPress={() => navigation.navigate('Order', { orderId: order.id })}
          />
        </View>
      </SplitRow>
      <ItemHeading
        name={item.name}
        thumbnailUrl={item.thumbnailUrl}
        caption={item.sku}
        trailing={<Text variant="amount">{`× ${line.qty}`}</Text>}
      />
      <View className="rounded-[14px] bg-background px-3.5 py-2.5">
        <Text variant="label" tone="content">
          {joinParts(order.requester.fullName, order.workOrderNo)}
        </Text>
        <Text variant="caption">
          {joinParts(
            t('fulfillment.pickList.destination', { storeName: order.deliveryStore.name }),
            order.neededBy && t('orders.neededByDate', { date: formatDate(order.neededBy) }),
          )}
        </Text>
      </View>
      {order.urgent && <InlineMessage tone="warning" icon="urgent" message={t('orders.urgent')} />}
      {line.qtyShort > 0 && (
        <InlineMessage tone="warning" message={t('fulfillment.pickList.shortfall', { qty: line.qtyShort })} />
      )}
      <ButtonRow>
        <QuantityStepper
          name={item.name}
          value={qty}
          max={line.qty}
          onChange={onChangeQty}
          className="min-h-[54px] rounded-control px-1"
        />
        <Button
          icon="check"
          label={t('fulfillment.pickList.confirm')}
          disabled={!isOnline}
          isPending={pickMutation.isPending}
          onPress={pickLine}
          className="grow"
        />
      </ButtonRow>
    </Card>
  );
}
