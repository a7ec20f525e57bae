import type { StaticScreenProps } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReturnStockMutation } from '@/api/stock-items';
import { type ChargeValues, ChargeWorkOrderField, useChargeForm } from '@/components/stock/charge-form';
import { presentMovementToast } from '@/components/stock/movement-toasts';
import { InlineMessage } from '@/components/ui/notice';

import { MovementFormScreen } from './movement-form-screen';
import { type StockItem, StockItemLoader } from './stock-item-loader';

function ReturnForm({ stockItem, workOrderNo }: { stockItem: StockItem; workOrderNo: string | undefined }) {
  const { t } = useTranslation();
  const { store, item } = stockItem;
  const { control, handleSubmit, formState } = useChargeForm({ workOrderNo });
  const { field: qtyField } = useController({ control, name: 'qty' });
  const returnMutation = useReturnStockMutation();

  function submitReturn(values: ChargeValues): void {
    returnMutation.mutate(
      { storeId: store.id, itemId: item.id, ...values },
      {
        onSuccess: ({ movement }) => presentMovementToast(t('stock.return.done', { ...values }), movement.id),
      },
    );
  }

  return (
    <MovementFormScreen
      title={t('stock.return.title')}
      stockItem={stockItem}
      qty={qtyField.value}
      onQtyChange={qtyField.onChange}
      isDirty={formState.isDirty}
      mutation={returnMutation}
      submitLabel={t('stock.return.submit', { qty: qtyField.value })}
      onSubmit={handleSubmit(submitReturn)}
    >
      <ChargeWorkOrderField control={control} storeId={store.id} />
      <InlineMessage tone="muted" message={t('stock.return.hint', { store: store.name })} />
    </MovementFormScreen>
  );
}

export function ReturnScreen({ route }: StaticScreenProps<{ itemId: string; workOrderNo?: string }>) {
  const { t } = useTranslation();
  return (
    <StockItemLoader title={t('stock.return.title')} itemId={route.params.itemId}>
      {(stockItem) => <ReturnForm stockItem={stockItem} workOrderNo={route.params.workOrderNo} />}
    </StockItemLoader>
  );
}
