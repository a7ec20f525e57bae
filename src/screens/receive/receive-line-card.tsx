import { type Dispatch, memo, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OrderLineResponse } from '@/api/generated';
import { ItemHeading } from '@/components/catalog/item-heading';
import { Card } from '@/components/ui/card';
import { SplitRow } from '@/components/ui/detail-row';
import { QuantityStepper } from '@/components/ui/quantity-stepper';
import { Text } from '@/components/ui/text';
import type { QtyByLineId } from '@/lib/receipt-scans';
import { joinParts } from '@/lib/text';
import { describePacks } from '@/lib/units';

interface ReceiveLineCardProps {
  line: OrderLineResponse;
  qty: number;
  setQtyByLineId: Dispatch<SetStateAction<QtyByLineId>>;
}

export const ReceiveLineCard = memo(function ReceiveLineCard({
  line,
  qty,
  setQtyByLineId,
}: ReceiveLineCardProps) {
  const { t } = useTranslation();
  const outstandingLabel =
    describePacks(t, { qty: line.qtyOutstanding, packSize: line.packSize }) ?? line.qtyOutstanding;
  const remainingQty = line.qtyOutstanding - qty;

  return (
    <Card>
      <ItemHeading
        name={line.description}
        thumbnailUrl={line.thumbnailUrl}
        caption={joinParts(
          t('orders.line', { refLineNo: line.refLineNo }),
          line.sourceStore?.name ?? line.supplier?.name,
        )}
      />
      <SplitRow>
        <View className="min-w-24 flex-1">
          <Text variant="label" tone="content">
            {t('orders.receive.outstanding', { qty: outstandingLabel })}
          </Text>
          <Text variant="label" tone={remainingQty > 0 ? 'warning' : 'success'}>
            {remainingQty > 0
              ? t('orders.receive.remaining', { qty: remainingQty })
              : t('orders.receive.lineComplete')}
          </Text>
        </View>
        <QuantityStepper
          name={line.description}
          value={qty}
          min={0}
          max={line.qtyOutstanding}
          onChange={(newQty) => setQtyByLineId((quantities) => ({ ...quantities, [line.id]: newQty }))}
        />
      </SplitRow>
    </Card>
  );
});
