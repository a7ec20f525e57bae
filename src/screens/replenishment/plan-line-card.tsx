import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemCheckbox } from '@/components/catalog/item-checkbox';
import { Card } from '@/components/ui/card';
import { QuantityStepper } from '@/components/ui/quantity-stepper';
import { Text } from '@/components/ui/text';
import { MAX_QTY } from '@/constants/limits';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { calculateTotal } from '@/lib/money';
import { calculateProjectedQty, type PlanEdit, type PlanLine } from '@/lib/replenishment-plan';
import { describeBin, describeCommitments } from '@/lib/stock-level-text';
import { joinParts } from '@/lib/text';
import { describePacks } from '@/lib/units';

import { ProjectedStock } from './projected-stock';

function SourceRow({ title, caption, children }: PropsWithChildren<{ title: string; caption: string }>) {
  return (
    <View className="flex-row items-center gap-2 border-t border-border pt-3">
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
      <View>{children}</View>
    </View>
  );
}

interface PlanLineCardProps extends PlanLine {
  canOrder: boolean;
  onEdit: (itemId: string, edit: PlanEdit) => void;
}

export const PlanLineCard = memo(function PlanLineCard({ canOrder, onEdit, ...line }: PlanLineCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useLocaleFormat();
  const { isSkipped, transferQty, packQty } = line;
  const { stock, transfer } = line.suggestion;
  const { item } = stock;
  const packPrice = formatMoney(item.packPrice, item.currency);
  const purchaseTotal = calculateTotal([{ qty: packQty, poUnitPrice: item.packPrice }]);

  return (
    <Card>
      <ItemCheckbox
        item={item}
        caption={
          isSkipped
            ? t('replenishment.skipped')
            : joinParts(describeBin(t, stock.bin), describeCommitments(t, stock))
        }
        isChecked={!isSkipped}
        onToggle={() => onEdit(item.id, { isSkipped: !isSkipped })}
      />
      {!isSkipped && <ProjectedStock stock={stock} projectedQty={calculateProjectedQty(line)} />}
      {!isSkipped && transfer && (
        <SourceRow
          title={t('replenishment.transfer', { qty: transferQty })}
          caption={t('replenishment.surplus', {
            storeName: transfer.fromStore.name,
            qty: transfer.surplusQty,
          })}
        >
          <QuantityStepper
            name={t('replenishment.transferName', { name: item.name })}
            value={transferQty}
            min={0}
            max={Math.min(transfer.surplusQty, MAX_QTY)}
            onChange={(qty) => onEdit(item.id, { transferQty: qty })}
          />
        </SourceRow>
      )}
      {!isSkipped && canOrder && (
        <SourceRow
          title={t('replenishment.purchase', {
            qty: describePacks(t, { qty: packQty, packSize: item.packSize }) ?? packQty,
          })}
          caption={`${packQty} × ${packPrice} = ${formatMoney(purchaseTotal, item.currency)}`}
        >
          <QuantityStepper
            name={t('replenishment.purchaseName', { name: item.name })}
            value={packQty}
            min={0}
            onChange={(qty) => onEdit(item.id, { packQty: qty })}
          />
        </SourceRow>
      )}
    </Card>
  );
});
