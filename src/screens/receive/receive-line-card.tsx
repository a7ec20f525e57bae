import { type Dispatch, memo, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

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
        <Text variant="label" tone={qty === line.qtyOutstanding ? 'success' : 'warning'}>
          {t('orders.receive.outstanding', { qty: outstandingLabel })}
        </Text>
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
